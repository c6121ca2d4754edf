import { clamp, groupBy, uniqBy } from 'es-toolkit';
import type { DescribedFamily } from '../described-family';
import type { Profile, Role } from './profile';
import { cheapest, distanceBetween, tagAxes, type Placed } from './space';

/** A text face gets the other kind of text face and headlines. Every other face gets text faces. */
// prettier-ignore
const PARTNERS: Record<Role, [role: Role, count: number][]> = {
  serif: [['sans', 3], ['display', 1], ['script', 1]],
  sans: [['serif', 3], ['display', 1], ['script', 1]],
  mono: [['sans', 3], ['serif', 2]],
  script: [['serif', 3], ['sans', 2]],
  display: [['sans', 3], ['serif', 2]],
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
  /** Taken off for full merit. */
  merit: 4,
  /** Text needs a bold and an italic. */
  missingStyle: 0.6,
  /** Taken off for families that were designed together. */
  sibling: 1.5,
  madeForAnotherScript: 1.5,
  /** Only when no family of the role has the script. */
  lacksTheScript: 100,
  /** A headline that is just the text face in bold adds nothing. */
  sameSerifs: 1,
};

function harmonyAxes({ shape, tagScores }: DescribedFamily): number[] {
  return [
    // Held to the range of text faces, or the most extreme of them would suit every poster face best.
    clamp(shape.xHeight / shape.capHeight, 0.64, 0.77) / 0.07,
    clamp(shape.width, 0.72, 0.86) / 0.08,
    ...SKELETONS.map((tags) => Math.max(...tags.map((tag) => tagScores[tag] ?? 0)) / 70),
  ];
}

const hasSerifs = ({ family }: Placed): boolean => family.shape.serif > 1.5;

function missingStyles({ role, family: { styles } }: Profile): number {
  if (role !== 'serif' && role !== 'sans') return 0;
  return Number(!styles.some(({ weight }) => weight >= 600)) + Number(!styles.some(({ italic }) => italic));
}

function scriptCost({ scripts }: DescribedFamily, other: DescribedFamily): number {
  const [own = ''] = scripts;
  if (other.scripts[0] === own) return 0;
  if (other.scripts.includes(own)) return COST.madeForAnotherScript;
  return scripts.includes(other.scripts[0] ?? '') ? COST.lacksTheScript : Infinity;
}

function costOf(subject: Placed, other: Placed): number {
  return (
    distanceBetween(subject, other) +
    scriptCost(subject.family, other.family) +
    COST.missingStyle * missingStyles(other) +
    COST.sameSerifs * Number(other.role === 'display' && hasSerifs(subject) === hasSerifs(other)) -
    COST.sibling * Number(subject.superfamily === other.superfamily) -
    COST.merit * other.merit
  );
}

/** For each profile in turn, families of contrasting roles that match it in proportion, skeleton and mood. */
export function pairsOf(profiles: readonly Profile[]): Profile[][] {
  const moodAxes = tagAxes(profiles, { Expressive: 0.8 });
  const placed = profiles.map((profile) => ({
    ...profile,
    position: Float32Array.from([...harmonyAxes(profile.family), ...moodAxes(profile.family)]),
  }));
  const byRole: Partial<Record<Role, Placed[]>> = groupBy(placed, ({ role }) => role);
  return placed.map((subject) => {
    const rows = PARTNERS[subject.role].map(([role, count]) =>
      cheapest(byRole[role] ?? [], count, (other) => costOf(subject, other)),
    );
    return uniqBy(rows.flat(), ({ superfamily }) => superfamily);
  });
}
