export type Point = readonly [x: number, y: number];

/** A line, a quadratic or a cubic: its control points, then its end. A contour starts with a lone point. */
export type Segment = readonly Point[];
export type Contour = readonly Segment[];

/** In ems, with y pointing up from the baseline. */
export interface Bounds {
  left: number;
  right: number;
  bottom: number;
  top: number;
}

/** A glyph's ink, in ems. */
export interface Outline {
  contours: readonly Contour[];
  /** The contours as short straight lines, for measuring. */
  edges: readonly (readonly [from: Point, to: Point])[];
  bounds: Bounds;
}

/** How far, in ems, an edge may stray from its curve. */
const FLATNESS = 0.002;

export function unionOf(all: Iterable<Bounds>): Bounds {
  const union = { left: Infinity, right: -Infinity, bottom: Infinity, top: -Infinity };
  for (const { left, right, bottom, top } of all) {
    union.left = Math.min(union.left, left);
    union.right = Math.max(union.right, right);
    union.bottom = Math.min(union.bottom, bottom);
    union.top = Math.max(union.top, top);
  }
  return union;
}

export function centerOf({ left, right, bottom, top }: Bounds): Point {
  return [(left + right) / 2, (bottom + top) / 2];
}

/** Whether two glyphs have the same points, wherever each stands. */
export function isSameDrawing(a: readonly Contour[], b: readonly Contour[]): boolean {
  const [first, second] = [a, b].map((contours) => {
    const points = contours.flat(2);
    const [startX, startY] = points[0] ?? [0, 0];
    return points.map(([x, y]) => [x - startX, y - startY].map((ems) => ems.toFixed(4))).join();
  });
  return first === second;
}

const between = (a: Point, b: Point, t: number): Point => [
  a[0] + (b[0] - a[0]) * t,
  a[1] + (b[1] - a[1]) * t,
];

const onQuadratic = (a: Point, b: Point, c: Point, t: number): Point =>
  between(between(a, b, t), between(b, c, t), t);

const bend = (a: Point, b: Point, c: Point): number =>
  Math.hypot(a[0] - 2 * b[0] + c[0], a[1] - 2 * b[1] + c[1]);

function flatten(a: Point, segment: Segment): readonly Point[] {
  const [b, c, d] = segment;
  if (!b || !c) return segment;
  // Wang's formula for the number of even steps that keep within a tolerance.
  const deviation = d ? 0.75 * Math.max(bend(a, b, c), bend(b, c, d)) : 0.25 * bend(a, b, c);
  const steps = Math.ceil(Math.sqrt(deviation / FLATNESS));
  const points: Point[] = [];
  for (let step = 1; step < steps; step++) {
    const t = step / steps;
    const point = onQuadratic(a, b, c, t);
    points.push(d ? between(point, onQuadratic(b, c, d, t), t) : point);
  }
  points.push(d ?? c);
  return points;
}

/** Undefined when the contours enclose nothing. */
export function outlineOf(contours: readonly Contour[]): Outline | undefined {
  const edges: [Point, Point][] = [];
  for (const contour of contours) {
    let pen: Point | undefined;
    for (const segment of contour) {
      for (const point of pen ? flatten(pen, segment) : segment) {
        if (pen) edges.push([pen, point]);
        pen = point;
      }
    }
  }
  const bounds = unionOf(edges.map(([[x, y]]) => ({ left: x, right: x, bottom: y, top: y })));
  return bounds.right > bounds.left && bounds.top > bounds.bottom ? { contours, edges, bounds } : undefined;
}
