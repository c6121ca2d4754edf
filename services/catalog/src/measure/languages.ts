import { scriptOfLanguage } from '@letterloft/catalog';
import { memoize, range } from 'es-toolkit';
import { charactersIn, exemplarsOf, lettersOf } from './alphabets';
import { shareDrawn, type Coverage } from './coverage';

// prettier-ignore
export const MEASURED_LANGUAGES = [
  'en', 'id', 'it', 'es', 'pt', 'de', 'nl', 'fr', 'cs', 'hu', 'pl', 'tr', 'ro', 'vi',
  'bg', 'ru', 'sr', 'uk', 'be', 'kk', 'el', 'he', 'ar', 'fa', 'ur', 'hi', 'bn', 'ta', 'th',
  'ja', 'ko', 'zh-Hans', 'zh-Hant',
];

/** CLDR lists these, but only Sanskrit, Pali or an obsolete spelling needs them. */
const NOT_EVERYDAY = 'ॐऌऍऽ\u0945৺ৠঌৡঽ\u09c4\u09e2\u09e3\u09d7\u0e4e\u0e3aゝゞヽヾ';

/** The national standards that fonts follow differ from CLDR's lists by a few rare characters. */
const NEARLY_ALL = 0.98;

/** Primary school teaches about half of the everyday kanji. With fewer, a font is for kana. */
const ENOUGH_KANJI = 0.45;

/** The 2,350 syllables of KS X 1001, which fill these rows of its EUC-KR encoding. */
function everydayHangul(): string[] {
  const bytes = range(0xb0, 0xc9).flatMap((row) => range(0xa1, 0xff).flatMap((cell) => [row, cell]));
  return [...new TextDecoder('euc-kr').decode(Uint8Array.from(bytes))];
}

const ideographsOf = memoize((language: string) => charactersIn('Hani', exemplarsOf(language)));

const needsOf = memoize((language: string): { letters: string[]; share: number } => {
  if (language === 'ko') return { letters: everydayHangul(), share: NEARLY_ALL };
  if (language.startsWith('zh')) return { letters: ideographsOf(language), share: NEARLY_ALL };
  const scripts = language === 'ja' ? ['Hira', 'Kana'] : [scriptOfLanguage(language)];
  const letters = scripts.flatMap((script) => lettersOf(language, script));
  return {
    letters: letters.filter((letter) => !NOT_EVERYDAY.includes(letter)),
    share: language === 'ja' ? 0.9 : 1,
  };
});

export function languagesOf(coverage: Coverage): string[] {
  return MEASURED_LANGUAGES.filter((language) => {
    const { letters, share } = needsOf(language);
    return shareDrawn(coverage, letters) >= share;
  });
}

export function hasKanji(coverage: Coverage): boolean {
  return shareDrawn(coverage, ideographsOf('ja')) >= ENOUGH_KANJI;
}
