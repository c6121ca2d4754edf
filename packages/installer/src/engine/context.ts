import type { UnknownAction } from '@reduxjs/toolkit';
import type { Installation, Placement } from '../installation';
import type { InstallerState } from '../reducer';
import type { Release } from '../release';
import type { Route } from '../route';
import type { KeyValueStorage } from '../stored-entry';

export interface InstallerOptions {
  /** The first that offers a family installs it. */
  routes: readonly Route[];
  storage: KeyValueStorage;
  freeBytes: () => Promise<number>;
  now: () => Date;
  /** The present catalog, empty until it has loaded. Read only when a registered font has no record. */
  catalogReleases: () => Release[];
}

/** What each of the engine's jobs works with. */
export interface Context extends Omit<InstallerOptions, 'storage'> {
  state(): InstallerState;
  /** In the order of the queue. */
  records(): Installation[];
  record(familyId: string): Installation | undefined;
  dispatch(action: UnknownAction): void;
  routeOf(placement: Placement): Route;
  /** Resolves when the records are stored as they are now; with false when this family's could not be. */
  saved(familyId: string): Promise<boolean>;
}
