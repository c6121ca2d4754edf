import type { ShelfDefinition } from '../../src/shelves/definition';

export const halloween: ShelfDefinition = {
  season: { kind: 'yearly', from: '09-20', to: '11-01' },
  colors: {
    light: { background: '#23122f', title: '#ff9233', text: '#ece2f4' },
    dark: { background: '#2b1739', title: '#ff9233', text: '#ece2f4' },
  },
  titleFonts: ['Creepster', 'Rubik Wet Paint', 'Eater', 'Chokokutai'],
  phrases: {
    en: 'Enter if you dare',
    ar: 'ادخل إن كنت تجرؤ',
    bg: 'Влез, ако смееш',
    el: 'Μπες αν τολμάς',
    he: 'תעלול או ממתק',
    ja: 'おばけがでるぞ',
    ko: '들어올 테면 와 봐',
    ru: 'Сладость или гадость',
    sr: 'Уђи ако смеш',
    uk: 'Цукерки або смерть',
  },
  sections: [
    {
      id: 'horror',
      // prettier-ignore
      picks: [
        'Creepster', 'Butcherman', 'Nosifer', 'Eater', 'Rubik Wet Paint', 'Metal Mania', 'Frijole', 'Lacquer',
        'Road Rage', 'Vampiro One', 'Trade Winds', 'East Sea Dokdo',
      ],
      fill: ({ tag }) => tag('/Seasonal/Halloween') >= 75 && tag('/Theme/Distressed') >= 50,
    },
    {
      id: 'haunted',
      // prettier-ignore
      picks: [
        'UnifrakturMaguntia', 'Pirata One', 'Grenze Gotisch', 'IM Fell English SC', 'Special Elite',
        'Astloch', 'MedievalSharp', 'Almendra SC', 'Sancreek', 'Ruslan Display', 'Blaka', 'New Rocker',
      ],
    },
    {
      id: 'trick-or-treat',
      // prettier-ignore
      picks: [
        'Henny Penny', 'Mystery Quest', 'Griffy', 'Emilys Candy', 'Flavors', 'Bigelow Rules', 'Irish Grover',
        'Freckle Face', 'Chokokutai',
      ],
      fill: ({ tag }) => tag('/Seasonal/Halloween') >= 75,
    },
  ],
  // prettier-ignore
  exclude: [
    'Bangers', 'Ceviche One', 'Meddon', 'Purple Purse', 'Rubik Gemstones', 'Shadows Into Light',
    'Shadows Into Light Two', 'Single Day', 'Tillana', 'WindSong',
  ],
};
