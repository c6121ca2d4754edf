/** Accents, Hebrew and Arabic vowel marks, the nukta, apostrophes and invisible controls. */
const IGNORED =
  /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u064b-\u065f\u093c\u0640'"’ʼ׳״\u00ad\u200c-\u200f]/g;

/** Punctuation, symbols, emoji, and the lone jamo of a Korean syllable still being typed. */
const SEPARATORS =
  /[^\n a-z0-9\u00df-\u05bd\u05d0-\u05f2\u0620-\u10ff\u1200-\u1fff\u3005\u3041-\u30fa\u30fc-\ud7a3]/g;

/** "The" and "for the", which are written as part of the next word. */
const ARABIC_ARTICLE = /[ال]ل(?<![\u0620-\u06ff]..)(?=[\u0620-\u06ff])/g;

/** Letters that people type for one another and that Unicode does not decompose. */
// prettier-ignore
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ', ة: 'ه', ى: 'ي', ی: 'ي', ک: 'ك',
};
const VARIANT_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}ァ-ヶ]`, 'g');
const KATAKANA_OFFSET = 'ァ'.charCodeAt(0) - 'ぁ'.charCodeAt(0);

function plainLetter(letter: string): string {
  return PLAIN_LETTERS[letter] ?? String.fromCharCode(letter.charCodeAt(0) - KATAKANA_OFFSET);
}

/** Evens out case, accents, full-width forms and kana. Punctuation stays. */
export function foldLetters(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(ARABIC_ARTICLE, '')
    .normalize('NFC')
    .replace(VARIANT_LETTERS, plainLetter);
}

/** Folds them as one string, because on Hermes each `normalize` is a call into the platform. */
function foldAll(texts: readonly string[]): string[] {
  if (texts.length === 0) return [];
  const folded = foldLetters(texts.join('\n')).replace(SEPARATORS, ' ').split('\n');
  return folded.length === texts.length ? folded : foldAll(texts.map((text) => text.replaceAll('\n', ' ')));
}

/** For indexing many texts at once. Punctuation leaves empty words. */
export function forEachFolded<T>(
  items: T[],
  textOf: (item: T) => string,
  use: (words: string[], item: T) => void,
): void {
  const folded = foldAll(items.map(textOf));
  items.forEach((item, i) => use(folded[i]?.split(' ') ?? [], item));
}

export function wordsOf(text: string): string[] {
  return foldAll([text]).join('').split(' ').filter(Boolean);
}
