import { maxBy } from 'es-toolkit';
import { alphabetOf, ALPHABETIC_SCRIPTS, COMPOSITE_SCRIPTS } from './alphabets';
import { drawnAmong, type Coverage } from './coverage';

/** The script of emoji, musical notes and dingbats, and of a family that has no alphabet. */
export const SYMBOLS = 'Zsym';

/** Unicode keeps adding signs to the ancient scripts, so this many count however many there are. */
const PLENTY_OF_LETTERS = 200;

const EUROPEAN = ['Latn', 'Cyrl', 'Grek'];

/** Sources also name a composite script by one of its parts. */
const COMPOSITE_OF: Record<string, string> = { Hira: 'Jpan', Kana: 'Jpan', Hang: 'Kore', Bopo: 'Hant' };

/**
 * A family for another script nearly always carries Latin too. One that also has Cyrillic or Greek is a Latin
 * family that grew, unless it is East Asian, where the national standards include both.
 */
function likelyPrimary(scripts: readonly string[], coverage: Coverage, kanaOnly: boolean): string {
  const eastAsian = ['Kore', 'Hans', 'Hant', 'Jpan'].find((script) => scripts.includes(script));
  const isPanEuropean = scripts.includes('Latn') && (scripts.includes('Cyrl') || scripts.includes('Grek'));
  if (eastAsian && !(eastAsian === 'Jpan' && kanaOnly && isPanEuropean)) return eastAsian;
  if (isPanEuropean) return 'Latn';
  const others = scripts.filter((script) => !EUROPEAN.includes(script));
  return maxBy(others, (script) => drawnAmong(coverage, alphabetOf(script)).length) ?? scripts[0] ?? SYMBOLS;
}

function isMostlySymbols(coverage: Coverage): boolean {
  const symbols = [...coverage].filter((codePoint) => /\p{So}/u.test(String.fromCodePoint(codePoint)));
  return symbols.length > coverage.size / 2;
}

/** The scripts that a family has at least half the alphabet of, the one that it was made for first. */
export function scriptsOf(
  coverage: Coverage,
  { languages, kanaOnly }: { languages: readonly string[]; kanaOnly: boolean },
  hint = '',
): string[] {
  const alphabetic = ALPHABETIC_SCRIPTS.filter((script) => {
    const alphabet = alphabetOf(script);
    return drawnAmong(coverage, alphabet).length >= Math.min(alphabet.length / 2, PLENTY_OF_LETTERS);
  });
  const composite = Object.entries(COMPOSITE_SCRIPTS)
    .filter(([, language]) => languages.includes(language))
    .map(([script]) => script);
  const scripts = [...alphabetic, ...composite];
  const hinted = COMPOSITE_OF[hint] ?? hint;
  const primary = scripts.includes(hinted) ? hinted : likelyPrimary(scripts, coverage, kanaOnly);
  return [...new Set([primary, ...scripts, ...(isMostlySymbols(coverage) ? [SYMBOLS] : [])])];
}
