import { scriptNameKey } from '../catalog-text';
import { normalizeLanguage } from '../language-tags';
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

interface Titled extends Pick<Term, 'kind' | 'id'> {
  textKey: string;
}

function addTitles(terms: Lexicon<Term>, texts: CatalogManifest['texts'], titled: Titled[]): void {
  for (const [locale, titles] of Object.entries(texts)) {
    const wordLanguage = normalizeLanguage(locale);
    forEachFolded(
      // Most rare scripts have only their English name.
      titled.filter(({ textKey }) => locale === 'en' || titles[textKey] !== texts.en?.[textKey]),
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
export function indexTerms(manifest: CatalogManifest): Lexicon<Term> {
  const shelves = manifest.shelves.map(({ id, titleKey }): Titled => ({
    kind: id in en.styles ? 'style' : 'shelf',
    id,
    textKey: titleKey,
  }));
  const isKnown = ({ id }: Titled): boolean => id in en.styles || id in en.shelves;
  const terms = new Lexicon<Term>();
  addTitles(
    terms,
    manifest.texts,
    shelves.filter((shelf) => !isKnown(shelf)),
  );
  addVocabularies(terms);
  addTitles(terms, manifest.texts, [...shelves.filter(isKnown), ...titledScripts(manifest)]);
  return terms;
}
