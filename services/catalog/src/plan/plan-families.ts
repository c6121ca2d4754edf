import { isUndefined, omitBy, sortBy } from 'es-toolkit';
import type { FamilyLabels } from '../family-labels';
import { parseStyleName } from '../fonts/style-name';
import { binds, reservedNamesIn } from '../licenses/reserved-names';
import { namesFamily } from '../sources/find-license';
import type { Sources } from '../sources/read-sources';
import type { FamilyMetadata, SourceFamily } from '../sources/source-family';
import { slug } from '../words';
import { planStyles, type PlannedStyle } from './plan-styles';

/** What all the sources together hold of a family, and the styles to publish. */
export interface PlannedFamily extends SourceFamily {
  id: string;
  copyright: string;
  /** A Reserved Font Name that keeps us from making styles under the family's name. */
  reservedName: string | undefined;
  styles: PlannedStyle[];
}

const staticsOf = ({ fonts }: SourceFamily): SourceFamily['fonts'] =>
  fonts.filter((font) => !font.designSpace);
const known = (metadata: FamilyMetadata): FamilyMetadata => omitBy(metadata, isUndefined);

/** A licence file that several families share cannot speak for each, so there the font does. */
function copyrightOf({ name, fonts, license }: SourceFamily): string {
  const inFile = license?.open?.notice ?? '';
  const inFont = fonts.find((font) => font.copyright)?.copyright.replace(/\s+/g, ' ');
  return (inFile && license && namesFamily(license, name) ? inFile : inFont) ?? inFile;
}

function planFamily(
  id: string,
  copies: [SourceFamily, ...SourceFamily[]],
  labels: FamilyMetadata[],
): PlannedFamily {
  const richestFirst = sortBy(copies, [(copy) => -Object.keys(known(copy.metadata)).length]);
  const metadata = [...richestFirst.map((copy) => copy.metadata), ...labels].reduce(
    (merged, poorer) => ({ ...known(poorer), ...merged }),
    {},
  );
  const [{ name } = copies[0]] = richestFirst;

  // Static files come from one copy alone, so that versions are not mixed needlessly.
  const bestFirst = sortBy(copies, [
    (copy) => copy.unreadable.length > 0,
    (copy) => !copy.license?.open,
    (copy) => -planStyles(name, staticsOf(copy)).length,
  ]);
  const [best = copies[0]] = bestFirst;
  const variable = bestFirst.find(
    ({ fonts, unreadable }) => unreadable.length === 0 && fonts.some((font) => font.designSpace),
  );

  const variableFonts = variable?.fonts.filter((font) => font.designSpace) ?? [];
  const notices = [
    ...copies.map((copy) => copy.license?.open?.notice ?? ''),
    ...variableFonts.map((font) => font.copyright),
  ];
  const reservedNames = best.license?.open?.license.reservesFamilyName
    ? [name]
    : notices.flatMap(reservedNamesIn);
  const reservedName = variable && reservedNames.find((reserved) => binds(reserved, name));
  const instantiable = variableFonts.filter((font) => !reservedName && font.outlines === 'glyf');
  const fonts = [...staticsOf(best), ...instantiable];

  return {
    ...best,
    id,
    name,
    metadata,
    fonts,
    copyright: copyrightOf(best),
    reservedName,
    styles: planStyles(name, fonts, metadata.axisOverrides),
  };
}

/** Fonts named Nanum Pen are listed as Nanum Pen Script, and a plain folder of them is the same family. */
function listedNames(families: readonly SourceFamily[]): Map<string, string> {
  const listed = families.filter((family) => family.metadata.categories);
  return new Map([
    ...listed.flatMap(({ name, fonts }) => fonts.map((font) => [font.familyName, name] as const)),
    ...listed.map(({ name }) => [name, name] as const),
  ]);
}

/** A name in another script has no slug, but a PostScript name is always ASCII. */
function idOf(name: string, { fonts: [font] }: SourceFamily): string {
  if (!font || !/[^\P{L}\p{sc=Latin}]/u.test(name)) return slug(name);
  return slug(
    font.postscriptName.replace(/-[^-]*$/, (ending) => (parseStyleName(ending).plain ? '' : ending)),
  );
}

function append<T>(groups: Map<string, [T, ...T[]]>, key: string, item: T): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/** Merges the copies of each family: the publisher's static files win, and the richer metadata is kept. */
export function planFamilies(sources: Sources, curated: FamilyLabels): PlannedFamily[] {
  const names = listedNames(sources.families);
  const copies = new Map<string, [SourceFamily, ...SourceFamily[]]>();
  for (const family of sources.families) {
    append(copies, idOf(names.get(family.name) ?? family.name, family), family);
  }

  const labels = new Map<string, [FamilyMetadata, ...FamilyMetadata[]]>();
  for (const { family, metadata } of sources.labels) append(labels, slug(family), metadata);
  for (const [family, label] of Object.entries(curated)) append(labels, slug(family), label);

  const families = [...copies].map(([id, group]) => planFamily(id, group, labels.get(id) ?? []));
  return sortBy(families, ['id']);
}
