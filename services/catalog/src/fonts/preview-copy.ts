import { sha256 } from '../hash';
import { overwriteCffNames } from './cff-names';
import { NAME, namesOf, readNameRecords, replaceNames } from './name-table';
import { editTable, readTables, withoutTables, writeTables } from './sfnt';

// prettier-ignore
/** A signature that renaming breaks, style attributes, and data for old Windows and for font editors. */
const NOT_FOR_PREVIEWS = [
  'DSIG', 'STAT', 'hdmx', 'LTSH', 'PCLT', 'VDMX',
  'Debg', 'FFTM', 'PfEd', 'Silt', 'TSI0', 'TSI1', 'TSI2', 'TSI3', 'TSI5', 'TTFA',
];

const POST_HEADER_BYTES = 32;
const POST_WITHOUT_GLYPH_NAMES = 0x30000;

/**
 * The font under a private name made from its hash, for live text: iOS registers a loaded font by its
 * PostScript name, where it would clash with the installed one. It stays TTF or OTF, as Android needs.
 */
export function previewCopy(font: Buffer): Buffer {
  const tables = withoutTables(readTables(font), NOT_FOR_PREVIEWS);
  const name = `X${sha256(font).slice(0, 23)}`;

  if (tables.has('CFF ')) {
    const records = readNameRecords(tables);
    const ids = [NAME.family, NAME.legacyFamily, NAME.fullName, NAME.postscriptName];
    const oldNames = ids.flatMap((id) => namesOf(records, id));
    overwriteCffNames(editTable(tables, 'CFF '), name, (text) => oldNames.includes(text));
  }
  replaceNames(tables, {
    [NAME.legacyFamily]: name,
    [NAME.legacyStyle]: 'Regular',
    [NAME.uniqueId]: name,
    [NAME.fullName]: name,
    [NAME.postscriptName]: name,
  });

  const post = editTable(tables, 'post').subarray(0, POST_HEADER_BYTES);
  post.writeUInt32BE(POST_WITHOUT_GLYPH_NAMES);
  return writeTables(tables.set('post', post));
}
