import type { ShelfDefinition } from '../../src/shelves/definition';

export const easter: ShelfDefinition = {
  season: {
    kind: 'feast',
    // Western, then Orthodox.
    dates: [
      ['2027-03-28', '2027-05-02'],
      ['2028-04-16'],
      ['2029-04-01', '2029-04-08'],
      ['2030-04-21', '2030-04-28'],
    ],
    daysAfter: 1,
  },
  colors: {
    light: { background: '#e6f0cf', title: '#5b3a8c', text: '#3d4d24' },
    dark: { background: '#232b18', title: '#d9c2ff', text: '#d9e5bf' },
  },
  titleFonts: ['Leckerli One', 'Pacifico', 'Cherry Bomb One'],
  phrases: {
    en: 'Happy Easter',
    ar: 'فصح مجيد',
    bg: 'Честит Великден',
    el: 'Καλό Πάσχα',
    ru: 'Светлой Пасхи',
    sr: 'Срећан Ускрс',
    uk: 'З Великоднем',
  },
  sections: [
    {
      id: 'sweet',
      // prettier-ignore
      picks: [
        'DynaPuff', 'Sniglet', 'Cherry Bomb One', 'Butterfly Kids', 'Chewy', 'Crafty Girls', 'Comfortaa',
        'Amatic SC', 'Baloo 2',
      ],
    },
    {
      id: 'greetings',
      // prettier-ignore
      picks: [
        'Send Flowers', 'Leckerli One', 'Fleur De Leah', 'Sofia', 'Pacifico', 'Dancing Script',
        'Marck Script', 'Miama',
      ],
    },
    {
      id: 'traditional',
      // prettier-ignore
      picks: [
        'Uncial Antiqua', 'Cormorant Garamond', 'Monomakh', 'Cinzel', 'Ponomar', 'EB Garamond', 'Amiri',
      ],
    },
  ],
};
