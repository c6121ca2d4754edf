import type { Installation } from '../installation';
import type { Context } from './context';
import { download } from './download-job';
import { reconcile } from './reconcile-job';
import { register } from './register-job';
import { remove } from './remove-job';
import { createStagedFiles } from './staged-files';

const MAX_DOWNLOADS = 3;
/** Settings sends no word, and a profile's fonts can take a while to show. */
const SETTINGS_POLL_MS = 2000;

type Job = () => Promise<unknown>;

export interface Scheduler {
  /** Called once the records are loaded. No job starts before it has resolved. */
  launch(): Promise<void>;
  /** Starts all that the records call for and that may start now. */
  startJobs(): void;
  reconcileSoon(): void;
  stopDownload(familyId: string): void;
  stopAllDownloads(): void;
  /** Has files verified again before they are registered, as the system may have purged them. */
  distrustFiles(): void;
}

export function createScheduler(context: Context, track: (work: Promise<unknown>) => void): Scheduler {
  const stagedFiles = createStagedFiles(context);
  /** One job at a time works on a family's files. */
  const busyFamilies = new Set<string>();
  const downloads = new Map<string, AbortController>();
  const verifiedPaths = new Map<string, string[] | undefined>();
  const unreconciled = new Set(context.routes);
  let launched = false;
  let callingSystem = false;
  let poll: ReturnType<typeof setTimeout> | undefined;

  const run = (job: Job): void => track(job().finally(startJobs));

  function occupying(familyId: string, job: Job): Job {
    return () => {
      busyFamilies.add(familyId);
      return job().finally(() => busyFamilies.delete(familyId));
    };
  }

  function discardStrayFiles(): void {
    for (const stray of stagedFiles.strays()) {
      const { familyId } = stray.release;
      if (!busyFamilies.has(familyId)) run(occupying(familyId, () => stagedFiles.discard(stray)));
    }
  }

  async function downloadStoppably(record: Installation): Promise<void> {
    const controller = new AbortController();
    downloads.set(record.familyId, controller);
    try {
      verifiedPaths.set(record.familyId, await download(context, record, controller.signal));
    } finally {
      downloads.delete(record.familyId);
    }
  }

  function startDownloads(records: Installation[]): void {
    const begun = records.filter(({ state }) => state === 'downloading');
    const queued = records.filter(({ state }) => state === 'queued');
    for (const record of [...begun, ...queued].slice(0, MAX_DOWNLOADS)) {
      // A cancelled download keeps its place until it has really stopped.
      if (busyFamilies.has(record.familyId) || downloads.size >= MAX_DOWNLOADS) continue;
      run(occupying(record.familyId, () => downloadStoppably(record)));
    }
  }

  function takeSystemJob(records: Installation[]): Job | undefined {
    const route = context.routes.find((candidate) => unreconciled.delete(candidate));
    if (route) return () => reconcile(context, route);
    const removal = records.find(({ state }) => state === 'removing');
    if (removal) return () => remove(context, removal);
    // The system holds one pending profile, and a second would push it out.
    const heldRoute = records.find(({ waiting }) => waiting?.to === 'install')?.route;
    const free = records.filter((record) => !busyFamilies.has(record.familyId) && record.route !== heldRoute);
    const next =
      free.find(({ state }) => state === 'registering') ?? free.find(({ state }) => state === 'downloaded');
    return next && occupying(next.familyId, () => register(context, next, verifiedPaths.get(next.familyId)));
  }

  function callSystem(records: Installation[]): void {
    const job = takeSystemJob(records);
    if (!job) return pollSettings(records);
    callingSystem = true;
    run(() => job().finally(() => (callingSystem = false)));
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
    if (!launched) return;
    const { online, foreground } = context.state();
    const records = context.records();
    discardStrayFiles();
    if (online) startDownloads(records);
    if (foreground && !callingSystem) callSystem(records);
  }

  return {
    async launch() {
      await stagedFiles.sweep();
      launched = true;
      startJobs();
    },
    startJobs,
    reconcileSoon: () => context.routes.forEach((route) => unreconciled.add(route)),
    stopDownload: (familyId) => downloads.get(familyId)?.abort(),
    stopAllDownloads: () => downloads.forEach((controller) => controller.abort()),
    distrustFiles: () => verifiedPaths.clear(),
  };
}
