import { squash } from '../words';
import type { FamilyCheck } from './family-check';

const identityOf = (postscriptName: string): string => squash(postscriptName).replace(/regular$/, '');

/** Of two files with one style name only one is published, which must not lose a different font. */
export const hasDistinctStyles: FamilyCheck = {
  id: 'has-distinct-styles',
  run({ fonts, styles }) {
    for (const { styleName, postscriptName, instance } of styles) {
      const rival = fonts.find(
        (font) =>
          !font.designSpace &&
          squash(font.styleName) === squash(styleName) &&
          identityOf(font.postscriptName) !== identityOf(postscriptName),
      );
      if (!rival || instance) continue;
      return {
        reason: `${postscriptName} and ${rival.postscriptName} both call their style ${styleName}.`,
        remedy: 'Remove one of the two files, or get ones with distinct style names.',
      };
    }
    return undefined;
  },
};
