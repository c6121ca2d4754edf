import type { KeyValueStorage } from '../../src';
import { inSteps, instantly, type Step } from './step';

export interface MemoryStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** Makes setItem fail. */
  full: boolean;
}

export function createMemoryStorage(step: Step = instantly): MemoryStorage {
  const entries = new Map<string, string>();
  const storage: MemoryStorage = {
    entries,
    full: false,
    getItem: (key) => inSteps(step, () => entries.get(key) ?? null),
    setItem: (key, value) =>
      inSteps(step, () => {
        if (storage.full) throw new Error('The database or disk is full');
        entries.set(key, value);
      }),
    removeItem: (key) => inSteps(step, () => void entries.delete(key)),
    getAllKeys: () => inSteps(step, () => [...entries.keys()]),
    multiGet: (keys) => inSteps(step, () => keys.map((key) => [key, entries.get(key) ?? null] as const)),
  };
  return storage;
}
