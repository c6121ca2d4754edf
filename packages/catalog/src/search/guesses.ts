import type { Family } from '../manifest';
import type { Lexicon } from './lexicon';
import { matchQuery, matchSubstitute } from './match';
import { isSure, nonEmpty, SCORES, type Matches } from './rank';
import { isTerm, keyOf, possibleStems, readQuery, withoutFillers, type Part } from './read-query';
import { byPopularity, type SearchIndex } from './search-index';

/** One idea of what a half-typed or misspelt query was meant to be. */
export type Guess = (index: SearchIndex, parts: Part[]) => Matches | undefined;

/** The fewest letters from which each kind of guess is more often right than wrong. */
const MIN_LENGTH = { start: 3, slip: 4, slipInStart: 5, unfinished: 6, rareWord: 6, twoEdits: 8 };
const MAX_REWRITES = 8;

/** The query's words with `count` parts from `at` replaced by a key, which may be a stem. */
function rewrite(parts: Part[], at: number, count: number, key: string): string[] {
  const words = parts.map((part) => part.text);
  words.splice(at, count, key.replace('*', ''));
  return words;
}

function firstThatFinds(index: SearchIndex, rewrites: string[][]): Matches | undefined {
  for (const words of rewrites.slice(0, MAX_REWRITES)) {
    const matches = matchQuery(index, readQuery(words, index.terms));
    if (isSure(matches)) return matches;
  }
  return undefined;
}

function familiesNamed(
  { names, aliases }: SearchIndex,
  keysIn: (names: Lexicon<Family>) => string[],
): Matches {
  const families = [names, aliases].flatMap((lexicon) => byPopularity(lexicon.getAll(keysIn(lexicon))));
  return { tiers: nonEmpty([{ score: SCORES.nearMiss, families }]) };
}

/** "handw", "rounded sa", "back to sch" */
export const halfTypedTerm: Guess = (index, parts) =>
  firstThatFinds(
    index,
    parts.flatMap((_, at) =>
      index.terms
        .startingWith(keyOf(parts.slice(at)))
        .slice(0, MAX_REWRITES)
        .map((key) => rewrite(parts, at, parts.length, key)),
    ),
  );

/** "helv", "helvetika", "comic sans ms", "futura cyrillic" */
export const wellKnownFont: Guess = (index, typed) => {
  const { substitutes } = index;
  const parts = withoutFillers(typed);
  for (let count = parts.length; count > 0; count--) {
    const key = keyOf(parts.slice(0, count));
    const rest = parts.slice(count);
    const isWholeName = rest.every(isTerm) && !parts.slice(0, count).every(isTerm);
    const [substitute] = substitutes.getAll([
      key,
      ...(isWholeName && key.length >= MIN_LENGTH.start ? substitutes.startingWith(key) : []),
      ...(isWholeName && key.length >= MIN_LENGTH.slip ? substitutes.oneSlipFrom(key) : []),
    ]);
    if (substitute) return matchSubstitute(index, substitute, rest);
  }
  return undefined;
};

/** "impall", "vernon ad" */
export const halfTypedDesigner: Guess = (index, parts) => {
  if (keyOf(parts).length < MIN_LENGTH.start) return undefined;
  const keys = index.designerWords.startingWith(keyOf(parts.slice(-1)));
  return firstThatFinds(
    index,
    keys.map((key) => rewrite(parts, -1, 1, key)),
  );
};

function respelt(minLength: number, spellings: (index: SearchIndex, word: string) => string[]): Guess {
  return (index, parts) => {
    // The other words must match too, which makes up for one letter.
    const shortest = parts.length > 1 ? minLength - 1 : minLength;
    const rewrites = parts.flatMap((part, at) => {
      const isKnown = isTerm(part) || index.nameWords.get(part.text).length > 0;
      if (isKnown || part.text.length < shortest) return [];
      return spellings(index, part.text).map((key) => rewrite(parts, at, 1, key));
    });
    return firstThatFinds(index, rewrites);
  };
}

/** "rounde sans" */
export const unfinishedTerm = respelt(MIN_LENGTH.unfinished, ({ terms }, word) => terms.startingWith(word));

function termsOneSlipFrom({ terms }: SearchIndex, text: string): string[] {
  const whole = terms.oneSlipFrom(text);
  // Most short Latin words are one slip from a term of some language: "body" from "boda".
  if (text.length < MIN_LENGTH.rareWord && /^[a-z]/.test(text)) {
    return whole.filter((key) =>
      terms.get(key).some((term) => term.wordLanguage === 'en' && term.kind !== 'script'),
    );
  }
  const stems = possibleStems(text).filter((stem) => stem.length >= MIN_LENGTH.rareWord);
  return [...whole, ...stems.flatMap((stem) => terms.oneSlipFrom(stem)).filter((key) => key.endsWith('*'))];
}

/** "playfiar", "noto snas" */
export const slipInName = respelt(MIN_LENGTH.slip, ({ nameWords }, word) => nameWords.oneSlipFrom(word));

/** "weding script", "impalari" */
export const slipInOtherWord = respelt(MIN_LENGTH.slip, (index, word) => [
  ...termsOneSlipFrom(index, word),
  ...(word.length >= MIN_LENGTH.rareWord ? index.designerWords.oneSlipFrom(word) : []),
]);

/** "weddin gscript", "art deko" */
export const slipInPhrase: Guess = (index, parts) => {
  const phrase = keyOf(parts);
  if (parts.length === 1 || phrase.length < MIN_LENGTH.slip) return undefined;
  const keys = [phrase, ...termsOneSlipFrom(index, phrase)];
  return firstThatFinds(
    index,
    keys.map((key) => rewrite(parts, 0, parts.length, key)),
  );
};

/** "monste" for Montserrat, "caligr" */
export const slipInHalfTypedWord = respelt(MIN_LENGTH.slipInStart, ({ nameWords, terms }, word) => [
  ...nameWords.startingOneSlipFrom(word),
  ...terms.startingOneSlipFrom(word),
]);

/** "maguntia", "plexmono", "快乐" */
export const insideName: Guess = (index, parts) => {
  const key = keyOf(withoutFillers(parts));
  const isTelling = key.length >= MIN_LENGTH.slip || /[\u4e00-\ud7a3]/.test(key);
  return isTelling ? familiesNamed(index, (names) => names.containing(key)) : undefined;
};

/** "monserat" */
export const nameSpeltByEar: Guess = (index, parts) => {
  const key = keyOf(withoutFillers(parts));
  return key.length >= MIN_LENGTH.twoEdits
    ? familiesNamed(index, (names) => names.twoEditsFrom(key))
    : undefined;
};

/** "playfare", "caligrafy" */
export const wordSpeltByEar = respelt(MIN_LENGTH.twoEdits, ({ nameWords, substitutes, terms }, word) =>
  [nameWords, substitutes, terms].flatMap((lexicon) => lexicon.twoEditsFrom(word)),
);

/** "free fonts", "шриф" */
export const anyFont: Guess = ({ families, terms }, parts) => {
  const startsFiller = ({ text }: Part): boolean =>
    terms.getAll(terms.startingWith(text)).some(({ kind }) => kind === 'filler');
  return withoutFillers(parts).every(startsFiller)
    ? { tiers: [{ score: SCORES.term, families }] }
    : undefined;
};
