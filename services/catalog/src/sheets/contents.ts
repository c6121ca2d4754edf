import {
  catalogText,
  lineImageUrl,
  type Artwork,
  type CatalogManifest,
  type Family,
  type Line,
  type Shelf,
} from '@letterloft/catalog';

export interface Card {
  family: Family;
  line?: Artwork;
}

/** Cards under one heading. `id` names its files. */
export interface Group {
  id: string;
  heading: string;
  cards: Card[];
}

function cardOf(family: Family, wanted: (Line | undefined)[]): Card {
  const [line] = wanted.flatMap((candidate) => {
    const box = candidate && family.lines[candidate.id];
    return box ? { url: lineImageUrl(family, candidate.id), box } : [];
  });
  return { family, line };
}

const ownSample = (manifest: CatalogManifest, family: Family): Line | undefined =>
  manifest.samples[family.scripts[0] ?? ''];

export function catalogGroup(manifest: CatalogManifest): Group {
  const families = manifest.families.toSorted((a, b) => a.name.localeCompare(b.name, 'en'));
  const cards = families.map((family) => cardOf(family, [ownSample(manifest, family)]));
  return { id: 'catalog', heading: 'All families', cards };
}

/** A group for each section, in the shelf's order. */
export function shelfGroups(manifest: CatalogManifest, shelf: Shelf, language: string): Group[] {
  const families = new Map(manifest.families.map((family) => [family.id, family]));
  const phrases = [shelf.phrases[language], ...Object.values(shelf.phrases)];
  return shelf.sections.map((section) => ({
    id: `${shelf.id}-${section.id}`,
    heading: [shelf, section].map(({ titleKey }) => catalogText(manifest.texts, 'en', titleKey)).join(': '),
    cards: section.familyIds
      .flatMap((id) => families.get(id) ?? [])
      .map((family) => cardOf(family, [...phrases, ownSample(manifest, family)])),
  }));
}
