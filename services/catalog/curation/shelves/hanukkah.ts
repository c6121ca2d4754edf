import type { ShelfDefinition } from '../../src/shelves/definition';

export const hanukkah: ShelfDefinition = {
  season: {
    kind: 'feast',
    dates: [['2027-12-25'], ['2028-12-13'], ['2029-12-02'], ['2030-12-21']],
    daysAfter: 7,
  },
  audience: { languages: ['he', 'yi'], regions: ['IL'] },
  colors: {
    light: { background: '#15327a', title: '#ffdf8e', text: '#e6edff' },
    dark: { background: '#132657', title: '#ffdf8e', text: '#dde6fb' },
  },
  titleFonts: ['Suez One', 'Pacifico'],
  phrases: { en: 'Happy Hanukkah', he: 'חג חנוכה שמח', ru: 'Счастливой Хануки', uk: 'Щасливої Хануки' },
  sections: [
    {
      id: 'hebrew',
      // prettier-ignore
      picks: [
        'Suez One', 'Frank Ruhl Libre', 'Amatic SC', 'Bellefair', 'Secular One', 'Gveret Levin',
        'David Libre', 'Varela Round', 'Karantina', 'Solitreo', 'Rubik Bubbles', 'Noto Rashi Hebrew',
      ],
      fill: ({ tag, scripts }) => tag('/Seasonal/Hanukkah') >= 50 && scripts.includes('Hebr'),
    },
    {
      id: 'greetings',
      picks: ['Courgette', 'Kaushan Script', 'Great Vibes', 'Pacifico'],
      fill: ({ tag, categories }) => tag('/Seasonal/Hanukkah') >= 78 && categories.includes('handwriting'),
    },
    { id: 'lights', picks: ['Bungee Spice', 'Codystar', 'Rubik Gemstones', 'Twinkle Star'] },
  ],
};
