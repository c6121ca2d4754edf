import { uniqBy } from 'es-toolkit';
import type { DescribedFamily } from '../described-family';
import type { Profile } from './profile';

/** A family as a point. Each coordinate is scaled so that a step of 1 is a difference that the eye notices. */
export interface Placed extends Profile {
  position: Float32Array;
}

export function distanceBetween({ position: a }: Placed, { position: b }: Placed): number {
  let sum = 0;
  for (let axis = 0; axis < a.length; axis++) {
    const step = (a[axis] ?? 0) - (b[axis] ?? 0);
    sum += step * step;
  }
  return Math.sqrt(sum);
}

/** One coordinate for each tag in use, scaled by the weight of its group, such as `Serif` in `/Serif/Didone`. */
export function tagAxes(
  profiles: readonly Profile[],
  groupWeights: Record<string, number>,
): (family: DescribedFamily) => number[] {
  const axes = [...new Set(profiles.flatMap(({ family }) => Object.keys(family.tagScores)))]
    .map((tag) => ({ tag, weight: groupWeights[tag.split('/')[1] ?? ''] ?? 0 }))
    .filter(({ weight }) => weight > 0);
  return (family) => axes.map(({ tag, weight }) => (weight * (family.tagScores[tag] ?? 0)) / 100);
}

/** The `count` cheapest candidates, no two from one superfamily. An infinite cost rules a candidate out. */
export function cheapest(
  candidates: readonly Placed[],
  count: number,
  costOf: (other: Placed) => number,
): Placed[] {
  let best: { candidate: Placed; cost: number }[] = [];
  for (const candidate of candidates) {
    const cost = costOf(candidate);
    if (!(cost < (best[count - 1]?.cost ?? Infinity))) continue;
    const ranked = [...best, { candidate, cost }].sort((a, b) => a.cost - b.cost);
    best = uniqBy(ranked, (entry) => entry.candidate.superfamily).slice(0, count);
  }
  return best.map(({ candidate }) => candidate);
}
