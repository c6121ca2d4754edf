/** A TrueType or OpenType font's tables, by tag. */
export type Tables = Map<string, Buffer>;

const TRUETYPE = '\0\x01\0\0';
const HEADER_BYTES = 12;
const RECORD_BYTES = 16;
const CHECKSUM_ADJUSTMENT = 8;

const OTHER_FORMATS: Record<string, string> = {
  wOFF: 'a WOFF web font',
  wOF2: 'a WOFF2 web font',
  ttcf: 'a font collection',
};

function readDirectory(font: Buffer): { tag: string; sum: number; table: Buffer }[] {
  const signature = font.toString('latin1', 0, 4);
  if (![TRUETYPE, 'true', 'OTTO'].includes(signature)) {
    throw new Error(`it is ${OTHER_FORMATS[signature] ?? 'not a TrueType or OpenType font'}`);
  }
  const slice = (start: number, length: number): Buffer => {
    if (start + length > font.length) throw new Error('it is cut short');
    return font.subarray(start, start + length);
  };
  return Array.from({ length: slice(4, 2).readUInt16BE() }, (_, index) => {
    const record = slice(HEADER_BYTES + index * RECORD_BYTES, RECORD_BYTES);
    const table = slice(record.readUInt32BE(8), record.readUInt32BE(12));
    return { tag: record.toString('latin1', 0, 4), sum: record.readUInt32BE(4), table };
  });
}

/** The tables are views of `font`, so copy one before changing it. */
export function readTables(font: Buffer): Tables {
  return new Map(readDirectory(font).map(({ tag, table }) => [tag, table]));
}

/** The head table is skipped: it holds the whole file's checksum, which is written after its own. */
export function verifyChecksums(font: Buffer): void {
  const damaged = readDirectory(font).find(
    ({ tag, sum, table }) => tag !== 'head' && checksum(table) !== sum,
  );
  if (damaged) throw new Error(`its ${damaged.tag.trim()} table is damaged`);
}

export function requireTable(tables: Tables, tag: string): Buffer {
  const table = tables.get(tag);
  if (!table) throw new Error(`it has no ${tag.trim()} table`);
  return table;
}

export function withoutTables(tables: Tables, tags: readonly string[]): Tables {
  return new Map([...tables].filter(([tag]) => !tags.includes(tag)));
}

/** Puts a copy of a table in its place and returns it to be changed. */
export function editTable(tables: Tables, tag: string): Buffer {
  const copy = Buffer.from(requireTable(tables, tag));
  tables.set(tag, copy);
  return copy;
}

export function extensionOf(font: Buffer): 'otf' | 'ttf' {
  return font.toString('latin1', 0, 4) === 'OTTO' ? 'otf' : 'ttf';
}

const padded = (length: number): number => Math.ceil(length / 4) * 4;

function checksum(bytes: Buffer): number {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const whole = bytes.length - (bytes.length % 4);
  let sum = Buffer.concat([bytes.subarray(whole)], 4).readInt32BE();
  for (let at = 0; at < whole; at += 4) sum = (sum + view.getInt32(at)) | 0;
  return sum >>> 0;
}

// ot-builder's writer is not used: it lets equal tables overlap, and browsers refuse such a font.
export function writeTables(tables: Tables): Buffer {
  const sorted = [...tables].sort(([a], [b]) => (a < b ? -1 : 1));
  let offset = HEADER_BYTES + sorted.length * RECORD_BYTES;
  const font = Buffer.alloc(sorted.reduce((size, [, table]) => size + padded(table.length), offset));

  const searchDepth = Math.floor(Math.log2(sorted.length));
  font.write(tables.has('glyf') ? TRUETYPE : 'OTTO', 'latin1');
  font.writeUInt16BE(sorted.length, 4);
  font.writeUInt16BE(2 ** searchDepth * RECORD_BYTES, 6);
  font.writeUInt16BE(searchDepth, 8);
  font.writeUInt16BE((sorted.length - 2 ** searchDepth) * RECORD_BYTES, 10);

  let adjustmentAt = 0;
  sorted.forEach(([tag, table], index) => {
    table.copy(font, offset);
    if (tag === 'head') {
      adjustmentAt = offset + CHECKSUM_ADJUSTMENT;
      font.writeUInt32BE(0, adjustmentAt);
    }
    const record = font.subarray(HEADER_BYTES + index * RECORD_BYTES);
    record.write(tag, 'latin1');
    record.writeUInt32BE(checksum(font.subarray(offset, offset + table.length)), 4);
    record.writeUInt32BE(offset, 8);
    record.writeUInt32BE(table.length, 12);
    offset += padded(table.length);
  });
  font.writeUInt32BE((0xb1b0afba - checksum(font)) >>> 0, adjustmentAt);
  return font;
}
