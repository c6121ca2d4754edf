import { alphabetOf } from './alphabets';
import type { Face } from './face';
import { letterforms } from './letterforms';
import { median, quantile, spread } from './sampling';

/** In ems. A script without cases has one height for all three. */
export interface Heights {
  xHeight: number;
  capHeight: number;
  letterHeight: number;
}

const CASED: Record<string, { small: string; capital: string }> = {
  Latn: { small: 'acemnorsuvwxz', capital: 'BDEFHILMNPRTZ' },
  Cyrl: { small: 'агежимнпстх', capital: 'БВГЕИМНПРТХ' },
  Grek: { small: 'αεικνοπστυω', capital: 'ΒΓΕΖΗΙΜΝΠΡΤ' },
  Armn: { small: 'աոռստօ', capital: 'ԱԲԵԼՈՍՏ' },
};

const TYPICAL_LETTERS: Record<string, string> = {
  Jpan: 'あおかきすなはまわ国東風',
  Kore: '한글을봄빛람국만정',
  Hans: '国永東和中来春是的',
  Hant: '國永東和中來春是的',
  // The tall letters, since the rest hang from the baseline by very different amounts.
  Arab: 'اطكل',
};

/** A text face's x-height over its cap height. */
const USUAL_X_HEIGHT = 0.72;

/** Most letters of a name are small, so they count for more than the capitals. */
const SMALL_LETTER_SHARE = 0.55;

/** How tall a script's letters stand beside Latin capitals of the same apparent size, as in Noto Sans. */
const USUAL_HEIGHT: Record<string, number> = {
  Jpan: 1.15,
  Kore: 1.2,
  Hans: 1.22,
  Hant: 1.22,
  Arab: 1.05,
  Hebr: 0.85,
  Thai: 0.82,
  Laoo: 0.85,
  Khmr: 0.85,
  Mymr: 0.8,
  Zsym: 1.2,
};

/** Letters that stand for a script; failing that, any that the face draws. */
export function typicalLetters(face: Face, script: string): string[] {
  const cased = CASED[script];
  const letters = cased ? cased.small + cased.capital : (TYPICAL_LETTERS[script] ?? alphabetOf(script));
  const drawn = [...letters].filter((letter) => face.writes(letter));
  return spread(drawn.length > 0 ? drawn : symbolsOf(face), 24);
}

/** What a face draws that can stand alone: its pictographs when it has some, else everything. */
export function symbolsOf(face: Face): string[] {
  const all = face
    .codePoints()
    .map((codePoint) => String.fromCodePoint(codePoint))
    .filter((character) => /[\p{L}\p{N}\p{P}\p{S}\p{Co}]/u.test(character));
  const pictographs = all.filter((character) => /[\p{So}\p{Co}]/u.test(character));
  return pictographs.length > all.length / 2 ? pictographs : all;
}

export function heightsOf(face: Face, script: string): Heights {
  const topOf = (letters = ''): number =>
    median(letterforms(face, letters).map(({ bounds }) => bounds.top)) ?? 0;
  const [small, capital] = [topOf(CASED[script]?.small), topOf(CASED[script]?.capital)];
  if (small > 0 && capital > 0) {
    const letterHeight = (small / USUAL_X_HEIGHT) ** SMALL_LETTER_SHARE * capital ** (1 - SMALL_LETTER_SHARE);
    return { xHeight: small, capHeight: capital, letterHeight };
  }
  const heights = letterforms(face, typicalLetters(face, script)).map(
    ({ bounds }) => bounds.top - bounds.bottom,
  );
  const height = quantile(heights, 0.5) ?? 1;
  return { xHeight: height, capHeight: height, letterHeight: height / (USUAL_HEIGHT[script] ?? 1) };
}
