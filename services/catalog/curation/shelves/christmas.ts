import type { ShelfDefinition } from '../../src/shelves/definition';

export const christmas: ShelfDefinition = {
  season: { kind: 'yearly', from: '11-15', to: '01-07' },
  colors: {
    light: { background: '#12402f', title: '#f6d98a', text: '#e8f1ea' },
    dark: { background: '#103326', title: '#f6d98a', text: '#e0ece4' },
  },
  titleFonts: ['Berkshire Swash', 'Mountains of Christmas', 'Lobster', 'Cherry Bomb One'],
  phrases: {
    en: 'Merry and Bright',
    bg: 'Весела Коледа',
    el: 'Καλά Χριστούγεννα',
    he: 'חג מולד שמח',
    ja: 'メリークリスマス',
    ko: '메리 크리스마스',
    ar: 'ميلاد مجيد',
    ru: 'С Рождеством',
    sr: 'Срећан Божић',
    uk: 'Веселого Різдва',
  },
  sections: [
    {
      id: 'festive',
      // prettier-ignore
      picks: [
        'Mountains of Christmas', 'Snowburst One', 'Emilys Candy', 'Henny Penny', 'Fontdiner Swanky',
        'Codystar', 'Ribeye', 'Life Savers', 'Twinkle Star', 'Jacquard 12', 'Bonbon', 'Amatic SC',
        'Cherry Bomb One', 'Jua',
      ],
      fill: ({ tag, categories }) => tag('/Seasonal/Christmas') >= 75 && categories.includes('display'),
    },
    {
      id: 'greetings',
      // prettier-ignore
      picks: [
        'Berkshire Swash', 'Great Vibes', 'Cookie', 'Lobster', 'Pinyon Script', 'Grand Hotel',
        'Oleo Script Swash Caps', 'Rochester', 'Sail', 'Molle', 'Miama', 'Aref Ruqaa',
      ],
      fill: ({ tag }) => tag('/Seasonal/Christmas') >= 70 && tag('/Script/Formal') >= 50,
    },
    {
      id: 'traditional',
      // prettier-ignore
      picks: [
        'Cinzel Decorative', 'UnifrakturMaguntia', 'Kings', 'Elsie Swash Caps', 'Cinzel', 'Fondamento',
        'Grenze Gotisch', 'Bellefair', 'Almendra',
      ],
    },
  ],
  exclude: ['Asset', 'Happy Monkey', 'Limelight', 'Shantell Sans'],
};
