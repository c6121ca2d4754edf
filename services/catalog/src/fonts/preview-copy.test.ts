import { expect, test } from 'vitest';
import { openFont } from '../../test/built-catalog';
import { packageFont, staticFont } from '../../test/derived-fonts';
import { readNameRecords } from './name-table';
import { previewCopy } from './preview-copy';
import { readTables, withoutTables, writeTables } from './sfnt';

const medium = packageFont('lora', '500Medium');

test('a preview copy draws as the font does, under a private name of its own', () => {
  const [copy, font] = [openFont(previewCopy(medium)), openFont(medium)];
  const drawn = (face: typeof font) => face.layout('Office').glyphs.map((glyph) => glyph.path.toSVG());
  const mentions = readNameRecords(readTables(previewCopy(medium))).filter(({ value }) =>
    value.includes('Lora'),
  );

  expect(drawn(copy)).toEqual(drawn(font));
  expect(mentions.map(({ value }) => value)).toEqual([font.copyright, font.getName('trademark')]);
  expect(copy.postscriptName).toMatch(/^X[0-9a-f]{23}$/);
  expect(copy.postscriptName).not.toBe(openFont(previewCopy(packageFont('lora'))).postscriptName);
});

test('its checksum is right, without which iOS may ignore it', () => {
  const copy = previewCopy(medium);
  let sum = 0;
  for (let at = 0; at < copy.length; at += 4) sum = (sum + copy.readUInt32BE(at)) % 2 ** 32;
  expect(sum).toBe(0xb1b0afba);
});

test('the names inside a CFF table go too, and nothing in it moves', () => {
  const index = (...entries: string[]) => {
    const ends = entries.map((_, last) => 1 + entries.slice(0, last + 1).join('').length);
    return Buffer.concat([Buffer.from([0, entries.length, 1, 1, ...ends]), Buffer.from(entries.join(''))]);
  };
  const cff = (...names: [string, string, string]) =>
    Buffer.concat([
      Buffer.from([1, 0, 4, 1]),
      index(names[0]),
      index('dict'),
      index('a.alt', ...names.slice(1)),
    ]);
  const tables = withoutTables(readTables(staticFont('Alder')), ['glyf', 'loca']);
  const copy = previewCopy(writeTables(tables.set('CFF ', cff('Alder-Regular', 'Alder Regular', 'Alder'))));
  const name = `${openFont(copy).postscriptName}`;

  expect(copy.toString('latin1', 0, 4)).toBe('OTTO');
  expect(readTables(copy).get('CFF ')).toEqual(cff(name.slice(0, 13), name.slice(0, 13), name.slice(0, 5)));
});
