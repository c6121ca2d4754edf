import { readFile } from 'node:fs/promises';

/** UTF-8, with or without a byte order mark, and with any system's line ends. */
export async function readText(path: string): Promise<string> {
  return new TextDecoder().decode(await readFile(path)).replace(/\r\n?/g, '\n');
}
