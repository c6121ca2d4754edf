import { drawInColor } from './color';
import type { Drawing, ImageFormat, Usage } from './drawing';
import type { Layout } from './layout';
import { drawSvg } from './svg';
import { svgToWebp } from './webp';

/** A colour face keeps its colours in WebP. In SVG it is drawn by its plain outlines. */
export async function render(layout: Layout, usage: Usage, format: ImageFormat): Promise<Drawing> {
  if (format === 'svg') return drawSvg(layout, usage);
  return layout.face.isColor ? drawInColor(layout, usage) : svgToWebp(drawSvg(layout, usage), usage);
}
