import { uniq } from 'es-toolkit';
import type { FamilyCheck } from './family-check';

/** Font menus group styles by the family name inside each file. */
export const hasOneFamilyName: FamilyCheck = {
  id: 'has-one-family-name',
  run({ name, fonts, styles }) {
    const names = uniq([
      ...fonts.filter((font) => !font.designSpace).map((font) => font.familyName),
      ...styles.filter((style) => style.instance).map(() => name),
    ]);
    if (names.length <= 1) return undefined;
    return {
      reason: `Its styles carry different family names (${names.join(', ')}), so apps would not list them together.`,
      remedy: 'Get files from the publisher that share one typographic family name (name ID 16).',
    };
  },
};
