import { scriptNameKey } from '../catalog-text';
import { normalizeLanguage, scriptOfLanguage } from '../language-tags';
import type { CatalogManifest } from '../manifest';
import { foldLetters, forEachFolded } from './fold';
import { Lexicon } from './lexicon';
import { VOCABULARIES } from './vocabulary';
import { en } from './vocabulary/en';

/** What a word other than a name asks for. */
export interface Term {
  kind: 'filler' | 'style' | 'shelf' | 'language' | 'script';
  id: string;
  /** The language that the word itself is in. */
  wordLanguage: string;
}

/** Terms cost the most to index, and a query needs only English and the half that is written as it is. */
export type Alphabet = 'latin' | 'other';

export function alphabetOf(words: string[]): Alphabet {
  return /[^a-z0-9]/.test(words.join('')) ? 'other' : 'latin';
}

function writtenIn<T>(alphabet: Alphabet, byLocale: Record<string, T>): [language: string, value: T][] {
  return Object.entries(byLocale)
    .map(([locale, value]): [string, T] => [normalizeLanguage(locale), value])
    .filter(
      ([language]) => language === 'en' || (scriptOfLanguage(language) === 'Latn') === (alphabet === 'latin'),
    );
}

function addVocabularies(terms: Lexicon<Term>, alphabet: Alphabet): void {
  const meanings: Term[] = [];
  const lists: string[] = [];
  for (const [wordLanguage, vocabulary] of writtenIn(alphabet, VOCABULARIES)) {
    const collect = (kind: Term['kind'], listsById: Record<string, string> = {}): void =>
      Object.keys(listsById).forEach((id) => {
        meanings.push({ kind, id, wordLanguage });
        lists.push(listsById[id] ?? '');
      });
    collect('filler', { filler: vocabulary.filler });
    collect('style', vocabulary.styles);
    collect('shelf', vocabulary.shelves);
    collect('language', vocabulary.languages);
    collect('script', vocabulary.scripts);
  }
  const folded = foldLetters(lists.join('\n')).replaceAll(' ', '').split('\n');
  meanings.forEach((term, i) => folded[i]?.split(',').forEach((key) => terms.add(key, term)));
}

interface Titled extends Pick<Term, 'kind' | 'id'> {
  textKey: string;
}

function addTitles(
  terms: Lexicon<Term>,
  alphabet: Alphabet,
  { texts }: CatalogManifest,
  titled: Titled[],
): void {
  for (const [wordLanguage, titles] of writtenIn(alphabet, texts)) {
    forEachFolded(
      // Most rare scripts have only their English name.
      titled.filter(({ textKey }) => wordLanguage === 'en' || titles[textKey] !== texts.en?.[textKey]),
      ({ textKey }) => titles[textKey] ?? '',
      (words, { kind, id }) => terms.add(words.join(''), { kind, id, wordLanguage }),
    );
  }
}

function titledScripts({ texts }: CatalogManifest): Titled[] {
  const prefix = scriptNameKey('');
  // To nearly everyone, in any language, Gothic is a style and not the ancient alphabet.
  return Object.keys(texts.en ?? {})
    .filter((textKey) => textKey.startsWith(prefix) && textKey !== scriptNameKey('Goth'))
    .map((textKey) => ({ kind: 'script', id: textKey.slice(prefix.length), textKey }));
}

/**
 * A word with several meanings has the one added first. A shelf newer than the app leads,
 * so that a Birthday shelf would take over a word that the vocabulary can only call playful.
 */
export function indexTerms(manifest: CatalogManifest, alphabet: Alphabet): Lexicon<Term> {
  const shelves = manifest.shelves.map(({ id, titleKey }): Titled => ({
    kind: id in en.styles ? 'style' : 'shelf',
    id,
    textKey: titleKey,
  }));
  const isKnown = ({ id }: Titled): boolean => id in en.styles || id in en.shelves;
  const terms = new Lexicon<Term>();
  addTitles(
    terms,
    alphabet,
    manifest,
    shelves.filter((shelf) => !isKnown(shelf)),
  );
  addVocabularies(terms, alphabet);
  addTitles(terms, alphabet, manifest, [...shelves.filter(isKnown), ...titledScripts(manifest)]);
  return terms;
}
