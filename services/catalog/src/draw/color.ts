import { createCanvas, type Canvas } from '@napi-rs/canvas';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { unionOf } from '../measure/outline';
import { paintGlyph } from './color-glyph';
import { cssColor } from './color-gradients';
import { pixelsPerUnit, type Drawing, type Usage } from './drawing';
import { inkOf, unitsPerEm, type Layout } from './layout';
import { MARGIN } from './svg';

/** A grey with a contrast of 4 on both themes' cards, for the parts that a font leaves in the text colour. */
const NEUTRAL_INK = { red: 135, green: 126, blue: 117, alpha: 255 };

/** Ink with a luma outside this range has a contrast below 2 on one of the themes. */
const VISIBLE_LUMA = { darkest: 70, lightest: 185 };

/** In box units. */
const KEYLINE = 2;

/** In pixels, for smoothing and the keyline. What stays empty is cropped. */
const SPARE_ROOM = 4;

/** Each glyph has a canvas of its own, as its layers may blend with whatever lies under them. */
function paint(layout: Layout, pixelsPerEm: number): { canvas: Canvas; baseline: number } {
  const reach = (ems: number): number => Math.ceil(ems * pixelsPerEm) + SPARE_ROOM;
  const tiles = inkOf(layout).map(({ id, outline, x, y }) => {
    // Unlike a glyph's plain outline, its recorded box includes its shadows and glows.
    const box = layout.face.extents(id) ?? outline.bounds;
    const [left, right] = [-reach(-x - box.left), reach(x + box.right)];
    const [bottom, top] = [-reach(-y - box.bottom), reach(y + box.top)];
    const tile = createCanvas(right - left, top - bottom).getContext('2d');
    tile.setTransform(pixelsPerEm, 0, 0, -pixelsPerEm, x * pixelsPerEm - left, top - y * pixelsPerEm);
    paintGlyph(tile, layout.face, id, NEUTRAL_INK);
    return { canvas: tile.canvas, left, right, bottom, top };
  });

  const all = unionOf([{ left: 0, right: 1, bottom: 0, top: 1 }, ...tiles]);
  const canvas = createCanvas(all.right - all.left, all.top - all.bottom);
  for (const tile of tiles)
    canvas.getContext('2d').drawImage(tile.canvas, tile.left - all.left, all.top - tile.top);
  return { canvas, baseline: all.top };
}

interface Survey {
  left: number;
  right: number;
  top: number;
  bottom: number;
  fadesOnATheme: boolean;
}

function survey(canvas: Canvas): Survey {
  const { data, width, height } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
  let [left, right, top, bottom] = [width, 0, height, 0];
  let [ink, dark, light] = [0, 0, 0];
  for (let pixel = 0; pixel < width * height; pixel++) {
    const opacity = data[pixel * 4 + 3];
    if (!opacity) continue;
    const [x, y] = [pixel % width, Math.floor(pixel / width)];
    [left, right, top, bottom] = [Math.min(left, x), Math.max(right, x + 1), Math.min(top, y), y + 1];
    const [red = 0, green = 0, blue = 0] = data.subarray(pixel * 4);
    const luma = 0.299 * red + 0.587 * green + 0.114 * blue;
    ink += opacity;
    if (luma < VISIBLE_LUMA.darkest) dark += opacity;
    if (luma > VISIBLE_LUMA.lightest) light += opacity;
  }
  return {
    left: Math.min(left, right),
    right,
    top: Math.min(top, bottom),
    bottom,
    fadesOnATheme: Math.max(dark, light) > ink / 2,
  };
}

function addKeyline(canvas: Canvas, pixels: number): void {
  const silhouette = createCanvas(canvas.width, canvas.height);
  const stamp = silhouette.getContext('2d');
  for (const angle of range(8).map((step) => (step * Math.PI) / 4)) {
    stamp.drawImage(canvas, Math.cos(angle) * pixels, Math.sin(angle) * pixels);
  }
  stamp.globalCompositeOperation = 'source-in';
  stamp.fillStyle = cssColor(NEUTRAL_INK);
  stamp.fillRect(0, 0, canvas.width, canvas.height);

  const context = canvas.getContext('2d');
  context.globalCompositeOperation = 'destination-over';
  context.drawImage(silhouette, 0, 0);
}

/** One image serves both themes, so letters that would fade into either get a grey keyline. */
export async function drawInColor(layout: Layout, usage: Usage): Promise<Drawing> {
  const scale = pixelsPerUnit(usage);
  const { canvas, baseline } = paint(layout, unitsPerEm(layout) * scale);
  const { left, right, top, bottom, fadesOnATheme } = survey(canvas);
  if (fadesOnATheme) addKeyline(canvas, KEYLINE * scale);

  const margin = Math.ceil((KEYLINE + MARGIN) * scale);
  const [width, height] = [right - left + 2 * margin, bottom - top + 2 * margin];
  const { data } = canvas.getContext('2d').getImageData(left - margin, top - margin, width, height);
  const pixels = sharp(data, { raw: { width, height, channels: 4 } });
  // Flat colours are lighter without loss, and gradients with it.
  const flat = await pixels.clone().webp({ nearLossless: true, quality: 20, effort: 2 }).toBuffer();
  const shaded = await pixels.webp({ quality: 70, alphaQuality: 40 }).toBuffer();
  const bytes = flat.length < shaded.length ? flat : shaded;
  const units = (pixels: number): number => Math.round(pixels / scale);
  return { bytes, box: [units(width), units(height), units(baseline - top + margin)], format: 'webp' };
}
