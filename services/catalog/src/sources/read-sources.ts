import { statSync } from 'node:fs';
import { realpath } from 'node:fs/promises';
import { basename, join, sep } from 'node:path';
import pMap from 'p-map';
import { CatalogError } from '../catalog-error';
import { isExpoPackage, readExpoPackage } from './font-package';
import { fontFilesIn, listFolder, type Folder } from './folder';
import { GOOGLE_METADATA, readGoogleFamily } from './google-family';
import { readGoogleLabels, type Label } from './google-labels';
import { readPlainFolders } from './plain-folders';
import { publisherStaticFolders } from './publisher-statics';
import type { SourceFamily } from './source-family';

export interface Sources {
  families: SourceFamily[];
  labels: Label[];
}

type Kind = 'googleClone' | 'googleFamily' | 'expoPackage' | 'plain';

const GOOGLE_LICENSE_FOLDERS = ['apache', 'ofl', 'ufl'];
const concurrency = 16;

function subfoldersOf(folder: Folder, names = folder.subfolders): Promise<Folder[]> {
  return pMap(names, (name) => listFolder(join(folder.path, name), folder), { concurrency });
}

const hasGoogleMetadata = (folder: Folder): boolean => folder.files.includes(GOOGLE_METADATA);

/** Empty unless `root` is a clone of google/fonts. Its other folders hold tools and their test fonts. */
async function googleFamilyFolders(root: Folder): Promise<Folder[]> {
  const names = root.subfolders.filter((name) => GOOGLE_LICENSE_FOLDERS.includes(name));
  const groups = await subfoldersOf(root, names);
  const folders = (await Promise.all(groups.map((group) => subfoldersOf(group)))).flat();
  if (!folders.some(hasGoogleMetadata)) return [];
  return folders.filter((folder) => hasGoogleMetadata(folder) || fontFilesIn(folder).length > 0);
}

/** `seen` holds real paths, so that a link back to a parent is not followed for ever. */
async function* walk(folder: Folder, seen: Set<string>): AsyncGenerator<[Kind, Folder]> {
  const real = await realpath(folder.path);
  if (seen.has(real)) return;
  seen.add(real);

  if (hasGoogleMetadata(folder)) return yield ['googleFamily', folder];
  if (isExpoPackage(folder)) return yield ['expoPackage', folder];
  const googleFamilies = await googleFamilyFolders(folder);
  for (const family of googleFamilies) yield ['googleFamily', family];
  if (googleFamilies.length > 0) return yield ['googleClone', folder];

  yield ['plain', folder];
  for (const subfolder of await subfoldersOf(folder)) yield* walk(subfolder, seen);
}

export function checkSourceFolders(paths: readonly string[], out: string): void {
  for (const path of paths) {
    const stats = statSync(path, { throwIfNoEntry: false });
    if (!stats?.isDirectory()) {
      throw new CatalogError(`The source ${path} ${stats ? 'is not a folder' : 'does not exist'}.`);
    }
    if ((path + sep).startsWith(out + sep)) {
      throw new CatalogError(
        `The output folder holds the source ${path}. Give the catalog a folder of its own.`,
      );
    }
  }
}

async function readSource(path: string, out: string): Promise<Sources> {
  const folders: Record<Kind, Folder[]> = { googleClone: [], googleFamily: [], expoPackage: [], plain: [] };
  // The output folder may lie inside a source, and its fonts must not be read back in.
  const seen = new Set([await realpath(out).catch(() => out)]);
  for await (const [kind, folder] of walk(await listFolder(path), seen)) folders[kind].push(folder);

  if (folders.googleClone.length > 0) {
    for (const each of publisherStaticFolders()) {
      folders.expoPackage.push({
        ...(await listFolder(each)),
        label: `@expo-google-fonts/${basename(each)}`,
      });
    }
  }
  const [google, expo, plain, labels] = await Promise.all([
    pMap(folders.googleFamily, readGoogleFamily, { concurrency }),
    pMap(folders.expoPackage, readExpoPackage, { concurrency }),
    readPlainFolders(folders.plain),
    pMap(folders.googleClone, (root) => readGoogleLabels(root.path)),
  ]);
  return { families: [...google, ...expo, ...plain], labels: labels.flat() };
}

/** Finds every family in clones of google/fonts, `@expo-google-fonts` packages and ordinary folders. */
export async function readSources(paths: readonly string[], out: string): Promise<Sources> {
  const sources = await pMap(paths, (path) => readSource(path, out), { concurrency: 4 });
  return {
    families: sources.flatMap((source) => source.families),
    labels: sources.flatMap((source) => source.labels),
  };
}
