import type { UnknownAction } from '@reduxjs/toolkit';
import { installFailed, installSucceeded, type FamilyEvent } from '../events';
import type { ErrorCode, Installation, Placement } from '../installation';
import { steps, type InstallerState } from '../reducer';
import type { Release } from '../release';
import type { Route } from '../route';

/** What each of the engine's jobs works with. */
export interface Context {
  state(): InstallerState;
  dispatch(action: UnknownAction): void;
  routeOf(placement: Placement): Route;
  /** Resolves when the records are stored as they are now; false when this family's could not be. */
  saved(familyId: string): Promise<boolean>;
  freeBytes(): Promise<number>;
  now(): Date;
  catalogReleases(): Release[];
}

export function about({ route, release: { familyId, name } }: Placement): FamilyEvent {
  return { familyId, name, route };
}

export function reportFonts(context: Context, { route, release }: Placement, names: string[]): void {
  context.dispatch(steps.fontsSighted({ route, release, names, at: context.now().toISOString() }));
}

export function reportSuccess(context: Context, record: Installation, names: string[]): void {
  reportFonts(context, record, names);
  context.dispatch(installSucceeded(about(record)));
}

export function reportFailure(context: Context, placement: Placement, errorCode: ErrorCode): void {
  context.dispatch(installFailed({ ...about(placement), errorCode }));
}
