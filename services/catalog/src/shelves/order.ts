import { mean, partition } from 'es-toolkit';
import type { DescribedFamily } from '../described-family';
import { superfamilyOf } from '../superfamily';

const QUALITY_TAGS = ['/Quality/Concept', '/Quality/Drawing', '/Quality/Spacing', '/Quality/Wordspace'];

/** About the middle of Google Fonts' scores, so that an unscored family is neither helped nor hurt. */
const USUAL_QUALITY = 70;

const LEADING_PLACES = 20;
const LEADING_PLACES_PER_SUPERFAMILY = 2;

/** Quality counts twice, because its scores spread half as widely as popularity's. */
function meritOf({ tagScores, popularity }: DescribedFamily): number {
  return 2 * mean(QUALITY_TAGS.map((tag) => tagScores[tag] ?? USUAL_QUALITY)) + popularity;
}

export function sortByMerit<F extends DescribedFamily>(families: readonly F[]): F[] {
  return families.toSorted((a, b) => meritOf(b) - meritOf(a) || (a.id < b.id ? -1 : 1));
}

/** Opens with the first of each list, then draws on each in proportion to its length. */
export function interleave<T>(lists: readonly T[][]): T[] {
  return lists
    .flatMap((list) => list.map((item, index) => ({ item, depth: index / list.length })))
    .sort((a, b) => a.depth - b.depth)
    .map(({ item }) => item);
}

/** Moves a superfamily's third and later members to the end, or off a shelf that is too short for that. */
export function capSuperfamilies<F extends DescribedFamily>(families: readonly F[]): F[] {
  const seen = new Map<string, number>();
  const [varied, surplus] = partition(families, ({ name }) => {
    const superfamily = superfamilyOf(name);
    const earlier = seen.get(superfamily) ?? 0;
    seen.set(superfamily, earlier + 1);
    return earlier < LEADING_PLACES_PER_SUPERFAMILY;
  });
  return varied.length < LEADING_PLACES ? varied : [...varied, ...surplus];
}
