import { setImmediate } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { Face } from './face';

const MOST_OPEN_BYTES = 32 * 1024 * 1024;

let faces = new WeakMap<Uint8Array, Face>();
let openBytes = 0;

/** Measuring and drawing share one Face for as long as they are given the same bytes. */
export function openFace(bytes: Uint8Array): Face {
  let face = faces.get(bytes);
  if (!face) {
    face = new Face(bytes);
    faces.set(bytes, face);
    // Painting a colour font leaves thousands of canvases, whose size the collector cannot see either.
    openBytes += face.isColor ? MOST_OPEN_BYTES : bytes.length;
  }
  return face;
}

/**
 * HarfBuzz frees its copy of a font only from a finalizer, and the collector cannot see how large that copy is.
 * Left alone, a run of CJK families grows the WebAssembly heap, which never shrinks, by hundreds of megabytes.
 */
export async function freeIdleFaces(): Promise<void> {
  if (openBytes < MOST_OPEN_BYTES) return;
  faces = new WeakMap();
  openBytes = 0;
  setFlagsFromString('--expose-gc');
  runInNewContext('gc()');
  await setImmediate();
}
