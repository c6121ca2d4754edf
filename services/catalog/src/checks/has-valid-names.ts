import { fontStyleSchema } from '@letterloft/catalog';
import * as v from 'valibot';
import { postscriptNamesOf, styleIdOf } from '../plan/plan-styles';
import type { FamilyCheck } from './family-check';

const { id: idSchema, postscriptName: postscriptNameSchema } = fontStyleSchema.entries;

/** The app makes file names from these, and skips a family whose names could not be one. */
export const hasValidNames: FamilyCheck = {
  id: 'has-valid-names',
  run({ id, styles }) {
    const invalid =
      styles.map((style) => styleIdOf(id, style)).find((styleId) => !v.is(idSchema, styleId)) ??
      styles.flatMap(postscriptNamesOf).find((name) => !v.is(postscriptNameSchema, name));
    if (invalid === undefined) return undefined;
    return {
      reason: `The name ${JSON.stringify(invalid)} is too long or has characters that a PostScript name may not.`,
      remedy: 'Get files whose names are short, and in ASCII without spaces, brackets or slashes.',
    };
  },
};
