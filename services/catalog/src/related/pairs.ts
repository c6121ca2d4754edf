import { clamp, groupBy, uniqBy } from 'es-toolkit';
import type { DescribedFamily } from '../described-family';
import { scriptCost, type Profile, type Role } from './profile';
import { nearest, place, tagAxes, type Placed } from './space';

/** A text face gets the other kind of text face and headlines. Every other face gets text faces. */
// prettier-ignore
const PARTNERS: Record<Role, [role: Role, count: number][]> = {
  serif: [['sans', 2], ['display', 1], ['script', 1]],
  sans: [['serif', 2], ['display', 1], ['script', 1]],
  mono: [['sans', 2], ['serif', 2]],
  script: [['sans', 2], ['serif', 2]],
  display: [['sans', 2], ['serif', 2]],
  symbols: [],
};

/** Serifs, sans and scripts that are built on one skeleton, by the pen, the ruler or the compass, go together. */
const SKELETONS = [
  [
    '/Sans/Humanist',
    '/Sans/Glyphic',
    '/Serif/Humanist Venetian',
    '/Serif/Old Style Garalde',
    '/Slab/Humanist',
    '/Script/Formal',
    '/Theme/Blackletter',
    '/Theme/Medieval',
  ],
  [
    '/Sans/Grotesque',
    '/Sans/Neo Grotesque',
    '/Serif/Transitional',
    '/Serif/Scotch',
    '/Serif/Modern',
    '/Slab/Clarendon',
    '/Theme/Woodtype',
  ],
  ['/Sans/Geometric', '/Slab/Geometric', '/Serif/Didone', '/Serif/Fat Face', '/Theme/Art Deco'],
  ['/Sans/Rounded', '/Script/Handwritten', '/Theme/Blobby'],
  ['/Sans/Superellipse', '/Theme/Techno', '/Theme/Pixel', '/Theme/Stencil'],
];

const COST = {
  noMerit: 3.5,
  /** Text needs a bold and an italic. */
  missingStyle: 0.4,
  /** Families that were designed together go together. */
  unrelated: 1.5,
  /** A headline face that resembles the text face adds nothing. */
  sameSerifs: 2,
  madeForAnotherScript: 1.5,
  /** A last resort, for the only family of its script. */
  lacksTheScript: 100,
};

function harmonyAxes({ shape, tagScores }: DescribedFamily): number[] {
  return [
    // Held to the range of text faces, or the most extreme of them would suit every poster face best.
    clamp(shape.xHeight / shape.capHeight, 0.64, 0.77) / 0.07,
    clamp(shape.width, 0.72, 0.86) / 0.08,
    ...SKELETONS.map((tags) => Math.max(...tags.map((tag) => tagScores[tag] ?? 0)) / 70),
  ];
}

const hasSerifs = ({ family }: Profile): boolean => family.shape.serif > 1.5;

function penalty(subject: Profile, other: Profile): number {
  let cost = scriptCost(subject, other, COST) + COST.noMerit * (1 - other.merit);
  if (subject.superfamily !== other.superfamily) cost += COST.unrelated;
  if (other.role === 'serif' || other.role === 'sans') cost += COST.missingStyle * other.missingStyles;
  if (other.role === 'display' && hasSerifs(subject) === hasSerifs(other)) cost += COST.sameSerifs;
  return cost;
}

/** For each profile in turn, families of contrasting roles that match it in proportion, skeleton and mood. */
export function pairsOf(profiles: readonly Profile[]): Profile[][] {
  const placed = place(profiles, [harmonyAxes, tagAxes(profiles, /^\/Expressive\//, 1.2)]);
  const byRole: Partial<Record<Role, Placed[]>> = groupBy(placed, ({ profile }) => profile.role);
  return placed.map((subject) => {
    const partners = PARTNERS[subject.profile.role].flatMap(([role, count]) =>
      nearest(subject, byRole[role] ?? [], { count, penalty, highestCost: Infinity }),
    );
    const inItsScript = partners.filter(({ family }) => family.scripts.includes(subject.profile.script));
    return uniqBy(inItsScript.length > 0 ? inItsScript : partners, ({ superfamily }) => superfamily);
  });
}
