import type { ShelfDefinition } from '../../src/shelves/definition';

export const wedding: ShelfDefinition = {
  colors: {
    light: { background: '#f5e4de', title: '#5c2a2c', text: '#5c2a2c' },
    dark: { background: '#33201f', title: '#f5cfc6', text: '#e8cdc6' },
  },
  titleFonts: ['Pinyon Script', 'Great Vibes', 'Aref Ruqaa', 'Miama'],
  phrases: {
    en: 'Ava & Leo, 14 June',
    ar: 'ليلى وعمر ١٤ يونيو',
    bg: 'Яна & Иво, 14 юни',
    el: 'Ζωή & Άρης, 14 Μαΐου',
    fa: 'سارا و علی ۱۴ مهر',
    he: 'נועה ואורי, 14 ביוני',
    hi: 'रिया संग देव, 14 जून',
    ja: 'はると＆ゆい 6.14',
    ko: '서연 & 민준 6월 14일',
    ru: 'Аня & Лев, 14 июня',
    sr: 'Ана & Лука, 14. јун',
    th: 'ฝน & ต้น 14 มิถุนายน',
    uk: 'Оля & Лев, 14 липня',
    'zh-Hans': '百年好合 6月18日',
    'zh-Hant': '百年好合 6月18日',
  },
  sections: [
    {
      id: 'names',
      // prettier-ignore
      picks: [
        'Great Vibes', 'Tangerine', 'Parisienne', 'Fleur De Leah', 'Pinyon Script', 'Allura', 'Alex Brush',
        'Monsieur La Doulaise', 'Imperial Script', 'Mrs Saint Delafield', 'MonteCarlo', 'Corinthia',
        'Italianno', 'WindSong', 'Sacramento', 'Ballet', 'Waterfall', 'Ms Madi', 'Birthstone Bounce',
        'Dancing Script', 'Miama', 'Aref Ruqaa', 'Amita',
      ],
      fill: ({ tag, shape }) => tag('/Script/Formal') >= 60 && shape.weight < 0.1,
    },
    {
      id: 'details',
      // prettier-ignore
      picks: [
        'Cormorant Garamond', 'Playfair Display', 'EB Garamond', 'Bodoni Moda', 'Gilda Display',
        'Libre Baskerville', 'Marcellus', 'Lora', 'Baskervville', 'Bellefair', 'Forum', 'Sorts Mill Goudy',
        'Italiana', 'Frank Ruhl Libre', 'Amiri', 'Sawarabi Mincho', 'Nanum Myeongjo', 'Noto Serif SC',
        'Noto Serif TC',
      ],
      fill: ({ tag, shape, categories }) =>
        Math.max(tag('/Serif/Old Style Garalde'), tag('/Serif/Didone')) >= 70 &&
        categories.includes('serif') &&
        shape.weight < 0.13 &&
        shape.contrast > 0.55,
    },
    {
      id: 'monograms',
      // prettier-ignore
      picks: [
        'Cinzel Decorative', 'Cinzel', 'Castoro Titling', 'Bodoni Moda SC', 'Marcellus SC', 'Julius Sans One',
        'Baskervville SC', 'Elsie Swash Caps', 'Sedan SC', 'Mate SC', 'Cormorant SC', 'Playfair Display SC',
      ],
    },
  ],
  // prettier-ignore
  exclude: [
    'Amiri Quran', 'Cherish', 'Cormorant Unicase', 'Dynalight', 'Hedvig Letters Serif', 'Imbue',
    'Jim Nightshade', 'Kings', 'Petemoss', 'Stoke',
  ],
};
