import type { KeyValueStorage } from '@letterloft/installer';
import * as v from 'valibot';
import { createLedger } from './ledger';
import type { SharedFolders } from './shared-folders';

const savedFileSchema = v.object({
  name: v.string(),
  sha256: v.string(),
  /** Absent for the licence. */
  postscriptName: v.optional(v.string()),
  /** Absent until all of the family's files have been created. */
  uri: v.optional(v.string()),
});

const savedFamilySchema = v.object({
  familyId: v.string(),
  finished: v.boolean(),
  files: v.array(savedFileSchema),
});

type SavedFile = v.InferOutput<typeof savedFileSchema>;
type SavedFamily = v.InferOutput<typeof savedFamilySchema>;
type PresentFile = SavedFile & { uri: string };

export interface NewFile extends Omit<SavedFile, 'uri'> {
  read(): Promise<Uint8Array<ArrayBuffer>>;
}

export interface SavedFamiliesParts {
  native: SharedFolders;
  storage: KeyValueStorage;
  sha256: (bytes: Uint8Array<ArrayBuffer>) => Promise<string>;
}

/** Our files in a folder that also holds the user's own. */
export interface SavedFamilies {
  /** Every name on record, whether or not its file is still there. */
  recordedNames(): Promise<string[]>;
  /** The names whose files are in the folder. First clears away what a kill or the user has left behind. */
  savedNames(folderUri: string): Promise<string[]>;
  /** Writes all the files or none. */
  save(folderUri: string, familyId: string, files: NewFile[]): Promise<void>;
  /** A licence goes with the last of its fonts. */
  remove(folderUri: string, postscriptNames: string[]): Promise<void>;
}

const namesOf = (files: SavedFile[]): string[] => files.flatMap((file) => file.postscriptName ?? []);

export function createSavedFamilies({ native, storage, sha256 }: SavedFamiliesParts): SavedFamilies {
  const ledger = createLedger(storage, 'saved-families', savedFamilySchema);

  /** Lists the folder once. Returns how to narrow a family's files to those in it. */
  async function lookInto(folderUri: string): Promise<(family: SavedFamily) => PresentFile[]> {
    const listing = await native.listFiles(folderUri);
    const uris = new Set(listing.map((file) => file.uri));
    return (family) =>
      family.files.flatMap((file) => {
        const uri = file.uri ?? listing.find(({ name }) => name === file.name)?.uri;
        return uri && uris.has(uri) ? [{ ...file, uri }] : [];
      });
  }

  /** The user may have put a file of their own in the place of ours, so the content decides. */
  async function isOurs(family: SavedFamily, file: PresentFile): Promise<boolean> {
    if (family.finished) return (await sha256(await native.readFile(file.uri))) === file.sha256;
    const writingHadBegun = family.files.every(({ uri }) => uri);
    return writingHadBegun || (await native.readFile(file.uri)).length === 0;
  }

  /** Deletes and forgets all but the `spared` files, and those too if no font is among them. */
  async function discard(folderUri: string, family: SavedFamily, spared: SavedFile[] = []): Promise<void> {
    const kept = namesOf(spared).length > 0 ? spared : [];
    for (const file of (await lookInto(folderUri))(family)) {
      const stays = kept.some(({ uri }) => uri === file.uri);
      if (!stays && (await isOurs(family, file))) await native.deleteFile(file.uri);
    }
    if (kept.length > 0) await ledger.put(family.familyId, { ...family, files: kept });
    else await ledger.delete(family.familyId);
  }

  return {
    recordedNames: async () => (await ledger.all()).flatMap((family) => namesOf(family.files)),

    async savedNames(folderUri) {
      const presentOf = await lookInto(folderUri);
      const names: string[] = [];
      for (const family of await ledger.all()) {
        const sound = family.finished ? presentOf(family) : [];
        // A file that has gone is forgotten, so that the next one of its name is not taken for ours.
        if (sound.length < family.files.length) await discard(folderUri, family, sound);
        names.push(...namesOf(sound));
      }
      return names;
    },

    // Each step is recorded before it is taken, so that whatever a kill leaves is known to be ours.
    async save(folderUri, familyId, newFiles) {
      let family: SavedFamily = { familyId, finished: false, files: newFiles };
      await ledger.put(familyId, family);
      try {
        const created = [];
        for (const file of newFiles)
          created.push({ ...file, uri: await native.createFile(folderUri, file.name) });
        family = { ...family, files: created };
        await ledger.put(familyId, family);
        for (const file of created) await native.writeFile(file.uri, await file.read());
        await ledger.put(familyId, { ...family, finished: true });
      } catch (error) {
        await discard(folderUri, family);
        throw error;
      }
    },

    async remove(folderUri, postscriptNames) {
      const presentOf = await lookInto(folderUri);
      const goes = (file: SavedFile): boolean => postscriptNames.includes(file.postscriptName ?? '');
      for (const family of await ledger.all()) {
        if (!family.files.some(goes)) continue;
        const rest = presentOf(family).filter((file) => !goes(file));
        await discard(folderUri, family, rest);
      }
    },
  };
}
