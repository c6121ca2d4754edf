import * as v from 'valibot';
import { isWhole, releaseSchema } from './release';
import { ROUTE_IDS } from './route';

const errorCode = v.picklist([
  'corrupt',
  'conflict',
  'storage',
  'permission',
  'network',
  'refused',
  // The user did not finish in Settings.
  'expired',
  // Only some of the family's styles are on the device.
  'incomplete',
]);

const placementSchema = v.object({ route: v.picklist(ROUTE_IDS), release: releaseSchema });

export const installationSchema = v.object({
  ...placementSchema.entries,
  familyId: v.string(),
  version: v.string(),
  bytes: v.number(),
  state: v.picklist([
    'queued',
    'downloading',
    // Verified, and waiting for its turn or for the foreground.
    'downloaded',
    'registering',
    'waitingInSettings',
    'installed',
    'builtIn',
    'removing',
    'failed',
  ]),
  /** Rises with each request, and gives the queue its order. */
  turn: v.number(),
  progress: v.number(),
  paused: v.boolean(),
  waiting: v.nullable(v.object({ to: v.picklist(['install', 'remove']), until: v.number() })),
  errorCode: v.nullable(errorCode),
  conflictingStyle: v.nullable(v.string()),
  /** What was on the device when this install began, for as long as it stays there. */
  previous: v.nullable(placementSchema),
  /** The fonts on the device now: those of `previous` where there is one, else those of `release`. */
  registeredPostscriptNames: v.array(v.string()),
  installedAt: v.nullable(v.string()),
});

export type ErrorCode = v.InferOutput<typeof errorCode>;
/** A version of a family, and the route that it takes. */
export type Placement = v.InferOutput<typeof placementSchema>;
export type Installation = v.InferOutput<typeof installationSchema>;

export function placementKey({ route, release }: Placement): string {
  return `${route}/${release.familyId}/${release.version}`;
}

/** The version that has any of its fonts on the device. */
export function onDevice(record: Installation | undefined): Placement | undefined {
  if (!record?.registeredPostscriptNames.length) return undefined;
  return record.previous ?? { route: record.route, release: record.release };
}

export function isPartlyOnDevice(record: Installation): boolean {
  const release = onDevice(record)?.release;
  return release !== undefined && !isWhole(release, record.registeredPostscriptNames);
}

/** The versions that may have fonts on the device, the earlier one first. */
export function placementsOf(record: Installation): Placement[] {
  return record.previous ? [record.previous, record] : [record];
}

export function isBeforeRegistration({ state }: Installation): boolean {
  return state === 'queued' || state === 'downloading' || state === 'downloaded';
}

/** An expired profile may yet be installed, since the system keeps its own time. */
export function mayArriveFromSettings(record: Installation): boolean {
  return record.waiting?.to === 'install' || record.errorCode === 'expired';
}

export function queuedRecord(
  { route, release }: Placement,
  turn: number,
  earlier?: Installation,
): Installation {
  return {
    route,
    release,
    familyId: release.familyId,
    version: release.version,
    bytes: release.totalBytes,
    state: 'queued',
    turn,
    progress: 0,
    paused: false,
    waiting: null,
    errorCode: null,
    conflictingStyle: null,
    previous: onDevice(earlier) ?? null,
    registeredPostscriptNames: earlier?.registeredPostscriptNames ?? [],
    installedAt: earlier?.installedAt ?? null,
  };
}

/** The record with no work under way, which only describes the device. None when nothing is there. */
export function atRest(record: Installation): Installation | undefined {
  const placement = onDevice(record);
  if (!placement) return undefined;
  const resting = { ...queuedRecord(placement, record.turn, record), previous: null };
  return isPartlyOnDevice(record)
    ? { ...resting, state: 'failed', errorCode: 'incomplete' }
    : { ...resting, state: 'installed', progress: 1 };
}
