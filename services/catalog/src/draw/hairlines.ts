import { LETTER_HEIGHT_UNITS } from '@letterloft/catalog';
import { sumBy } from 'es-toolkit';
import type { Outline } from '../measure/outline';
import type { Usage } from './drawing';
import { inkBounds, inkOf, unitsPerEm, type Layout } from './layout';

/** Letters that ink this share of their space are plain to see, however fine their lines or texture. */
const DARK_ENOUGH = 0.22;

const areaOf = ({ edges }: Outline): number =>
  Math.abs(sumBy(edges, ([a, b]) => a[0] * b[1] - b[0] * a[1])) / 2;

const perimeterOf = ({ edges }: Outline): number =>
  sumBy(edges, ([a, b]) => Math.hypot(b[0] - a[0], b[1] - a[1]));

/** How much thicker, in box units, hairlines and dots must be drawn to be seen. Zero for nearly every font. */
export function extraThickness(layout: Layout, usage: Usage): number {
  const outlines = inkOf(layout).map((glyph) => glyph.outline);
  const scale = unitsPerEm(layout);
  const area = sumBy(outlines, areaOf) * scale ** 2;
  const strokeLength = (sumBy(outlines, perimeterOf) * scale) / 2;
  const space = sumBy(outlines, ({ bounds }) => bounds.right - bounds.left) * scale * LETTER_HEIGHT_UNITS;
  const { left, right } = inkBounds(layout);
  const thinnest = usage.thinnestStroke * Math.max(1, ((right - left) * scale) / usage.room);
  const wanted = Math.min(thinnest * strokeLength, DARK_ENOUGH * space);
  return wanted > area ? (wanted - area) / strokeLength : 0;
}
