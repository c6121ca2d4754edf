import * as guesses from './guesses';
import { isSure, SCORES, type Matches } from './rank';
import { isDescription, isFiller, keyOf, type Part } from './read-query';
import type { SearchIndex } from './search-index';

/** A shorter word that starts a name is taken for that name alone: "rob", "mont". */
const MIN_TERM_START_BESIDE_NAMES = 5;
/** Puts the best guess below the worst real match, boosted or not. */
const GUESS_WEIGHT = SCORES.nearMiss / SCORES.name / 2;

function guessesFor(parts: Part[], found: Matches): guesses.Guess[] {
  const bestScore = found.tiers[0]?.score ?? 0;
  if (bestScore >= SCORES.alias) return [];
  if (parts.every(isFiller)) return bestScore > 0 ? [] : [guesses.anyFont];
  if (isDescription(parts)) return bestScore > 0 ? [] : [guesses.halfTypedTerm];
  if (isSure(found)) {
    const mayEndInTerm =
      isDescription(parts.slice(0, -1)) || keyOf(parts.slice(-1)).length >= MIN_TERM_START_BESIDE_NAMES;
    return [
      ...(bestScore === SCORES.wordsAndTerms ? [guesses.wellKnownFont] : []),
      ...(mayEndInTerm ? [guesses.halfTypedTerm] : []),
      guesses.unfinishedTerm,
    ];
  }
  if (bestScore > 0) return [guesses.slipInName, guesses.halfTypedTerm];
  return [
    guesses.halfTypedTerm,
    guesses.wellKnownFont,
    guesses.slipInName,
    guesses.halfTypedDesigner,
    guesses.slipInPhrase,
    guesses.slipInOtherWord,
    guesses.unfinishedTerm,
    guesses.insideName,
    guesses.slipInHalfTypedWord,
    guesses.nameSpeltByEar,
    guesses.wordSpeltByEar,
    guesses.anyFont,
  ];
}

/** Adds the first guess that finds anything. The less that the query found as typed, the more are tried. */
export function addGuess(index: SearchIndex, parts: Part[], found: Matches): Matches {
  for (const guess of guessesFor(parts, found)) {
    const guessed = guess(index, parts);
    if (!guessed?.tiers.length) continue;
    // Look-alikes are labelled as such, so they share the list with nothing.
    if (found.tiers.length === 0 || guess === guesses.wellKnownFont) return guessed;
    const below = guessed.tiers.map(({ score, families }) => ({ score: score * GUESS_WEIGHT, families }));
    return { tiers: [...found.tiers, ...below] };
  }
  return found;
}
