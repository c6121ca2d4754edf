import type { CatalogManifest, Family } from '../manifest';
import { addGuess } from './add-guess';
import { wordsOf } from './fold';
import { matchQuery } from './match';
import { rank, type Matches } from './rank';
import { readQuery } from './read-query';
import { indexNames, type NameIndex, type SearchIndex } from './search-index';
import { alphabetOf, indexTerms, type Alphabet } from './terms';

export const MAX_QUERY_LENGTH = 60;

export interface Search {
  /** Families in rank order. `languages` is what `userLanguages` returns. */
  search(query: string, options: { languages: readonly string[] }): Family[];
  /** The well-known font's name, when the results are its look-alikes. */
  substitutedFont(query: string): string | undefined;
}

/** Costs nothing until the first query, which builds the index. */
export function createSearch(manifest: CatalogManifest): Search {
  let names: NameIndex | undefined;
  const indexes: Partial<Record<Alphabet, SearchIndex>> = {};
  let latest: { query: string; matches: Matches } | undefined;

  function find(query: string): Matches {
    const words = query.trim().length > MAX_QUERY_LENGTH ? [] : wordsOf(query);
    if (words.length === 0) return { tiers: [] };
    const alphabet = alphabetOf(words);
    names ??= indexNames(manifest);
    const index = (indexes[alphabet] ??= { ...names, terms: indexTerms(manifest, alphabet) });
    const parts = readQuery(words, index.terms);
    return addGuess(index, parts, matchQuery(index, parts));
  }

  function matchesOf(query: string): Matches {
    if (latest?.query !== query) latest = { query, matches: find(query) };
    return latest.matches;
  }

  return {
    search: (query, { languages }) => rank(matchesOf(query), languages, manifest.measuredLanguages),
    substitutedFont: (query) => matchesOf(query).substitutedFont,
  };
}
