import type { ShelfDefinition } from '../../src/shelves/definition';

export const valentines: ShelfDefinition = {
  season: { kind: 'yearly', from: '01-15', to: '02-14' },
  colors: {
    light: { background: '#8f1433', title: '#ffe3e8', text: '#ffe3e8' },
    dark: { background: '#4f1022', title: '#ffb8c6', text: '#f7d9df' },
  },
  titleFonts: ['Pacifico', 'Cherry Bomb One'],
  phrases: {
    en: 'Be my Valentine',
    ar: 'أحبك من قلبي',
    bg: 'Обичам те',
    el: 'Με όλη μου την αγάπη',
    he: 'באהבה גדולה',
    ja: 'だいすきだよ',
    ko: '사랑해요',
    ru: 'Люблю тебя',
    sr: 'Волим те',
    th: 'รักเธอที่สุด',
    uk: 'Кохаю тебе',
  },
  sections: [
    {
      id: 'love-letters',
      // prettier-ignore
      picks: [
        'Love Light', 'Great Vibes', 'Dancing Script', 'Lovers Quarrel', 'Oooh Baby', 'Parisienne',
        'Mea Culpa', 'Miama', 'Aref Ruqaa',
      ],
      fill: ({ tag, categories }) =>
        tag("/Seasonal/Valentine's Day") >= 70 && categories.includes('handwriting'),
    },
    {
      id: 'sweet',
      // prettier-ignore
      picks: [
        'Pacifico', 'Send Flowers', 'Emilys Candy', 'Meow Script', 'Elsie', 'Butterfly Kids', 'Sofia',
        'Cherry Bomb One', 'Life Savers', 'Molle', 'Amatic SC', 'Itim', 'Jua', 'Hachi Maru Pop',
      ],
    },
  ],
};
