import type { Files } from '../files';

export type Fetch = (url: string, init?: RequestInit) => Promise<Response>;

export class DownloadFailure extends Error {
  constructor(readonly kind: 'corrupt' | 'storage' | 'unreachable') {
    super(`The download failed: ${kind}`);
  }
}

export interface Transfer {
  fetch: Fetch;
  files: Files;
  signal: AbortSignal;
  /** Told how much of a file is held, whenever that changes. */
  onBytes(path: string, held: number): void;
}

/** The file is gone, or shorter than the manifest says. Object stores answer 403 for a missing one. */
const MISSING_STATUSES = [403, 404, 410, 416];

const MAX_TEXT_BYTES = 1024 * 1024;

/** Platforms name a full disk in different ways, and little else fails in the app's own folder. */
function asStorageFailure(): never {
  throw new DownloadFailure('storage');
}

async function request({ fetch, signal }: Transfer, url: string, offset: number): Promise<Response> {
  const response = await fetch(url, {
    signal,
    // A cached bad copy would fail every Retry.
    cache: 'no-store',
    headers: offset > 0 ? { Range: `bytes=${offset}-`, 'Accept-Encoding': 'identity' } : {},
  });
  if (MISSING_STATUSES.includes(response.status)) throw new DownloadFailure('corrupt');
  const isSignInPage = response.headers.get('Content-Type')?.startsWith('text/html');
  if (!response.ok || isSignInPage) throw new DownloadFailure('unreachable');
  return response;
}

async function readBody(
  response: Response,
  maxBytes: number,
  onChunk: (chunk: Uint8Array<ArrayBuffer>) => unknown,
): Promise<void> {
  if (!response.body) throw new DownloadFailure('unreachable');
  const reader = response.body.getReader();
  let room = maxBytes;
  for (let read = await reader.read(); !read.done; read = await reader.read()) {
    room -= read.value.length;
    if (room < 0) throw new DownloadFailure('corrupt');
    await onChunk(read.value);
  }
}

/** Brings the file up to `size` bytes, carrying on from what is there. */
export async function downloadFile(
  transfer: Transfer,
  { url, path, size, offset }: { url: string; path: string; size: number; offset: number },
): Promise<void> {
  const { files, onBytes } = transfer;
  const response = await request(transfer, url, offset);
  let held = offset;
  if (held > 0 && response.status !== 206) {
    await files.remove(path);
    held = 0;
  }
  const appender = await files.openForAppend(path).catch(asStorageFailure);
  try {
    await readBody(response, size - held, async (chunk) => {
      await appender.write(chunk).catch(asStorageFailure);
      held += chunk.length;
      onBytes(path, held);
    });
  } finally {
    await appender.close().catch(asStorageFailure);
  }
  if (held < size) throw new DownloadFailure('unreachable');
}

/** For a small file of unknown size, which is written in one step so that its presence proves it whole. */
export async function downloadText(transfer: Transfer, url: string, path: string): Promise<void> {
  const chunks: Uint8Array[] = [];
  await readBody(await request(transfer, url, 0), MAX_TEXT_BYTES, (chunk) => chunks.push(chunk));
  const bytes = Uint8Array.from(chunks.flatMap((chunk) => [...chunk]));
  await transfer.files.write(path, bytes).catch(asStorageFailure);
}
