import type { Files } from '@letterloft/installer';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

/** Works in a folder of its own below `base`, which the system and libraries write to as well. */
function createFiles(base: Directory): Files {
  const root = new Directory(base, 'letterloft');
  return {
    async size(path) {
      const file = new File(root, path);
      return file.exists ? file.size : undefined;
    },

    readBytes: async (path) => new File(root, path).bytes(),
    readText: async (path) => new File(root, path).text(),

    async write(path, content) {
      // Nothing here waits, so one draft serves every write, and the next one replaces what a kill left.
      const draft = new File(base, 'letterloft.draft');
      draft.create({ overwrite: true });
      draft.write(content);
      const file = new File(root, path);
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      draft.moveSync(file, { overwrite: true });
    },

    async openForAppend(path) {
      const file = new File(root, path);
      if (!file.exists) file.create({ intermediates: true });
      const handle = file.open(FileMode.Append);
      return { write: async (chunk) => handle.writeBytes(chunk), close: async () => handle.close() };
    },

    async remove(path) {
      const folder = new Directory(root, path);
      const entry = folder.exists ? folder : new File(root, path);
      if (entry.exists) entry.delete();
    },

    async list(path) {
      const folder = new Directory(root, path);
      return folder.exists ? folder.list().map((entry) => entry.name) : [];
    },

    uri: async (path) => new File(root, path).uri,
    freeBytes: async () => Paths.availableDiskSpace,
  };
}

export const documents = createFiles(Paths.document);
export const cache = createFiles(Paths.cache);
