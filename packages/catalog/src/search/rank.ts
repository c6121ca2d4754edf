import type { Family } from '../manifest';
import { languageRanker, sortByLanguage } from '../user-languages';

const LANGUAGE_BOOST = 1.5;

/** The boost can reorder scores that share a line, and no others. */
// prettier-ignore
export const SCORES = {
  name: 100,
  alias: 60,
  prefixOneLetterShort: 36, prefix: 30,
  wordsOneSlipFromName: 18, words: 15,
  jumbledName: 9,
  wordsAndTerms: 5,
  term: 3, designer: 2.5,
  nearMiss: 1.5,
};

/** Families that match equally well, in the order that breaks their tie. */
export interface Tier {
  score: number;
  families: Family[];
}

export interface Matches {
  /** The best first, and none empty. A family may be in several. */
  tiers: Tier[];
  /** The languages other than English that the query's terms are in. */
  queryLanguages?: string[];
  substitutedFont?: string;
}

export function nonEmpty(tiers: Tier[]): Tier[] {
  return tiers.filter((tier) => tier.families.length > 0);
}

/** Something matches that needs no slip to explain it. */
export function isSure({ tiers }: Matches): boolean {
  return tiers.some(({ score }) => score !== SCORES.jumbledName && score !== SCORES.nearMiss);
}

export function rank(
  { tiers, queryLanguages = [] }: Matches,
  userLanguages: readonly string[],
  measuredLanguages: readonly string[],
): Family[] {
  // Whoever asks for 明朝 wants to write Japanese, whatever the phone is set to.
  const shared = userLanguages.filter((language) => queryLanguages.includes(language));
  const rankOf = languageRanker(
    [...new Set([...shared, ...queryLanguages, ...userLanguages])],
    measuredLanguages,
  );

  const boosted = tiers.flatMap(({ score, families }) => {
    const sorted = sortByLanguage(families, rankOf);
    const writers = sorted.findLastIndex((family) => rankOf(family) < Infinity) + 1;
    return [
      { score: score * LANGUAGE_BOOST, families: sorted.slice(0, writers) },
      { score, families: sorted.slice(writers) },
    ];
  });
  return [...new Set(boosted.sort((a, b) => b.score - a.score).flatMap((tier) => tier.families))];
}
