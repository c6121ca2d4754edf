import type { ShelfDefinition } from '../../src/shelves/definition';

export const lunarNewYear: ShelfDefinition = {
  season: {
    kind: 'feast',
    dates: [['2027-02-06'], ['2028-01-26'], ['2029-02-13'], ['2030-02-03']],
    daysAfter: 14,
  },
  audience: {
    languages: ['zh-Hans', 'zh-Hant', 'yue', 'ko', 'vi'],
    regions: ['CN', 'HK', 'KR', 'MO', 'MY', 'SG', 'TW', 'VN'],
  },
  colors: {
    light: { background: '#a5161a', title: '#ffdc7a', text: '#ffefd9' },
    dark: { background: '#5e1012', title: '#ffd464', text: '#f9e4cb' },
  },
  titleFonts: ['Kaushan Script', 'Lobster', 'Ma Shan Zheng', 'Zhi Mang Xing'],
  phrases: {
    en: 'Luck and Fortune',
    ko: '새해 복 많이 받으세요',
    'zh-Hans': '新春快乐 万事如意',
    'zh-Hant': '新春快樂 萬事如意',
  },
  sections: [
    {
      id: 'red-envelopes',
      // prettier-ignore
      picks: [
        'Ma Shan Zheng', 'Zhi Mang Xing', 'ZCOOL KuaiLe', 'Black Han Sans', 'LXGW Marker Gothic', 'Jua',
        'Nanum Pen Script', 'Do Hyeon', 'Chocolate Classical Sans',
      ],
      fill: ({ tag, scripts }) =>
        tag('/Seasonal/Lunar New Year') >= 60 &&
        ['Hans', 'Hant', 'Kore'].some((script) => scripts.includes(script)),
    },
    {
      id: 'tet',
      picks: ['Playball', 'Dancing Script', 'Lobster', 'Great Vibes'],
      requires: ({ languages }) => languages.includes('vi'),
      fill: ({ tag, styleTags }) => tag('/Seasonal/Lunar New Year') >= 70 && styleTags.includes('script'),
    },
    { id: 'brush', picks: ['Kaushan Script', 'Water Brush', 'Kolker Brush', 'Smooch'] },
  ],
  exclude: ['Amatic SC'],
};
