import { storedFormat, type KeyValueStorage } from '@letterloft/installer';
import type * as v from 'valibot';

/** What a route must remember where the system keeps no list for it. */
export interface Ledger<T> {
  all(): Promise<T[]>;
  get(id: string): Promise<T | undefined>;
  put(id: string, entry: T): Promise<void>;
  delete(id: string): Promise<void>;
}

/** Each entry has a key of its own, since Android limits the size of one. */
export function createLedger<T>(
  storage: KeyValueStorage,
  name: string,
  schema: v.GenericSchema<unknown, T>,
): Ledger<T> {
  const prefix = `${name}/`;
  const { encode, decode } = storedFormat(1, schema);
  return {
    async all() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const entries = (await storage.multiGet(keys)).map(([, text]) => decode(text));
      return entries.filter((entry) => entry !== undefined);
    },
    get: async (id) => decode(await storage.getItem(prefix + id)),
    put: (id, entry) => storage.setItem(prefix + id, encode(entry)),
    delete: (id) => storage.removeItem(prefix + id),
  };
}
