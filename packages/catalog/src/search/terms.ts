import { scriptNameKey } from '../catalog-text';
import { normalizeLanguage } from '../language-tags';
import type { CatalogManifest } from '../manifest';
import { foldLetters, forEachFolded } from './fold';
import { Lexicon } from './lexicon';
import { VOCABULARIES } from './vocabulary';

/** What a word other than a name asks for. */
export interface Term {
  kind: 'filler' | 'style' | 'shelf' | 'language' | 'script';
  id: string;
  /** The language that the word itself is in. */
  wordLanguage: string;
}

function addVocabularies(terms: Lexicon<Term>): void {
  const meanings: Term[] = [];
  const lists: string[] = [];
  for (const [locale, vocabulary] of Object.entries(VOCABULARIES)) {
    const wordLanguage = normalizeLanguage(locale);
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

function addManifestTexts(terms: Lexicon<Term>, { texts, shelves }: CatalogManifest): void {
  const scriptPrefix = scriptNameKey('');
  const named = [
    ...shelves.map(({ id, titleKey }) => ({ kind: 'shelf' as const, id, key: titleKey })),
    ...Object.keys(texts.en ?? {})
      .filter((key) => key.startsWith(scriptPrefix))
      .map((key) => ({ kind: 'script' as const, id: key.slice(scriptPrefix.length), key })),
  ];
  for (const [locale, textsByKey] of Object.entries(texts)) {
    const wordLanguage = normalizeLanguage(locale);
    // Most rare scripts have only their English name.
    const own = named.filter(({ key }) => locale === 'en' || textsByKey[key] !== texts.en?.[key]);
    forEachFolded(
      own,
      ({ key }) => textsByKey[key] ?? '',
      (words, { kind, id }) => terms.add(words.join(''), { kind, id, wordLanguage }),
    );
  }
}

/** A word with several meanings has the first one: English before other languages, the app's before the manifest's. */
export function indexTerms(manifest: CatalogManifest): Lexicon<Term> {
  const terms = new Lexicon<Term>();
  addVocabularies(terms);
  addManifestTexts(terms, manifest);
  return terms;
}
