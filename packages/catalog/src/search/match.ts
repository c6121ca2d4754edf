import type { Family } from '../manifest';
import { STYLE_TAGS } from '../style-tags';
import { languageRanker, sortByLanguage } from '../user-languages';
import { wordsOf } from './fold';
import { nonEmpty, SCORES, type Matches, type Tier } from './rank';
import { isFiller, isTerm, keyOf, type Part } from './read-query';
import { byPopularity, type SearchIndex, type Substitute } from './search-index';
import { fitsTerm } from './terms';
import { ALSO_IN_NAMES } from './vocabulary/en';

type Test = (family: Family) => boolean;

/** A shorter query is one slip from too many names for them to be listed beside real matches. */
const MIN_NEAR_MISS_LENGTH = 4;

function passingAll(families: Family[], tests: Test[]): Family[] {
  return tests.reduce((left, test) => left.filter(test), families);
}

function inOrderOf(ids: string[], families: Family[]): Family[] {
  const places = new Map(ids.map((id, place) => [id, place]));
  const placeOf = (family: Family): number => places.get(family.id) ?? ids.length;
  return families.slice().sort((a, b) => placeOf(a) - placeOf(b));
}

/** Beside a name, a term may also name one of the family's styles: "lato bold". */
function termTest({ manifest }: SearchIndex, { text, terms: [term] }: Part): Test {
  if (!term) return () => false;
  const fits = fitsTerm(term, manifest.measuredLanguages);
  if (term.id !== 'bold' || ALSO_IN_NAMES.includes(text)) return fits;
  return (family) => fits(family) || family.styles.some((style) => style.weight >= 600);
}

/** The query asks for a kind of font and names none. */
export function isDescription(parts: Part[]): boolean {
  return !parts.every(isFiller) && parts.every((part) => isTerm(part) && !ALSO_IN_NAMES.includes(part.text));
}

/** Best first: a shelf keeps its curated order, and kana-only families follow the rest of "japanese". */
function familiesDescribed({ manifest, families }: SearchIndex, parts: Part[]): Family[] {
  const { measuredLanguages, shelves } = manifest;
  const terms = parts.flatMap((part) => part.terms.slice(0, 1));
  const fitting = passingAll(
    families,
    terms.map((term) => fitsTerm(term, measuredLanguages)),
  );
  const shelf = shelves.find(({ id }) => terms.some((term) => term.kind === 'shelf' && term.id === id));
  const languages = terms.filter((term) => term.kind === 'language').map((term) => term.id);
  const ordered = shelf ? inOrderOf(shelf.familyIds, fitting) : fitting;
  return languages.length > 0
    ? sortByLanguage(ordered, languageRanker(languages, measuredLanguages))
    : ordered;
}

export function lookAlikes(
  index: SearchIndex,
  { name, familyIds }: Substitute,
  narrowing: Part[] = [],
): Matches {
  const listed = index.families.filter((family) => familyIds.includes(family.id));
  const families = passingAll(
    inOrderOf(familyIds, listed),
    narrowing.map((part) => termTest(index, part)),
  );
  return families.length > 0
    ? { tiers: [{ score: SCORES.alias, families }], substitutedFont: name }
    : { tiers: [] };
}

/** Every part starts a word of the name or describes the family; in the second list it may name the designer. */
function familiesWithWords(index: SearchIndex, parts: Part[]): { named: Family[]; credited: Family[] } {
  const readings = parts.map((part) => ({
    part,
    named: new Set(index.nameWords.getAll(index.nameWords.startingWith(part.text))),
    credits: isTerm(part) || keyOf(parts).length < 3 ? [] : index.designerWords.get(part.text),
    fits: termTest(index, part),
  }));
  const anchor =
    readings.find(({ part }) => !isTerm(part)) ?? readings.find(({ part }) => !isDescription([part]));
  return {
    named: passingAll(
      Array.from(anchor?.named ?? []),
      readings.map(
        ({ named, fits }) =>
          (family) =>
            named.has(family) || fits(family),
      ),
    ),
    credited: passingAll(
      readings.some(({ credits }) => credits.length > 0) ? index.families : [],
      readings.map(
        ({ named, fits, credits }) =>
          (family) =>
            credits.includes(family.designer) || named.has(family) || fits(family),
      ),
    ),
  };
}

function namesLike(
  { names }: SearchIndex,
  key: string,
): Record<'exact' | 'started' | 'near', readonly Family[]> & { key: string } {
  return {
    key,
    exact: names.get(key),
    started: names.getAll(names.startingWith(key)),
    near: key.length > 2 ? names.getAll(names.oneSlipFrom(key)) : [],
  };
}

function languagesOf(parts: Part[]): string[] {
  return parts
    .map((part) => part.terms.map((term) => term.wordLanguage))
    .filter((languages) => !languages.includes('en'))
    .flat();
}

/** What the query finds as it was typed. */
export function matchQuery(index: SearchIndex, typed: Part[]): Matches {
  const meant = typed.filter((part) => !isFiller(part));
  // Small words count where they belong to a name: "la belle", "over the r".
  const asTyped = namesLike(index, keyOf(typed));
  const keepsFillers =
    meant.length === 0 || meant.length === typed.length || asTyped.started.length + asTyped.near.length > 0;
  const { key, exact, started, near } = keepsFillers ? asTyped : namesLike(index, keyOf(meant));

  const [substitute] = exact.length > 0 ? [] : index.substitutes.get(keyOf(meant));
  const substituted = substitute && lookAlikes(index, substitute);
  if (substituted?.substitutedFont) return substituted;

  const tier = (score: number, families: readonly Family[]): Tier => ({
    score,
    families: byPopularity(families),
  });
  const isNear: Test = (family) => near.includes(family);
  const tiers = [
    tier(
      SCORES.name,
      exact.filter((family) => wordsOf(family.name).join('') === key),
    ),
    tier(SCORES.alias, exact),
  ];
  // A term of one language is a half-typed name in another: "dam", "rus", "kod".
  if (!STYLE_TAGS.some((tag) => tag === key) && (keepsFillers || !isDescription(typed))) {
    tiers.push(tier(SCORES.prefixOneLetterShort, started.filter(isNear)), tier(SCORES.prefix, started));
  }
  const described = {
    score: SCORES.term,
    families: meant.length > 0 && meant.every(isTerm) ? familiesDescribed(index, meant) : [],
  };
  if (isDescription(typed))
    return { tiers: nonEmpty([...tiers, described]), queryLanguages: languagesOf(meant) };

  const parts = keepsFillers ? typed.map((part) => (isFiller(part) ? { ...part, terms: [] } : part)) : meant;
  const { named, credited } = familiesWithWords(index, parts);
  const sure = nonEmpty([
    ...tiers,
    tier(SCORES.wordsOneSlipFromName, named.filter(isNear)),
    tier(SCORES.words, named),
    described,
    tier(SCORES.designer, credited),
  ]);
  const listsNearMisses = sure.length === 0 || key.length >= MIN_NEAR_MISS_LENGTH;
  return { tiers: listsNearMisses ? nonEmpty([...sure, tier(SCORES.nearMiss, near)]) : sure };
}
