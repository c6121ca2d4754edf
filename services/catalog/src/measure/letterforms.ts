import type { Face } from './face';
import type { Bounds, Outline, Point } from './outline';

const areaOf = ({ left, right, bottom, top }: Bounds): number => (right - left) * (top - bottom);

/** The body of each of the letters that the face draws, without the dots that some fonts add by shaping. */
export function letterforms(face: Face, letters: Iterable<string>): Outline[] {
  return [...letters]
    .filter((letter) => face.writes(letter))
    .flatMap((letter) =>
      face
        .shape(letter)
        .glyphs.flatMap(({ id }) => face.outline(id) ?? [])
        .sort((a, b) => areaOf(b.bounds) - areaOf(a.bounds))
        .slice(0, 1),
    );
}

/** Where a straight line through a point runs in ink, as distances from that point. */
export function inkAlong({ edges }: Outline, [x, y]: Point, radians = 0): [start: number, end: number][] {
  const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
  const along = (point: Point): number => (point[0] - x) * cos + (point[1] - y) * sin;
  const across = (point: Point): number => (point[1] - y) * cos - (point[0] - x) * sin;

  const crossings: { at: number; turn: number }[] = [];
  for (const [from, to] of edges) {
    const before = across(from);
    const after = across(to);
    if (before < 0 === after < 0) continue;
    const at = along(from) + ((along(to) - along(from)) * before) / (before - after);
    crossings.push({ at, turn: before < 0 ? 1 : -1 });
  }

  // Instances of variable fonts overlap their contours, so ink is wherever the winding is not zero.
  const spans: [number, number][] = [];
  let [winding, start] = [0, 0];
  for (const { at, turn } of crossings.sort((a, b) => a.at - b.at)) {
    if (winding === 0) start = at;
    winding += turn;
    if (winding === 0) spans.push([start, at]);
  }
  return spans;
}
