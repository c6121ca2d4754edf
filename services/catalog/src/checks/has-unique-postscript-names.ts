import { postscriptNamesOf } from '../plan/plan-styles';
import type { FamilyCheck } from './family-check';

/** A system holds one font for each PostScript name, so a second could never be installed. */
export const hasUniquePostscriptNames: FamilyCheck = {
  id: 'has-unique-postscript-names',
  run({ styles }, owners) {
    const own = new Set<string>();
    for (const name of styles.flatMap(postscriptNamesOf)) {
      const key = name.toLowerCase();
      const owner = own.has(key) ? 'another of its styles' : owners.get(key);
      own.add(key);
      if (!owner) continue;
      return {
        reason: `Its PostScript name ${name} already belongs to ${owner}.`,
        remedy: 'Remove it if it is a copy, or get files with PostScript names of their own.',
      };
    }
    return undefined;
  },
};
