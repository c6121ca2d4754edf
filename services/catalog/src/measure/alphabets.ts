import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import scriptData from 'cldr-core/scriptMetadata.json' with { type: 'json' };
import { memoize } from 'es-toolkit';

const LOCALES = join(dirname(createRequire(import.meta.url).resolve('cldr-misc-full/package.json')), 'main');

const SCRIPT_DATA: Record<string, { rank: number; rtl: string; likelyLanguage?: string }> =
  scriptData.scriptMetadata;

/** Unicode has no script of these names: each is what one language takes from several. */
export const COMPOSITE_SCRIPTS = { Jpan: 'ja', Kore: 'ko', Hans: 'zh-Hans', Hant: 'zh-Hant' } as const;

/** The parts of the composite scripts, and the codes for common, inherited and unknown characters. */
const NOT_ALPHABETS = /^(?:Hani|Hira|Kana|Hang|Bopo|Zyyy|Zinh|Zzzz)$/;

/** Undefined for a code that this Node's Unicode does not know. */
const patternOf = memoize((script: string): RegExp | undefined => {
  try {
    return new RegExp(`\\p{Script=${script}}`, 'gu');
  } catch {
    return undefined;
  }
});

/** Every other script in Unicode, the most used first. */
export const ALPHABETIC_SCRIPTS = Object.entries(SCRIPT_DATA)
  .sort(([, a], [, b]) => a.rank - b.rank)
  .map(([script]) => script)
  .filter((script) => !NOT_ALPHABETS.test(script) && patternOf(script));

export function isRightToLeft(script: string): boolean {
  return SCRIPT_DATA[script]?.rtl === 'YES';
}

export function charactersIn(script: string, text: string): string[] {
  const pattern = patternOf(script);
  return (pattern && text.match(pattern)) ?? [];
}

/** What CLDR says a language is written with, in its alphabet's order. Empty for a locale that it lacks. */
export function exemplarsOf(locale: string): string {
  const file = join(LOCALES, locale, 'characters.json');
  if (!existsSync(file)) return '';
  const set: string = JSON.parse(readFileSync(file, 'utf8')).main[locale].characters.exemplarCharacters;
  return set.replace(/(\p{L})-(\p{L})/gu, (_, first: string, last: string) =>
    charactersBetween(first.codePointAt(0) ?? 0, last.codePointAt(0) ?? 0),
  );
}

/**
 * A language's letters, capitals first. Marks that scripts share, such as Arabic's vowel signs and a loose
 * acute, are optional in writing and belong to no one script, so they drop out.
 */
export function lettersOf(locale: string, script: string): string[] {
  const exemplars = exemplarsOf(locale);
  // Unicode gives Georgian capitals, but its text does not use them.
  const capitals = script === 'Geor' ? '' : exemplars.toUpperCase();
  return [...new Set(charactersIn(script, capitals + exemplars))];
}

function charactersBetween(first: number, last: number): string {
  return Array.from({ length: last - first + 1 }, (_, index) => String.fromCodePoint(first + index)).join('');
}

const standaloneCharacters = memoize(() =>
  charactersBetween(0, 0x1efff).replace(/[^\p{Lu}\p{Ll}\p{Lo}\p{So}]|[\p{sc=Han}\p{sc=Hangul}\u2800]/gu, ''),
);

/** A script's everyday letters: those of its most spoken language, else all that Unicode has. */
export const alphabetOf = memoize((script: string): string[] => {
  const language = SCRIPT_DATA[script]?.likelyLanguage ?? 'und';
  const characters =
    [`${language}-${script}`, language]
      .map((locale) => lettersOf(locale, script))
      .find(({ length }) => length) ?? charactersIn(script, standaloneCharacters());
  const letters = characters.filter((character) => /[\p{Lu}\p{Ll}\p{Lo}]/u.test(character));
  // Braille and SignWriting are made of symbols.
  return letters.length > 0 ? letters : characters;
});
