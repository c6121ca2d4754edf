import type { Line } from '@letterloft/catalog';
import { sha256 } from './hash';

/** The id names an image file, so it changes with the text. It is short because every family lists it. */
export function toLine(text: string): Line {
  return { id: sha256(text).slice(0, 7), text };
}
