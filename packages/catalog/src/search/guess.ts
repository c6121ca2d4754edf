import type { Family } from '../manifest';
import type { Lexicon } from './lexicon';
import { matchQuery, matchSubstitute } from './match';
import { isSure, nonEmpty, SCORES, type Matches } from './rank';
import {
  isDescription,
  isFiller,
  isTerm,
  keyOf,
  possibleStems,
  readQuery,
  withoutFillers,
  type Part,
} from './read-query';
import { byPopularity, type SearchIndex } from './search-index';

/** One idea of what a half-typed or misspelt query was meant to be. */
type Guess = (index: SearchIndex, parts: Part[]) => Matches | undefined;

/** The fewest letters from which each kind of guess is more often right than wrong. */
const MIN_LENGTH = { start: 3, slip: 4, slipInStart: 5, termBesideNames: 5, twoEdits: 8 };
const MAX_REWRITES = 8;
/** Puts the best guess below the worst real match, boosted or not. */
const GUESS_WEIGHT = SCORES.nearMiss / SCORES.name / 2;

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
const halfTypedTerm: Guess = (index, parts) =>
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
const wellKnownFont: Guess = (index, typed) => {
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
const halfTypedDesigner: Guess = (index, parts) => {
  if (keyOf(parts).length < MIN_LENGTH.start) return undefined;
  const keys = index.designerWords.startingWith(keyOf(parts.slice(-1)));
  return firstThatFinds(
    index,
    keys.map((key) => rewrite(parts, -1, 1, key)),
  );
};

function respelt(minLength: number, spellings: (index: SearchIndex, word: string) => string[]): Guess {
  return (index, parts) => {
    const rewrites = parts
      .filter(
        (part) =>
          part.text.length >= minLength && !isTerm(part) && index.nameWords.get(part.text).length === 0,
      )
      .flatMap((part) =>
        spellings(index, part.text).map((key) => rewrite(parts, parts.indexOf(part), 1, key)),
      );
    return firstThatFinds(index, rewrites);
  };
}

function termsOneSlipFrom({ terms }: SearchIndex, text: string): string[] {
  const stems = possibleStems(text).filter((stem) => stem.length > MIN_LENGTH.slipInStart);
  return [
    ...terms.oneSlipFrom(text),
    ...stems.flatMap((stem) => terms.oneSlipFrom(stem)).filter((key) => key.endsWith('*')),
  ];
}

/** "playfiar", "noto snas" */
const slipInName = respelt(MIN_LENGTH.slip, ({ nameWords }, word) => nameWords.oneSlipFrom(word));

/** "weding script", "impalari" */
const slipInOtherWord = respelt(MIN_LENGTH.slip, (index, word) => [
  ...termsOneSlipFrom(index, word),
  ...index.designerWords.oneSlipFrom(word),
]);

/** "art deko", "без засечик" */
const slipInPhrase: Guess = (index, parts) =>
  parts.length > 1 && keyOf(parts).length >= MIN_LENGTH.slip
    ? firstThatFinds(
        index,
        termsOneSlipFrom(index, keyOf(parts)).map((key) => rewrite(parts, 0, parts.length, key)),
      )
    : undefined;

/** "monste" for Montserrat, "caligr" */
const slipInHalfTypedWord = respelt(MIN_LENGTH.slipInStart, ({ nameWords, terms }, word) => [
  ...nameWords.startingOneSlipFrom(word),
  ...terms.startingOneSlipFrom(word),
]);

/** "maguntia", "plexmono", "快乐" */
const insideName: Guess = (index, parts) => {
  const key = keyOf(withoutFillers(parts));
  const isTelling = key.length >= MIN_LENGTH.slip || /[\u4e00-\ud7a3]/.test(key);
  return isTelling ? familiesNamed(index, (names) => names.containing(key)) : undefined;
};

/** "monserat" */
const nameSpeltByEar: Guess = (index, parts) => {
  const key = keyOf(withoutFillers(parts));
  return key.length >= MIN_LENGTH.twoEdits
    ? familiesNamed(index, (names) => names.twoEditsFrom(key))
    : undefined;
};

/** "playfare", "caligrafy" */
const wordSpeltByEar = respelt(MIN_LENGTH.twoEdits, ({ nameWords, substitutes, terms }, word) =>
  [nameWords, substitutes, terms].flatMap((lexicon) => lexicon.twoEditsFrom(word)),
);

/** "free fonts" */
const anyFont: Guess = ({ families }, parts) =>
  parts.every(isFiller) ? { tiers: [{ score: SCORES.term, families }] } : undefined;

function guessesFor(parts: Part[], found: Matches): Guess[] {
  const bestScore = found.tiers[0]?.score ?? 0;
  if (bestScore >= SCORES.alias) return [];
  if (isDescription(parts)) return bestScore > 0 ? [] : [halfTypedTerm];
  if (isSure(found)) {
    const followsTerms = parts.length > 1 && isDescription(parts.slice(0, -1));
    return followsTerms || keyOf(parts.slice(-1)).length >= MIN_LENGTH.termBesideNames ? [halfTypedTerm] : [];
  }
  if (bestScore > 0) return [slipInName, halfTypedTerm];
  return [
    anyFont,
    halfTypedTerm,
    wellKnownFont,
    slipInName,
    halfTypedDesigner,
    slipInOtherWord,
    slipInPhrase,
    insideName,
    slipInHalfTypedWord,
    nameSpeltByEar,
    wordSpeltByEar,
  ];
}

/** Adds the first guess that finds anything. The less that the query found as typed, the more are tried. */
export function addGuess(index: SearchIndex, parts: Part[], found: Matches): Matches {
  for (const guess of guessesFor(parts, found)) {
    const guessed = guess(index, parts);
    if (!guessed?.tiers.length) continue;
    if (found.tiers.length === 0) return guessed;
    const below = guessed.tiers.map(({ score, families }) => ({ score: score * GUESS_WEIGHT, families }));
    if (!guessed.substitutedFont) return { tiers: [...found.tiers, ...below] };
  }
  return found;
}
