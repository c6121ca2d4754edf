import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { writeNames } from '@ot-builder/io-bin-name';
import { SfntIoTableSink } from '@ot-builder/io-bin-sfnt';
import { glyphCountOf } from '../src/fonts/glyph-data';
import { readNameRecords, type NameRecord } from '../src/fonts/name-table';
import { editTable, readTables, writeTables, type Tables } from '../src/fonts/sfnt';

export function packageFolder(name: string) {
  return dirname(createRequire(import.meta.url).resolve(`@expo-google-fonts/${name}/package.json`));
}

export function packageFont(name: string, style = '400Regular') {
  const folder = join(packageFolder(name), style);
  return readFileSync(join(folder, `${readdirSync(folder).find((file) => file.endsWith('.ttf'))}`));
}

export function packageLicense(name: string) {
  return readFileSync(join(packageFolder(name), 'LICENSE_FONT'), 'utf8');
}

/** The Open Font License under another copyright line. */
export function ofl(notice: string) {
  return packageLicense('young-serif').replace(/.*/, notice);
}

const windowsName = (nameID: number, value: string) => ({
  platformID: 3,
  encodingID: 1,
  languageID: 0x409,
  nameID,
  value,
});

function setNames(tables: Tables, records: NameRecord[]) {
  writeNames(new SfntIoTableSink({ version: 0, tables }), { name: { records, langTagMap: null } });
}

interface Identity {
  from?: Buffer;
  postscriptName?: string;
  macPostscriptName?: string;
  japaneseName?: string;
  weightClass?: number;
  licenseNotice?: string;
}

/** A real font's glyphs and features under other names. */
export function staticFont(family: string, style = 'Regular', identity: Identity = {}) {
  const {
    postscriptName = `${family}-${style}`.replaceAll(' ', ''),
    macPostscriptName,
    japaneseName,
  } = identity;
  const tables = readTables(identity.from ?? packageFont('tajawal'));
  const records: NameRecord[] = [
    windowsName(0, `Copyright 2020 The ${family} Authors`),
    windowsName(1, family),
    windowsName(2, style),
    windowsName(4, `${family} ${style}`),
    windowsName(6, postscriptName),
    windowsName(9, `${family} Foundry`),
    windowsName(13, identity.licenseNotice ?? 'Licensed under the SIL Open Font License.'),
  ];
  if (japaneseName) records.push({ ...windowsName(1, japaneseName), languageID: 0x411 });
  if (macPostscriptName) {
    records.push({
      platformID: 1,
      encodingID: 0,
      languageID: 0,
      nameID: 6,
      value: Buffer.from(macPostscriptName),
    });
  }
  setNames(tables, records);
  editTable(tables, 'OS/2').writeUInt16BE(identity.weightClass ?? 400, 4);
  return writeTables(tables);
}

const numbers = (width: number, values: number[]) => {
  const bytes = Buffer.alloc(values.length * width);
  values.forEach((value, index) => bytes.writeIntBE(value, index * width, width));
  return bytes;
};
const shorts = (...values: number[]) => numbers(2, values);
const longs = (...values: number[]) => numbers(4, values);
const fixed = (...values: number[]) => longs(...values.map((value) => value * 0x10000));

/** How far each glyph's first contour has moved right at the end of the first axis. */
export const SHIFT_AT_MAXIMUM = 80;

function shiftingGvar(axisCount: number, glyphCount: number) {
  const peak = shorts(0x4000, ...Array(axisCount - 1).fill(0));
  const firstPointMoves = Buffer.from([1, 0, 0, 0, SHIFT_AT_MAXIMUM, 0x80]);
  const ownPeakAndPoints = Buffer.from([0xa0, 0]);
  const glyph = Buffer.concat([
    shorts(1, 8 + peak.length, firstPointMoves.length),
    ownPeakAndPoints,
    peak,
    firstPointMoves,
  ]);
  const offsets = longs(...Array.from({ length: glyphCount + 1 }, (_, index) => index * glyph.length));
  const dataAt = longs(20 + offsets.length);
  const header = [shorts(1, 0, axisCount, 0), dataAt, shorts(glyphCount, 1), dataAt];
  return Buffer.concat([...header, offsets, ...Array(glyphCount).fill(glyph)]);
}

/** Makes a static font variable. An axis is its minimum, default and maximum. */
export function variableFont(
  font: Buffer,
  axes: Record<string, [number, number, number]>,
  namedInstances: Record<string, Record<string, number>> = {},
) {
  const tables = readTables(font);
  const [axisList, instances] = [Object.entries(axes), Object.entries(namedInstances)];
  setNames(tables, [
    ...readNameRecords(tables),
    ...instances.map(([name], index) => windowsName(900 + index, name)),
  ]);
  const fvar = [
    shorts(1, 0, 16, 2, axisList.length, 20, instances.length, 4 + 4 * axisList.length),
    ...axisList.flatMap(([tag, range]) => [Buffer.from(tag), fixed(...range), shorts(0, 1)]),
    ...instances.flatMap(([, position], index) => [
      shorts(900 + index, 0),
      fixed(...axisList.map(([tag, range]) => position[tag] ?? range[1])),
    ]),
  ];
  tables.set('fvar', Buffer.concat(fvar)).set('gvar', shiftingGvar(axisList.length, glyphCountOf(tables)));
  return writeTables(tables);
}
