import { mapValues, meanBy, range, round, sum, sumBy } from 'es-toolkit';
import type { Shape } from '../described-family';
import { hasCodeLigatures, hasDistinctConfusables, isFixedPitch } from './coding-traits';
import type { Face } from './face';
import { heightsOf, typicalLetters } from './letter-height';
import { inkAlong, letterforms } from './letterforms';
import { centerOf, type Outline } from './outline';
import { median, quantile } from './sampling';

/** No italic leans this far, so a flatter edge belongs to a serif or a bar. */
const STEEPEST_SLANT = 55;

/** In ems. A narrower gap is an inline or a scratch within one stroke. */
const WIDEST_ENGRAVING = 0.04;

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

/** The widths of the strokes that a level cut meets, `share` of the way up a letter. */
function widthsAt(outline: Outline, share: number): number[] {
  const { bottom, top } = outline.bounds;
  const strokes: [number, number][] = [];
  for (const span of inkAlong(outline, [0, bottom + (top - bottom) * share])) {
    const last = strokes.at(-1);
    if (last && span[0] - last[1] < WIDEST_ENGRAVING) last[1] = span[1];
    else strokes.push(span);
  }
  return strokes.map(lengthOf);
}

/** These heights miss the serifs and the crossbars. */
function stemWidths(outline: Outline): number[] {
  return [0.25, 0.35, 0.65].flatMap((share) => widthsAt(outline, share));
}

function footOverStem(outline: Outline): number {
  const foot = Math.max(...[0.01, 0.025, 0.05].map((share) => sum(widthsAt(outline, share))));
  const stem = sum(widthsAt(outline, 0.35));
  return stem > 0 ? foot / stem : 1;
}

/** Cuts through the centre in every direction, so that a diagonal stress is found too. */
function contrastOf(outline: Outline): number {
  const center = centerOf(outline.bounds);
  const strokes = range(12).flatMap((step) => inkAlong(outline, center, (step * Math.PI) / 12).map(lengthOf));
  const [thin = 0, thick] = [quantile(strokes, 0.05), quantile(strokes, 0.8)];
  return thick ? 1 - thin / thick : 0;
}

function squarenessOf(rounded: readonly Outline[]): number {
  let [square, whole] = [0, 0];
  for (const [from, to] of rounded.flatMap((outline) => outline.edges)) {
    const [run, rise] = [Math.abs(to[0] - from[0]), Math.abs(to[1] - from[1])];
    const length = Math.hypot(run, rise);
    whole += length;
    if (Math.min(run, rise) < 0.1 * length) square += length;
  }
  return square / whole || 0;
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
    squareness: squarenessOf(letterforms(face, lettersLike('ceosCOS'))),
    serif: letterforms(face, 'T').map(footOverStem)[0] ?? 1,
  };
  return {
    // Adding zero turns -0 into what JSON gives back.
    ...mapValues(measures, (value) => round(value, 3) + 0),
    fixedPitch: isFixedPitch(face),
    distinctConfusables: hasDistinctConfusables(face, heights.capHeight),
    codeLigatures: hasCodeLigatures(face),
  };
}
