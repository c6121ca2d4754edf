import type { Ports } from '@letterloft/mobile/src/state/ports';
import { devSettings } from './dev-settings';
import { servedFamilies } from './served-catalog';

/** 3.2 Mbit/s, shared by all requests: slow enough to watch an install and to break into it. */
const SLOW_BYTES_PER_MS = 400;
const SLOW_LATENCY_MS = 300;
const SLOW_PACKET_BYTES = 16_384;

const sleep = (ms: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));

let linkBusyUntil = 0;

function crossSlowLink(bytes: number): Promise<void> {
  const now = performance.now();
  linkBusyUntil = Math.max(linkBusyUntil, now) + bytes / SLOW_BYTES_PER_MS;
  return sleep(linkBusyUntil - now);
}

function requireConnection(): void {
  if (devSettings.get().offline) throw new TypeError('The dev panel has turned the network off.');
}

/** Only the family's last style, so that there are sound files to clear away. */
async function arrivesDamaged(url: string): Promise<boolean> {
  const { wrongHashFamily } = devSettings.get();
  if (!wrongHashFamily) return false;
  const style = (await servedFamilies()).find(({ name }) => name === wrongHashFamily)?.styles.at(-1);
  return style !== undefined && url.endsWith(`/${style.fileUrl}`);
}

function conditionedBody(
  damaged: boolean,
  signal?: AbortSignal | null,
): TransformStream<Uint8Array, Uint8Array> {
  return new TransformStream({
    async transform(chunk, controller) {
      let rest = damaged ? chunk.map((byte) => ~byte) : chunk;
      while (rest.length > 0) {
        const { slowNetwork } = devSettings.get();
        const packet = slowNetwork ? rest.slice(0, SLOW_PACKET_BYTES) : rest;
        if (slowNetwork) await crossSlowLink(packet.length);
        requireConnection();
        signal?.throwIfAborted();
        rest = rest.subarray(packet.length);
        controller.enqueue(packet);
      }
    },
  });
}

/** The browser's fetch, under the dev panel's network conditions. They also reach a request under way. */
export const devFetch: Ports['fetch'] = async (url, init) => {
  if (devSettings.get().slowNetwork) await sleep(SLOW_LATENCY_MS);
  requireConnection();
  const damaged = await arrivesDamaged(url);
  // The app keeps its own copies, and the browser's cache would answer a Range in the server's place.
  const response = await fetch(url, { ...init, cache: 'no-store' });
  if (!response.ok || !response.body) return response;
  return new Response(response.body.pipeThrough(conditionedBody(damaged, init?.signal)), response);
};
