/** The entries of a CFF INDEX, as views, and the offset of what follows it. */
function readIndex(cff: Buffer, start: number): { entries: Buffer[]; end: number } {
  const count = cff.readUInt16BE(start);
  if (count === 0) return { entries: [], end: start + 2 };
  const width = cff.readUInt8(start + 2);
  const beforeData = start + 2 + (count + 1) * width;
  const offset = (index: number): number => beforeData + cff.readUIntBE(start + 3 + index * width, width);
  const entries = Array.from({ length: count }, (_, index) => cff.subarray(offset(index), offset(index + 1)));
  return { entries, end: offset(count) };
}

/**
 * Overwrites a CFF table's font name, and each of its strings that `isName` accepts, with `newName`.
 * That is cut or repeated to the old length, so no offset in the table moves.
 */
export function overwriteCffNames(cff: Buffer, newName: string, isName: (text: string) => boolean): void {
  const fontNames = readIndex(cff, cff.readUInt8(2));
  const strings = readIndex(cff, readIndex(cff, fontNames.end).end).entries;
  for (const name of [...fontNames.entries, ...strings.filter((text) => isName(text.toString('latin1')))]) {
    name.fill(newName, 'latin1');
  }
}
