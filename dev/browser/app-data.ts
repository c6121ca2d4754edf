import type { KeyValueStorage, RouteId } from '@letterloft/installer';
import { storage } from '@letterloft/mobile/src/adapters/storage';
import type { Ports } from '@letterloft/mobile/src/state/ports';
import { devSettings } from './dev-settings';
import { createPrivateFiles } from './private-files';

function storageUnder(prefix: string): KeyValueStorage {
  const ownKey = (key: string): string => key.slice(prefix.length);
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    removeItem: (key) => storage.removeItem(prefix + key),
    getAllKeys: async () => (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).map(ownKey),
    multiGet: async (keys) =>
      (await storage.multiGet(keys.map((key) => prefix + key))).map(([key, value]) => [ownKey(key), value]),
  };
}

/** Each route plays a device of its own, so none sees what the app stored on another. */
export function appDataOn(route: RouteId): Pick<Ports, 'storage' | 'documents' | 'cache'> {
  const cache = createPrivateFiles(`${route}/cache`);
  return {
    storage: storageUnder(`${route}/`),
    documents: createPrivateFiles(`${route}/documents`),
    cache: { ...cache, freeBytes: async () => (devSettings.get().lowSpace ? 0 : cache.freeBytes()) },
  };
}

export async function eraseAppData(route: RouteId): Promise<void> {
  const own = storageUnder(`${route}/`);
  await createPrivateFiles('').remove(route);
  await Promise.all((await own.getAllKeys()).map(own.removeItem));
}
