import type { Family } from '@letterloft/catalog';
import { sortBy } from 'es-toolkit';
import type { DescribedFamily } from '../described-family';
import { lookAlikesOf } from './look-alikes';
import { pairsOf } from './pairs';
import { profileOf, type Profile } from './profile';

type Relations = Pick<Family, 'pairsWith' | 'similarTo'>;

const idsOf = (profiles: Profile[] = []): string[] => profiles.map(({ family }) => family.id);

/** By family id. The result does not depend on the order of `families`. */
export function relateFamilies(families: readonly DescribedFamily[]): Map<string, Relations> {
  const profiles = sortBy(families, ['id']).map(profileOf);
  const [pairs, lookAlikes] = [pairsOf(profiles), lookAlikesOf(profiles)];
  return new Map(
    profiles.map(({ family }, index) => [
      family.id,
      { pairsWith: idsOf(pairs[index]), similarTo: idsOf(lookAlikes[index]) },
    ]),
  );
}
