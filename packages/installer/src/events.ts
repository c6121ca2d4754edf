import { createAction } from '@reduxjs/toolkit';
import type { ErrorCode } from './installation';
import type { Release } from './release';
import type { RouteId } from './route';

export const installerStarted = createAction('installer/started');
export const connectionChanged = createAction<boolean>('installer/connectionChanged');
/** Each `true` has the records checked against the system's lists. */
export const foregroundChanged = createAction<boolean>('installer/foregroundChanged');
export const catalogChanged = createAction('installer/catalogChanged');
/** Install, Retry or Update, with the catalog's release. */
export const installRequested = createAction<Release>('installer/installRequested');
/** Also dismisses a failure, and gives up waiting for Settings. */
export const cancelRequested = createAction<string>('installer/cancelRequested');
export const removeRequested = createAction<string>('installer/removeRequested');

export interface FamilyEvent {
  familyId: string;
  name: string;
  route: RouteId;
}

export const installSucceeded = createAction<FamilyEvent>('installer/installSucceeded');
export const installFailed = createAction<FamilyEvent & { errorCode: ErrorCode; conflictingStyle?: string }>(
  'installer/installFailed',
);
export const handedToSettings = createAction<FamilyEvent & { to: 'install' | 'remove'; until: number }>(
  'installer/handedToSettings',
);
export const removalSucceeded = createAction<FamilyEvent>('installer/removalSucceeded');
export const removalRefused = createAction<FamilyEvent>('installer/removalRefused');
