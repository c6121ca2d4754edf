export interface Face {
  name: string;
  checksum: number;
}

const POSTSCRIPT_NAME_ID = 6;

/** What Core Text reads from a font file. Records are sorted by platform, so a Macintosh name wins. */
export function faceOf(font: Uint8Array): Face {
  const view = new DataView(font.buffer, font.byteOffset, font.byteLength);
  // Dropping the zero bytes of UTF-16 leaves a PostScript name's ASCII.
  const ascii = (start: number, length: number) =>
    String.fromCharCode(...font.subarray(start, start + length).filter(Boolean));
  const offsetOf = (table: string) => {
    let record = 12;
    while (ascii(record, 4) !== table && record < font.length) record += 16;
    return view.getUint32(record + 8);
  };

  const names = offsetOf('name');
  let record = names + 6;
  while (view.getUint16(record + 6) !== POSTSCRIPT_NAME_ID) record += 12;
  return {
    name: ascii(names + view.getUint16(names + 4) + view.getUint16(record + 10), view.getUint16(record + 8)),
    checksum: view.getUint32(offsetOf('head') + 8),
  };
}
