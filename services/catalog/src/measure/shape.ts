import { mapValues, meanBy, range, round, sumBy } from 'es-toolkit';
import type { Shape } from '../described-family';
import { hasCodeLigatures, hasDistinctConfusables, isFixedPitch } from './coding-traits';
import type { Face } from './face';
import { heightsOf, typicalLetters } from './letter-height';
import { inkAlong, letterforms } from './letterforms';
import { centerOf, type Outline } from './outline';
import { median, quantile } from './sampling';

/** No italic leans this far, so a flatter edge belongs to a serif or a bar. */
const STEEPEST_SLANT = 55;

const lengthOf = ([start, end]: [number, number]): number => end - start;

/** The lean of most of the letters' upright edges, by length. */
function slantOf(stemmed: readonly Outline[]): number {
  const edges = stemmed
    .flatMap((outline) => outline.edges)
    .map(([from, to]) => {
      const rise = to[1] - from[1];
      return { degrees: (Math.atan((to[0] - from[0]) / rise) * 180) / Math.PI, height: Math.abs(rise) };
    })
    .filter(({ degrees }) => Math.abs(degrees) < STEEPEST_SLANT)
    .sort((a, b) => a.degrees - b.degrees);
  let remaining = sumBy(edges, (edge) => edge.height) / 2;
  return edges.find(({ height }) => (remaining -= height) <= 0)?.degrees ?? 0;
}

/** Level cuts that miss the serifs and the crossbars. */
function stemWidths(outline: Outline): number[] {
  const { bottom, top } = outline.bounds;
  return [0.25, 0.35, 0.65].flatMap((share) =>
    inkAlong(outline, [0, bottom + (top - bottom) * share]).map(lengthOf),
  );
}

/** Cuts through the centre in every direction, so that a diagonal stress is found too. */
function contrastOf(outline: Outline): number {
  const center = centerOf(outline.bounds);
  const strokes = range(12).flatMap((step) => inkAlong(outline, center, (step * Math.PI) / 12).map(lengthOf));
  const [thin = 0, thick] = [quantile(strokes, 0.05), quantile(strokes, 0.8)];
  return thick ? 1 - thin / thick : 0;
}

export function shapeOf(face: Face, script: string): Shape {
  const heights = heightsOf(face, script);
  const lettersLike = (latin: string): string[] =>
    script === 'Latn' && face.writes(latin) ? [...latin] : typicalLetters(face, script);
  const stemmed = letterforms(face, lettersLike('dhilmnpuHILT'));
  const slant = slantOf(stemmed);
  const stem = (median(stemmed.flatMap(stemWidths)) ?? 0) * Math.cos((slant * Math.PI) / 180);
  const advance = meanBy(
    lettersLike('abcdefghijklmnopqrstuvwxyzEHNORS'),
    (letter) => face.shape(letter).advance,
  );
  const measures = {
    ...heights,
    width: advance / heights.capHeight || 0,
    weight: stem / heights.capHeight,
    contrast: median(letterforms(face, lettersLike('oO0')).map(contrastOf)) ?? 0,
    slant,
  };
  return {
    // Adding zero turns -0 into what JSON gives back.
    ...mapValues(measures, (value) => round(value, 3) + 0),
    fixedPitch: isFixedPitch(face),
    distinctConfusables: hasDistinctConfusables(face, heights.capHeight),
    codeLigatures: hasCodeLigatures(face),
  };
}
