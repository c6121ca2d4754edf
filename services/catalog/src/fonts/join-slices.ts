import { glyphOffsets, INDEX_TO_LOC_FORMAT } from './glyph-data';
import { editTable, requireTable, type Tables } from './sfnt';

/** An instance in which only `glyphs` are sure to have their outlines and metrics. */
export interface Slice {
  tables: Tables;
  glyphs: number[];
}

const METRIC_COUNT = 34;

/** Fields that hold an extreme over all glyphs: bounds, advances, bearings, and counts of points and parts. */
const EXTREMES = {
  head: { least: [36, 38], greatest: [40, 42] },
  hhea: { least: [12, 14], greatest: [10, 16] },
  vhea: { least: [12, 14], greatest: [10, 16] },
  maxp: { least: [], greatest: [6, 8, 10, 12, 28, 30] },
};

function outlinesOf({ tables, glyphs }: Slice): Buffer[] {
  const glyf = requireTable(tables, 'glyf');
  const offsets = glyphOffsets(tables);
  return glyphs.map((glyph) => glyf.subarray(offsets[glyph], offsets[glyph + 1]));
}

/** An advance and a bearing for each glyph. In the table, the last glyphs may share one advance. */
function metricsOf({ tables, glyphs }: Slice, headerTag: string, metricsTag: string): Buffer {
  const table = requireTable(tables, metricsTag);
  const count = requireTable(tables, headerTag).readUInt16BE(METRIC_COUNT);
  const metrics = Buffer.alloc(glyphs.length * 4);
  glyphs.forEach((glyph, index) => {
    const bearingAt = glyph < count ? glyph * 4 + 2 : (count + glyph) * 2;
    metrics.writeUInt16BE(table.readUInt16BE(Math.min(glyph, count - 1) * 4), index * 4);
    metrics.writeInt16BE(table.readInt16BE(bearingAt), index * 4 + 2);
  });
  return metrics;
}

/** Gives `tables` the outlines and metrics of `slices`, which between them hold every glyph in order. */
export function joinSlices(tables: Tables, slices: readonly Slice[]): void {
  for (const [tag, { least, greatest }] of Object.entries(EXTREMES)) {
    if (!tables.has(tag)) continue;
    const table = editTable(tables, tag);
    const values = (at: number): number[] =>
      slices.map((slice) => requireTable(slice.tables, tag).readInt16BE(at));
    for (const at of least) table.writeInt16BE(Math.min(...values(at)), at);
    for (const at of greatest) table.writeInt16BE(Math.max(...values(at)), at);
  }

  const outlines = slices.flatMap(outlinesOf);
  const loca = Buffer.alloc((outlines.length + 1) * 4);
  let end = 0;
  outlines.forEach((outline, glyph) => loca.writeUInt32BE((end += outline.length), (glyph + 1) * 4));
  tables.set('glyf', Buffer.concat(outlines)).set('loca', loca);
  editTable(tables, 'head').writeUInt16BE(1, INDEX_TO_LOC_FORMAT);

  for (const [header, metrics] of Object.entries({ hhea: 'hmtx', vhea: 'vmtx' })) {
    if (!tables.has(header)) continue;
    tables.set(metrics, Buffer.concat(slices.map((slice) => metricsOf(slice, header, metrics))));
    editTable(tables, header).writeUInt16BE(outlines.length, METRIC_COUNT);
  }
}
