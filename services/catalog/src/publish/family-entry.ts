import {
  detailsUrl,
  licenseFileUrl,
  lineImageUrl,
  regularStyle,
  type Family,
  type FamilyDetails,
  type Shelf,
} from '@letterloft/catalog';
import { compact, mapValues, pick, uniq, uniqBy } from 'es-toolkit';
import { ALIASES } from '../../curation/aliases';
import type { CatalogFamily } from '../build-families';
import type { Drawing } from '../draw';
import type { PlannedFamily } from '../plan/plan-families';
import type { Workers } from '../worker/workers';
import type { SiteFiles } from './site-files';

/** The family's place in the catalog. */
interface Placement extends Partial<Pick<Family, 'pairsWith' | 'similarTo'>> {
  shelves: Pick<Shelf, 'id' | 'phrases'>[];
}

async function drawPhrases(
  { built }: CatalogFamily,
  { shelves }: Placement,
  workers: Workers,
): Promise<Record<string, Drawing>> {
  const phrases = shelves
    .flatMap((shelf) => Object.entries(shelf.phrases).map(([language, line]) => ({ ...line, language })))
    .filter(({ language }) => built.measurements.languages.includes(language));
  if (phrases.length === 0) return {};
  return workers.run('drawPhrases', {
    fontUrl: regularStyle(built.styles).fileUrl,
    format: built.drawn.imageFormat,
    phrases: uniqBy(phrases, ({ id }) => id),
  });
}

/** Open licences ask that the copyright notice travels with them, and many files lack it. */
function licenseText({ license, copyright }: PlannedFamily): string {
  return compact([license?.open?.notice !== copyright && copyright, license?.text]).join('\n\n');
}

function aliasesOf({ name, metadata, styles }: PlannedFamily): string[] {
  const curated = Object.hasOwn(ALIASES, name) ? ALIASES[name] : [];
  const aliases = compact([curated, metadata.displayName, regularStyle(styles).font.localNames].flat());
  return uniq(aliases).filter((alias) => alias !== name);
}

/** Publishes the family's assets folder and returns its entry in the manifest. */
export async function familyEntry(
  family: CatalogFamily,
  placement: Placement,
  workers: Workers,
  files: SiteFiles,
): Promise<Family> {
  const { planned, built, described } = family;
  const { imageFormat, name: nameImage } = built.drawn;
  const lines = { ...built.drawn.lines, ...(await drawPhrases(family, placement, workers)) };
  const details: FamilyDetails = { copyright: planned.copyright, ...built.details };
  const aliases = aliasesOf(planned);

  const inFolder = { assetsUrl: '', imageFormat };
  const nameFile = `name.${imageFormat}`;
  const assetsUrl = files.addFamilyFolder({
    [nameFile]: nameImage.bytes,
    [detailsUrl(inFolder)]: Buffer.from(JSON.stringify(details)),
    [licenseFileUrl(inFolder)]: Buffer.from(licenseText(planned)),
    ...Object.fromEntries(
      Object.entries(lines).map(([id, { bytes }]) => [lineImageUrl(inFolder, id), bytes]),
    ),
  });

  // The keys are in the order that compresses best.
  return {
    ...pick(described, ['name', 'id']),
    assetsUrl,
    previewImageUrl: assetsUrl + nameFile,
    imageFormat,
    previewBox: nameImage.box,
    lines: mapValues(lines, ({ box }) => box),
    designer: planned.metadata.designer ?? regularStyle(planned.styles).font.designer,
    licenseId: planned.license?.open?.license.id ?? '',
    ...pick(described, ['categories', 'styleTags', 'scripts', 'languages']),
    shelves: placement.shelves.map(({ id }) => id),
    popularity: described.popularity,
    pairsWith: placement.pairsWith ?? [],
    similarTo: placement.similarTo ?? [],
    ...pick(built, ['styles', 'version', 'totalBytes']),
    ...(aliases.length > 0 && { aliases }),
    ...(described.kanaOnly && { kanaOnly: true }),
    ...(described.colorFont && { colorFont: true }),
  };
}
