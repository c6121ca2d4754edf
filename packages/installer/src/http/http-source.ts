import { resolveUrl, type FontStyle } from '@letterloft/catalog';
import pLimit from 'p-limit';
import type { Files } from '../files';
import type { Release } from '../release';
import type { Acquired, FontSource } from '../route';
import { DownloadFailure, downloadFile, downloadText, type Fetch, type Transfer } from './download';
import { releaseFolder, STAGING_FOLDER, stylePath } from './staging-paths';

export interface HttpSourceOptions {
  manifestUrl: string;
  fetch: Fetch;
  files: Files;
  /** In hex. */
  sha256: (bytes: Uint8Array<ArrayBuffer>) => Promise<string>;
  /** Also fetches the family's licence, whose path then follows those of the styles. */
  withLicense?: boolean;
}

const STALL_MS = 15_000;

export function createHttpSource(options: HttpSourceOptions): FontSource {
  const { manifestUrl, fetch, files, sha256, withLicense = false } = options;
  // Hashing holds a whole file in memory.
  const hashInTurn = pLimit(1);
  // All families share a few connections and wait for each other, so only silence on all is a stall.
  let signsOfLife = 0;

  function watchForStall(onStall: () => void): () => void {
    let seen = signsOfLife;
    const timer = setInterval(() => {
      if (seen === signsOfLife) onStall();
      seen = signsOfLife;
    }, STALL_MS);
    return () => clearInterval(timer);
  }

  async function fetchStyle(transfer: Transfer, style: FontStyle, path: string, offset = 0): Promise<string> {
    const size = style.fileBytes;
    const url = resolveUrl(manifestUrl, style.fileUrl);
    if (offset < size) await downloadFile(transfer, { url, path, size, offset });
    const hash = await hashInTurn(async () => {
      if (transfer.signal.aborted) throw new DownloadFailure('unreachable');
      return sha256(await files.readBytes(path));
    });
    signsOfLife++;
    if (hash !== style.sha256) throw new DownloadFailure('corrupt');
    return path;
  }

  async function fetchLicense(transfer: Transfer, release: Release): Promise<string> {
    const path = `${releaseFolder(release)}/license.txt`;
    const url = resolveUrl(manifestUrl, release.licenseUrl);
    if ((await files.size(path)) === undefined) await downloadText(transfer, url, path);
    return path;
  }

  /** The first failure stops the other files, and is thrown once all of them are closed. */
  async function fetchRelease(
    release: Release,
    requests: AbortController,
    onProgress: (bytes: number) => void,
  ): Promise<string[]> {
    const held = new Map<string, number>();
    const report = (): void => onProgress([...held.values()].reduce((sum, bytes) => sum + bytes, 0));
    const onBytes = (path: string, bytes: number): void => {
      signsOfLife++;
      held.set(path, bytes);
      report();
    };
    const styles = release.styles.map((style) => ({ style, path: stylePath(release, style) }));
    await Promise.all(styles.map(async ({ path }) => held.set(path, (await files.size(path)) ?? 0)));
    report();

    const transfer = { fetch, files, signal: requests.signal, onBytes };
    const fetches = styles.map(({ style, path }) => fetchStyle(transfer, style, path, held.get(path)));
    if (withLicense) fetches.push(fetchLicense(transfer, release));
    try {
      return await Promise.all(fetches);
    } catch (error) {
      requests.abort();
      await Promise.allSettled(fetches);
      throw error;
    }
  }

  return {
    async acquire(release, signal, onProgress): Promise<Acquired> {
      if (signal.aborted) return { kind: 'aborted' };
      const requests = new AbortController();
      const abort = (): void => requests.abort();
      signal.addEventListener('abort', abort);
      const stopWatching = watchForStall(abort);
      try {
        return { kind: 'ok', paths: await fetchRelease(release, requests, onProgress) };
      } catch (error) {
        if (signal.aborted) return { kind: 'aborted' };
        return { kind: error instanceof DownloadFailure ? error.kind : 'unreachable' };
      } finally {
        stopWatching();
        signal.removeEventListener('abort', abort);
      }
    },

    discard: (release) => files.remove(releaseFolder(release)),

    async discardAllBut(kept) {
      const keptFolders = new Set(kept.map(releaseFolder));
      for (const name of await files.list(STAGING_FOLDER)) {
        const folder = `${STAGING_FOLDER}/${name}`;
        if (!keptFolders.has(folder)) await files.remove(folder);
      }
    },
  };
}
