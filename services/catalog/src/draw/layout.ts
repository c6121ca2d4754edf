import { LETTER_HEIGHT_UNITS } from '@letterloft/catalog';
import { chunk, clamp } from 'es-toolkit';
import type { Face, PlacedGlyph } from '../measure/face';
import { centerOf, unionOf, type Bounds, type Outline } from '../measure/outline';
import { textRuns, type TextRun } from './text-runs';

/** In ems, with y pointing up from the first baseline. */
interface PlacedRun extends TextRun {
  glyphs: PlacedGlyph[];
  x: number;
  y: number;
}

/** A face at the size that makes its letters LETTER_HEIGHT_UNITS high. */
interface Setting {
  face: Face;
  /** In ems. */
  letterHeight: number;
  language?: string;
}

export interface Layout extends Setting {
  runs: PlacedRun[];
}

interface InkedGlyph extends PlacedGlyph {
  outline: Outline;
}

/** In letter heights. On the narrowest phone this keeps a grid's letters 11 points high. */
const GRID_WIDTH = 26;
const GRID_GAP = 0.3;

/** Half of the Latin alphabet. */
const MOST_COLUMNS = 13;
const MOST_ROWS = 11;

export function unitsPerEm({ letterHeight }: Setting): number {
  return LETTER_HEIGHT_UNITS / letterHeight;
}

export function inkOf({ face, runs }: Layout): InkedGlyph[] {
  return runs.flatMap((run) =>
    run.glyphs.flatMap(({ id, x, y }) => {
      const outline = face.outline(id);
      return outline ? { id, outline, x: run.x + x, y: run.y + y } : [];
    }),
  );
}

export function inkBounds(
  layout: Layout,
  boundsOf = (glyph: InkedGlyph): Bounds => glyph.outline.bounds,
): Bounds {
  return unionOf(
    inkOf(layout).map((glyph) => {
      const { left, right, bottom, top } = boundsOf(glyph);
      return { left: glyph.x + left, right: glyph.x + right, bottom: glyph.y + bottom, top: glyph.y + top };
    }),
  );
}

export function layOutLine(setting: Setting, text: string): Layout {
  let pen = 0;
  const runs = textRuns(text).map((run) => {
    const { glyphs, advance } = setting.face.shape(run.text, { ...run, language: setting.language });
    const x = pen;
    pen += advance;
    return { ...run, glyphs, x, y: 0 };
  });
  return { ...setting, runs };
}

/** One run a character, in cells that hold the largest. Wide letters get fewer columns, and the last may not fit. */
export function layOutGrid(setting: Setting, characters: readonly string[], rightToLeft: boolean): Layout {
  const cells = characters
    .map((character) => layOutLine(setting, character))
    .filter((cell) => inkOf(cell).length);
  const bounds = cells.map((cell) => inkBounds(cell));
  const { top, bottom } = unionOf(bounds);
  const [width, gap] = [GRID_WIDTH * setting.letterHeight, GRID_GAP * setting.letterHeight];
  const widest = Math.max(...bounds.map(({ left, right }) => right - left));
  const fitting = clamp(Math.floor(width / (widest + gap)), 1, MOST_COLUMNS);
  // Spread evenly, so that the last row is not one lone letter.
  const columns = Math.ceil(cells.length / Math.ceil(cells.length / fitting)) || 1;
  const rowHeight = Math.max(top - bottom + gap, 2.1 * setting.letterHeight);

  const runs = chunk(cells, columns)
    .slice(0, MOST_ROWS)
    .flatMap((rowCells, row) =>
      rowCells.flatMap((cell, column) => {
        const x = ((rightToLeft ? -column : column) * width) / columns - centerOf(inkBounds(cell))[0];
        return cell.runs.map((run) => ({ ...run, x, y: -row * rowHeight }));
      }),
    );
  return { ...setting, runs };
}
