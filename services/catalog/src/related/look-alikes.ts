import { MAIN_STYLE_TAGS, type StyleTag } from '@letterloft/catalog';
import { clamp } from 'es-toolkit';
import type { DescribedFamily } from '../described-family';
import { scriptCost, type Profile } from './profile';
import { nearest, place, tagAxes } from './space';

/** Looks that no measurement shows, and that a family either has or plainly lacks. */
const DEFINING_STYLES: StyleTag[] = [
  'pixel',
  'stencil',
  'blackletter',
  'spooky',
  'western',
  'distressed',
  'inline',
];

const COST = {
  /** Among nearly equal matches, the better-known family wins. */
  noMerit: 1,
  /** Its card shows another script, and its Latin is often borrowed. */
  madeForAnotherScript: 0.8,
  /** It can match only the family's Latin, so it has to be very close. */
  lacksTheScript: 2,
  /** Beyond this, two families have nothing in common, even in a small catalog. */
  highest: 8.5,
};

function shapeAxes({ shape, colorFont, styleTags }: DescribedFamily): number[] {
  return [
    Math.log(shape.weight + 0.05) / 0.17,
    Math.log(shape.width + 0.1) / 0.1,
    Math.min(shape.xHeight / shape.capHeight, 1) / 0.08,
    shape.contrast / 0.16,
    shape.slant / 7,
    shape.squareness / 0.13,
    clamp(shape.serif, 1, 2.5) / 0.7,
    Number(shape.fixedPitch) * 2.5,
    Number(colorFont) * 3,
    ...MAIN_STYLE_TAGS.map((tag) => Number(styleTags.includes(tag)) * 1.5),
    ...DEFINING_STYLES.map((tag) => Number(styleTags.includes(tag)) * 2.5),
  ];
}

function penalty(subject: Profile, other: Profile): number {
  if (other === subject || (subject.role === 'symbols') !== (other.role === 'symbols')) return Infinity;
  return scriptCost(subject, other, COST) + COST.noMerit * (1 - other.merit);
}

/** For each profile in turn, the families nearest in shape, construction and mood. */
export function lookAlikesOf(profiles: readonly Profile[]): Profile[][] {
  const placed = place(profiles, [
    shapeAxes,
    tagAxes(profiles, /^\/(?:Sans|Serif|Slab|Script|Theme|Special use)\//, 1.7),
    tagAxes(profiles, /^\/Expressive\//, 1.3),
  ]);
  return placed.map((subject) => nearest(subject, placed, { count: 4, penalty, highestCost: COST.highest }));
}
