import { File, Paths } from 'expo-file-system';
import { StorageAccessFramework } from 'expo-file-system/legacy';
import type { SharedFolders } from './routes/shared-folders';

/** Android adds an extension to a name that does not fit its type, except for this one. */
const ANY_TYPE = 'application/octet-stream';

/**
 * Folders go through StorageAccessFramework, which lists one in a single query off the JavaScript thread.
 * Directory.list() would block that thread for a query per file, on every return to the app.
 */
export const androidFolders: SharedFolders = {
  async pickFolder() {
    const result = await StorageAccessFramework.requestDirectoryPermissionsAsync();
    return result.granted ? result.directoryUri : undefined;
  },
  async listFiles(folderUri) {
    const uris = await StorageAccessFramework.readDirectoryAsync(folderUri);
    return uris.map((uri) => ({ name: Paths.basename(uri), uri }));
  },
  createFile: (folderUri, name) => StorageAccessFramework.createFileAsync(folderUri, name, ANY_TYPE),
  readFile: async (uri) => new File(uri).bytes(),
  writeFile: async (uri, bytes) => new File(uri).write(bytes),
  deleteFile: async (uri) => new File(uri).delete(),
};
