import { resolveUrl } from '@letterloft/catalog';
import { storedFormat } from '@letterloft/installer';
import * as v from 'valibot';
import type { Ports } from './ports';

const FOLDER = 'previews';
const INDEX_PATH = `${FOLDER}/index.json`;
const MAX_BYTES = 100_000_000;

const entrySchema = v.object({
  /** Null for a family's details, which are kept beside its faces. */
  styleId: v.nullable(v.string()),
  localPath: v.string(),
  bytes: v.number(),
  lastUsed: v.string(),
});
type PreviewCacheEntry = v.InferOutput<typeof entrySchema>;

/** Least recently used first. */
const storedIndex = storedFormat(1, v.array(entrySchema));

export interface PreviewFile {
  url: string;
  styleId: string | null;
  /** Keeps an answer such as a Wi-Fi sign-in page out of the cache. */
  isSound(content: Uint8Array): boolean;
}

export interface PreviewCache {
  /** The file's path among the cache's files, downloading it if need be. */
  obtain(file: PreviewFile, signal: AbortSignal): Promise<string>;
  totalBytes(): Promise<number>;
  clear(): Promise<void>;
}

const sumBytes = (entries: PreviewCacheEntry[]): number =>
  entries.reduce((sum, entry) => sum + entry.bytes, 0);

export function createPreviewCache(
  { cache: files, fetch, manifestUrl, device }: Pick<Ports, 'cache' | 'fetch' | 'manifestUrl' | 'device'>,
  maxBytes = MAX_BYTES,
): PreviewCache {
  let index: PreviewCacheEntry[] | undefined;
  let lastTurn: Promise<unknown> = Promise.resolve();

  async function readIndex(): Promise<PreviewCacheEntry[]> {
    const entries = storedIndex.decode(await files.readText(INDEX_PATH).catch(() => null));
    // Files that no index counts would never be dropped.
    if (!entries) await files.remove(FOLDER);
    return entries ?? [];
  }

  /** Changes run one at a time, so that the index and the folder agree. */
  function withIndex<T>(work: (entries: PreviewCacheEntry[]) => Promise<T> | T): Promise<T> {
    const turn = lastTurn.then(async () => work((index ??= await readIndex())));
    lastTurn = turn.catch(() => undefined);
    return turn;
  }

  async function recordUse(
    entries: PreviewCacheEntry[],
    used: Omit<PreviewCacheEntry, 'lastUsed'>,
  ): Promise<void> {
    const others = entries.filter((entry) => entry.localPath !== used.localPath);
    while (others[0] && sumBytes(others) + used.bytes > maxBytes) {
      await files.remove(others[0].localPath);
      others.shift();
    }
    index = [...others, { ...used, lastUsed: device.now().toISOString() }];
    await files.write(INDEX_PATH, storedIndex.encode(index));
  }

  return {
    obtain: async ({ url, styleId, isSound }, signal) => {
      // A URL's content never changes, so the URL is the key.
      const localPath = `${FOLDER}/${url.replaceAll('/', '_')}`;
      const held = await withIndex(async (entries) => {
        const bytes = await files.size(localPath);
        if (bytes) await recordUse(entries, { styleId, localPath, bytes });
        return Boolean(bytes);
      });
      if (held) return localPath;

      const response = await fetch(resolveUrl(manifestUrl, url), { signal });
      const content = new Uint8Array(await response.arrayBuffer());
      if (!response.ok || !isSound(content)) throw new Error(`The catalog host did not send ${url}.`);
      await withIndex(async (entries) => {
        // The index goes first: a kill in between then leaves no uncounted file.
        await recordUse(entries, { styleId, localPath, bytes: content.length });
        await files.write(localPath, content);
      });
      return localPath;
    },
    totalBytes: () => withIndex(sumBytes),
    clear: () =>
      withIndex(async () => {
        await files.remove(FOLDER);
        index = [];
      }),
  };
}
