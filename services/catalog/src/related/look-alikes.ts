import { MAIN_STYLE_TAGS } from '@letterloft/catalog';
import { clamp } from 'es-toolkit';
import type { DescribedFamily } from '../described-family';
import type { Profile } from './profile';
import { cheapest, distanceBetween, tagAxes, type Placed } from './space';

const COUNT = 5;

/** Construction and theme say more about a look than mood does. */
const TAG_WEIGHTS = {
  Sans: 1.8,
  Serif: 1.6,
  Slab: 2,
  Script: 2,
  Theme: 3,
  'Special use': 6,
  Expressive: 1,
  Seasonal: 1,
};

/** Further apart than this, two families have nothing in common, even in a small catalog. */
const FARTHEST = 8;

/** Among nearly equal matches, the better-known family wins. */
const MERIT_BONUS = 1;

/** The Latin of a family for another script is often borrowed, and its card shows that script. */
const OTHER_SCRIPT_COST = 0.8;

function measuredAxes({ shape, colorFont, styleTags }: DescribedFamily): number[] {
  return [
    Math.log(shape.weight + 0.05) / 0.17,
    Math.log(shape.width + 0.1) / 0.09,
    Math.min(shape.xHeight / shape.capHeight, 1) / 0.08,
    shape.contrast / 0.16,
    shape.slant / 7,
    clamp(shape.serif, 1, 2.5) / 0.9,
    Number(shape.fixedPitch) * 3,
    Number(colorFont) * 3,
    ...MAIN_STYLE_TAGS.map((tag) => Number(styleTags.includes(tag)) * 1.3),
  ];
}

function costOf(subject: Placed, other: Placed): number {
  const [script = ''] = subject.family.scripts;
  if (other === subject || !other.family.scripts.includes(script)) return Infinity;
  if ((subject.role === 'symbols') !== (other.role === 'symbols')) return Infinity;
  const distance = distanceBetween(subject, other);
  if (distance > FARTHEST) return Infinity;
  return distance - MERIT_BONUS * other.merit + (other.family.scripts[0] === script ? 0 : OTHER_SCRIPT_COST);
}

/** For each profile in turn, the nearest families that write the script it was made for. */
export function lookAlikesOf(profiles: readonly Profile[]): Profile[][] {
  const taggedAxes = tagAxes(profiles, TAG_WEIGHTS);
  const placed = profiles.map((profile) => ({
    ...profile,
    position: Float32Array.from([...measuredAxes(profile.family), ...taggedAxes(profile.family)]),
  }));
  return placed.map((subject) => cheapest(placed, COUNT, (other) => costOf(subject, other)));
}
