import {
  isBeforeRegistration,
  mayArriveFromSettings,
  onDevice,
  placementKey,
  type Installation,
  type Placement,
} from '../installation';
import type { Release } from '../release';
import type { Route } from '../route';
import type { Context } from './context';

/** Keeps the sources holding only the files that some record needs. */
export interface StagedFiles {
  /** Deletes what an earlier process left behind. */
  sweep(): Promise<unknown>;
  /** The releases that were needed at an earlier call, and no longer are. */
  strays(): Placement[];
  discard(stray: Placement): Promise<unknown>;
}

/** The version that a failed Update puts back. */
export function fallbackOf(route: Route, { previous, version }: Installation): Release | undefined {
  const isUpdate = previous?.route === route.id && previous.release.version !== version;
  return isUpdate && route.updates === 'withFallback' ? previous.release : undefined;
}

function needsOwnFiles(record: Installation): boolean {
  return (
    isBeforeRegistration(record) ||
    record.state === 'registering' ||
    mayArriveFromSettings(record) ||
    // So that Retry carries on from the same byte.
    record.errorCode === 'network'
  );
}

export function createStagedFiles(context: Context): StagedFiles {
  const staged = new Map<string, Placement>();

  function noteNeeded(): Placement[] {
    const needed = context.records().flatMap((record) => {
      const installed = onDevice(record);
      const kept = installed && context.routeOf(installed).updates === 'withFallback' ? [installed] : [];
      return needsOwnFiles(record) ? [...kept, record] : kept;
    });
    for (const placement of needed) staged.set(placementKey(placement), placement);
    return needed;
  }

  // What cannot be deleted now is swept at the next launch, so no failure is reported.
  return {
    sweep() {
      const needed = noteNeeded();
      const sweeps = context.routes.map(async ({ id, source }) =>
        source.discardAllBut?.(needed.filter(({ route }) => route === id).map(({ release }) => release)),
      );
      return Promise.allSettled(sweeps);
    },
    strays() {
      const needed = new Set(noteNeeded().map(placementKey));
      return [...staged.values()].filter((placement) => !needed.has(placementKey(placement)));
    },
    async discard(stray) {
      staged.delete(placementKey(stray));
      return Promise.allSettled([context.routeOf(stray).source.discard(stray.release)]);
    },
  };
}
