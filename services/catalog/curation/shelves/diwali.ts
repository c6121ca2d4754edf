import type { ShelfDefinition } from '../../src/shelves/definition';

const INDIAN_SCRIPTS = ['Deva', 'Beng', 'Gujr', 'Guru', 'Knda', 'Mlym', 'Orya', 'Taml', 'Telu'];

export const diwali: ShelfDefinition = {
  season: {
    kind: 'feast',
    dates: [['2027-10-29'], ['2028-10-17'], ['2029-11-05'], ['2030-10-26']],
    daysAfter: 2,
  },
  audience: {
    languages: ['hi', 'mr', 'gu', 'pa', 'ta', 'te', 'kn', 'ml', 'or', 'ne', 'bn'],
    regions: ['IN', 'NP', 'LK', 'MU', 'FJ'],
  },
  colors: {
    light: { background: '#5c1049', title: '#ffc247', text: '#fde8f1' },
    dark: { background: '#420e36', title: '#ffc247', text: '#f6dfeb' },
  },
  titleFonts: ['Rozha One', 'Kalam'],
  phrases: { en: 'Happy Diwali', bn: 'শুভ দীপাবলি', hi: 'शुभ दीपावली', ta: 'இனிய தீபாவளி' },
  sections: [
    {
      id: 'indian',
      // prettier-ignore
      picks: [
        'Rozha One', 'Yatra One', 'Amita', 'Shrikhand', 'Modak', 'Kalam', 'Baloo 2', 'Galada', 'Arima',
        'Akaya Kanadaka', 'Eczar',
      ],
      fill: ({ tag, scripts }) =>
        tag('/Seasonal/Diwali') >= 75 && scripts.some((script) => INDIAN_SCRIPTS.includes(script)),
    },
    { id: 'lights', picks: ['Bungee Spice', 'Codystar', 'Neonderthaw', 'Twinkle Star', 'Monoton'] },
    { id: 'greetings', picks: ['Great Vibes', 'Berkshire Swash', 'Eagle Lake', 'MonteCarlo', 'Tangerine'] },
  ],
};
