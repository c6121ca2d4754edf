import type { ShelfDefinition } from '../../src/shelves/definition';

export const backToSchool: ShelfDefinition = {
  season: { kind: 'yearly', from: '08-01', to: '09-19' },
  colors: {
    light: { background: '#27413c', title: '#ffe27a', text: '#f1f4ee' },
    dark: { background: '#1e332f', title: '#ffe27a', text: '#e6ece4' },
  },
  titleFonts: ['Schoolbell', 'Pangolin', 'Itim'],
  phrases: {
    en: 'Welcome to Class 2B',
    ar: 'أهلا بكم في صفنا',
    bg: 'Здравей, училище',
    el: 'Καλή σχολική χρονιά',
    fa: 'سلام مدرسه',
    he: 'שלום כיתה א',
    hi: 'आओ स्कूल चलें',
    ja: 'たのしいがっこう',
    ko: '우리 반에 어서 와',
    ru: 'Здравствуй, школа',
    sr: 'Здраво, школо',
    th: 'ยินดีต้อนรับเปิดเทอม',
    uk: 'Перший дзвоник',
    'zh-Hans': '欢迎新同学',
    'zh-Hant': '歡迎新同學',
  },
  sections: [
    {
      id: 'school',
      // prettier-ignore
      picks: [
        'Schoolbell', 'Playwrite US Trad', 'Edu SA Beginner', 'Borel', 'Playwrite US Trad Guides',
        'Edu NSW ACT Foundation', 'Coming Soon', 'Short Stack', 'Pangolin', 'Itim', 'Playpen Sans',
      ],
    },
    {
      id: 'reading',
      // prettier-ignore
      picks: [
        'Lexend', 'ABeeZee', 'Atkinson Hyperlegible', 'Quicksand', 'Comic Neue', 'Didact Gothic',
        'Varela Round', 'Andika',
      ],
      fill: ({ tag, shape }) => tag('/Purpose/Easy Reading') >= 50 && shape.width < 0.9,
    },
    {
      id: 'playful',
      // prettier-ignore
      picks: [
        'Cabin Sketch', 'Fredericka the Great', 'Bubblegum Sans', 'Baloo 2', 'Love Ya Like A Sister',
        'Yusei Magic', 'Jua', 'Marhey', 'ZCOOL KuaiLe',
      ],
    },
  ],
  exclude: ['B612'],
};
