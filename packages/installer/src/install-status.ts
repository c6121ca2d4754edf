import type { RouteId } from './route';

export type ErrorCode =
  'corrupt' | 'conflict' | 'storage' | 'permission' | 'network' | 'refused' | 'expired' | 'incomplete';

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
