import type { FamilyCheck } from './family-check';

/** A style cut from a variable font is a modified version, which the OFL bars from a reserved name. */
export const respectsReservedName: FamilyCheck = {
  id: 'respects-reserved-name',
  run({ id, reservedName, styles }) {
    if (!reservedName || styles.length > 0) return undefined;
    return {
      reason: `It is variable, and static styles made from it may not carry the Reserved Font Name "${reservedName}".`,
      remedy: `Add a source with the publisher's own static files, such as the package @expo-google-fonts/${id}.`,
    };
  },
};
