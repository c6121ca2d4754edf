import type { Lexicon } from './lexicon';
import type { Term } from './terms';
import { ALSO_IN_NAMES } from './vocabulary/en';

/** A term, which may be several words long, or one other word. */
export interface Part {
  /** Folded, without spaces. */
  text: string;
  /** What it means, then what it means in further languages. Empty for a word that is no term. */
  terms: readonly Term[];
}

const MAX_ENDING_LENGTH = 3;
const MIN_COMPOUND_HALF = 4;

/** Thai, kana, Han and Hangul, in which a term may start or end at any letter. */
const UNSPACED = '\u0e00-\u0e7f\u3005-\ud7a3';
const PIECES = new RegExp(`[${UNSPACED}]|[^${UNSPACED}]+`, 'g');

export const isFiller = (part: Part): boolean => part.terms[0]?.kind === 'filler';
export const isTerm = (part: Part): boolean => part.terms.length > 0;
export const keyOf = (parts: readonly Part[]): string => parts.map((part) => part.text).join('');
export const withoutFillers = (parts: Part[]): Part[] => parts.filter((part) => !isFiller(part));
export const onlyDescribes = (part: Part): boolean => isTerm(part) && !ALSO_IN_NAMES.includes(part.text);

/** The query asks for a kind of font and names none. */
export function isDescription(parts: Part[]): boolean {
  return parts.every(onlyDescribes) && !parts.every(isFiller);
}

/** The vocabulary's stems that `text` could be a form of, the longest first. */
export function possibleStems(text: string, lastWordLength = text.length): string[] {
  const stems: string[] = [];
  for (let ending = 0; ending <= MAX_ENDING_LENGTH && ending < lastWordLength; ending++) {
    stems.push(`${text.slice(0, text.length - ending)}*`);
  }
  return stems;
}

function lookUp(terms: Lexicon<Term>, text: string, lastWordLength?: number): Term[] {
  return terms.getAll([text].concat(possibleStems(text, lastWordLength)));
}

/** The places where a word may hold several terms: "Hochzeits|schrift", "手|書|き". */
function piecesOf(word: string, terms: Lexicon<Term>): string[] {
  const pieces = word.match(PIECES) ?? [];
  if (pieces.length > 1) return pieces;
  for (let cut = word.length - MIN_COMPOUND_HALF; cut >= MIN_COMPOUND_HALF; cut--) {
    const halves = [word.slice(0, cut), word.slice(cut)];
    if (halves.every((half) => lookUp(terms, half).length > 0)) return halves;
  }
  return pieces;
}

function longestTerm(pieces: string[], terms: Lexicon<Term>): { part: Part; length: number } {
  let longest = { part: { text: pieces[0] ?? '', terms: [] as Term[] }, length: 1 };
  let text = '';
  pieces.forEach((piece, i) => {
    text += piece;
    const found = lookUp(terms, text, piece.length);
    if (found.length > 0) longest = { part: { text, terms: found }, length: i + 1 };
  });
  return longest;
}

/** Divides folded words into the longest terms and what lies between them. */
export function readQuery(words: readonly string[], terms: Lexicon<Term>): Part[] {
  const piecesByWord = words.map((word) => piecesOf(word, terms));
  const pieces = piecesByWord.flat();
  const continuesWord = piecesByWord.flatMap((ofWord) => ofWord.map((_, i) => i > 0));
  const parts: Part[] = [];
  for (let at = 0; at < pieces.length;) {
    const { part, length } = longestTerm(pieces.slice(at), terms);
    const previous = parts[parts.length - 1];
    if (previous && continuesWord[at] && !isTerm(previous) && !isTerm(part)) previous.text += part.text;
    else parts.push(part);
    at += length;
  }
  return parts;
}
