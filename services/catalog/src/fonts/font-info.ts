import { glyphOffsets } from './glyph-data';
import { MACINTOSH, NAME, namesOf, readNameRecords, type NameRecord } from './name-table';
import { readTables, requireTable, verifyChecksums, type Tables } from './sfnt';
import { parseStyleName, STANDARD_WEIGHTS } from './style-name';

/** A value for each axis, by tag. */
export type AxisPosition = Record<string, number>;

export interface DesignSpace {
  axes: { tag: string; min: number; default: number; max: number }[];
  namedInstances: { name: string; position: AxisPosition }[];
}

/** What a font file says of itself. */
export interface FontInfo {
  familyName: string;
  /** The family's name in the font's other languages. */
  localNames: string[];
  styleName: string;
  weight: number;
  italic: boolean;
  postscriptName: string;
  macPostscriptName: string | undefined;
  revision: number;
  outlines: 'glyf' | 'CFF ' | 'CFF2';
  copyright: string;
  designer: string;
  licenseNotice: string;
  panose: number[];
  /** Only a variable font has one. */
  designSpace: DesignSpace | undefined;
}

const FIXED_ONE = 0x10000;

function readDesignSpace(fvar: Buffer, names: NameRecord[]): DesignSpace {
  const fixed = (at: number): number => fvar.readInt32BE(at) / FIXED_ONE;
  const [axesAt, axisCount, axisBytes] = [fvar.readUInt16BE(4), fvar.readUInt16BE(8), fvar.readUInt16BE(10)];
  const [instanceCount, instanceBytes] = [fvar.readUInt16BE(12), fvar.readUInt16BE(14)];

  const axes = Array.from({ length: axisCount }, (_, index) => {
    const at = axesAt + index * axisBytes;
    const tag = fvar.toString('latin1', at, at + 4);
    return { tag, min: fixed(at + 4), default: fixed(at + 8), max: fixed(at + 12) };
  });
  const namedInstances = Array.from({ length: instanceCount }, (_, index) => {
    const at = axesAt + axisCount * axisBytes + index * instanceBytes;
    return {
      name: namesOf(names, fvar.readUInt16BE(at))[0] ?? '',
      position: Object.fromEntries(axes.map(({ tag }, axis) => [tag, fixed(at + 4 + axis * 4)])),
    };
  });
  return { axes, namedInstances: namedInstances.filter(({ name }) => name) };
}

/** Older variable fonts call the whole family by their default style, as in `Montserrat Thin`. */
function withoutDefaultWeight(familyName: string, { axes }: DesignSpace): string {
  const byDefault = axes.find(({ tag }) => tag === 'wght')?.default;
  const standard = STANDARD_WEIGHTS.find(({ weight }) => weight === byDefault);
  return standard ? familyName.replace(new RegExp(` ${standard.name}$`), '') : familyName;
}

function outlinesOf(tables: Tables): FontInfo['outlines'] {
  const outlines = (['glyf', 'CFF ', 'CFF2'] as const).find((tag) => tables.has(tag));
  if (!outlines) throw new Error('it has no outlines');
  // Read only to refuse a damaged font.
  if (outlines === 'glyf') glyphOffsets(tables);
  return outlines;
}

/** Throws an Error whose message completes "The font cannot be read: ". */
export function readFontInfo(font: Buffer): FontInfo {
  verifyChecksums(font);
  const tables = readTables(font);
  for (const tag of ['cmap', 'hhea', 'hmtx', 'maxp', 'post']) requireTable(tables, tag);
  const os2 = requireTable(tables, 'OS/2');
  const fvar = tables.get('fvar');
  const records = readNameRecords(tables);
  const names = (...ids: number[]): string[] =>
    ids.map((id) => namesOf(records, id)).find((found) => found.length > 0) ?? [];

  const [familyName, ...otherNames] = names(NAME.family, NAME.legacyFamily);
  const [postscriptName] = names(NAME.postscriptName);
  if (!familyName || !postscriptName) throw new Error('it has no family or PostScript name');
  const onMac = records.filter((record) => record.platformID === MACINTOSH);
  const [styleName = 'Regular'] = names(NAME.style, NAME.legacyStyle);
  const style = parseStyleName(styleName);
  const weightClass = Math.min(900, Math.max(100, Math.round(os2.readUInt16BE(4) / 100) * 100));
  const designSpace = fvar && readDesignSpace(fvar, records);

  return {
    familyName: designSpace ? withoutDefaultWeight(familyName, designSpace) : familyName,
    localNames: otherNames.filter((name) => name !== familyName),
    styleName,
    // The name comes first: many a Thin has the weight class 250, to stop old Windows from smearing it.
    weight: style.weight ?? weightClass,
    italic: style.italic || (os2.readUInt16BE(62) & 1) === 1,
    postscriptName,
    macPostscriptName: namesOf(onMac, NAME.postscriptName).find((name) => name !== postscriptName),
    revision: requireTable(tables, 'head').readInt32BE(4) / FIXED_ONE,
    outlines: outlinesOf(tables),
    copyright: names(NAME.copyright)[0] ?? '',
    designer: names(NAME.designer, NAME.manufacturer)[0] ?? '',
    licenseNotice: [...names(NAME.license), ...names(NAME.licenseUrl)].join(' '),
    panose: [...os2.subarray(32, 42)],
    designSpace,
  };
}
