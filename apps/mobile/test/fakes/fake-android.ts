import type { Files, KeyValueStorage } from '@letterloft/installer';
import type { SharedFolders } from '../../src/adapters/routes/shared-folders';
import { keptState } from './kept-state';

export interface FakeAndroidOptions {
  storage: KeyValueStorage;
  /** Plays shared storage. The picked folder is `Fonts` in it. */
  files: Files;
  /** The system's folder picker. */
  askForFolder: () => Promise<boolean>;
}

const FOLDER = 'Fonts';
const FOLDER_URI = `content://com.android.externalstorage.documents/tree/primary%3A${FOLDER}`;
const FILE_URI = `${FOLDER_URI}/document/primary%3A`;

const uriOf = (name: string) => FILE_URI + encodeURIComponent(`${FOLDER}/${name}`);

/** The Storage Access Framework, as Android documents it and other apps report. */
export function createFakeAndroid({ storage, files, askForFolder }: FakeAndroidOptions) {
  const faults = {
    /** Whether deleting is refused. */
    refuse: false,
    outOfSpace: false,
  };
  const system = keptState(storage, 'fake-android', { granted: false });

  async function requireGrant() {
    if (!(await system.read()).granted) throw new Error(`Location '${FOLDER_URI}' isn't readable.`);
  }

  async function pathOf(uri: string) {
    await requireGrant();
    const path = decodeURIComponent(uri.slice(FILE_URI.length));
    if ((await files.size(path)) === undefined) throw new Error(`uri '${uri}' does not exist`);
    return path;
  }

  const native: SharedFolders = {
    async pickFolder() {
      if (!(await askForFolder())) return undefined;
      await system.update(() => ({ granted: true }));
      return FOLDER_URI;
    },

    async listFiles() {
      await requireGrant();
      return (await files.list(FOLDER)).map((name) => ({ name, uri: uriOf(name) }));
    },

    async createFile(_folderUri, wanted) {
      await requireGrant();
      const taken = (await files.list(FOLDER)).map((name) => name.toLowerCase());
      let name = wanted;
      for (let copy = 1; taken.includes(name.toLowerCase()); copy++)
        name = wanted.replace(/\.\w+$/, ` (${copy})$&`);
      await files.write(`${FOLDER}/${name}`, new Uint8Array());
      return uriOf(name);
    },

    readFile: async (uri) => files.readBytes(await pathOf(uri)),

    async writeFile(uri, bytes) {
      if (faults.outOfSpace)
        throw new Error('java.io.IOException: write failed: ENOSPC (No space left on device)');
      await files.write(await pathOf(uri), bytes);
    },

    async deleteFile(uri) {
      if (faults.refuse) throw new Error(`failed to delete '${uri}'`);
      await files.remove(await pathOf(uri));
    },
  };

  return { ...native, faults, revokeGrant: () => system.update(() => ({ granted: false })) };
}
