import { createSelector } from '@reduxjs/toolkit';
import type { Installation } from './installation';
import { recordOf, type InstallerState } from './reducer';

export interface WithInstaller {
  installer: InstallerState;
}

export function selectInstallation(state: WithInstaller, familyId: string): Installation | undefined {
  return recordOf(state.installer, familyId);
}

/** Every record, the latest request first. */
export const selectInstallations: (state: WithInstaller) => Installation[] = createSelector(
  (state: WithInstaller) => state.installer.records,
  (records) => Object.values(records).sort((a, b) => b.turn - a.turn),
);

export function selectInstallationsLoaded(state: WithInstaller): boolean {
  return state.installer.loaded;
}
