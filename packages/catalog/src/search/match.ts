import type { Family } from '../manifest';
import { STYLE_TAGS } from '../style-tags';
import { matchName, type NameMatches } from './match-name';
import { familiesDescribed, lookAlikes } from './match-terms';
import { matchWords } from './match-words';
import { isSure, nonEmpty, SCORES, type Matches, type Tier } from './rank';
import { isDescription, isFiller, keyOf, withoutFillers, type Part } from './read-query';
import { byPopularity, type SearchIndex, type Substitute } from './search-index';

/** A shorter query is one wrong letter from too many names for them to be listed beside real matches. */
const MIN_NEAR_MISS_LENGTH = 4;

const tier = (score: number, families: readonly Family[]): Tier => ({
  score,
  families: byPopularity(families),
});

export function matchSubstitute(
  index: SearchIndex,
  substitute: Substitute,
  otherParts: Part[],
): Matches | undefined {
  const families = lookAlikes(index, substitute, otherParts);
  if (families.length === 0) return undefined;
  return { tiers: [{ score: SCORES.alias, families }], substitutedFont: substitute.name };
}

function exactTiers({ exact, aliased }: NameMatches): Tier[] {
  return [tier(SCORES.name, exact), tier(SCORES.alias, aliased)];
}

function prefixTiers({ started, jumbled }: NameMatches): Tier[] {
  return [
    tier(
      SCORES.prefixOneLetterShort,
      jumbled.filter((family) => started.includes(family)),
    ),
    tier(SCORES.prefix, started),
  ];
}

function matchDescription(index: SearchIndex, parts: Part[], name: NameMatches): Matches {
  // One language's term is a half-typed name to everyone else: "dam" (Damion), "rus" (Russo One).
  const mayBeName = !STYLE_TAGS.some((tag) => tag === name.key);
  return {
    tiers: nonEmpty([
      ...exactTiers(name),
      tier(SCORES.alias, index.names.get(keyOf(parts))),
      ...(mayBeName ? [...prefixTiers(name), tier(SCORES.jumbledName, name.jumbled)] : []),
      { score: SCORES.term, families: familiesDescribed(index, parts) },
    ]),
    queryLanguages: parts
      .map((part) => part.terms.map((term) => term.wordLanguage))
      .filter((languages) => !languages.includes('en'))
      .flat(),
  };
}

function matchNameOrWords(index: SearchIndex, parts: Part[], name: NameMatches): Matches {
  const { named, namedAndDescribed, credited } = matchWords(index, parts);
  const tiers = nonEmpty([
    ...exactTiers(name),
    ...prefixTiers(name),
    tier(
      SCORES.wordsOneSlipFromName,
      name.near.filter((family) => named.includes(family)),
    ),
    tier(SCORES.words, named.concat(name.aliasStarted)),
    tier(SCORES.jumbledName, name.jumbled),
    tier(SCORES.wordsAndTerms, namedAndDescribed),
    { score: SCORES.term, families: familiesDescribed(index, parts) },
    tier(SCORES.designer, credited),
  ]);
  if (name.key.length < MIN_NEAR_MISS_LENGTH && isSure({ tiers })) return { tiers };
  return { tiers: nonEmpty([...tiers, tier(SCORES.nearMiss, name.near)]) };
}

function substituteNamed(
  { names, aliases, substitutes }: SearchIndex,
  keys: string[],
): Substitute | undefined {
  const isFamily = [names, aliases].some((lexicon) => lexicon.getAll(keys).length > 0);
  return isFamily ? undefined : substitutes.getAll(keys)[0];
}

/** From the ends first, because one in the middle may belong to the name: "red hat text font". */
function withFewerFillers(parts: Part[]): Part[] {
  if (parts.slice(-1).some(isFiller)) return parts.slice(0, -1);
  return parts.slice(0, 1).some(isFiller) ? parts.slice(1) : withoutFillers(parts);
}

/** What the query finds as it was typed. */
export function matchQuery(index: SearchIndex, parts: Part[]): Matches {
  const meant = withoutFillers(parts);
  const substitute = substituteNamed(index, [keyOf(parts), keyOf(meant)]);
  const substituted = substitute && matchSubstitute(index, substitute, []);
  if (substituted) return substituted;

  const name = matchName(index, keyOf(parts));
  if (isDescription(parts)) return matchDescription(index, meant, name);

  // Fillers count only where they belong to a name: "la belle", "over the r".
  const resemblesName = name.started.length + name.aliasStarted.length + name.near.length > 0;
  if (!resemblesName && meant.length > 0 && meant.length < parts.length)
    return matchQuery(index, withFewerFillers(parts));
  const words = parts.map((part) => (isFiller(part) ? { ...part, terms: [] } : part));
  return matchNameOrWords(index, words, name);
}
