import { STYLE_TAGS, type StyleTag } from '@letterloft/catalog';
import { halloween } from '../../curation/shelves/halloween';
import { handwriting } from '../../curation/shelves/handwriting';
import type { DescribedFamily, Measurements } from '../described-family';

export interface Evidence extends Measurements, Pick<DescribedFamily, 'name' | 'categories' | 'tagScores'> {
  /** The categories, then the metadata's stroke and further classes. */
  classes: string[];
}

/** The highest score among the tags that start with any of `prefixes`. */
function score({ tagScores }: Evidence, ...prefixes: string[]): number {
  const matching = Object.entries(tagScores).filter(([tag]) =>
    prefixes.some((start) => tag.startsWith(start)),
  );
  return Math.max(0, ...matching.map(([, value]) => value));
}

const tagged =
  (least: number, ...prefixes: string[]) =>
  (family: Evidence): boolean =>
    score(family, ...prefixes) >= least;

const isSymbols = (family: Evidence): boolean =>
  family.classes.includes('symbols') || family.scripts[0] === 'Zsym' || score(family, '/Special use/') >= 50;

const isHandwriting = (family: Evidence): boolean =>
  family.classes.includes('handwriting') || score(family, '/Script/Handwritten') >= 50;

/** Google's Informal also covers printed hands, which score high as Handwritten and are not called scripts. */
function isScript(family: Evidence): boolean {
  const looksCursive = family.shape.slant >= 15 || /\b(script|cursive)\b/i.test(family.name);
  return (
    score(family, '/Script/Formal') >= 40 ||
    (isHandwriting(family) && looksCursive && !isSymbols(family)) ||
    (score(family, '/Script/Informal', '/Script/Upright') >= 40 && score(family, '/Script/Handwritten') < 80)
  );
}

/** One answer for both, so that no family is serif and sans at once. */
function strokeOf(family: Evidence): 'serif' | 'sans' | undefined {
  const isWritten = family.categories.includes('handwriting') || isScript(family);
  const stated = (isWritten ? family.categories : family.classes).find((name) => name.endsWith('serif'));
  if (stated) return stated === 'sans-serif' ? 'sans' : 'serif';
  const [sans, serif] = [score(family, '/Sans/'), score(family, '/Serif/', '/Slab/')];
  if (isWritten || Math.max(sans, serif) < 40) return undefined;
  return serif > sans ? 'serif' : 'sans';
}

/** Width is compared only among Latin print, since joined hands and other scripts have their own norms. */
const isLatinPrint = (family: Evidence): boolean =>
  family.scripts.includes('Latn') && !isSymbols(family) && !isHandwriting(family) && !isScript(family);

const isPixel = (family: Evidence): boolean =>
  score(family, '/Theme/Pixel') >= 50 || (family.shape.squareness > 0.9 && !isSymbols(family));

function isFitForCode(family: Evidence): boolean {
  const { shape, classes, tagScores } = family;
  const isThemed = Object.entries(tagScores).some(
    ([tag, value]) => /^\/Theme\/(?!Techno)/.test(tag) && value >= 50,
  );
  return (
    shape.fixedPitch &&
    shape.distinctConfusables &&
    isLatinPrint(family) &&
    !classes.includes('display') &&
    !isThemed &&
    !isPixel(family)
  );
}

const RULES: Record<StyleTag, (family: Evidence) => boolean> = {
  serif: (family) => strokeOf(family) === 'serif',
  sans: (family) => strokeOf(family) === 'sans',
  script: isScript,
  code: isFitForCode,
  display: ({ classes }) => classes.includes('display'),
  // The tags mostly judge Latin letters, and so miss Arabic and Japanese hands that the shelf picks.
  handwriting: (family) =>
    isHandwriting(family) || handwriting.sections.some(({ picks }) => picks?.includes(family.name)),
  mono: (family) => family.shape.fixedPitch && !isSymbols(family),
  slab: (family) => family.classes.includes('slab-serif') || score(family, '/Slab/') >= 50,
  didone: tagged(50, '/Serif/Didone', '/Serif/Fat Face', '/Serif/Modern'),
  'old-style': tagged(50, '/Serif/Old Style Garalde', '/Serif/Humanist Venetian'),
  geometric: tagged(50, '/Sans/Geometric'),
  humanist: tagged(50, '/Sans/Humanist'),
  grotesque: tagged(50, '/Sans/Grotesque', '/Sans/Neo Grotesque'),
  rounded: tagged(50, '/Sans/Rounded'),
  condensed: (family) => isLatinPrint(family) && family.shape.width < 0.64,
  wide: (family) => isLatinPrint(family) && !family.shape.fixedPitch && family.shape.width > 0.98,
  bold: (family) => !isSymbols(family) && family.shape.weight > 0.24,
  formal: tagged(50, '/Script/Formal'),
  brush: tagged(50, '/Theme/Brush'),
  blackletter: (family) => score(family, '/Theme/Blackletter') > Math.max(50, score(family, '/Serif/')),
  medieval: tagged(50, '/Theme/Medieval'),
  pixel: isPixel,
  stencil: tagged(50, '/Theme/Stencil'),
  typewriter: (family) =>
    /typewriter|courier|\belite\b/i.test(family.name) ||
    (family.shape.fixedPitch && strokeOf(family) === 'serif'),
  distressed: tagged(50, '/Theme/Distressed'),
  inline: tagged(50, '/Theme/Inline'),
  'art-deco': tagged(50, '/Theme/Art Deco'),
  western: (family) =>
    score(family, '/Theme/Tuscan') >= 50 ||
    (score(family, '/Theme/Woodtype') >= 50 && strokeOf(family) === 'serif'),
  futuristic: tagged(60, '/Theme/Techno', '/Expressive/Futuristic'),
  vintage: tagged(70, '/Expressive/Vintage'),
  playful: tagged(60, '/Expressive/Playful'),
  cute: tagged(60, '/Expressive/Cute'),
  elegant: tagged(50, '/Expressive/Sophisticated', '/Expressive/Fancy'),
  spooky: (family) => score(family, '/Seasonal/Halloween') >= 80 && !halloween.exclude?.includes(family.name),
  school: tagged(50, '/Purpose/Learn To Write'),
  color: ({ colorFont }) => colorFont,
  symbols: isSymbols,
};

export function styleTagsOf(family: Evidence): StyleTag[] {
  return STYLE_TAGS.filter((tag) => RULES[tag](family));
}
