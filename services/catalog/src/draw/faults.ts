import type { Drawing } from './drawing';
import { inkOf, type Layout } from './layout';
import { opacityOf } from './webp';

export interface DrawingFault {
  kind: 'blank' | 'boxed' | 'clipped';
  /** Such as "the name" or "the style Bold". */
  subject: string;
}

type Kind = DrawingFault['kind'];

/** Out of 255. Anything fainter is not seen as ink. */
const VISIBLE_OPACITY = 64;

export function layoutFault(layout: Layout): Kind | undefined {
  const glyphs = layout.runs.flatMap((run) => run.glyphs);
  if (glyphs.some(({ id }) => layout.face.isMissingGlyphBox(id))) return 'boxed';
  return inkOf(layout).length === 0 ? 'blank' : undefined;
}

/** Decodes the finished file, so that it checks the drawing code as well as the font. */
export async function imageFault(drawing: Drawing): Promise<Kind | undefined> {
  const { pixels, width } = await opacityOf(drawing);
  if (!pixels.some((opacity) => opacity >= VISIBLE_OPACITY)) return 'blank';
  const isOnEdge = (index: number): boolean =>
    index < width || index >= pixels.length - width || (index + 1) % width < 2;
  return pixels.some((opacity, index) => opacity >= VISIBLE_OPACITY && isOnEdge(index))
    ? 'clipped'
    : undefined;
}
