import type { ErrorCode, Installation, Placement } from './installation';
import { firstOffer, offerFor } from './offer';
import type { Release } from './release';
import type { Route, RouteId } from './route';

export type InstallPhase =
  | { kind: 'available' }
  | { kind: 'queued' }
  | { kind: 'downloading'; progress: number; paused: boolean }
  | { kind: 'registering' }
  | { kind: 'waitingInSettings'; to: 'install' | 'remove' }
  | { kind: 'installed' }
  | { kind: 'updatable' }
  | { kind: 'builtIn' }
  | { kind: 'removing' }
  /** `hasFonts`: an older version or some styles are still on the device, and can be removed. */
  | { kind: 'failed'; errorCode: ErrorCode; conflictingStyle?: string; hasFonts: boolean };

/** What a screen shows for one family. `bytes` is the size of what is installed or on offer. */
export type InstallStatus = InstallPhase & { route: RouteId; bytes: number };

function phaseOf(record: Installation): InstallPhase {
  switch (record.state) {
    case 'downloading':
      return { kind: 'downloading', progress: record.progress, paused: record.paused };
    case 'downloaded':
      return { kind: 'registering' };
    case 'waitingInSettings':
      return { kind: 'waitingInSettings', to: record.waiting?.to ?? 'install' };
    case 'failed':
      return {
        kind: 'failed',
        errorCode: record.errorCode ?? 'refused',
        conflictingStyle: record.conflictingStyle ?? undefined,
        hasFonts: record.registeredPostscriptNames.length > 0,
      };
    default:
      return { kind: record.state };
  }
}

function statusOf(phase: InstallPhase, { route, release }: Placement): InstallStatus {
  return { ...phase, route, bytes: release.totalBytes };
}

export function installStatus(
  record: Installation | undefined,
  latest: Release,
  routes: readonly Route[],
): InstallStatus {
  if (!record) return statusOf({ kind: 'available' }, firstOffer(routes, latest));
  const update = record.state === 'installed' && offerFor(record, latest, routes);
  return update ? statusOf({ kind: 'updatable' }, update) : statusOf(phaseOf(record), record);
}
