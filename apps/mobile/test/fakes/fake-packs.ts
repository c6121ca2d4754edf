import type { Release } from '@letterloft/installer';
import type { Fault } from '../../modules/font-registrar';

type Bytes = Uint8Array<ArrayBuffer>;

export interface FakePacksOptions {
  /** What the build carries. */
  carried: Release[];
  /** Plays the App Store. `fileUrl` is relative to the manifest. */
  download: (fileUrl: string, signal: AbortSignal) => Promise<Bytes>;
  sha256: (bytes: Bytes) => Promise<string>;
}

const cocoaError = (code: number): Fault[] => [{ domain: 'NSCocoaErrorDomain', code, assetNames: [] }];
const CANCELLED = cocoaError(3072);
const OUT_OF_SPACE = cocoaError(4992);
const INVALID_TAG = cocoaError(4994);
const OFFLINE: Fault[] = [{ domain: 'NSURLErrorDomain', code: -1009, assetNames: [] }];

/** On-Demand Resources: an asset can be read only while a request holds its pack. */
export function createFakePacks(
  { carried, download, sha256 }: FakePacksOptions,
  faults: { outOfSpace: boolean },
) {
  const families = carried.map((release) => ({ release, tag: `family-${release.familyId}` }));
  const requests = new Map<
    string,
    { progress: number; cancel: AbortController; assets?: Map<string, Bytes> }
  >();

  const asset = (name: string) => [...requests.values()].map(({ assets }) => assets?.get(name)).find(Boolean);

  async function releasePack(holder: string) {
    requests.get(holder)?.cancel.abort();
    requests.delete(holder);
  }

  return {
    asset,
    releasePack,
    carriedFamilies: () => JSON.stringify(families),
    packProgress: async (holder: string) => requests.get(holder)?.progress ?? 0,

    async fetchPack(holder: string, tag: string) {
      void releasePack(holder);
      const release = families.find((family) => family.tag === tag)?.release;
      if (!release) return INVALID_TAG;
      if (faults.outOfSpace) return OUT_OF_SPACE;

      const request = { progress: 0, cancel: new AbortController() };
      const { signal } = request.cancel;
      requests.set(holder, request);
      const assets = new Map<string, Bytes>();
      try {
        for (const style of release.styles) {
          assets.set(style.postscriptName, await download(style.fileUrl, signal));
          request.progress = assets.size / release.styles.length;
        }
      } catch {
        if (!signal.aborted) return OFFLINE;
      }
      if (signal.aborted) return CANCELLED;
      requests.set(holder, { ...request, assets });
      return [];
    },

    async hashAsset(name: string) {
      const bytes = asset(name);
      return bytes ? sha256(bytes) : null;
    },
  };
}
