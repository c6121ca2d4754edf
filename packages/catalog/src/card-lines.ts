import { lineImageUrl } from './family-assets';
import { scriptOfLanguage } from './language-tags';
import type { Artwork, CatalogManifest, Family, Line, Shelf } from './manifest';
import { writesLanguage } from './user-languages';

export interface CardContext {
  languages: readonly string[];
  shelf?: Pick<Shelf, 'phrases'>;
  /** The writing system that the list is filtered by. */
  script?: string;
}

/**
 * The images that go under a family's name, the most telling first: the shelf's phrase, and a line in the
 * non-Latin script that the list is filtered by, the user writes, or the family was made for.
 */
export function cardLines(
  family: Family,
  { samples, measuredLanguages }: Pick<CatalogManifest, 'samples' | 'measuredLanguages'>,
  { languages, shelf, script: filter }: CardContext,
): Artwork[] {
  const phrases = shelf?.phrases ?? {};
  const firstDrawn = (lines: Record<string, Line>, keys: readonly string[]): Artwork[] =>
    keys
      .flatMap((key) => {
        const id = lines[key]?.id ?? '';
        const box = family.lines[id];
        return box ? [{ url: lineImageUrl(family, id), box }] : [];
      })
      .slice(0, 1);

  const written = languages.filter((language) => writesLanguage(language, measuredLanguages)(family));
  const latinPhrase = firstDrawn(phrases, ['en']);
  const script =
    filter ?? written.map(scriptOfLanguage).find((code) => code !== 'Latn') ?? family.scripts[0] ?? 'Latn';
  if (script === 'Latn') return latinPhrase;

  const inScript = (language: string): boolean => scriptOfLanguage(language) === script;
  const usersLanguages = written.filter(inScript);
  // A reader of this script gets their own language or its neutral sample, never a neighbour's phrase.
  const keys =
    usersLanguages.length > 0 ? [...usersLanguages, script] : [script, ...family.languages.filter(inScript)];
  const phrase = firstDrawn(phrases, keys);
  if (phrase.length === 0) return [...latinPhrase, ...firstDrawn(samples, keys)];
  return usersLanguages.length > 0 ? phrase : [...phrase, ...latinPhrase];
}
