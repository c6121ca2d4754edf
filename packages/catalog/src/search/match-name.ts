import type { Family } from '../manifest';
import type { Lexicon } from './lexicon';
import type { SearchIndex } from './search-index';

/** How the query, without its spaces, compares with whole names. */
export interface NameMatches {
  key: string;
  exact: readonly Family[];
  aliased: readonly Family[];
  started: Family[];
  aliasStarted: Family[];
  /** A letter was dropped or two were swapped, which is far likelier than any one wrong letter. */
  jumbled: Family[];
  near: Family[];
}

const MIN_SLIP_LENGTH = 2;

const sortedLetters = (text: string): string => text.split('').sort().join('');

export function matchName({ names, aliases }: SearchIndex, key: string): NameMatches {
  const slipsIn = (lexicon: Lexicon<Family>): string[] =>
    key.length < MIN_SLIP_LENGTH ? [] : lexicon.oneSlipFrom(key);
  const slips = slipsIn(names);
  return {
    key,
    exact: names.get(key),
    aliased: aliases.get(key),
    started: names.getAll(names.startingWith(key)),
    aliasStarted: aliases.getAll(aliases.startingWith(key)),
    jumbled: names.getAll(
      slips.filter((name) => name.length > key.length || sortedLetters(name) === sortedLetters(key)),
    ),
    near: [...names.getAll(slips), ...aliases.getAll(slipsIn(aliases))],
  };
}
