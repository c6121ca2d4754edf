import type { CatalogManifest, Family } from '../manifest';
import { forEachFolded } from './fold';
import { Lexicon } from './lexicon';
import type { Term } from './terms';

export type Substitute = CatalogManifest['substitutes'][number];

export interface NameIndex {
  manifest: CatalogManifest;
  /** The most popular first. */
  families: Family[];
  /** Without their spaces, like `aliases` and `substitutes`. */
  names: Lexicon<Family>;
  aliases: Lexicon<Family>;
  /** The words of both names and aliases. */
  nameWords: Lexicon<Family>;
  /** The credits that hold each word. */
  designerWords: Lexicon<string>;
  substitutes: Lexicon<Substitute>;
}

export interface SearchIndex extends NameIndex {
  terms: Lexicon<Term>;
}

export function byPopularity(families: readonly Family[]): Family[] {
  return families.slice().sort((a, b) => b.popularity - a.popularity);
}

export function indexNames(manifest: CatalogManifest): NameIndex {
  const families = byPopularity(manifest.families);
  const names = new Lexicon<Family>();
  const aliases = new Lexicon<Family>();
  const nameWords = new Lexicon<Family>();
  const addName = (whole: Lexicon<Family>, words: string[], family: Family): void => {
    whole.add(words.join(''), family);
    words.forEach((word) => nameWords.add(word, family));
  };
  forEachFolded(
    families,
    (family) => family.name,
    (words, family) => addName(names, words, family),
  );
  forEachFolded(
    families.flatMap((family) => family.aliases?.map((alias) => ({ alias, family })) ?? []),
    ({ alias }) => alias,
    (words, { family }) => addName(aliases, words, family),
  );

  const designerWords = new Lexicon<string>();
  forEachFolded(
    Array.from(new Set(families.map((family) => family.designer))),
    (credit) => credit,
    (words, credit) => words.forEach((word) => designerWords.add(word, credit)),
  );

  const substitutes = new Lexicon<Substitute>();
  forEachFolded(
    manifest.substitutes,
    (substitute) => substitute.name,
    (words, substitute) => substitutes.add(words.join(''), substitute),
  );

  return { manifest, families, names, aliases, nameWords, designerWords, substitutes };
}
