import { createCanvas, Path2D, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';
import { memoize } from 'es-toolkit';
import { PaintFuncs, type Color } from 'harfbuzzjs';
import type { Face } from '../measure/face';
import { cssColor, linearGradient, radialGradient, sweepGradient } from './color-gradients';

/** In the order in which the COLR table numbers them. */
// prettier-ignore
const COMPOSITE_MODES = [
  'clear', 'copy', 'destination', 'source-over', 'destination-over', 'source-in', 'destination-in', 'source-out',
  'destination-out', 'source-atop', 'destination-atop', 'xor', 'lighter', 'screen', 'overlay', 'darken', 'lighten',
  'color-dodge', 'color-burn', 'hard-light', 'soft-light', 'difference', 'exclusion', 'multiply', 'hue',
  'saturation', 'color', 'luminosity',
] as GlobalCompositeOperation[];

/** In font units, past any glyph. */
const FAR = 2 ** 17;

/** Keeps a stamp sharp where it lands between pixels. */
const STAMP_OVERSAMPLING = 2;

// HarfBuzz's callbacks are registered once, so the glyph being painted is kept here.
let context: SKRSContext2D;
let pathOf: (glyph: number) => Path2D;
let paintPart: (glyph: number) => boolean;
const layersBelow: SKRSContext2D[] = [];

function clipTo(path: Path2D): void {
  context.save();
  context.clip(path);
}

function flood(style: SKRSContext2D['fillStyle']): void {
  context.fillStyle = style;
  context.fillRect(-FAR, -FAR, 2 * FAR, 2 * FAR);
}

const painter = new PaintFuncs();
painter.setPushTransformFunc((xx, yx, xy, yy, dx, dy) => {
  context.save();
  context.transform(xx, yx, xy, yy, dx, dy);
});
painter.setPopTransformFunc(() => context.restore());
painter.setPushClipGlyphFunc((glyph) => clipTo(pathOf(glyph)));
painter.setPushClipRectangleFunc((left, bottom, right, top) =>
  clipTo(new Path2D(`M${left} ${bottom}H${right}V${top}H${left}Z`)),
);
painter.setColorGlyphFunc((glyph) => paintPart(glyph));
painter.setPopClipFunc(() => context.restore());
painter.setColorFunc((_isForeground, color) => flood(cssColor(color)));
painter.setLinearGradientFunc((line, x0, y0, x1, y1, x2, y2) =>
  flood(linearGradient(context, line, [x0, y0, x1, y1, x2, y2])),
);
painter.setRadialGradientFunc((line, x0, y0, r0, x1, y1, r1) =>
  flood(radialGradient(context, line, [x0, y0, r0, x1, y1, r1])),
);
painter.setSweepGradientFunc((line, x, y, start, end) =>
  flood(sweepGradient(context, line, [x, y, start, end])),
);
painter.setPushGroupFunc(() => {
  const layer = createCanvas(context.canvas.width, context.canvas.height).getContext('2d');
  layer.setTransform(context.getTransform());
  layersBelow.push(context);
  context = layer;
});
painter.setPopGroupFunc((mode) => {
  const layer = context.canvas;
  context = layersBelow.pop() ?? context;
  context.save();
  context.resetTransform();
  context.globalCompositeOperation = COMPOSITE_MODES[mode] ?? 'source-over';
  context.drawImage(layer, 0, 0);
  context.restore();
});

/** A dotted letter uses one colour glyph as a part dozens of times, so a part is painted once and then stamped. */
function partStamper(face: Face, paint: (glyph: number) => void): typeof paintPart {
  const stamps = new Map<string, Canvas>();
  let isStamping = false;
  return (glyph) => {
    const box = face.font.glyphExtents(glyph);
    const { a, b, c, d } = context.getTransform();
    const scale = STAMP_OVERSAMPLING * Math.max(Math.hypot(a, b), Math.hypot(c, d));
    const size = box ? Math.max(box.width, -box.height) * scale : 0;
    const isSmall = size > 0 && size < Math.max(context.canvas.width, context.canvas.height);
    // HarfBuzz paints the parts of a part itself, as it guards against a glyph that contains itself.
    if (!box || !isSmall || isStamping) return false;
    const [left, bottom] = [box.xBearing - 1 / scale, box.yBearing + box.height - 1 / scale];

    let stamp = stamps.get(`${glyph} ${scale}`);
    if (!stamp) {
      stamp = createCanvas(Math.ceil(box.width * scale) + 2, Math.ceil(-box.height * scale) + 2);
      stamps.set(`${glyph} ${scale}`, stamp);
      const target = context;
      context = stamp.getContext('2d');
      context.setTransform(scale, 0, 0, scale, -left * scale, -bottom * scale);
      isStamping = true;
      paint(glyph);
      isStamping = false;
      context = target;
    }
    context.drawImage(stamp, left, bottom, stamp.width / scale, stamp.height / scale);
    return true;
  };
}

/**
 * Paints a glyph's colour layers where `target` measures in ems. The canvas could do this as text, but all threads
 * share its list of fonts, and a change by one makes another draw in a fallback font.
 */
export function paintGlyph(target: SKRSContext2D, face: Face, id: number, textColor: Color): void {
  context = target;
  pathOf = memoize((glyph: number) => new Path2D(face.font.glyphToPath(glyph)));
  const paint = (glyph: number): void => face.font.paintGlyph(glyph, painter, undefined, 0, textColor);
  paintPart = partStamper(face, paint);
  context.scale(1 / face.unitsPerEm, 1 / face.unitsPerEm);
  paint(id);
}
