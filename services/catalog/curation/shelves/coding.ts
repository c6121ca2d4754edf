import type { ShelfDefinition } from '../../src/shelves/definition';
import type { Rule } from '../../src/shelves/rule';

const isUnambiguous: Rule = ({ shape }) => shape.fixedPitch && shape.distinctConfusables;
const isFitForCode: Rule = ({ styleTags }) => styleTags.includes('code');

export const coding: ShelfDefinition = {
  colors: {
    light: { background: '#dfece6', title: '#0f4a38', text: '#2c4d42' },
    dark: { background: '#10211d', title: '#7fe0b5', text: '#b7d4c8' },
  },
  titleFonts: ['JetBrains Mono'],
  phrases: { en: 'isOk = l => l != 10;' },
  sections: [
    {
      id: 'ligatures',
      picks: ['JetBrains Mono', 'Fira Code', 'Cascadia Code', 'Victor Mono', 'Geist Mono', 'Lilex'],
      requires: (family) => isUnambiguous(family) && family.shape.codeLigatures,
      fill: isFitForCode,
    },
    {
      id: 'no-ligatures',
      // prettier-ignore
      picks: [
        'Source Code Pro', 'IBM Plex Mono', 'Inconsolata', 'Roboto Mono', 'Ubuntu Mono', 'Intel One Mono',
        'DM Mono', 'Google Sans Code', 'Atkinson Hyperlegible Mono', 'Space Mono',
      ],
      requires: (family) => isUnambiguous(family) && !family.shape.codeLigatures,
      fill: isFitForCode,
    },
  ],
  // prettier-ignore
  exclude: [
    'Fragment Mono SC', 'Major Mono Display', 'Monofett', 'Nova Mono', 'Syne Mono', 'Thabit', 'VT323',
    'Xanh Mono',
  ],
};
