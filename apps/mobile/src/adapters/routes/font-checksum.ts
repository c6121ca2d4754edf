const HEAD_TAG = 0x68656164;
const FIRST_TABLE_RECORD = 12;
const TABLE_RECORD_BYTES = 16;

/** The `head` table's checksumAdjustment. It sums the whole file, and Core Text can read it from a loaded font. */
export function fontChecksum(font: Uint8Array): number {
  const view = new DataView(font.buffer, font.byteOffset, font.byteLength);
  for (let table = 0; table < view.getUint16(4); table++) {
    const record = FIRST_TABLE_RECORD + table * TABLE_RECORD_BYTES;
    if (view.getUint32(record) === HEAD_TAG) return view.getUint32(view.getUint32(record + 8) + 8);
  }
  throw new Error('The font has no head table.');
}
