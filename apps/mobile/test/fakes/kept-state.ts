import type { KeyValueStorage } from '@letterloft/installer';

/** A fake system's state, which outlives the app as the real one's does. */
export function keptState<T extends object>(storage: KeyValueStorage, key: string, initial: T) {
  const read = async (): Promise<T> => ({ ...initial, ...JSON.parse((await storage.getItem(key)) ?? '{}') });
  const update = async (change: (state: T) => Partial<T>) => {
    const state = await read();
    await storage.setItem(key, JSON.stringify({ ...state, ...change(state) }));
  };
  return { read, update };
}
