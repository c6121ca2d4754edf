import type { Installation } from '../installation';
import { steps } from '../reducer';
import type { Acquired, Route } from '../route';
import type { Context } from './context';
import { reportFailure, reportUnacquired } from './reports';
import { acquire } from './route-calls';
import { fallbackOf } from './staged-files';

const SPACE_FACTOR = 1.2;
const RETRY_DELAYS_MS = [1000, 2000, 4000];
const PROGRESS_INTERVAL_MS = 100;

function spaceStillNeeded(context: Context, record: Installation): number {
  const underWay = context
    .records()
    .filter(({ state }) => ['downloading', 'downloaded', 'registering'].includes(state));
  return [record, ...underWay].reduce(
    (sum, { bytes, progress }) => sum + bytes * (SPACE_FACTOR - progress),
    0,
  );
}

function sleep(ms: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const wake = (): void => {
      clearTimeout(timer);
      signal.removeEventListener('abort', wake);
      resolve();
    };
    const timer = setTimeout(wake, ms);
    signal.addEventListener('abort', wake);
  });
}

/** Also makes sure of the version to fall back on, as the system may have purged its files. */
async function acquireWithFallback(
  route: Route,
  record: Installation,
  signal: AbortSignal,
  onProgress: (bytes: number) => void,
): Promise<Acquired> {
  const acquired = await acquire(route, record.release, signal, onProgress);
  const fallback = fallbackOf(route, record);
  if (acquired.kind !== 'ok' || !fallback) return acquired;
  const old = await acquire(route, fallback, signal);
  // An old version that has left the host must not block the Update for good.
  return old.kind === 'ok' || old.kind === 'corrupt' ? acquired : old;
}

async function acquireWithRetries(
  context: Context,
  record: Installation,
  signal: AbortSignal,
): Promise<Acquired> {
  let mostHeld = 0;
  let reported = 0;
  const reportProgress = (): void => {
    if (signal.aborted || mostHeld === reported) return;
    reported = mostHeld;
    const progress = Math.min(1, mostHeld / record.bytes);
    context.dispatch(steps.downloadProgressed({ familyId: record.familyId, progress }));
  };
  const ticker = setInterval(reportProgress, PROGRESS_INTERVAL_MS);
  try {
    for (let failures = 0; !signal.aborted; failures++) {
      const heldBefore = mostHeld;
      const acquired = await acquireWithFallback(context.routeOf(record), record, signal, (bytes) => {
        mostHeld = Math.max(mostHeld, bytes);
      });
      // A poor connection gets as many tries as it needs while each of them gains ground.
      if (mostHeld > heldBefore) failures = 0;
      const delay = RETRY_DELAYS_MS[failures];
      if (acquired.kind !== 'unreachable' || delay === undefined || signal.aborted) return acquired;
      await sleep(delay, signal);
    }
    return { kind: 'aborted' };
  } finally {
    clearInterval(ticker);
  }
}

/** Takes a queued or paused family as far as `downloaded`, and resolves with its verified paths. */
export async function download(
  context: Context,
  record: Installation,
  signal: AbortSignal,
): Promise<string[] | undefined> {
  if (record.state === 'queued') {
    const free = await context.freeBytes().catch(() => Infinity);
    if (signal.aborted) return undefined;
    if (free < spaceStillNeeded(context, record)) {
      reportFailure(context, record, 'storage');
      return undefined;
    }
    context.dispatch(steps.downloadStarted(record.familyId));
  }

  const acquired = await acquireWithRetries(context, record, signal);
  if (signal.aborted) return undefined;
  if (acquired.kind !== 'ok') {
    reportUnacquired(context, record, acquired);
    return undefined;
  }
  context.dispatch(steps.downloadFinished(record.familyId));
  return acquired.paths;
}
