import type { FamilyCheck } from './family-check';

/** Styles cut from a variable OTF would keep its CFF2 outlines, which office apps and PDF writers cannot use. */
export const hasStaticStyles: FamilyCheck = {
  id: 'has-static-styles',
  run({ styles }) {
    if (styles.length > 0) return undefined;
    return {
      reason: 'It comes only as a variable OTF, from which no static styles that apps can use are made.',
      remedy: 'Add its variable TTF or its static files.',
    };
  },
};
