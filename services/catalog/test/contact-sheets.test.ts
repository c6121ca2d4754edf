import { basename } from 'node:path';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { buildCatalog } from '../src';
import { writeSheets } from '../src/sheets/write-sheets';
import { folderOf } from './built-catalog';
import { packageFolder } from './derived-fonts';

const options = { catalog: folderOf(), out: folderOf(), theme: 'light', language: 'en' } as const;

beforeAll(async () => {
  await buildCatalog({ sources: [packageFolder('creepster')], out: options.catalog });
});

const [NAME_ROW, LINE_ROW] = [70, 104];

async function hasInk(file: string, top: number) {
  const strip = await sharp(file)
    .extract({ left: 0, top, width: 300, height: 10 })
    .greyscale()
    .raw()
    .toBuffer();
  return strip.some((lightness) => lightness < 100);
}

test('a catalog’s sheet shows the names, and a shelf’s sheet adds its phrase', async () => {
  const [[all], [shelf]] = [
    await writeSheets(options),
    await writeSheets({ ...options, shelf: 'halloween' }),
  ];
  expect(basename(shelf)).toMatch(/^halloween-.+-01\.png$/);
  expect([await hasInk(all, NAME_ROW), await hasInk(all, LINE_ROW)]).toEqual([true, false]);
  expect([await hasInk(shelf, NAME_ROW), await hasInk(shelf, LINE_ROW)]).toEqual([true, true]);
});

test('a mistyped shelf or folder says what to do', async () => {
  await expect(writeSheets({ ...options, shelf: 'haloween' })).rejects.toThrow(
    /Its shelves are: .*halloween/,
  );
  await expect(writeSheets({ ...options, catalog: folderOf() })).rejects.toThrow(/npm run catalog/);
});
