import { alphabetOf } from './alphabets';
import type { Face } from './face';
import { letterforms } from './letterforms';
import { median, spread } from './sampling';

/** In ems. A script without cases has one height for all three. */
interface Heights {
  xHeight: number;
  capHeight: number;
  letterHeight: number;
}

interface CasedLetters {
  small: string;
  capital: string;
}

/** Letters with no ascender or descender. */
const CASED: Record<string, CasedLetters> = {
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

/** A text face's x-height and small letter's advance, in cap heights. */
const USUAL_X_HEIGHT = 0.72;
const USUAL_ADVANCE = 0.77;

/** Anything taller is an all-capitals face, which has no ascenders to add to its size. */
const TALLEST_X_HEIGHT = 0.82;

/** Most letters of a name are small, so they count for more than the capitals. */
const SMALL_LETTER_SHARE = 0.55;

/** At one height, a condensed face looks smaller than a wide one. */
const WIDTH_SHARE = 0.3;

/** In letter heights. A card has room for this much and an ascender. */
const TALLEST_CAPITAL = 1.45;

/** In ems. Anything lower is a sign that sits in a letter's place. */
const LOWEST_LETTER = 0.1;

/** How tall a script's letters stand beside Latin capitals of the same apparent size, as in Noto Sans. */
const USUAL_HEIGHT: Record<string, number> = {
  Jpan: 1.15,
  Kore: 1.2,
  Hans: 1.22,
  Hant: 1.22,
  Arab: 1.15,
  Hebr: 0.85,
  Thai: 0.82,
  Laoo: 0.85,
  Khmr: 0.95,
  Mymr: 0.8,
  Zsym: 1.2,
};

const blend = (a: number, b: number, shareOfB: number): number => a ** (1 - shareOfB) * b ** shareOfB;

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

function casedHeights(face: Face, letters: CasedLetters): Heights | undefined {
  const topOf = (text: string): number =>
    median(letterforms(face, text).map(({ bounds }) => bounds.top)) ?? 0;
  // Where even the space has ink, each glyph carries a piece of ruled paper, which hides the letter's height.
  const isRuled = letterforms(face, ' ').length > 0;
  const { xHeight, capHeight } = isRuled
    ? face.declaredHeights()
    : { xHeight: topOf(letters.small), capHeight: topOf(letters.capital) };
  if (Math.min(xHeight, capHeight) < LOWEST_LETTER) return undefined;

  const smallHeight = Math.min(xHeight, TALLEST_X_HEIGHT * capHeight);
  const height = blend(capHeight, smallHeight / USUAL_X_HEIGHT, SMALL_LETTER_SHARE);
  const advance = face.shape(letters.small).advance / letters.small.length;
  const apparent = blend(height, advance / USUAL_ADVANCE, WIDTH_SHARE);
  return { xHeight, capHeight, letterHeight: Math.max(apparent, capHeight / TALLEST_CAPITAL) };
}

function uncasedHeights(face: Face, script: string): Heights {
  const forms = letterforms(face, typicalLetters(face, script));
  const height = median(forms.map(({ bounds }) => bounds.top - bounds.bottom)) ?? 1;
  return { xHeight: height, capHeight: height, letterHeight: height / (USUAL_HEIGHT[script] ?? 1) };
}

/** In a text face, the letter height is about the cap height. */
export function heightsOf(face: Face, script: string): Heights {
  const letters = CASED[script];
  return (letters && casedHeights(face, letters)) ?? uncasedHeights(face, script);
}
