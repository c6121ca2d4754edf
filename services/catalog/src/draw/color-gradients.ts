import type { SKRSContext2D } from '@napi-rs/canvas';
import { clamp, range } from 'es-toolkit';
import { PaintExtend, type Color, type ColorLine, type ColorStop } from 'harfbuzzjs';

type Gradient = ReturnType<SKRSContext2D['createLinearGradient']>;

/** A canvas gradient cannot repeat, so its stops are copied this many times to either side. */
const REPEATS = 8;

export function cssColor({ red, green, blue, alpha }: Color): string {
  return `rgba(${red},${green},${blue},${alpha / 255})`;
}

const mix = (from: number, to: number, offset: number): number => from + (to - from) * offset;

/** A font's stops may come in any order and lie outside 0 to 1. */
function stopsOf({ colorStops, extend }: ColorLine): ColorStop[] {
  const stops = colorStops.toSorted((a, b) => a.offset - b.offset);
  if (extend === PaintExtend.PAD) return stops;
  const [first, last] = endsOf(stops);
  const mirrored = stops.map((stop) => ({ ...stop, offset: first + last - stop.offset })).reverse();
  return range(-REPEATS, REPEATS + 1).flatMap((turn) =>
    (extend === PaintExtend.REFLECT && turn % 2 ? mirrored : stops).map((stop) => ({
      ...stop,
      offset: stop.offset + turn * (last - first),
    })),
  );
}

function endsOf(stops: ColorStop[]): [first: number, last: number] {
  return [stops[0]?.offset ?? 0, stops.at(-1)?.offset ?? 1];
}

function withStops(gradient: Gradient, stops: ColorStop[], from: number, to: number): Gradient {
  for (const { offset, color } of stops) {
    gradient.addColorStop(clamp((offset - from) / (to - from) || 0, 0, 1), cssColor(color));
  }
  return gradient;
}

/** The colour is constant along the direction from the first point to the third. */
export function linearGradient(context: SKRSContext2D, line: ColorLine, points: number[]): Gradient {
  const [x0 = 0, y0 = 0, x1 = 0, y1 = 0, x2 = 0, y2 = 0] = points;
  const [normalX, normalY] = [y2 - y0, x0 - x2];
  const reach = ((x1 - x0) * normalX + (y1 - y0) * normalY) / (normalX ** 2 + normalY ** 2) || 0;
  const at = (offset: number): [number, number] => [
    x0 + normalX * reach * offset,
    y0 + normalY * reach * offset,
  ];
  const stops = stopsOf(line);
  const [from, to] = endsOf(stops);
  return withStops(context.createLinearGradient(...at(from), ...at(to)), stops, from, to);
}

export function radialGradient(context: SKRSContext2D, line: ColorLine, circles: number[]): Gradient {
  const [x0 = 0, y0 = 0, r0 = 0, x1 = 0, y1 = 0, r1 = 0] = circles;
  const at = (offset: number): [number, number, number] => [
    mix(x0, x1, offset),
    mix(y0, y1, offset),
    Math.max(0, mix(r0, r1, offset)),
  ];
  const whileRound = (offset: number): number => (mix(r0, r1, offset) < 0 ? r0 / (r0 - r1) : offset);
  const stops = stopsOf(line);
  const [from = 0, to = 1] = endsOf(stops).map(whileRound);
  return withStops(context.createRadialGradient(...at(from), ...at(to)), stops, from, to);
}

export function sweepGradient(context: SKRSContext2D, line: ColorLine, sweep: number[]): Gradient {
  const [x = 0, y = 0, start = 0, end = 0] = sweep;
  const offsetAt = (radians: number): number => (radians - start) / (end - start);
  return withStops(context.createConicGradient(0, x, y), stopsOf(line), offsetAt(0), offsetAt(2 * Math.PI));
}
