import type { Files } from '../../src';
import { inSteps, instantly, type Step } from './step';

export interface MemoryFiles extends Files {
  contents: Map<string, Uint8Array<ArrayBuffer>>;
  /** A write that would pass it fails. */
  capacity: number;
}

export function createMemoryFiles(step: Step = instantly): MemoryFiles {
  const contents: MemoryFiles['contents'] = new Map();
  const pathsIn = (folder: string) => [...contents.keys()].filter((path) => path.startsWith(`${folder}/`));
  const free = () => [...contents.values()].reduce((left, { length }) => left - length, files.capacity);

  function read(path: string) {
    const bytes = contents.get(path);
    if (!bytes) throw new Error(`No such file: ${path}`);
    return bytes;
  }

  function write(path: string, kept: Uint8Array, added: Uint8Array) {
    if (added.length > free()) throw new Error('No space left on device');
    const bytes = new Uint8Array(kept.length + added.length);
    bytes.set(kept);
    bytes.set(added, kept.length);
    contents.set(path, bytes);
  }

  const files: MemoryFiles = {
    contents,
    capacity: Infinity,
    size: (path) => inSteps(step, () => contents.get(path)?.length),
    readBytes: (path) => inSteps(step, () => read(path)),
    readText: (path) => inSteps(step, () => new TextDecoder().decode(read(path))),
    write: (path, content) =>
      inSteps(step, () =>
        write(
          path,
          new Uint8Array(),
          typeof content === 'string' ? new TextEncoder().encode(content) : content,
        ),
      ),
    openForAppend: (path) =>
      inSteps(step, () => {
        contents.set(path, contents.get(path) ?? new Uint8Array());
        return { write: (chunk) => inSteps(step, () => write(path, read(path), chunk)), close: step };
      }),
    remove: (path) => inSteps(step, () => [path, ...pathsIn(path)].forEach((each) => contents.delete(each))),
    list: (folder) =>
      inSteps(step, () => [
        ...new Set(pathsIn(folder).map((path) => path.slice(folder.length + 1).replace(/\/.*/, ''))),
      ]),
    uri: (path) => inSteps(step, () => `memory:${path}`),
    freeBytes: () => inSteps(step, free),
  };
  return files;
}
