import { existsSync, readdirSync, readFileSync, rmdirSync, rmSync, statSync } from 'node:fs';
import { dirname, join, posix } from 'node:path';
import {
  detailsUrl,
  familyDetailsFile,
  parseManifest,
  type CatalogManifest,
  type Family,
} from '@letterloft/catalog';
import { globSync } from 'tinyglobby';
import * as v from 'valibot';
import { CatalogError } from '../catalog-error';
import { PUBLISHED_URL, writeAtomically } from './site-files';

const MANIFEST = 'manifest.json';

export const undated = (manifestText: string): string => manifestText.replace(/"generatedAt":".*?"/, '');

export function manifestTextIn(out: string): string {
  const path = join(out, MANIFEST);
  return existsSync(path) ? readFileSync(path, 'utf8') : '';
}

export function checkOutputFolder(out: string): void {
  if (statSync(out, { throwIfNoEntry: false })?.isDirectory() === false) {
    throw new CatalogError(`The output ${out} is not a folder.`);
  }
  const text = manifestTextIn(out);
  if (text && !text.includes('"formatVersion"')) {
    throw new CatalogError(`${join(out, MANIFEST)} is not a catalog's. Remove it or choose another folder.`);
  }
}

/** Its files, and its assets folder with a slash at the end. */
function urlsOf(family: Family, out: string): string[] {
  const path = join(out, detailsUrl(family));
  const details = v.safeParse(familyDetailsFile, existsSync(path) && readFileSync(path, 'utf8'));
  const { styles = [], characterGrids = [] } = details.success ? details.output : {};
  return [
    family.assetsUrl,
    ...family.styles.map((style) => style.fileUrl),
    ...styles.map((style) => style.previewFontUrl),
    ...[...styles, ...characterGrids].map(({ image }) => image.url),
  ];
}

function removeWithEmptyParents(out: string, url: string): void {
  rmSync(join(out, url), { force: true });
  for (let folder = dirname(url); readdirSync(join(out, folder)).length === 0; folder = dirname(folder)) {
    rmdirSync(join(out, folder));
  }
}

/**
 * Replaces the manifest, then deletes the files that neither it nor the one before it names.
 * An unchanged catalog is left as it is, so that no app downloads it again.
 */
export function publishManifest(out: string, manifest: CatalogManifest, urls: Iterable<string>): void {
  const previousText = manifestTextIn(out);
  const text = JSON.stringify(manifest);
  if (undated(text) === undated(previousText)) return;
  writeAtomically(join(out, MANIFEST), text);

  const previous = parseManifest(previousText);
  if (previousText && previous.kind !== 'ok') return;
  const { families = [], shelves = [] } = previous.kind === 'ok' ? previous.manifest : {};
  const kept = new Set([
    ...urls,
    ...families.flatMap((family) => urlsOf(family, out)),
    ...shelves.flatMap((shelf) => Object.values(shelf.titleImages).map(({ url }) => url)),
  ]);
  for (const url of globSync('**', { cwd: out, deep: 3, followSymbolicLinks: false })) {
    const isNamed = kept.has(url) || kept.has(`${posix.dirname(url)}/`);
    if (PUBLISHED_URL.test(url) && (!isNamed || url.endsWith('.tmp'))) removeWithEmptyParents(out, url);
  }
}
