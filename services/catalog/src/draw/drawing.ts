import { gzipSync } from 'node:zlib';
import { LETTER_HEIGHT_UNITS, type Box, type Family } from '@letterloft/catalog';

export type ImageFormat = Family['imageFormat'];

export interface Drawing {
  bytes: Uint8Array;
  box: Box;
  format: ImageFormat;
}

/** How the app shows one kind of image. */
export interface Usage {
  /** The largest letter height, in points. */
  points: number;
  /** Faint strokes are thickened up to this, in box units. */
  thinnestStroke: number;
  /** In box units. A phone shrinks anything wider, and its strokes with it. */
  room: number;
}

export const USAGES = {
  name: { points: 30, thinnestStroke: 4.2, room: 1400 },
  line: { points: 15, thinnestStroke: 5, room: 1400 },
  title: { points: 36, thinnestStroke: 2.5, room: 900 },
  grid: { points: 16, thinnestStroke: 5, room: 2600 },
  // Thin has to stay thinner than ExtraLight.
  styleRow: { points: 18, thinnestStroke: 2.6, room: 1400 },
} satisfies Record<string, Usage>;

const PIXELS_PER_POINT = 3;

export function pixelsPerUnit(usage: Usage): number {
  return (usage.points * PIXELS_PER_POINT) / LETTER_HEIGHT_UNITS;
}

/** Hosts compress SVG in transit. */
export function wireBytes({ bytes, format }: Drawing): number {
  return format === 'svg' ? gzipSync(bytes).length : bytes.length;
}
