import type { ShelfDefinition } from '../../src/shelves/definition';
import type { Rule } from '../../src/shelves/rule';

// The tag alone also takes in formal scripts, school models and sign lettering.
const isPersonalHand: Rule = ({ tag, categories }) =>
  tag('/Script/Handwritten') >= 70 &&
  tag('/Script/Formal') < 50 &&
  tag('/Purpose/Learn To Write') < 50 &&
  categories.includes('handwriting');

export const handwriting: ShelfDefinition = {
  colors: {
    light: { background: '#e3ecf7', title: '#1d3f7a', text: '#33496b' },
    dark: { background: '#18233a', title: '#b4cdf5', text: '#c3d0e4' },
  },
  titleFonts: ['Caveat', 'Patrick Hand', 'Mynerve', 'Gveret Levin', 'Marhey', 'Itim'],
  phrases: {
    en: 'See you on Sunday',
    ar: 'أراك يوم الأحد',
    bg: 'Ще се видим в неделя',
    bn: 'রবিবার দেখা হবে',
    el: 'Τα λέμε την Κυριακή',
    fa: 'به امید دیدار',
    he: 'נתראה ביום ראשון',
    hi: 'रविवार को मिलते हैं',
    ja: 'いつもありがとう',
    ko: '일요일에 만나요',
    ru: 'Увидимся в субботу',
    sr: 'Видимо се у недељу',
    ta: 'நாளை சந்திப்போம்',
    th: 'เจอกันวันอาทิตย์',
    uk: 'Побачимось у неділю',
    ur: 'اتوار کو ملتے ہیں',
    'zh-Hans': '我们周日见',
    'zh-Hant': '我們週日見',
  },
  sections: [
    {
      id: 'everyday',
      // prettier-ignore
      picks: [
        'Caveat', 'Patrick Hand', 'Indie Flower', 'Kalam', 'Nothing You Could Do', 'Architects Daughter',
        'Reenie Beanie', 'Amatic SC', 'Mynerve', 'Neucha', 'Nanum Pen Script', 'Yomogi', 'Itim', 'Delius',
        'Dekko', 'Gloria Hallelujah', 'Handlee', 'Klee One', 'Iansui',
      ],
      fill: (family) => isPersonalHand(family) && family.shape.weight < 0.15 && family.shape.slant < 15,
    },
    {
      id: 'cursive',
      // prettier-ignore
      picks: [
        'Homemade Apple', 'Dancing Script', 'Bad Script', 'La Belle Aurore', 'Sacramento', 'Marck Script',
        'Cedarville Cursive', 'Zeyada', 'Dawning of a New Day', 'Kristi', 'Beth Ellen', 'Solitreo', 'Vibur',
        'Square Peg', 'Allison', 'Whisper', 'Montez', 'Aref Ruqaa', 'Zhi Mang Xing',
      ],
      fill: (family) => isPersonalHand(family) && family.shape.weight < 0.15,
    },
    {
      id: 'marker',
      // prettier-ignore
      picks: [
        'Permanent Marker', 'Caveat Brush', 'Gochi Hand', 'Rock Salt', 'Yusei Magic', 'Sedgwick Ave',
        'Mansalva', 'Marhey', 'Gveret Levin', 'Walter Turncoat', 'Delicious Handrawn', 'Sedgwick Ave Display',
        'Nerko One', 'LXGW Marker Gothic',
      ],
      fill: isPersonalHand,
    },
    {
      id: 'school',
      // prettier-ignore
      picks: [
        'Schoolbell', 'Playwrite US Trad', 'Edu SA Beginner', 'Borel', 'Playwrite GB S', 'Coming Soon',
        'Briem Hand',
      ],
      // Ruled, dotted and arrowed versions are for tracing, not for writing with.
      fill: ({ tag, name }) => tag('/Purpose/Learn To Write') >= 50 && !/ (Guides|Dots|Arrows)$/.test(name),
    },
  ],
  // prettier-ignore
  exclude: [
    'Bonbon', 'Butterfly Kids', 'Devonshire', 'Fondamento', 'Ingrid Darling', 'Inspiration', 'Leckerli One',
    'Liu Jian Mao Cao', 'Ma Shan Zheng', 'Merienda', 'Mr Dafoe', 'Mrs Sheppards', 'Rancho', 'Twinkle Star',
    'Yellowtail',
  ],
};
