import type { Installation, Placement } from '../installation';
import type { Route } from '../route';
import type { Context } from './context';
import { download } from './download-job';
import { reconcile } from './reconcile-job';
import { register } from './register-job';
import { remove } from './remove-job';
import { neededFiles, placementKey } from './staged-files';

const MAX_DOWNLOADS = 3;
/** Settings gives no word, and a profile's fonts can take a while to show. */
const SETTINGS_POLL_MS = 2000;

export interface Scheduler {
  /** Starts all that the records call for and that may start now. */
  startJobs(): void;
  reconcileSoon(): void;
  stopDownload(familyId: string): void;
  stopAllDownloads(): void;
  /** Has files verified again before they are registered, as the system may have purged them. */
  distrustFiles(): void;
}

/** `run` is handed each job, and calls `startJobs` again when it ends. */
export function createScheduler(
  context: Context,
  routes: readonly Route[],
  run: (job: Promise<unknown>) => void,
): Scheduler {
  /** One job at a time works on a family's files. */
  const busyFamilies = new Set<string>();
  const downloads = new Map<string, AbortController>();
  const verifiedPaths = new Map<string, string[] | undefined>();
  const staged = new Map<string, Placement>();
  const unreconciled = new Set(routes);
  let callingSystem = false;
  let poll: ReturnType<typeof setTimeout> | undefined;

  function occupy(familyId: string, job: () => Promise<unknown>): Promise<unknown> {
    busyFamilies.add(familyId);
    return job().finally(() => busyFamilies.delete(familyId));
  }

  function discardStrayFiles(): void {
    const needed = new Map(neededFiles(context).map((placement) => [placementKey(placement), placement]));
    for (const [key, placement] of needed) staged.set(key, placement);
    for (const [key, placement] of staged) {
      const { release } = placement;
      if (needed.has(key) || busyFamilies.has(release.familyId)) continue;
      staged.delete(key);
      // What cannot be deleted now is swept at the next launch.
      run(
        occupy(release.familyId, () =>
          context
            .routeOf(placement)
            .source.discard(release)
            .catch(() => undefined),
        ),
      );
    }
  }

  function startDownloads(records: Installation[]): void {
    const begun = records.filter(({ state }) => state === 'downloading');
    const queued = records.filter(({ state }) => state === 'queued');
    for (const record of [...begun, ...queued].slice(0, MAX_DOWNLOADS)) {
      const { familyId } = record;
      if (busyFamilies.has(familyId) || downloads.size >= MAX_DOWNLOADS) continue;
      const controller = new AbortController();
      downloads.set(familyId, controller);
      const job = async (): Promise<unknown> =>
        verifiedPaths.set(familyId, await download(context, record, controller.signal));
      run(occupy(familyId, () => job().finally(() => downloads.delete(familyId))));
    }
  }

  function nextSystemJob(records: Installation[]): (() => Promise<unknown>) | undefined {
    const stale = routes.find((route) => unreconciled.delete(route));
    if (stale) return () => reconcile(context, stale);
    const removal = records.find(({ state }) => state === 'removing');
    if (removal) return () => remove(context, removal);
    // The system holds one pending profile, and a second would push it out.
    const heldRoute = records.find(({ waiting }) => waiting?.to === 'install')?.route;
    const free = records.filter(({ familyId, route }) => !busyFamilies.has(familyId) && route !== heldRoute);
    const next =
      free.find(({ state }) => state === 'registering') ?? free.find(({ state }) => state === 'downloaded');
    return (
      next && (() => occupy(next.familyId, () => register(context, next, verifiedPaths.get(next.familyId))))
    );
  }

  function callSystem(records: Installation[]): void {
    const job = nextSystemJob(records);
    if (!job) return;
    callingSystem = true;
    run(job().finally(() => (callingSystem = false)));
  }

  function pollSettings(records: Installation[]): void {
    const awaited = records.filter(({ waiting }) => waiting).map(context.routeOf);
    if (awaited.length === 0) return;
    poll ??= setTimeout(() => {
      poll = undefined;
      for (const route of awaited) unreconciled.add(route);
      startJobs();
    }, SETTINGS_POLL_MS);
  }

  function startJobs(): void {
    const { online, foreground } = context.state();
    const records = Object.values(context.state().records).sort((a, b) => a.turn - b.turn);
    discardStrayFiles();
    if (online) startDownloads(records);
    if (foreground && !callingSystem) callSystem(records);
    if (foreground && !callingSystem) pollSettings(records);
  }

  return {
    startJobs,
    reconcileSoon: () => routes.forEach((route) => unreconciled.add(route)),
    stopDownload: (familyId) => downloads.get(familyId)?.abort(),
    stopAllDownloads: () => downloads.forEach((controller) => controller.abort()),
    distrustFiles: () => verifiedPaths.clear(),
  };
}
