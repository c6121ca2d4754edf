import { readNames, writeNames } from '@ot-builder/io-bin-name';
import { SfntIoTableSink } from '@ot-builder/io-bin-sfnt';
import { requireTable, type Tables } from './sfnt';

export const NAME = {
  copyright: 0,
  legacyFamily: 1,
  legacyStyle: 2,
  uniqueId: 3,
  fullName: 4,
  postscriptName: 6,
  manufacturer: 8,
  designer: 9,
  license: 13,
  licenseUrl: 14,
  family: 16,
  style: 17,
} as const;

/** Every record by which a system or an app may know a font. */
const IDENTIFYING = [1, 2, 3, 4, 6, 16, 17, 18, 20, 21, 22, 25];

export const MACINTOSH = 1;
const WINDOWS = 3;
const US_ENGLISH = 0x409;

export interface NameRecord {
  platformID: number;
  encodingID: number;
  languageID: number;
  nameID: number;
  value: string | Buffer;
}

export function readNameRecords(tables: Tables): NameRecord[] {
  const onlyName = new Map([['name', requireTable(tables, 'name')]]);
  return readNames({ version: 0, tables: onlyName }).name?.records ?? [];
}

function textOf({ platformID, value }: NameRecord): string {
  const encoding = platformID === MACINTOSH ? 'macintosh' : 'utf-16be';
  const text = typeof value === 'string' ? value : new TextDecoder(encoding).decode(value);
  return text.replaceAll('\0', '').trim();
}

function preference({ platformID, languageID }: NameRecord): number {
  if (platformID === WINDOWS) return languageID === US_ENGLISH ? 0 : 2;
  return languageID === 0 ? 1 : 3;
}

/** A name in each of its languages, English first. Macintosh records outside Mac Roman are skipped. */
export function namesOf(records: readonly NameRecord[], nameID: number): string[] {
  return records
    .filter((record) => record.nameID === nameID)
    .filter((record) => record.platformID !== MACINTOSH || record.encodingID === 0)
    .sort((a, b) => preference(a) - preference(b))
    .map(textOf)
    .filter(Boolean);
}

/** Replaces every identifying record with `names`. Copyright, licence and feature names stay. */
export function replaceNames(tables: Tables, names: Record<number, string>): void {
  const old = readNameRecords(tables).filter((record) => !IDENTIFYING.includes(record.nameID));
  const onWindows = old.filter((record) => record.platformID === WINDOWS);
  const elsewhereOnly = old.filter((record) => !onWindows.some(({ nameID }) => nameID === record.nameID));
  const added = Object.entries(names).map(([nameID, value]) => ({
    platformID: WINDOWS,
    encodingID: 1,
    languageID: US_ENGLISH,
    nameID: Number(nameID),
    value,
  }));
  writeNames(new SfntIoTableSink({ version: 0, tables }), {
    name: { records: [...onWindows, ...elsewhereOnly, ...added], langTagMap: null },
  });
}
