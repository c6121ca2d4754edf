import { existsSync } from 'node:fs';
import { mkdir, open, readdir, readFile, rm, stat, statfs, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Files } from '../../src';

/** A folder of this computer in the place of the app's. */
export function createDiskFiles(root: string): Files {
  const at = (path: string) => join(root, path);

  async function withFolder(path: string) {
    await mkdir(dirname(at(path)), { recursive: true });
    return at(path);
  }

  return {
    size: async (path) => (existsSync(at(path)) ? (await stat(at(path))).size : undefined),
    readBytes: (path) => readFile(at(path)),
    readText: (path) => readFile(at(path), 'utf8'),
    write: async (path, content) => writeFile(await withFolder(path), content),
    async openForAppend(path) {
      const file = await open(await withFolder(path), 'a');
      return { write: (chunk) => file.appendFile(chunk), close: () => file.close() };
    },
    remove: (path) => rm(at(path), { recursive: true, force: true }),
    list: async (folder) => (existsSync(at(folder)) ? readdir(at(folder)) : []),
    uri: async (path) => pathToFileURL(at(path)).href,
    freeBytes: () => statfs(root).then(({ bavail, bsize }) => bavail * bsize),
  };
}
