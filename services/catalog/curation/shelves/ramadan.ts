import type { ShelfDefinition } from '../../src/shelves/definition';

export const ramadan: ShelfDefinition = {
  season: {
    kind: 'feast',
    // The first day of Ramadan, then of Eid al-Fitr.
    dates: [
      ['2027-02-08', '2027-03-09'],
      ['2028-01-28', '2028-02-26'],
      ['2029-01-16', '2029-02-14'],
      ['2030-01-05', '2030-02-04'],
    ],
    daysAfter: 2,
  },
  audience: {
    languages: ['ar', 'fa', 'ur', 'tr', 'id', 'ms', 'ps', 'ckb', 'az', 'uz', 'kk', 'so', 'bs'],
    // prettier-ignore
    regions: [
      'AE', 'AF', 'AZ', 'BD', 'BH', 'BN', 'DZ', 'EG', 'ID', 'IQ', 'IR', 'JO', 'KW', 'LB', 'LY', 'MA', 'MR',
      'MV', 'MY', 'OM', 'PK', 'PS', 'QA', 'SA', 'SD', 'SN', 'SO', 'SY', 'TN', 'TR', 'UZ', 'YE',
    ],
  },
  colors: {
    light: { background: '#0e3b48', title: '#f2d38b', text: '#e2f0f1' },
    dark: { background: '#0d2f3a', title: '#f2d38b', text: '#d9eaec' },
  },
  titleFonts: ['Rakkas', 'Aref Ruqaa', 'El Messiri'],
  phrases: {
    en: 'Ramadan Kareem',
    ar: 'رمضان كريم',
    bn: 'ঈদ মোবারক',
    fa: 'رمضان مبارک',
    ru: 'Рамадан мубарак',
    ur: 'رمضان مبارک',
  },
  sections: [
    {
      id: 'arabic',
      // prettier-ignore
      picks: [
        'Aref Ruqaa', 'Reem Kufi', 'Amiri', 'Rakkas', 'Noto Nastaliq Urdu', 'Katibeh', 'Reem Kufi Ink',
        'Qahiri', 'Lateef', 'Aref Ruqaa Ink', 'Gulzar', 'Mirza', 'Scheherazade New',
      ],
    },
    {
      id: 'banners',
      // prettier-ignore
      picks: [
        'El Messiri', 'Lalezar', 'Marhey', 'Cairo', 'Tajawal', 'Jomhuria', 'Changa', 'Baloo Bhaijaan 2',
        'Kufam', 'Lemonada',
      ],
    },
    { id: 'greetings', picks: ['Berkshire Swash', 'Great Vibes', 'Merienda', 'Galada'] },
  ],
};
