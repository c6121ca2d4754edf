import { glyphCountOf, outlineCountOf } from './glyph-data';
import { openVariableFont, type PinAxes } from './harfbuzz-subset';
import { joinSlices } from './join-slices';
import { nameInstance } from './name-instance';
import type { Instance } from './plan-instances';
import { readTables, requireTable, withoutTables, writeTables, type Tables } from './sfnt';

/** HarfBuzz holds the font and about three copies of the outlines that it is cutting, all in 65 MiB. */
const SLICE_BYTES = 3 * 1024 * 1024;

const LAYOUT_TABLES = ['GDEF', 'GPOS', 'GSUB', 'COLR'];

/** GDEF is not among them: one that held only variations is rightly dropped. */
const ESSENTIAL_TABLES = ['cmap', 'hmtx', 'glyf', 'GPOS', 'GSUB', 'COLR'];

/** True of the variable font or of its default style only. */
const STALE_TABLES = ['STAT', 'DSIG', 'hdmx', 'LTSH', 'VDMX'];

/** Cuts the outlines a run of glyphs at a time, and the other tables from a copy that has no outlines. */
function openInSlices(source: Tables, sliceCount: number): PinAxes {
  const hollow = withoutTables(source, ['gvar'])
    .set('glyf', Buffer.alloc(4))
    .set('loca', Buffer.alloc(requireTable(source, 'loca').length));
  const pinHollow = openVariableFont(writeTables(hollow));
  const pinOutlines = openVariableFont(writeTables(withoutTables(source, LAYOUT_TABLES)));
  const everyGlyph = Array.from({ length: glyphCountOf(source) }, (_, glyph) => glyph);
  const run = Math.ceil(everyGlyph.length / sliceCount);

  return (position) => {
    const tables = pinHollow(position);
    const slices = Array.from({ length: Math.ceil(everyGlyph.length / run) }, (_, index) => {
      const glyphs = everyGlyph.slice(index * run, (index + 1) * run);
      return { glyphs, tables: pinOutlines(position, glyphs) };
    });
    joinSlices(tables, slices);
    return tables;
  };
}

/** Returns a function that cuts static, named styles from a variable TrueType font. */
export function createInstancer(
  font: Buffer,
  family: string,
  sliceBytes = SLICE_BYTES,
): (instance: Instance) => Buffer {
  const source = readTables(font);
  const outlineCount = outlineCountOf(source);
  const sliceCount = Math.ceil(requireTable(source, 'glyf').length / sliceBytes);
  const pinAxes = sliceCount > 1 ? openInSlices(source, sliceCount) : openVariableFont(font);

  return (instance) => {
    const tables = withoutTables(pinAxes(instance.position), STALE_TABLES);
    // HarfBuzz reports success even when it has run out of memory.
    const lost = ESSENTIAL_TABLES.find((tag) => source.has(tag) && !tables.has(tag));
    if (lost) throw new Error(`HarfBuzz lost its ${lost} table`);
    if (outlineCountOf(tables) < outlineCount) throw new Error('HarfBuzz lost some of its outlines');
    nameInstance(tables, family, instance);
    return writeTables(tables);
  };
}
