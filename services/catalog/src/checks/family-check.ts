import type { PlannedFamily } from '../plan/plan-families';
import type { Problem } from '../problem';

export interface FamilyCheck {
  id: string;
  /** `owners` has the family that was given each PostScript name so far, by that name in lower case. */
  run(family: PlannedFamily, owners: ReadonlyMap<string, string>): Problem | undefined;
}
