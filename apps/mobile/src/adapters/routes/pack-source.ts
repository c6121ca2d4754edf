import type { Acquired, FontSource, Release } from '@letterloft/installer';
import type { Fault, FontRegistrarModule } from '../../../modules/font-registrar';

const POLL_MS = 250;

/** A minute. Counted in polls, so that time spent suspended is no stall. */
const POLLS_UNTIL_STALLED = 240;

/** NSBundleOnDemandResourceOutOfSpaceError. */
const isOutOfSpace = ({ domain, code }: Fault): boolean => domain === 'NSCocoaErrorDomain' && code === 4992;

/** On-Demand Resources, which the system downloads from the App Store. */
export function createPackSource(
  native: FontRegistrarModule,
  tagOf: (release: Release) => string | undefined,
): FontSource {
  /** Reports progress, and cancels a stalled download, which iOS never does. Returns how to stop. */
  function watch({ familyId, totalBytes }: Release, onProgress: (bytes: number) => void): () => void {
    let watching = true;
    let furthest = 0;
    let idlePolls = 0;
    const timer = setInterval(async () => {
      const fraction = await native.packProgress(familyId);
      if (!watching) return;
      if (fraction > furthest) {
        furthest = fraction;
        idlePolls = 0;
        onProgress(Math.round(fraction * totalBytes));
      } else if (++idlePolls === POLLS_UNTIL_STALLED) {
        await native.releasePack(familyId);
      }
    }, POLL_MS);
    return () => {
      watching = false;
      clearInterval(timer);
    };
  }

  async function verify({ styles }: Release): Promise<Acquired> {
    for (const style of styles) {
      if ((await native.hashAsset(style.postscriptName)) !== style.sha256) return { kind: 'corrupt' };
    }
    return { kind: 'ok', paths: styles.map((style) => style.postscriptName) };
  }

  return {
    async acquire(release, signal, onProgress) {
      if (signal.aborted) return { kind: 'aborted' };
      const tag = tagOf(release);
      if (!tag) return { kind: 'corrupt' };

      const cancel = (): Promise<void> => native.releasePack(release.familyId);
      signal.addEventListener('abort', cancel);
      const stopWatching = watch(release, onProgress);
      const faults = await native.fetchPack(release.familyId, tag).finally(() => {
        stopWatching();
        signal.removeEventListener('abort', cancel);
      });

      if (signal.aborted) return { kind: 'aborted' };
      // Even a wrong tag is worth another try: the first request after an app update can fail for no reason.
      if (faults.length > 0) return { kind: faults.some(isOutOfSpace) ? 'storage' : 'unreachable' };
      onProgress(release.totalBytes);
      return verify(release);
    },
    discard: (release) => native.releasePack(release.familyId),
  };
}
