import { isAction, type Middleware, type MiddlewareAPI, type Action, type Dispatch } from '@reduxjs/toolkit';
import * as events from '../events';
import type { Installation, Placement } from '../installation';
import { offerFor } from '../offer';
import { recordOf, steps, type InstallerState } from '../reducer';
import type { Release } from '../release';
import type { Route } from '../route';
import type { WithInstaller } from '../selectors';
import type { KeyValueStorage } from '../stored-entry';
import { reportFailure, type Context } from './context';
import { createRecordStorage } from './record-storage';
import { createScheduler } from './scheduler';
import { neededFiles } from './staged-files';

export interface InstallerOptions {
  /** The first that offers a family installs it. */
  routes: readonly Route[];
  storage: KeyValueStorage;
  freeBytes: () => Promise<number>;
  now: () => Date;
  /** The present catalog; empty until it has loaded. */
  catalogReleases: () => Release[];
}

export interface Installer {
  middleware: Middleware<object, WithInstaller>;
  /** Resolves when nothing more can be done without the user, the foreground or a connection. */
  whenIdle(): Promise<void>;
}

function createEngine(
  { routes, storage, freeBytes, now, catalogReleases }: InstallerOptions,
  store: MiddlewareAPI<Dispatch, WithInstaller>,
  track: (work: Promise<unknown>) => void,
): (action: Action) => void {
  const state = (): InstallerState => store.getState().installer;
  const findRoute = ({ route }: Placement): Route | undefined => routes.find(({ id }) => id === route);
  const records = createRecordStorage(storage, () => Object.values(state().records));
  const context: Context = {
    state,
    freeBytes,
    now,
    catalogReleases,
    dispatch: store.dispatch,
    routeOf(placement) {
      const route = findRoute(placement);
      if (!route) throw new Error(`This build has no ${placement.route} route.`);
      return route;
    },
    saved: (familyId) => records.save().then(() => records.stored(familyId) === recordOf(state(), familyId)),
  };
  const scheduler = createScheduler(context, routes, (job) => track(job.finally(scheduler.startJobs)));
  /** Taps from before the records were read, which only then can be told from Updates. */
  const earlyRequests = new Map<string, Release>();
  let launch: Promise<void> | undefined;
  let swept = false;

  async function loadAndSweep(): Promise<void> {
    const hasRoutes = (record: Installation): boolean => [record, record.previous ?? record].every(findRoute);
    store.dispatch(steps.recordsLoaded(await records.load(hasRoutes).catch(() => [])));
    const kept = neededFiles(context).map(({ release }) => release);
    earlyRequests.forEach(requestInstall);
    await Promise.allSettled(routes.map(({ source }) => source.discardAllBut?.(kept)));
    swept = true;
    scheduler.startJobs();
  }

  function requestInstall(latest: Release): void {
    const offer = offerFor(recordOf(state(), latest.familyId), latest, routes);
    if (!offer) return;
    store.dispatch(steps.installQueued(offer));
    if (!context.routeOf(offer).offer(latest)) reportFailure(context, offer, 'refused');
  }

  return (action) => {
    if (events.installerStarted.match(action)) track((launch ??= loadAndSweep()));
    if (events.catalogChanged.match(action)) scheduler.reconcileSoon();
    if (events.connectionChanged.match(action) && !action.payload) scheduler.stopAllDownloads();
    if (events.foregroundChanged.match(action) && action.payload) {
      scheduler.reconcileSoon();
      scheduler.distrustFiles();
    }
    if (events.installRequested.match(action)) {
      if (state().loaded) requestInstall(action.payload);
      else earlyRequests.set(action.payload.familyId, action.payload);
    }
    if (events.cancelRequested.match(action) || events.removeRequested.match(action)) {
      earlyRequests.delete(action.payload);
      scheduler.stopDownload(action.payload);
    }

    if (!state().loaded || steps.downloadProgressed.match(action)) return;
    track(records.save());
    // Not at once: a job reports in several events, and the next must start from the last of them.
    if (swept) track(Promise.resolve().then(scheduler.startJobs));
  };
}

export function createInstaller(options: InstallerOptions): Installer {
  const pending = new Set<Promise<unknown>>();

  function track(work: Promise<unknown>): void {
    pending.add(work);
    void work.finally(() => pending.delete(work));
  }

  return {
    middleware: (store) => {
      const onEvent = createEngine(options, store, track);
      return (next) => (action) => {
        const result = next(action);
        if (isAction(action) && action.type.startsWith('installer/')) onEvent(action);
        return result;
      };
    },
    async whenIdle() {
      while (pending.size > 0) await Promise.allSettled(pending);
    },
  };
}
