import pLimit from 'p-limit';
import { installationSchema, type Installation } from '../installation';
import { storedFormat, type KeyValueStorage } from '../stored-entry';

const KEY_PREFIX = 'installation/';
const format = storedFormat(1, installationSchema);

export interface RecordStorage {
  /** Records that `isUsable` turns down are left as they are. Rejects when storage cannot be read. */
  load(isUsable: (record: Installation) => boolean): Promise<Installation[]>;
  /** Writes what differs from storage. A write that fails is tried again by the next call. */
  save(): Promise<void>;
  stored(familyId: string): Installation | undefined;
}

export function createRecordStorage(
  storage: KeyValueStorage,
  currentRecords: () => Installation[],
): RecordStorage {
  const stored = new Map<string, Installation>();
  const inTurn = pLimit(1);

  async function write(familyId: string, record: Installation | undefined): Promise<void> {
    if (record) {
      await storage.setItem(KEY_PREFIX + familyId, format.encode(record));
      stored.set(familyId, record);
    } else {
      await storage.removeItem(KEY_PREFIX + familyId);
      stored.delete(familyId);
    }
  }

  async function writeChanges(): Promise<void> {
    const current = new Map(currentRecords().map((record) => [record.familyId, record]));
    const changed = [...new Set([...stored.keys(), ...current.keys()])].filter(
      (id) => stored.get(id) !== current.get(id),
    );
    await Promise.allSettled(changed.map((id) => write(id, current.get(id))));
  }

  return {
    async load(isUsable) {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
      for (const [key, text] of await storage.multiGet(keys)) {
        const record = format.decode(text);
        if (record && key === KEY_PREFIX + record.familyId && isUsable(record))
          stored.set(record.familyId, record);
      }
      return [...stored.values()];
    },
    save: () => inTurn(writeChanges),
    stored: (familyId) => stored.get(familyId),
  };
}
