import type { FamilyCheck } from './family-check';

/** A family is installed whole, so one missing or damaged file keeps all of it out. */
export const hasReadableFiles: FamilyCheck = {
  id: 'has-readable-files',
  run: (family) => family.unreadable[0],
};
