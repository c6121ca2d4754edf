import type { FamilyLabels } from '@letterloft/catalog-service';

/** The starter families. Their packages carry no tags or view counts, so both are model-labelled here. */
export const STARTER_LABELS: FamilyLabels = {
  // Sans serifs
  'Open Sans': {
    popularity: 100,
    designer: 'Steve Matteson',
    tags: { '/Sans/Humanist': 100, '/Expressive/Business': 85, '/Expressive/Calm': 80 },
  },
  Montserrat: {
    popularity: 98,
    designer: 'Julieta Ulanovsky, Sol Matas, Juan Pablo del Peral, Jacques Le Bailly',
    tags: { '/Sans/Geometric': 100, '/Expressive/Business': 70, '/Expressive/Competent': 70 },
  },
  Raleway: {
    popularity: 91,
    designer: 'Matt McInerney, Pablo Impallari, Rodrigo Fuenzalida',
    tags: { '/Sans/Geometric': 70, '/Sans/Neo Grotesque': 40, '/Expressive/Sophisticated': 45 },
  },
  Mulish: {
    popularity: 85,
    designer: 'Vernon Adams, Cyreal, Jacques Le Bailly',
    tags: { '/Sans/Geometric': 60, '/Sans/Humanist': 40, '/Expressive/Calm': 85 },
  },
  Quicksand: {
    popularity: 84,
    designer: 'Andrew Paglinawan',
    tags: { '/Sans/Rounded': 100, '/Sans/Geometric': 90, '/Expressive/Calm': 70 },
  },
  Barlow: {
    popularity: 82,
    designer: 'Jeremy Tribby',
    tags: { '/Sans/Grotesque': 80, '/Sans/Superellipse': 60, '/Expressive/Business': 70 },
  },
  'IBM Plex Sans': {
    popularity: 82,
    designer: 'Mike Abbink, Bold Monday',
    tags: { '/Sans/Grotesque': 80, '/Sans/Neo Grotesque': 60, '/Expressive/Business': 90 },
  },
  'Source Sans 3': {
    popularity: 81,
    designer: 'Paul D. Hunt',
    tags: { '/Sans/Humanist': 100, '/Expressive/Business': 90 },
  },
  Jost: {
    popularity: 80,
    designer: 'Owen Earl',
    tags: { '/Sans/Geometric': 100, '/Expressive/Competent': 70 },
  },
  'Josefin Sans': {
    popularity: 74,
    designer: 'Santiago Orozco',
    tags: { '/Sans/Geometric': 100, '/Theme/Art Deco': 70, '/Expressive/Vintage': 70 },
  },
  Lexend: {
    popularity: 72,
    designer: 'Bonnie Shaver-Troup, Thomas Jockin, Santiago Orozco, Héctor Gómez, Superunion',
    tags: { '/Sans/Geometric': 80, '/Purpose/Easy Reading': 100, '/Expressive/Calm': 70 },
  },
  Tajawal: {
    popularity: 69,
    designer: 'Boutros Fonts, Mourad Boutros, Soulaf Khalifeh',
    tags: { '/Sans/Geometric': 70, '/Expressive/Business': 70 },
  },
  Play: {
    popularity: 62,
    designer: 'Jonas Hecksher',
    tags: { '/Sans/Superellipse': 100, '/Theme/Techno': 70, '/Expressive/Futuristic': 85 },
  },
  'Baloo 2': {
    popularity: 56,
    designer: 'Ek Type',
    tags: { '/Sans/Rounded': 100, '/Expressive/Happy': 85, '/Expressive/Cute': 75 },
  },
  Jua: {
    popularity: 38,
    designer: 'Woowahan Brothers',
    tags: { '/Sans/Rounded': 90, '/Expressive/Cute': 85, '/Expressive/Happy': 80 },
  },
  'Chocolate Classical Sans': {
    popularity: 18,
    designer: 'Tian Haidong, Moonlit Owen',
    tags: { '/Sans/Humanist': 70, '/Expressive/Calm': 70 },
  },

  // Serifs
  'Playfair Display': {
    popularity: 90,
    designer: 'Claus Eggers Sørensen',
    tags: { '/Serif/Transitional': 70, '/Serif/Didone': 60, '/Expressive/Sophisticated': 80 },
  },
  'Roboto Slab': {
    popularity: 88,
    designer: 'Christian Robertson',
    tags: { '/Slab/Geometric': 90, '/Expressive/Business': 75 },
  },
  Lora: {
    popularity: 86,
    designer: 'Cyreal',
    tags: { '/Serif/Transitional': 80, '/Expressive/Sincere': 80, '/Expressive/Calm': 70 },
  },
  'Libre Baskerville': {
    popularity: 78,
    designer: 'Impallari Type',
    tags: { '/Serif/Transitional': 100, '/Expressive/Business': 75, '/Expressive/Sincere': 70 },
  },
  'Cormorant Garamond': {
    popularity: 76,
    designer: 'Christian Thalmann',
    tags: { '/Serif/Old Style Garalde': 100, '/Expressive/Sophisticated': 90 },
  },
  Bitter: {
    popularity: 73,
    designer: 'Sol Matas',
    tags: { '/Slab/Humanist': 100, '/Expressive/Competent': 75 },
  },
  Cinzel: {
    popularity: 66,
    designer: 'Natanael Gama',
    tags: { '/Serif/Old Style Garalde': 50, '/Expressive/Sophisticated': 85, '/Expressive/Vintage': 60 },
  },
  'Frank Ruhl Libre': {
    popularity: 57,
    designer: 'Yanek Iontef',
    tags: { '/Serif/Transitional': 80, '/Expressive/Sincere': 75, '/Seasonal/Hanukkah': 95 },
  },
  Amiri: {
    popularity: 56,
    designer: 'Khaled Hosny, Sebastian Kosch',
    tags: { '/Serif/Old Style Garalde': 80, '/Expressive/Sincere': 75 },
  },
  'Sawarabi Mincho': {
    popularity: 50,
    designer: 'mshio',
    tags: { '/Serif/Transitional': 70, '/Expressive/Calm': 80 },
  },

  // Monospaced
  'Roboto Mono': {
    popularity: 93,
    designer: 'Christian Robertson',
    tags: { '/Monospace/Monospace': 100, '/Sans/Neo Grotesque': 70 },
  },
  Inconsolata: {
    popularity: 80,
    designer: 'Raph Levien',
    tags: { '/Monospace/Monospace': 100, '/Sans/Humanist': 70 },
  },
  'JetBrains Mono': {
    popularity: 78,
    designer: 'JetBrains, Philipp Nurullin, Konstantin Bulenkov',
    tags: { '/Monospace/Monospace': 100, '/Sans/Superellipse': 60 },
  },
  'Source Code Pro': {
    popularity: 77,
    designer: 'Paul D. Hunt',
    tags: { '/Monospace/Monospace': 100, '/Sans/Humanist': 80 },
  },
  'IBM Plex Mono': {
    popularity: 72,
    designer: 'Mike Abbink, Bold Monday',
    tags: { '/Monospace/Monospace': 100, '/Sans/Grotesque': 60 },
  },
  'DM Mono': {
    popularity: 64,
    designer: 'Colophon Foundry',
    tags: { '/Monospace/Monospace': 100, '/Sans/Geometric': 70 },
  },
  'Space Mono': {
    popularity: 61,
    designer: 'Colophon Foundry',
    tags: { '/Monospace/Monospace': 100, '/Sans/Geometric': 60, '/Expressive/Futuristic': 75 },
  },
  'Fira Code': {
    popularity: 55,
    designer: 'The Mozilla Foundation, Telefonica S.A., Nikita Prokopov',
    tags: { '/Monospace/Monospace': 100, '/Sans/Humanist': 80 },
  },
  'Ubuntu Mono': {
    popularity: 46,
    designer: 'Dalton Maag',
    tags: { '/Monospace/Monospace': 100, '/Sans/Humanist': 80 },
  },

  // Handwriting
  Caveat: {
    popularity: 71,
    designer: 'Impallari Type',
    tags: { '/Script/Handwritten': 100, '/Script/Informal': 70, '/Expressive/Sincere': 70 },
  },
  'Permanent Marker': {
    popularity: 59,
    designer: 'Font Diner',
    tags: { '/Script/Handwritten': 100, '/Theme/Brush': 55, '/Expressive/Loud': 75 },
  },
  Kalam: {
    popularity: 58,
    designer: 'Indian Type Foundry',
    tags: { '/Script/Handwritten': 100, '/Expressive/Sincere': 65 },
  },
  'Amatic SC': {
    popularity: 54,
    designer: 'Vernon Adams, Ben Nathan, Thomas Jockin',
    tags: { '/Script/Handwritten': 90, '/Expressive/Playful': 70, '/Expressive/Cute': 60 },
  },
  'Homemade Apple': {
    popularity: 47,
    designer: 'Font Diner',
    tags: { '/Script/Handwritten': 100, '/Script/Informal': 90 },
  },
  Itim: {
    popularity: 44,
    designer: 'Cadson Demak',
    tags: { '/Script/Handwritten': 85, '/Expressive/Cute': 80, '/Expressive/Childlike': 70 },
  },
  'Nanum Pen Script': {
    popularity: 43,
    designer: 'Sandoll Communication',
    tags: { '/Script/Handwritten': 100, '/Expressive/Sincere': 60 },
  },
  Schoolbell: {
    popularity: 40,
    designer: 'Font Diner',
    tags: { '/Script/Handwritten': 100, '/Expressive/Childlike': 100, '/Purpose/Learn To Write': 60 },
  },
  'Yusei Magic': {
    popularity: 36,
    designer: 'Tanukizamurai',
    tags: { '/Script/Handwritten': 90, '/Expressive/Happy': 65 },
  },
  Marhey: {
    popularity: 24,
    designer: 'Nur Syamsi, Bustanul Arifin',
    tags: { '/Script/Handwritten': 80, '/Expressive/Playful': 85 },
  },

  // Scripts and calligraphy
  'Dancing Script': {
    popularity: 76,
    designer: 'Impallari Type',
    tags: {
      '/Script/Informal': 100,
      '/Script/Handwritten': 60,
      '/Expressive/Happy': 75,
      "/Seasonal/Valentine's Day": 90,
    },
  },
  Pacifico: {
    popularity: 70,
    designer: 'Vernon Adams, Jacques Le Bailly, Botjo Nikoltchev, Ani Petrova',
    tags: { '/Script/Informal': 100, '/Theme/Brush': 75, '/Expressive/Vintage': 75, '/Expressive/Happy': 85 },
  },
  Lobster: {
    popularity: 68,
    designer: 'Impallari Type',
    tags: { '/Script/Informal': 90, '/Expressive/Vintage': 85, '/Expressive/Loud': 70 },
  },
  'Great Vibes': {
    popularity: 60,
    designer: 'Robert Leuschke',
    tags: {
      '/Script/Formal': 100,
      '/Expressive/Sophisticated': 90,
      '/Expressive/Fancy': 90,
      "/Seasonal/Valentine's Day": 95,
    },
  },
  'Kaushan Script': {
    popularity: 52,
    designer: 'Impallari Type',
    tags: { '/Script/Informal': 90, '/Theme/Brush': 100, '/Expressive/Active': 85 },
  },
  Tangerine: {
    popularity: 49,
    designer: 'Toshi Omagari',
    tags: { '/Script/Formal': 100, '/Expressive/Sophisticated': 90, '/Expressive/Fancy': 75 },
  },
  'Pinyon Script': {
    popularity: 47,
    designer: 'Nicole Fally',
    tags: { '/Script/Formal': 100, '/Expressive/Sophisticated': 100, '/Expressive/Fancy': 85 },
  },
  'Reem Kufi': {
    popularity: 41,
    designer: 'Khaled Hosny, Santiago Orozco',
    tags: { '/Sans/Geometric': 70, '/Expressive/Artistic': 60 },
  },
  UnifrakturMaguntia: {
    popularity: 39,
    designer: "j. 'mach' wust",
    tags: { '/Theme/Blackletter': 100, '/Theme/Medieval': 90, '/Expressive/Vintage': 85 },
  },
  'Aref Ruqaa': {
    popularity: 34,
    designer: 'Abdullah Aref, Khaled Hosny, Hermann Zapf',
    tags: { '/Script/Handwritten': 60, '/Expressive/Artistic': 85 },
  },
  'Zhi Mang Xing': {
    popularity: 26,
    designer: 'Wei Zhimang',
    tags: {
      '/Script/Handwritten': 80,
      '/Theme/Brush': 100,
      '/Expressive/Artistic': 90,
      '/Seasonal/Lunar New Year': 95,
    },
  },
  'Send Flowers': {
    popularity: 15,
    designer: 'Robert Leuschke',
    tags: {
      '/Script/Upright Script': 90,
      '/Script/Informal': 70,
      '/Expressive/Cute': 80,
      "/Seasonal/Valentine's Day": 90,
    },
  },

  // Display
  'Bebas Neue': {
    popularity: 84,
    designer: 'Ryoichi Tsunekawa',
    tags: { '/Sans/Grotesque': 70, '/Expressive/Loud': 85 },
  },
  'Black Ops One': {
    popularity: 67,
    designer: 'James Grieshaber, Eben Sorkin',
    tags: { '/Theme/Stencil': 100, '/Expressive/Loud': 90, '/Expressive/Rugged': 70 },
  },
  'Abril Fatface': {
    popularity: 63,
    designer: 'TypeTogether',
    tags: { '/Serif/Fat Face': 100, '/Serif/Didone': 85, '/Expressive/Loud': 85, '/Expressive/Vintage': 70 },
  },
  'Press Start 2P': {
    popularity: 54,
    designer: 'CodeMan38',
    tags: { '/Theme/Pixel': 100, '/Expressive/Vintage': 70, '/Expressive/Playful': 60 },
  },
  'Special Elite': {
    popularity: 51,
    designer: 'Astigmatic',
    tags: { '/Theme/Distressed': 90, '/Slab/Clarendon': 50, '/Expressive/Vintage': 95 },
  },
  'Dela Gothic One': {
    popularity: 48,
    designer: 'artakana',
    tags: { '/Sans/Grotesque': 60, '/Expressive/Loud': 100 },
  },
  'Cinzel Decorative': {
    popularity: 45,
    designer: 'Natanael Gama',
    tags: { '/Serif/Old Style Garalde': 40, '/Expressive/Fancy': 90, '/Expressive/Sophisticated': 80 },
  },
  Monoton: {
    popularity: 44,
    designer: 'Vernon Adams',
    tags: { '/Theme/Inline': 100, '/Theme/Art Deco': 60, '/Expressive/Vintage': 90 },
  },
  Rye: {
    popularity: 42,
    designer: 'Nicole Fally',
    tags: { '/Theme/Tuscan': 100, '/Theme/Woodtype': 100, '/Expressive/Vintage': 95 },
  },
  'Black Han Sans': {
    popularity: 42,
    designer: 'Zess Type',
    tags: { '/Sans/Grotesque': 60, '/Expressive/Loud': 95 },
  },
  'Suez One': {
    popularity: 40,
    designer: 'Michal Sahar',
    tags: { '/Serif/Modern': 60, '/Expressive/Loud': 75, '/Seasonal/Hanukkah': 90 },
  },
  'Bungee Spice': {
    popularity: 35,
    designer: 'David Jonathan Ross',
    tags: { '/Expressive/Loud': 95, '/Expressive/Playful': 70, '/Expressive/Excited': 85 },
  },
  'ZCOOL KuaiLe': {
    popularity: 32,
    designer: 'Liu Bingke, Yang Kang, Wu Shaojie',
    tags: { '/Expressive/Playful': 90, '/Expressive/Cute': 80, '/Seasonal/Lunar New Year': 85 },
  },
  'Cherry Bomb One': {
    popularity: 30,
    designer: 'Satsuyako',
    tags: { '/Sans/Rounded': 70, '/Theme/Blobby': 70, '/Expressive/Cute': 100, '/Expressive/Playful': 90 },
  },
  'Libre Barcode 39': { popularity: 28, designer: 'Lasse Fister', tags: { '/Special use/Barcode': 100 } },

  // Seasonal
  Creepster: {
    popularity: 50,
    designer: 'Sideshow',
    tags: { '/Seasonal/Halloween': 100, '/Theme/Distressed': 70, '/Expressive/Loud': 80 },
  },
  Eater: {
    popularity: 37,
    designer: 'Typomondo',
    tags: { '/Seasonal/Halloween': 100, '/Theme/Distressed': 90 },
  },
  'Mountains of Christmas': {
    popularity: 31,
    designer: 'Tart Workshop',
    tags: { '/Seasonal/Christmas': 100, '/Expressive/Playful': 85, '/Expressive/Happy': 85 },
  },
  Nosifer: {
    popularity: 27,
    designer: 'Typomondo',
    tags: { '/Seasonal/Halloween': 100, '/Theme/Distressed': 70, '/Expressive/Loud': 90 },
  },
  Codystar: {
    popularity: 27,
    designer: 'Neapolitan',
    tags: { '/Seasonal/Christmas': 80, '/Expressive/Excited': 70, '/Expressive/Vintage': 55 },
  },
  'Henny Penny': {
    popularity: 25,
    designer: 'Brownfox',
    tags: {
      '/Seasonal/Halloween': 85,
      '/Seasonal/Christmas': 75,
      '/Theme/Wacky': 85,
      '/Expressive/Playful': 90,
    },
  },
  'Rubik Wet Paint': {
    popularity: 22,
    designer: 'NaN, Luke Prowse',
    tags: { '/Seasonal/Halloween': 90, '/Theme/Distressed': 70 },
  },
  Butcherman: {
    popularity: 20,
    designer: 'Typomondo',
    tags: { '/Seasonal/Halloween': 100, '/Theme/Distressed': 100 },
  },
};
