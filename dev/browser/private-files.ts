import type { Appender, Files } from '@letterloft/installer';

/** A browser keeps a write only once its stream closes, so this is the most that a reload can lose. */
const COMMIT_DELAY_MS = 200;

/** Chromium shows a write under way as a file of its own. */
const isSwapFile = (name: string): boolean => name.endsWith('.crswap');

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
    // A new file is there, empty, before its first write lands.
    size: (path) => read(path).then(({ size }) => size || undefined, ifMissing(undefined)),
    readBytes: async (path) => new Uint8Array(await (await read(path)).arrayBuffer()),
    readText: async (path) => (await read(path)).text(),
    async write(path, content) {
      const stream = await (await handleOf(path, true)).createWritable();
      await stream.write(content);
      await stream.close();
    },
    openForAppend: async (path) => appenderOf(await handleOf(path, true)),
    remove: (path) =>
      locate(path)
        .then(([folder, name]) => folder.removeEntry(name, { recursive: true }))
        .catch(ifMissing(undefined)),
    async list(path) {
      const names: string[] = [];
      const folder = await folderAt(segmentsOf(path)).catch(ifMissing(undefined));
      for await (const name of folder?.keys() ?? []) if (!isSwapFile(name)) names.push(name);
      return names;
    },
    uri: async (path) => URL.createObjectURL(await read(path)),
    async freeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
