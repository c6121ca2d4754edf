import { round } from 'es-toolkit';
import type { Outline } from '../measure/outline';
import { pixelsPerUnit, type Drawing, type Usage } from './drawing';
import { extraThickness } from './hairlines';
import { inkBounds, inkOf, unitsPerEm, type Layout } from './layout';

/** Coordinates are whole steps, so no point moves by more than an eighth of a pixel. */
const STEPS_PER_PIXEL = 4;

/** Clear space around the ink, in box units, for the pixels that smoothing touches. */
export const MARGIN = 3;

/** Relative commands make every use of a glyph the same text, which gzip then stores once. */
function pathAfterOrigin({ contours }: Outline, scale: number): string {
  let [path, penX, penY] = ['', 0, 0];
  for (const contour of contours) {
    let previous = '';
    for (const segment of contour) {
      let [offsets, dx, dy] = ['', 0, 0];
      for (const point of segment) {
        dx = Math.round(point[0] * scale) - penX;
        dy = Math.round(-point[1] * scale) - penY;
        offsets += ` ${dx} ${dy}`;
      }
      const command = previous ? 'lqc'.charAt(segment.length - 1) : 'm';
      // Only a cubic can come back to its start and still enclose ink.
      if (dx === 0 && dy === 0 && (command === 'l' || command === 'q')) continue;
      path += command === previous ? offsets : command + offsets;
      previous = command;
      penX += dx;
      penY += dy;
    }
    path += 'z';
  }
  return path.replace(/(?<=[a-z]) | (?=-)/g, '');
}

/**
 * Black paths and nothing else, which is what the SVG renderers and the tinting of both phones support.
 * Each glyph is a path of its own, or joins between glyphs that wind opposite ways would cancel out.
 */
export function drawSvg(layout: Layout, usage: Usage): Drawing {
  const glyphs = inkOf(layout);
  const ink = glyphs.length > 0 ? inkBounds(layout) : { left: 0, right: 0, top: 0, bottom: 0 };
  const units = unitsPerEm(layout);
  const thickness = extraThickness(layout, usage);
  const reach = (ems: number): number => Math.ceil(ems * units + thickness / 2 + MARGIN);
  const [originX, baseline] = [reach(-ink.left), reach(ink.top)];
  const [width, height] = [originX + reach(ink.right), baseline + reach(-ink.bottom)];

  const steps = Math.ceil(pixelsPerUnit(usage) * STEPS_PER_PIXEL);
  const stroke = round(thickness * steps, 1);
  const paint = stroke ? ` fill="#000" stroke="#000" stroke-width="${stroke}" stroke-linejoin="round"` : '';
  const paths = glyphs.map(({ outline, x, y }) => {
    const origin = [originX + x * units, baseline - y * units].map((value) => Math.round(value * steps));
    return `<path${paint} d="M${origin.join(' ')}${pathAfterOrigin(outline, units * steps)}"/>`;
  });
  const size = `width="${width}" height="${height}" viewBox="0 0 ${width * steps} ${height * steps}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${paths.join('')}</svg>`;
  return { bytes: new TextEncoder().encode(svg), box: [width, height, baseline], format: 'svg' };
}
