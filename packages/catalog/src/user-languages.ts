import { INTERFACE_LANGUAGES, type InterfaceLanguage } from './interface-languages';
import { normalizeLanguage, scriptOfLanguage } from './language-tags';
import type { Family } from './manifest';

type Coverage = Pick<Family, 'languages' | 'scripts' | 'kanaOnly'>;

/** The language chosen in Settings, then the device's. English narrows nothing, so it counts only alone. */
export function userLanguages(chosen: string, deviceLocales: readonly string[]): string[] {
  const locales = chosen === 'system' ? deviceLocales : [chosen, ...deviceLocales];
  const languages = [...new Set(locales.map(normalizeLanguage))].filter((language) => language !== 'en');
  return languages.length > 0 ? languages : ['en'];
}

/** The chosen language, else the first of the device's that the interface comes in. */
export function interfaceLanguage(
  chosen: InterfaceLanguage | 'system',
  deviceLocales: readonly string[],
): InterfaceLanguage {
  if (chosen !== 'system') return chosen;
  for (const language of deviceLocales.map(normalizeLanguage)) {
    const match = INTERFACE_LANGUAGES.find((candidate) => normalizeLanguage(candidate) === language);
    if (match) return match;
  }
  return 'en';
}

/** By measured coverage, or by script for a language that was not measured. */
export function writesLanguage(
  language: string,
  measuredLanguages: readonly string[],
): (family: Coverage) => boolean {
  if (measuredLanguages.includes(language)) return (family) => family.languages.includes(language);
  const script = scriptOfLanguage(language);
  return (family) => family.scripts.includes(script);
}

/**
 * Lower is better: the place of the first of `languages` that a family writes, or Infinity for none.
 * A kana-only family follows those that write all of Japanese.
 */
export function languageRanker(
  languages: readonly string[],
  measuredLanguages: readonly string[],
): (family: Coverage) => number {
  const tests = languages.map((language) => writesLanguage(language, measuredLanguages));
  return (family) => {
    const place = tests.findIndex((writes) => writes(family));
    if (place < 0) return Infinity;
    return family.kanaOnly && languages[place] === 'ja' ? place + 0.5 : place;
  };
}

/** Families that write the user's languages first, otherwise in the given order. */
export function sortByLanguage<F extends Coverage>(
  families: readonly F[],
  rankOf: (family: F) => number,
): F[] {
  const byRank = new Map<number, F[]>();
  for (const family of families) {
    const rank = rankOf(family);
    const peers = byRank.get(rank);
    if (peers) peers.push(family);
    else byRank.set(rank, [family]);
  }
  return [...byRank].sort(([a], [b]) => a - b).flatMap(([, peers]) => peers);
}
