import { isAction, type Action, type Dispatch, type Middleware, type MiddlewareAPI } from '@reduxjs/toolkit';
import * as events from '../events';
import { placementsOf, type Installation, type Placement } from '../installation';
import { offerFor } from '../offer';
import { steps } from '../reducer';
import type { Release } from '../release';
import type { Route } from '../route';
import { selectInstallation, selectInstallations, type WithInstaller } from '../selectors';
import type { Context, InstallerOptions } from './context';
import { createRecordStorage } from './record-storage';
import { reportFailure } from './reports';
import { createScheduler } from './scheduler';

export interface Installer {
  middleware: Middleware<object, WithInstaller>;
  /** Resolves when nothing more can be done without the user, the foreground or a connection. */
  whenIdle(): Promise<void>;
}

/** Returns the listener for the installer's events, which hears of each after the reducer has. */
function createEngine(
  { storage, ...options }: InstallerOptions,
  store: MiddlewareAPI<Dispatch, WithInstaller>,
  track: (work: Promise<unknown>) => void,
): (action: Action) => void {
  const findRoute = ({ route }: Placement): Route | undefined =>
    options.routes.find(({ id }) => id === route);
  const context: Context = {
    ...options,
    dispatch: store.dispatch,
    state: () => store.getState().installer,
    records: () => [...selectInstallations(store.getState())].reverse(),
    record: (familyId) => selectInstallation(store.getState(), familyId),
    routeOf(placement) {
      const route = findRoute(placement);
      if (!route) throw new Error(`This build has no ${placement.route} route.`);
      return route;
    },
    async saved(familyId) {
      await recordStorage.save();
      return recordStorage.stored(familyId) === context.record(familyId);
    },
  };
  const recordStorage = createRecordStorage(storage, context.records);
  const scheduler = createScheduler(context, track);
  /** Taps from before the records were read, which only then can be told from Updates. */
  const earlyRequests = new Map<string, Release>();
  let launching: Promise<void> | undefined;

  async function launch(): Promise<void> {
    const hasRoutes = (record: Installation): boolean => placementsOf(record).every(findRoute);
    // Should storage be unreadable, reconciling brings back whatever is installed.
    store.dispatch(steps.recordsLoaded(await recordStorage.load(hasRoutes).catch(() => [])));
    earlyRequests.forEach(requestInstall);
    await scheduler.launch();
  }

  function requestInstall(latest: Release): void {
    const offer = offerFor(context.record(latest.familyId), latest, options.routes);
    if (!offer) return;
    store.dispatch(steps.installQueued(offer));
    if (!context.routeOf(offer).offer(latest)) reportFailure(context, offer, 'refused');
  }

  return (action) => {
    const { loaded } = context.state();
    if (events.installerStarted.match(action)) {
      track((launching ??= launch()));
    } else if (events.catalogChanged.match(action)) {
      scheduler.reconcileSoon();
    } else if (events.connectionChanged.match(action) && !action.payload) {
      scheduler.stopAllDownloads();
    } else if (events.foregroundChanged.match(action) && action.payload) {
      scheduler.reconcileSoon();
      scheduler.distrustFiles();
    } else if (events.installRequested.match(action)) {
      if (loaded) requestInstall(action.payload);
      else earlyRequests.set(action.payload.familyId, action.payload);
    } else if (events.cancelRequested.match(action) || events.removeRequested.match(action)) {
      earlyRequests.delete(action.payload);
      scheduler.stopDownload(action.payload);
    }

    if (!loaded || steps.downloadProgressed.match(action)) return;
    track(recordStorage.save());
    // Not at once: a job may report in several events, and the next must start from the last of them.
    track(Promise.resolve().then(scheduler.startJobs));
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
