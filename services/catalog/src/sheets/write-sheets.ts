import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseManifest, type CatalogManifest } from '@letterloft/catalog';
import { chunk } from 'es-toolkit';
import { catalogGroup, shelfGroups, type Group } from './contents';
import { CARDS_PER_SHEET, drawSheet, type SheetOptions } from './sheet';

interface Options extends SheetOptions {
  out: string;
  shelf?: string;
  /** Of the shelf's phrase. */
  language: string;
}

async function readManifest(catalog: string): Promise<CatalogManifest> {
  const parsed = parseManifest(await readFile(join(catalog, 'manifest.json'), 'utf8').catch(() => ''));
  if (parsed.kind !== 'ok') {
    throw new Error(`${catalog} has no readable manifest.json. Build a catalog with "npm run catalog".`);
  }
  return parsed.manifest;
}

function groupsOf(manifest: CatalogManifest, options: Options): Group[] {
  if (options.shelf === undefined) return [catalogGroup(manifest)];
  const shelf = manifest.shelves.find(({ id }) => id === options.shelf);
  if (!shelf) {
    const known = manifest.shelves.map(({ id }) => id).join(', ');
    throw new Error(`The catalog has no shelf "${options.shelf}". Its shelves are: ${known}.`);
  }
  return shelfGroups(manifest, shelf, options.language);
}

/** Returns the paths of the files written. */
export async function writeSheets(options: Options): Promise<string[]> {
  const groups = groupsOf(await readManifest(options.catalog), options);
  await mkdir(options.out, { recursive: true });
  const files: string[] = [];
  for (const { id, heading, cards } of groups) {
    const pages = chunk(cards, CARDS_PER_SHEET);
    for (const [index, page] of pages.entries()) {
      const file = join(options.out, `${id}-${String(index + 1).padStart(2, '0')}.png`);
      const title = `${heading} (${cards.length}), sheet ${index + 1} of ${pages.length}`;
      await writeFile(file, await drawSheet(title, page, options));
      files.push(file);
    }
  }
  return files;
}
