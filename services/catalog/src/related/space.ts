import { uniqBy } from 'es-toolkit';
import type { DescribedFamily } from '../described-family';
import type { Profile } from './profile';

/** A family as a point. Each coordinate is scaled so that a step of 1 is a difference that the eye notices. */
export interface Placed {
  profile: Profile;
  position: Float64Array;
}

type Axes = (family: DescribedFamily) => number[];

export function place(profiles: readonly Profile[], allAxes: Axes[]): Placed[] {
  return profiles.map((profile) => ({
    profile,
    position: new Float64Array(allAxes.flatMap((axes) => axes(profile.family))),
  }));
}

/**
 * One coordinate for each tag that matches. Every tagged family lies `radius` from the origin, or those with
 * few tags would sit in the middle and be near to all.
 */
export function tagAxes(profiles: readonly Profile[], pattern: RegExp, radius: number): Axes {
  const inUse = new Set(profiles.flatMap(({ family }) => Object.keys(family.tagScores)));
  const tags = [...inUse].filter((tag) => pattern.test(tag));
  return ({ tagScores }) => {
    const scores = tags.map((tag) => tagScores[tag] ?? 0);
    const length = Math.hypot(...scores) || 1;
    return scores.map((score) => (score * radius) / length);
  };
}

/** Gives up at `limit`, which most of a catalog passes within a few axes. */
function distanceUpTo(limit: number, a: Float64Array, b: Float64Array): number {
  const most = limit * limit;
  let sum = 0;
  for (let axis = 0; axis < a.length && sum < most; axis++) {
    const step = (a[axis] ?? 0) - (b[axis] ?? 0);
    sum += step * step;
  }
  return sum < most ? Math.sqrt(sum) : Infinity;
}

interface Search {
  count: number;
  /** Added to a candidate's distance. Infinity rules it out. */
  penalty(subject: Profile, other: Profile): number;
  highestCost: number;
}

/** The nearest candidates, no two from one superfamily. */
export function nearest(subject: Placed, candidates: readonly Placed[], search: Search): Profile[] {
  let best: { profile: Profile; cost: number }[] = [];
  let costToBeat = search.highestCost;
  for (const { profile, position } of candidates) {
    const penalty = search.penalty(subject.profile, profile);
    if (penalty >= costToBeat) continue;
    const cost = penalty + distanceUpTo(costToBeat - penalty, subject.position, position);
    if (cost >= costToBeat) continue;
    const ranked = [...best, { profile, cost }].sort((a, b) => a.cost - b.cost);
    best = uniqBy(ranked, (entry) => entry.profile.superfamily).slice(0, search.count);
    costToBeat = best[search.count - 1]?.cost ?? costToBeat;
  }
  return best.map(({ profile }) => profile);
}
