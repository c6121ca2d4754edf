import type { FamilyCheck } from './family-check';

/** A style cut from a variable font is a modified version, which may not carry a reserved name. */
export const respectsReservedName: FamilyCheck = {
  id: 'respects-reserved-name',
  run({ id, license, reservedName, styles }) {
    if (!reservedName || styles.length > 0) return undefined;
    const barred = license?.open?.license.reservesFamilyName
      ? `its name under the ${license.open.license.name}`
      : `the Reserved Font Name "${reservedName}"`;
    return {
      reason: `It is variable, and static styles made from it may not carry ${barred}.`,
      remedy: `Add a source with the publisher's own static files, such as the package @expo-google-fonts/${id}.`,
    };
  },
};
