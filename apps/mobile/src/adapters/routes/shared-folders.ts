export interface FolderFile {
  name: string;
  uri: string;
}

/** Folders that other apps can read too, as Android's Storage Access Framework grants them. */
export interface SharedFolders {
  /** Shows the system's picker. Resolves to the folder's URI, or to undefined when it is cancelled. */
  pickFolder(): Promise<string | undefined>;
  /** Rejects when the folder or its grant is gone. */
  listFiles(folderUri: string): Promise<FolderFile[]>;
  /** Resolves to the URI of a new, empty file. A name that is taken gets a number. */
  createFile(folderUri: string, name: string): Promise<string>;
  readFile(uri: string): Promise<Uint8Array<ArrayBuffer>>;
  writeFile(uri: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  deleteFile(uri: string): Promise<void>;
}
