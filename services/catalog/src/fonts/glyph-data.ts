import { requireTable, type Tables } from './sfnt';

export const INDEX_TO_LOC_FORMAT = 50;

export function glyphCountOf(tables: Tables): number {
  return requireTable(tables, 'maxp').readUInt16BE(4);
}

/** Where each glyph of a TrueType font starts in its glyf table, and where the last one ends. */
export function glyphOffsets(tables: Tables): number[] {
  const loca = requireTable(tables, 'loca');
  const end = requireTable(tables, 'glyf').length;
  const long = requireTable(tables, 'head').readUInt16BE(INDEX_TO_LOC_FORMAT) === 1;
  const offsets: number[] = [];
  for (let glyph = 0, last = glyphCountOf(tables), previous = 0; glyph <= last; glyph++) {
    const offset = long ? loca.readUInt32BE(glyph * 4) : loca.readUInt16BE(glyph * 2) * 2;
    if (offset < previous || offset > end) throw new Error('its outlines are damaged');
    offsets.push((previous = offset));
  }
  return offsets;
}

export function outlineCountOf(tables: Tables): number {
  const glyf = requireTable(tables, 'glyf');
  const starts = [...new Set(glyphOffsets(tables))].slice(0, -1);
  return starts.filter((start) => glyf.readInt16BE(start) !== 0).length;
}
