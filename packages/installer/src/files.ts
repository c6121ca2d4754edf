export interface Appender {
  write(chunk: Uint8Array<ArrayBuffer>): Promise<void>;
  /** What was written is certain to be kept only after this. */
  close(): Promise<void>;
}

/** One of the app's own folders. Paths are relative to it and use slashes; writing makes missing folders. */
export interface Files {
  /** Undefined when there is no such file. */
  size(path: string): Promise<number | undefined>;
  readBytes(path: string): Promise<Uint8Array<ArrayBuffer>>;
  readText(path: string): Promise<string>;
  /** Replaces the file in one step, so a kill never leaves half of it. */
  write(path: string, content: string | Uint8Array<ArrayBuffer>): Promise<void>;
  openForAppend(path: string): Promise<Appender>;
  /** Removes a file, or a folder with all in it. A missing one is no error. */
  remove(path: string): Promise<void>;
  /** The names directly in a folder; none when it is missing. */
  list(folder: string): Promise<string[]>;
  /** An address that the platform's font loader can open. */
  uri(path: string): Promise<string>;
  freeBytes(): Promise<number>;
}
