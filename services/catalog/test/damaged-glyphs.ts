import { create } from 'fontkit';
import { packageFont } from './derived-fonts';
import { glyphOffsets } from '../src/fonts/glyph-data';
import { editTable, readTables, writeTables } from '../src/fonts/sfnt';

/** One style, from a starter package's name or from a font file. */
export function styleOf(font: string | Buffer, styleName = 'Regular', weight = 400) {
  const bytes = typeof font === 'string' ? packageFont(font, `${weight}${styleName}`) : font;
  return { id: styleName, styleName, weight, italic: styleName.includes('Italic'), bytes };
}

function editGlyphs(name: string, letters: string, edit: (glyph: Buffer, notdef: Buffer) => void) {
  const font = packageFont(name);
  const [tables, reader] = [readTables(font), create(font)];
  const [glyf, offsets] = [editTable(tables, 'glyf'), glyphOffsets(tables)];
  const glyph = (id: number) => glyf.subarray(offsets[id], offsets[id + 1]);
  for (const letter of letters) edit(glyph(reader.glyphForCodePoint(letter.codePointAt(0)).id), glyph(0));
  return writeTables(tables);
}

/** The letters stay in the character map and lose their outlines. */
export const withBlanks = (name: string, letters: string) =>
  editGlyphs(name, letters, (glyph) => glyph.fill(0));

/** The letters become copies of the missing-glyph box. Each must have more points than the box. */
export const withBoxes = (name: string, letters: string) =>
  editGlyphs(name, letters, (glyph, notdef) => notdef.copy(glyph));

export function withoutInk(name: string) {
  const tables = readTables(packageFont(name));
  editTable(tables, 'glyf').fill(0);
  return writeTables(tables);
}
