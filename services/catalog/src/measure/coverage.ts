import type { FamilyDetails } from '@letterloft/catalog';
import type { Face } from './face';

/** The code points that every style of a family draws, in order. */
export type Coverage = ReadonlySet<number>;

export function coverageOf(faces: readonly Face[]): Coverage {
  return new Set(faces[0]?.codePoints().filter((code) => faces.every((face) => face.draws(code))));
}

export function drawnAmong(coverage: Coverage, characters: readonly string[]): string[] {
  return characters.filter((character) => coverage.has(character.codePointAt(0) ?? 0));
}

export function shareDrawn(coverage: Coverage, characters: readonly string[]): number {
  return drawnAmong(coverage, characters).length / characters.length;
}

export function rangesOf(coverage: Coverage): FamilyDetails['ranges'] {
  const ranges: FamilyDetails['ranges'] = [];
  for (const codePoint of coverage) {
    const last = ranges.at(-1);
    if (last?.[1] === codePoint - 1) last[1] = codePoint;
    else ranges.push([codePoint, codePoint]);
  }
  return ranges;
}
