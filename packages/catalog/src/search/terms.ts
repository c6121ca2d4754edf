import { scriptNameKey } from '../catalog-text';
import { normalizeLanguage } from '../language-tags';
import type { CatalogManifest, Family } from '../manifest';
import { writesLanguage } from '../user-languages';
import { foldAll, foldLetters } from './fold';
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
    const titles = foldAll(named.map(({ key }) => textsByKey[key] ?? ''));
    named.forEach(({ kind, id }, i) =>
      terms.add(titles[i]?.replaceAll(' ', '') ?? '', { kind, id, wordLanguage }),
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

export function fitsTerm({ kind, id }: Term, measuredLanguages: string[]): (family: Family) => boolean {
  switch (kind) {
    case 'filler':
      return () => true;
    case 'style':
      if (id === 'italic') return (family) => family.styles.some((style) => style.italic);
      if (id === 'thin') return (family) => family.styles.some((style) => style.weight <= 300);
      return (family) => family.styleTags.includes(id);
    case 'shelf':
      return (family) => family.shelves.includes(id);
    case 'script':
      return (family) => family.scripts.includes(id);
    case 'language': {
      const languages = id === 'zh' ? ['zh-Hans', 'zh-Hant'] : [id];
      const tests = languages.map((language) => writesLanguage(language, measuredLanguages));
      return (family) => tests.some((writes) => writes(family));
    }
  }
}
