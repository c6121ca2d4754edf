import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { detailsUrl, familyDetailsSchema, manifestSchema, type Family } from '@letterloft/catalog';
import { create, type Font } from 'fontkit';
import * as v from 'valibot';
import { afterAll } from 'vitest';

export type Files = Record<string, string | Buffer>;

const scratch = mkdtempSync(join(tmpdir(), 'letterloft-catalog-'));
afterAll(() => rmSync(scratch, { recursive: true }));

/** Writes files into `root`, by default a new folder that is removed after the tests. */
export function folderOf(files: Files = {}, root = mkdtempSync(join(scratch, 'folder-'))) {
  for (const [path, content] of Object.entries(files)) {
    mkdirSync(dirname(join(root, path)), { recursive: true });
    writeFileSync(join(root, path), content);
  }
  return root;
}

/** A family's folder as google/fonts lays it out. */
export function googleFamily(folder: string, name: string, files: Files, moreMetadata = ''): Files {
  const fonts = Object.keys(files).filter((file) => /^[^/]*\.ttf$/.test(file));
  const metadata = [
    `name: "${name}"\ndesigner: "${name} Studio"\ncategory: "SANS_SERIF"`,
    ...fonts.map((file) => `fonts {\n  filename: "${file}"\n}`),
    moreMetadata,
  ].join('\n');
  const entries = Object.entries({ 'METADATA.pb': metadata, ...files });
  return Object.fromEntries(entries.map(([file, content]) => [`${folder}/${file}`, content]));
}

/** Reads a font with a library that had no part in writing it. */
export const openFont = (bytes: Buffer) => create(bytes) as Font;

export function openCatalog(out: string) {
  const read = (url: string) => readFileSync(join(out, url));
  const json = (url: string) => JSON.parse(read(url).toString());
  const manifest = v.parse(manifestSchema, json('manifest.json'));
  const family = (id: string) => manifest.families.find((each) => each.id === id) as Family;
  const details = (id: string) => v.parse(familyDetailsSchema, json(detailsUrl(family(id))));
  const styleFile = (id: string, styleName: string) =>
    read(`${family(id).styles.find((style) => style.styleName === styleName)?.fileUrl}`);
  return { manifest, read, json, family, details, styleFile };
}
