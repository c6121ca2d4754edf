import { sortBy } from 'es-toolkit';
import type { PlannedFamily } from '../plan/plan-families';
import { postscriptNamesOf } from '../plan/plan-styles';
import { leftOut, type LeftOut } from '../report';
import type { FamilyCheck } from './family-check';
import { hasDistinctStyles } from './has-distinct-styles';
import { hasOneFamilyName } from './has-one-family-name';
import { hasOpenLicense } from './has-open-license';
import { hasReadableFiles } from './has-readable-files';
import { hasStaticStyles } from './has-static-styles';
import { hasUniquePostscriptNames } from './has-unique-postscript-names';
import { hasValidNames } from './has-valid-names';
import { respectsReservedName } from './respects-reserved-name';

const CHECKS: FamilyCheck[] = [
  hasReadableFiles,
  hasOpenLicense,
  respectsReservedName,
  hasStaticStyles,
  hasOneFamilyName,
  hasDistinctStyles,
  hasValidNames,
  hasUniquePostscriptNames,
];

function firstFailure(family: PlannedFamily, owners: ReadonlyMap<string, string>): LeftOut | undefined {
  for (const check of CHECKS) {
    const problem = check.run(family, owners);
    if (problem) return leftOut(family, check.id, problem);
  }
  return undefined;
}

export function runChecks(families: readonly PlannedFamily[]): {
  passed: PlannedFamily[];
  failed: LeftOut[];
} {
  // A contested PostScript name goes to the family that its files name, then to the more popular.
  const strongestFirst = sortBy(families, [
    ({ name, fonts }) => fonts.some((font) => font.familyName !== name),
    ({ metadata }) => -(metadata.popularity ?? 0),
  ]);
  const owners = new Map<string, string>();
  const passed: PlannedFamily[] = [];
  const failed: LeftOut[] = [];
  for (const family of strongestFirst) {
    const failure = firstFailure(family, owners);
    if (failure) {
      failed.push(failure);
      continue;
    }
    passed.push(family);
    for (const name of family.styles.flatMap(postscriptNamesOf)) owners.set(name.toLowerCase(), family.name);
  }
  return { passed: sortBy(passed, ['id']), failed };
}
