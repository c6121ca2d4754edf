import { collectGraphemes, graphemeSegments } from 'unicode-segmenter/grapheme';
import type { FamilyDetails } from './family-details';
import { scriptOfLanguage } from './language-tags';

export const MAX_SAMPLE_CHARACTERS = 200;

/** Accents can be piled on one character without end. The longest emoji takes 15 code units. */
const MAX_SAMPLE_CODE_UNITS = MAX_SAMPLE_CHARACTERS * 16;

/** Spaces, joiners, direction marks and variation selectors need no glyph. */
const INVISIBLE = /[\s\p{Cc}\p{Cf}\uFE00-\uFE0F]/gu;

/** Unicode's blocks for right-to-left scripts. */
const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFF\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;

type Ranges = FamilyDetails['ranges'];

/** Counts characters as a reader does, so an emoji or an accented letter is never split. */
export function limitSampleText(text: string): string {
  let count = 0;
  for (const { index, segment } of graphemeSegments(text)) {
    count += 1;
    if (count > MAX_SAMPLE_CHARACTERS || index + segment.length > MAX_SAMPLE_CODE_UNITS)
      return text.slice(0, index);
  }
  return text;
}

/** The direction of the first letter. */
export function textDirection(text: string): 'ltr' | 'rtl' {
  return RIGHT_TO_LEFT.test(/\p{L}/u.exec(text)?.[0] ?? '') ? 'rtl' : 'ltr';
}

function hasCodePoint(ranges: Ranges, codePoint: number): boolean {
  let [low, high] = [0, ranges.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    const [first = 0, last = 0] = ranges[middle] ?? [];
    if (codePoint < first) high = middle;
    else if (codePoint > last) low = middle + 1;
    else return true;
  }
  return false;
}

export interface TextRun {
  text: string;
  /** False for one character that the font lacks. */
  covered: boolean;
}

export function splitByCoverage(text: string, ranges: Ranges): TextRun[] {
  const runs: TextRun[] = [];
  for (const character of collectGraphemes(text.normalize('NFC'))) {
    const covered = [...character.replace(INVISIBLE, '')].every((part) =>
      hasCodePoint(ranges, part.codePointAt(0) ?? 0),
    );
    const previous = runs.at(-1);
    if (covered && previous?.covered) previous.text += character;
    else runs.push({ text: character, covered });
  }
  return runs;
}

export function missingLetters(runs: readonly TextRun[]): string[] {
  return [...new Set(runs.filter((run) => !run.covered).map((run) => run.text))];
}

/** The pangram of the family's first script, in the user's language where it is written in that script. */
export function pangramFor(
  pangrams: FamilyDetails['pangrams'],
  script: string | undefined,
  languages: readonly string[],
): string {
  const language = languages.find(
    (candidate) => scriptOfLanguage(candidate) === script && candidate in pangrams,
  );
  return pangrams[language ?? script ?? 'default'] ?? pangrams.default;
}
