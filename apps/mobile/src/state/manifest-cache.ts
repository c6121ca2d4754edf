import { MANIFEST_FORMAT, type CatalogManifest } from '@letterloft/catalog';
import { storedFormat, type Files } from '@letterloft/installer';
import * as v from 'valibot';
import type { Edition } from './manifest-download';

// A file, because a whole catalog is larger than a row of Android's key-value store.
const PATH = 'catalog/manifest.json';

const list = v.custom(Array.isArray);
const outline = v.object({
  formatVersion: v.literal(MANIFEST_FORMAT),
  families: list,
  shelves: list,
  licenses: list,
});

// Every family was checked before it was written, so a start checks only the outline.
const storedEdition = storedFormat<Edition>(
  1,
  v.object({
    manifest: v.custom<CatalogManifest>((manifest) => v.is(outline, manifest)),
    conditions: v.record(v.string(), v.string()),
  }),
);

export async function readCachedEdition(documents: Files): Promise<Edition | undefined> {
  return storedEdition.decode(await documents.readText(PATH).catch(() => null));
}

export function cacheEdition(documents: Files, edition: Edition): Promise<void> {
  return documents.write(PATH, storedEdition.encode(edition));
}
