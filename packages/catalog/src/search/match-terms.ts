import type { Family } from '../manifest';
import { languageRanker, sortByLanguage, writesLanguage } from '../user-languages';
import { isTerm, type Part } from './read-query';
import type { SearchIndex, Substitute } from './search-index';
import type { Term } from './terms';

export type Test = (family: Family) => boolean;

export function passingAll<T>(families: Family[], demands: T[], testOf: (demand: T) => Test): Family[] {
  return demands.reduce((left, demand) => left.filter(testOf(demand)), families);
}

function meaningsOf(parts: Part[]): Term[] {
  return parts.flatMap((part) => part.terms.slice(0, 1));
}

function inOrderOf(ids: string[], families: Family[]): Family[] {
  const places = new Map(ids.map((id, place) => [id, place]));
  const placeOf = (family: Family): number => places.get(family.id) ?? ids.length;
  return families.slice().sort((a, b) => placeOf(a) - placeOf(b));
}

export function fits({ manifest }: SearchIndex, { kind, id }: Term): Test {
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
      const tests = languages.map((language) => writesLanguage(language, manifest.measuredLanguages));
      return (family) => tests.some((writes) => writes(family));
    }
  }
}

/** Best first: a shelf keeps its curated order, and kana-only families follow the rest of "japanese". */
export function familiesDescribed(index: SearchIndex, parts: Part[]): Family[] {
  if (parts.length === 0 || !parts.every(isTerm)) return [];
  const { measuredLanguages, shelves } = index.manifest;
  const terms = meaningsOf(parts);
  const idsOf = (kind: Term['kind']): string[] =>
    terms.filter((term) => term.kind === kind).map(({ id }) => id);
  const fitting = passingAll(index.families, terms, (term) => fits(index, term));
  const shelf = shelves.find(({ id }) => idsOf('shelf').includes(id));
  return sortByLanguage(
    shelf ? inOrderOf(shelf.familyIds, fitting) : fitting,
    languageRanker(idsOf('language'), measuredLanguages),
  );
}

/** Only a language or script narrows them. A style is more often part of the name: "SF Pro Display". */
export function lookAlikes(index: SearchIndex, { familyIds }: Substitute, otherParts: Part[]): Family[] {
  const listed = index.families.filter((family) => familyIds.includes(family.id));
  const needs = meaningsOf(otherParts).filter(({ kind }) => kind === 'language' || kind === 'script');
  return passingAll(inOrderOf(familyIds, listed), needs, (term) => fits(index, term));
}
