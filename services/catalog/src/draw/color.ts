import { randomUUID } from 'node:crypto';
import { createCanvas, GlobalFonts, type Canvas } from '@napi-rs/canvas';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { pixelsPerUnit, type Drawing, type Usage } from './drawing';
import { inkBounds, unitsPerEm, type Layout } from './layout';
import { MARGIN } from './svg';

/** A grey with a contrast of 4 on both themes' cards, for the parts that a font leaves in the text colour. */
const NEUTRAL_INK = '#877e75';

/** Ink with a luma outside this range has a contrast below 2 on one of the themes. */
const VISIBLE_LUMA = { darkest: 70, lightest: 185 };

/** In box units. */
const KEYLINE = 2;

/** Shadows and glows reach this many ems past the outlines. */
const SPILL = 0.5;

function paint(layout: Layout, pixelsPerEm: number): { canvas: Canvas; baseline: number } {
  const { left, right, top, bottom } = inkBounds(layout);
  const reach = (ems: number): number => Math.ceil((ems + SPILL) * pixelsPerEm);
  const [originX, baseline] = [reach(-left), reach(top)];
  const canvas = createCanvas(originX + reach(right), baseline + reach(-bottom));
  const context = canvas.getContext('2d');

  // Every thread shares Skia's fonts, so the name must be one that no other drawing uses.
  const alias = `color-${randomUUID()}`;
  const { buffer, byteOffset, byteLength } = layout.face.bytes;
  const key = GlobalFonts.register(Buffer.from(buffer, byteOffset, byteLength), alias);
  if (!key) throw new Error('Skia cannot read this colour font.');
  context.font = `${pixelsPerEm}px "${alias}"`;
  context.fillStyle = NEUTRAL_INK;
  context.textAlign = 'left';
  for (const run of layout.runs) {
    context.direction = run.rightToLeft ? 'rtl' : 'ltr';
    context.fillText(run.text, originX + run.x * pixelsPerEm, baseline - run.y * pixelsPerEm);
  }
  GlobalFonts.remove(key);
  return { canvas, baseline };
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
  stamp.fillStyle = NEUTRAL_INK;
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
