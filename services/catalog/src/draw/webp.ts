import sharp from 'sharp';
import { pixelsPerUnit, type Drawing, type Usage } from './drawing';

/** Smooth enough for edges at 3x, and half the bytes of all 256. */
const OPACITY_LEVELS = 8;

/** The density at which sharp draws one SVG unit as one pixel. */
const SVG_DPI = 72;

interface Opacity {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** `scale` is pixels per box unit for an SVG. A WebP keeps its own. */
export async function opacityOf(drawing: Drawing, scale = 1): Promise<Opacity> {
  const { data, info } = await sharp(drawing.bytes, { density: SVG_DPI * scale, unlimited: true })
    .ensureAlpha()
    .extractChannel('alpha')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

/** For distressed and patterned letters, whose outlines weigh more than their pixels. */
export async function svgToWebp(svg: Drawing, usage: Usage): Promise<Drawing> {
  const { pixels, width, height } = await opacityOf(svg, pixelsPerUnit(usage));
  const step = 255 / (OPACITY_LEVELS - 1);
  const black = new Uint8ClampedArray(pixels.length * 4);
  pixels.forEach((opacity, index) => (black[index * 4 + 3] = Math.round(opacity / step) * step));
  const bytes = await sharp(black, { raw: { width, height, channels: 4 } })
    .webp({ lossless: true })
    .toBuffer();
  return { bytes, box: svg.box, format: 'webp' };
}
