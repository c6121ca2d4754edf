import type { Family, Shelf, ShelfSection } from './manifest';
import { sortByLanguage } from './user-languages';

export type FamilyIndex = ReadonlyMap<string, Family>;
export type LanguageRank = (family: Family) => number;

/** Skips the ids of families that the manifest lacks or that failed its checks. */
export function familiesByIds(index: FamilyIndex, ids: readonly string[]): Family[] {
  return ids.map((id) => index.get(id)).filter((family) => family !== undefined);
}

/** By the language rule, then by popularity. */
export function rankFamilies(families: readonly Family[], rankOf: LanguageRank): Family[] {
  return sortByLanguage(
    [...families].sort((a, b) => b.popularity - a.popularity),
    rankOf,
  );
}

export interface ShelfGroup {
  /** Absent on the closing group: the families that write none of the user's languages. */
  section?: ShelfSection;
  families: Family[];
}

/** A shelf's sections, with every family that writes the user's languages ahead of those that do not. */
export function groupShelf(
  shelf: Pick<Shelf, 'sections' | 'familyIds'>,
  index: FamilyIndex,
  rankOf: LanguageRank,
): ShelfGroup[] {
  const families = familiesByIds(index, shelf.familyIds);
  const foreign = families.filter((family) => rankOf(family) === Infinity);
  const setAside = new Set(foreign.length < families.length ? foreign : []);
  const sections = shelf.sections.map((section) => ({
    section,
    families: sortByLanguage(
      familiesByIds(index, section.familyIds).filter((family) => !setAside.has(family)),
      rankOf,
    ),
  }));
  return [...sections, { families: [...setAside] }].filter((group) => group.families.length > 0);
}

/** The scripts that these families write and how many write each, the commonest first. */
export function countScripts(families: readonly Family[]): [script: string, count: number][] {
  const counts = new Map<string, number>();
  for (const family of families) {
    for (const script of family.scripts) counts.set(script, (counts.get(script) ?? 0) + 1);
  }
  return [...counts].sort(([, a], [, b]) => b - a);
}
