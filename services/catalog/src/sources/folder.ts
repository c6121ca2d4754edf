import { readdir, stat } from 'node:fs/promises';
import { basename, join, posix } from 'node:path';

/** A folder of a source, with the names of what is directly in it, in order. */
export interface Folder {
  path: string;
  /** Its path within the source, so that a report does not depend on where the source is kept. */
  label: string;
  files: string[];
  subfolders: string[];
  parent: Folder | undefined;
}

/** Hidden files, and the resource forks that macOS adds to archives, which are named like their fonts. */
const CLUTTER = /^\.|^__MACOSX$/;

export async function listFolder(path: string, parent?: Folder): Promise<Folder> {
  const label = parent?.parent ? posix.join(parent.label, basename(path)) : basename(path);
  const files: string[] = [];
  const subfolders: string[] = [];
  for (const entry of await readdir(path, { withFileTypes: true })) {
    if (CLUTTER.test(entry.name)) continue;
    const target = entry.isSymbolicLink() ? await stat(join(path, entry.name)).catch(() => entry) : entry;
    (target.isDirectory() ? subfolders : files).push(entry.name);
  }
  return { path, label, files: files.sort(), subfolders: subfolders.sort(), parent };
}

export function fontFilesIn(folder: Folder, extension = /\.[ot]tf$/i): string[] {
  return folder.files.filter((name) => extension.test(name)).map((name) => join(folder.path, name));
}
