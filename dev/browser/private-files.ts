import type { Appender, Files } from '@letterloft/installer';

/** A browser keeps a write only once its stream closes, so this is the most that a reload can lose. */
const COMMIT_DELAY_MS = 200;

/** Browsers can move a private file, though TypeScript's DOM types do not say so. */
interface MovableFile extends FileSystemFileHandle {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
}

/** Our own draft of a new file, or Chromium's of a changed one. */
const isDraft = (name: string): boolean => /\.(?:draft|crswap)$/.test(name);

function ifMissing<T>(fallback: T): (error: unknown) => T {
  return (error) => {
    if (error instanceof DOMException && error.name === 'NotFoundError') return fallback;
    throw error;
  };
}

function appenderOf(file: FileSystemFileHandle): Appender {
  const pending: Uint8Array<ArrayBuffer>[] = [];
  let committed = Promise.resolve();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function appendPending(): Promise<void> {
    if (pending.length === 0) return;
    const { size } = await file.getFile();
    const stream = await file.createWritable({ keepExistingData: true });
    await stream.write({ type: 'write', position: size, data: new Blob(pending.splice(0)) });
    await stream.close();
  }

  function commit(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    return (committed = committed.then(appendPending));
  }

  return {
    async write(chunk) {
      await committed;
      pending.push(chunk);
      // If this commit fails, the next write or the close reports it.
      timer ??= setTimeout(() => commit().catch(() => undefined), COMMIT_DELAY_MS);
    },
    close: commit,
  };
}

/** A folder of the browser's origin private file system. */
export function createPrivateFiles(root: string): Files {
  const segmentsOf = (path: string): string[] => `${root}/${path}`.split('/').filter(Boolean);

  async function folderAt(segments: string[], create = false): Promise<FileSystemDirectoryHandle> {
    let folder = await navigator.storage.getDirectory();
    for (const name of segments) folder = await folder.getDirectoryHandle(name, { create });
    return folder;
  }

  async function locate(path: string, create = false): Promise<[FileSystemDirectoryHandle, string]> {
    const segments = segmentsOf(path);
    const name = segments.pop() ?? '';
    return [await folderAt(segments, create), name];
  }

  async function handleOf(path: string, create = false): Promise<FileSystemFileHandle> {
    const [folder, name] = await locate(path, create);
    return folder.getFileHandle(name, { create });
  }

  const read = async (path: string): Promise<File> => (await handleOf(path)).getFile();

  return {
    size: (path) => read(path).then(({ size }) => size, ifMissing(undefined)),
    readBytes: async (path) => new Uint8Array(await (await read(path)).arrayBuffer()),
    readText: async (path) => (await read(path)).text(),
    async write(path, content) {
      const [folder, name] = await locate(path, true);
      // A stream replaces a file in one step, but a new file would be there, empty, until it closes.
      const file = await folder
        .getFileHandle(name)
        .catch(() => folder.getFileHandle(`${name}.draft`, { create: true }));
      const stream = await file.createWritable();
      await stream.write(content);
      await stream.close();
      if (file.name !== name) await (file as MovableFile).move(folder, name);
    },
    openForAppend: async (path) => appenderOf(await handleOf(path, true)),
    remove: (path) =>
      locate(path)
        .then(([folder, name]) => folder.removeEntry(name, { recursive: true }))
        .catch(ifMissing(undefined)),
    async list(path) {
      const names: string[] = [];
      const folder = await folderAt(segmentsOf(path)).catch(ifMissing(undefined));
      for await (const name of folder?.keys() ?? []) if (!isDraft(name)) names.push(name);
      return names;
    },
    uri: async (path) => URL.createObjectURL(await read(path)),
    async freeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
