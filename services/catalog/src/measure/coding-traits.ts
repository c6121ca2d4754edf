import { range } from 'es-toolkit';
import type { Face } from './face';
import { inkAlong, letterforms } from './letterforms';
import { centerOf, type Outline } from './outline';

const OPERATORS = ['=>', '->', '!=', '==', '<=', '>='];

/** Rows to a cap height in the small bitmaps that compare two glyphs. */
const RESOLUTION = 32;

/** The share of their ink that two glyphs must not have in common. */
const TELLING_DIFFERENCE = 0.2;

export function isFixedPitch(face: Face): boolean {
  const characters = 'ilmwIMW01.';
  if (!face.writes(characters)) return false;
  const advances = [...characters].map((character) => face.shape(character).advance);
  return Math.max(...advances) - Math.min(...advances) < 0.005;
}

function bitmapOf(outline: Outline, capHeight: number): boolean[] {
  const [centerX] = centerOf(outline.bounds);
  const at = (step: number): number => ((step + 0.5) * capHeight) / RESOLUTION;
  return range(RESOLUTION * 1.25).flatMap((row) => {
    const spans = inkAlong(outline, [centerX, at(row)]);
    return range(-RESOLUTION * 0.75, RESOLUTION * 0.75).map((column) =>
      spans.some(([start, end]) => start <= at(column) && at(column) < end),
    );
  });
}

function differenceOf(a: boolean[], b: boolean[]): number {
  const either = a.filter((ink, index) => ink || b[index]).length;
  return a.filter((ink, index) => ink !== b[index]).length / either;
}

export function hasDistinctConfusables(face: Face, capHeight: number): boolean {
  return ['0O', '1l', '1I', 'lI'].every((pair) => {
    const [a, b] = letterforms(face, pair).map((outline) => bitmapOf(outline, capHeight));
    return a && b && differenceOf(a, b) >= TELLING_DIFFERENCE;
  });
}

/** Text faces often make an arrow of `->`, so it takes most of the operators. */
export function hasCodeLigatures(face: Face): boolean {
  const glyphsOf = (text: string): string =>
    face
      .shape(text)
      .glyphs.map(({ id }) => id)
      .join();
  const redrawn = OPERATORS.filter((operator) => glyphsOf(operator) !== [...operator].map(glyphsOf).join());
  return redrawn.length >= OPERATORS.length / 2;
}
