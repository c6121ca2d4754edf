import { MANIFEST_FORMAT, regularStyle, type CatalogManifest, type Shelf } from '@letterloft/catalog';
import { sortBy, uniq } from 'es-toolkit';
import { SAMPLES } from '../../curation/samples';
import { SUBSTITUTES } from '../../curation/substitutes';
import type { CatalogFamily } from '../build-families';
import { shortHash } from '../hash';
import { sharedLicenses } from '../licenses/shared-licenses';
import { MEASURED_LANGUAGES } from '../measure/languages';
import { relateFamilies } from '../related';
import { catalogTexts, type PlannedShelf } from '../shelves';
import { slug } from '../words';
import type { Workers } from '../worker/workers';
import { familyEntry } from './family-entry';
import type { SiteFiles } from './site-files';

async function shelfEntry(
  { shelf, titles }: PlannedShelf,
  regularFonts: ReadonlyMap<string, string>,
  workers: Workers,
): Promise<Shelf> {
  const images = await Promise.all(
    titles.map(async ({ language, text, familyIds }) => {
      const fontUrls = familyIds.flatMap((id) => regularFonts.get(id) ?? []);
      const image = await workers.run('drawShelfTitle', { language, text, fontUrls });
      return image ? [[language, image] as const] : [];
    }),
  );
  return { ...shelf, titleImages: Object.fromEntries(images.flat()) };
}

/** Does what depends on the catalog as a whole, and publishes every remaining file but the manifest itself. */
export async function assembleManifest(
  catalog: readonly CatalogFamily[],
  plannedShelves: readonly PlannedShelf[],
  workers: Workers,
  files: SiteFiles,
): Promise<CatalogManifest> {
  const regularFonts = new Map(
    catalog.map(({ planned, built }) => [planned.id, regularStyle(built.styles).fileUrl]),
  );
  const relations = relateFamilies(catalog.map(({ described }) => described));
  const members = plannedShelves.map(({ shelf }) => ({ shelf, ids: new Set(shelf.familyIds) }));

  const [families, shelves] = await Promise.all([
    Promise.all(
      catalog.map((family) => {
        const { id } = family.planned;
        const own = members.filter(({ ids }) => ids.has(id)).map(({ shelf }) => shelf);
        return familyEntry(family, { shelves: own, ...relations.get(id) }, workers, files);
      }),
    ),
    Promise.all(plannedShelves.map((shelf) => shelfEntry(shelf, regularFonts, workers))),
  ]);

  const drawnLines = new Set(families.flatMap((family) => Object.keys(family.lines)));
  const content = {
    // Neighbours that are alike compress better.
    families: sortBy(families, [({ styleTags }) => styleTags.join(), 'designer']),
    shelves,
    licenses: sharedLicenses(catalog.flatMap(({ planned }) => planned.license ?? [])),
    measuredLanguages: MEASURED_LANGUAGES,
    samples: Object.fromEntries(Object.entries(SAMPLES).filter(([, line]) => drawnLines.has(line.id))),
    texts: catalogTexts(uniq(families.flatMap((family) => family.scripts)).sort()),
    substitutes: Object.entries(SUBSTITUTES)
      .map(([name, names]) => ({ name, familyIds: names.map(slug).filter((id) => regularFonts.has(id)) }))
      .filter(({ familyIds }) => familyIds.length > 0),
  };
  return {
    formatVersion: MANIFEST_FORMAT,
    version: shortHash(JSON.stringify(content)),
    generatedAt: new Date().toISOString(),
    ...content,
  };
}
