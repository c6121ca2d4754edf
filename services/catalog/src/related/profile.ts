import { clamp, meanBy } from 'es-toolkit';
import type { DescribedFamily } from '../described-family';
import { superfamilyOf } from '../superfamily';

/** What a family is used for. Only `serif` and `sans` can carry paragraphs. */
export type Role = 'serif' | 'sans' | 'mono' | 'script' | 'display' | 'symbols';

export interface Profile {
  family: DescribedFamily;
  superfamily: string;
  /** The script that it was made for. */
  script: string;
  role: Role;
  /** From 0 to 1: how popular and how well made. */
  merit: number;
  /** How many of a bold and an italic it lacks. */
  missingStyles: number;
}

const QUALITY_TAGS = ['/Quality/Concept', '/Quality/Drawing', '/Quality/Spacing'];
const USUAL_QUALITY = 70;

const within = (value: number, least: number, most: number): boolean => clamp(value, least, most) === value;

/** Upright, with true small letters, and neither condensed, wide, faint, black nor hairlined. */
function isReadable({ shape, colorFont }: DescribedFamily): boolean {
  return (
    !colorFont &&
    within(shape.slant, -4, 4) &&
    within(shape.xHeight / shape.capHeight, 0.6, 0.84) &&
    within(shape.width, 0.68, 0.95) &&
    within(shape.weight, 0.085, 0.175) &&
    shape.contrast < 0.75
  );
}

function roleOf(family: DescribedFamily): Role {
  const tags = new Set(family.styleTags);
  if (tags.has('symbols')) return 'symbols';
  if (tags.has('script') || family.categories.includes('handwriting')) return 'script';
  if (family.categories.includes('display')) return 'display';
  if (family.shape.fixedPitch) return 'mono';
  if (!isReadable(family)) return 'display';
  if (tags.has('sans')) return 'sans';
  return tags.has('serif') || tags.has('slab') ? 'serif' : 'display';
}

export function profileOf(family: DescribedFamily): Profile {
  const quality = meanBy(QUALITY_TAGS, (tag) => family.tagScores[tag] ?? USUAL_QUALITY);
  const merit = (quality + family.popularity) / 200;
  const missingStyles =
    Number(!family.styles.some(({ weight }) => weight >= 600)) +
    Number(!family.styles.some(({ italic }) => italic));
  return {
    family,
    superfamily: superfamilyOf(family.name),
    script: family.scripts[0] ?? '',
    role: roleOf(family),
    merit,
    missingStyles,
  };
}

/** Infinite for families that share no script. */
export function scriptCost(
  subject: Profile,
  other: Profile,
  costs: { madeForAnotherScript: number; lacksTheScript: number },
): number {
  if (other.script === subject.script) return 0;
  if (other.family.scripts.includes(subject.script)) return costs.madeForAnotherScript;
  return subject.family.scripts.includes(other.script) ? costs.lacksTheScript : Infinity;
}
