import { range } from 'es-toolkit';
import type { Face } from './face';
import { inkAlong, letterforms } from './letterforms';
import { centerOf, type Outline, type Point } from './outline';

const OPERATORS = ['=>', '->', '!=', '==', '<=', '>='];

/** In cap heights: the grid on which ink is sampled, and the size of a flag, serif or tail that tells. */
const SAMPLE_STEP = 0.03;
const TELLING_FEATURE = 0.11;

export function isFixedPitch(face: Face): boolean {
  const characters = 'ilmwIMW01.';
  if (!face.writes(characters)) return false;
  const advances = [...characters].map((character) => face.shape(character).advance);
  return Math.max(...advances) - Math.min(...advances) < 0.005;
}

/** In cap heights from the middle of the glyph's baseline. */
function inkSamples(outline: Outline, capHeight: number): Point[] {
  const [centerX] = centerOf(outline.bounds);
  const step = SAMPLE_STEP * capHeight;
  const stepsBetween = (start: number, end: number): number[] =>
    range(Math.round(start / step), Math.round(end / step) + 1);
  return stepsBetween(outline.bounds.bottom, outline.bounds.top).flatMap((row) =>
    inkAlong(outline, [centerX, (row + 0.5) * step])
      .flatMap(([start, end]) => stepsBetween(start, end))
      .map((column): Point => [column * SAMPLE_STEP, row * SAMPLE_STEP]),
  );
}

function hasInkFarFrom(ink: Point[], other: Point[]): boolean {
  return ink.some((a) => other.every((b) => (a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2 > TELLING_FEATURE ** 2));
}

/** A dot or a slash is one more stroke across the middle. */
function hasMarkedZero(face: Face): boolean {
  const [zero = 0, o = 0] = letterforms(face, '0O').map(
    (form) => inkAlong(form, centerOf(form.bounds)).length,
  );
  return o > 0 && zero > o;
}

export function hasDistinctConfusables(face: Face, capHeight: number): boolean {
  if (!hasMarkedZero(face)) return false;
  return ['lI', '1l', '1I'].every((pair) => {
    const [a, b] = letterforms(face, pair).map((outline) => inkSamples(outline, capHeight));
    return a && b && (hasInkFarFrom(a, b) || hasInkFarFrom(b, a));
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
