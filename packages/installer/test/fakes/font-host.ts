import { setMaxListeners } from 'node:events';
import { contentOf } from './sample-releases';
import { instantly, type Step } from './step';

export const CHUNK_BYTES = 40;

export type HostFault =
  | { status: number }
  | 'stalls'
  | 'wrongBytes'
  | 'endless'
  | 'truncated'
  | 'ignoresRange'
  | 'dropsAfterOneChunk'
  | 'signInPage';

export interface FontHost {
  manifestUrl: string;
  fetch(url: string, init?: RequestInit): Promise<Response>;
  online: boolean;
  faultFor(fileUrl: string): HostFault | undefined;
  requests: { fileUrl: string; offset: number }[];
  sentBytes: number;
}

const BASE_URL = 'https://catalog.invalid/site/';

/** Static hosting for the sample releases, reached through a fake `fetch`. */
export function createFontHost(step: Step = instantly): FontHost {
  function bodyOf(bytes: Uint8Array, fault: HostFault | undefined, signal?: AbortSignal | null) {
    let sent = 0;
    // As Node's own fetch does, since a family's requests share one signal.
    if (signal) setMaxListeners(0, signal);
    const source: UnderlyingDefaultSource<Uint8Array> = {
      start: (controller) => signal?.addEventListener('abort', () => controller.error(new Error('Aborted'))),
      async pull(controller) {
        await (fault === 'stalls' ? new Promise(() => undefined) : step());
        if (signal?.aborted) return;
        if (sent >= bytes.length && fault !== 'endless') return controller.close();
        if (!host.online || (fault === 'dropsAfterOneChunk' && sent > 0)) throw new Error('Connection lost');
        const chunk =
          fault === 'endless' ? new Uint8Array(CHUNK_BYTES) : bytes.slice(sent, sent + CHUNK_BYTES);
        sent += chunk.length;
        host.sentBytes += chunk.length;
        controller.enqueue(chunk);
      },
    };
    return new ReadableStream(source, { highWaterMark: 0 });
  }

  const host: FontHost = {
    manifestUrl: `${BASE_URL}manifest.json`,
    online: true,
    faultFor: () => undefined,
    requests: [],
    sentBytes: 0,
    async fetch(url, { headers, signal } = {}) {
      await step();
      if (!host.online || signal?.aborted) throw new Error('Network request failed');
      const fileUrl = url.replace(BASE_URL, '');
      const offset = Number(new Headers(headers).get('Range')?.match(/^bytes=(\d+)-$/)?.[1] ?? 0);
      host.requests.push({ fileUrl, offset });

      const fault = host.faultFor(fileUrl);
      if (typeof fault === 'object') return new Response(null, fault);
      if (fault === 'signInPage') return new Response('<html>', { headers: { 'Content-Type': 'text/html' } });
      const content = contentOf(fault === 'wrongBytes' ? 'wrong' : fileUrl);
      const file = fault === 'truncated' ? content.slice(0, -1) : content;
      const start = fault === 'ignoresRange' ? 0 : offset;
      if (start >= file.length) return new Response(null, { status: 416 });
      return new Response(bodyOf(file.slice(start), fault, signal), { status: start > 0 ? 206 : 200 });
    },
  };
  return host;
}
