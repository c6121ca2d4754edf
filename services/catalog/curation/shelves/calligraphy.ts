import type { ShelfDefinition } from '../../src/shelves/definition';

export const calligraphy: ShelfDefinition = {
  colors: {
    light: { background: '#f0e6d0', title: '#3b2a14', text: '#5a4628' },
    dark: { background: '#2a2216', title: '#ecd29a', text: '#dacba9' },
  },
  titleFonts: ['Italianno', 'Great Vibes', 'Aref Ruqaa', 'Yuji Syuku'],
  phrases: {
    en: 'The Art of the Pen',
    ar: 'الخط لسان اليد',
    bg: 'Изкуството на перото',
    el: 'Η τέχνη της πένας',
    fa: 'هنر خوشنویسی',
    he: 'אמנות הקולמוס',
    hi: 'कलम की कला',
    ja: 'いろはにほへと',
    ko: '붓끝에 담은 마음',
    ru: 'Искусство пера',
    sr: 'Уметност пера',
    th: 'ศิลปะปลายปากกา',
    uk: 'Мистецтво пера',
    ur: 'قلم کا ہنر',
    'zh-Hans': '行云流水',
    'zh-Hant': '行雲流水',
  },
  sections: [
    {
      id: 'formal',
      // prettier-ignore
      picks: [
        'Pinyon Script', 'Tangerine', 'Italianno', 'Monsieur La Doulaise', 'Imperial Script', 'Great Vibes',
        'Luxurious Script', 'Mea Culpa', 'Petit Formal Script', 'Allura', 'MonteCarlo', 'Corinthia',
        'Herr Von Muellerhoff', 'Beau Rivage', 'Gwendolyn', 'Miama',
      ],
      fill: ({ tag }) => tag('/Script/Formal') >= 60,
    },
    {
      id: 'brush',
      // prettier-ignore
      picks: [
        'Kaushan Script', 'Alex Brush', 'Water Brush', 'Mr Dafoe', 'Yellowtail', 'Kolker Brush', 'Smooch',
        'Comforter', 'Arizonia', 'Condiment', 'Hurricane', 'Caramel', 'Praise', 'Cherish', 'Vujahday Script',
        'Comforter Brush', 'Petemoss',
      ],
    },
    {
      id: 'blackletter',
      // prettier-ignore
      picks: [
        'UnifrakturMaguntia', 'Manufacturing Consent', 'Grenze Gotisch', 'UnifrakturCook', 'Pirata One',
      ],
      fill: ({ tag, scripts }) => tag('/Theme/Blackletter') >= 80 && scripts[0] === 'Latn',
    },
    {
      id: 'arabic',
      // prettier-ignore
      picks: [
        'Aref Ruqaa', 'Amiri', 'Reem Kufi', 'Noto Nastaliq Urdu', 'Rakkas', 'Katibeh', 'Qahiri', 'Alkalami',
        'Ruwudu', 'Gulzar', 'Mirza', 'Scheherazade New',
      ],
    },
    {
      id: 'broad-nib',
      // prettier-ignore
      picks: [
        'Fondamento', 'Eagle Lake', 'Uncial Antiqua', 'Felipa', 'Lugrasimo', 'Kings', 'Amita', 'Romanesco',
        'Quintessential', 'Charm', 'Solitreo', 'Jim Nightshade',
      ],
    },
    {
      id: 'east-asian',
      // prettier-ignore
      picks: [
        'Zhi Mang Xing', 'Ma Shan Zheng', 'Yuji Syuku', 'Nanum Brush Script', 'Liu Jian Mao Cao', 'Yuji Mai',
        'Long Cang',
      ],
    },
  ],
  // prettier-ignore
  exclude: [
    'Almendra Display', 'Bodoni Moda', 'Bodoni Moda SC', 'Cookie', 'Dynalight', 'Engagement', 'Grenze',
    'New Rocker', 'Playball', 'Texturina',
  ],
};
