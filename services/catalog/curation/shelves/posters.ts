import type { StyleTag } from '@letterloft/catalog';
import type { ShelfDefinition } from '../../src/shelves/definition';
import type { Rule } from '../../src/shelves/rule';

const COSTUME_STYLES: StyleTag[] = ['pixel', 'distressed', 'blackletter', 'medieval', 'spooky'];

const isUnthemed: Rule = ({ styleTags }) => !styleTags.some((style) => COSTUME_STYLES.includes(style));

const isHeadline: Rule = (family) =>
  isUnthemed(family) && family.categories.includes('display') && family.shape.weight >= 0.17;

const isNarrowSans: Rule = ({ shape, styleTags }) =>
  shape.width < 0.6 && shape.weight >= 0.11 && styleTags.includes('sans');

const isRetro: Rule = ({ tag }) =>
  Math.max(
    tag('/Theme/Art Deco'),
    tag('/Theme/Tuscan'),
    tag('/Serif/Fat Face'),
    tag('/Expressive/Vintage'),
  ) >= 70;

const isPlayful: Rule = ({ tag }) => Math.max(tag('/Expressive/Playful'), tag('/Theme/Blobby')) >= 60;

export const posters: ShelfDefinition = {
  colors: {
    light: { background: '#ffd84a', title: '#1c1917', text: '#3d3210' },
    dark: { background: '#2b2408', title: '#ffd84a', text: '#eadfae' },
  },
  titleFonts: ['Alfa Slab One', 'Dela Gothic One', 'Lalezar', 'Suez One', 'Rozha One'],
  phrases: {
    en: 'One Night Only',
    ar: 'ليلة واحدة فقط',
    bg: 'Само тази вечер',
    bn: 'শুধু আজ রাতে',
    el: 'Μόνο για απόψε',
    fa: 'فقط یک شب',
    he: 'לילה אחד בלבד',
    hi: 'केवल आज रात',
    ja: 'スペシャルライブ',
    ko: '오늘 단 하루',
    ru: 'Только сегодня',
    sr: 'Само вечерас',
    th: 'คืนนี้คืนเดียว',
    uk: 'Лише один вечір',
    'zh-Hans': '仅此一晚',
    'zh-Hant': '僅此一晚',
  },
  sections: [
    {
      id: 'bold',
      // prettier-ignore
      picks: [
        'Alfa Slab One', 'Archivo Black', 'Dela Gothic One', 'Abril Fatface', 'Bowlby One', 'Black Ops One',
        'Ultra', 'Rubik Mono One', 'Black Han Sans', 'Lalezar', 'Suez One', 'Rozha One', 'Tilt Warp', 'Bevan',
      ],
      fill: (family) =>
        isHeadline(family) && family.shape.weight >= 0.22 && !isRetro(family) && !isPlayful(family),
    },
    {
      id: 'condensed',
      // prettier-ignore
      picks: [
        'Bebas Neue', 'Anton', 'Oswald', 'Staatliches', 'Fjalla One', 'Big Shoulders', 'Six Caps', 'Teko',
        'Karantina', 'Squada One',
      ],
      fill: (family) => isUnthemed(family) && isNarrowSans(family),
    },
    {
      id: 'retro',
      // prettier-ignore
      picks: [
        'Monoton', 'Shrikhand', 'Lobster', 'Rye', 'Bungee Shade', 'Righteous', 'Caprasimo', 'Pacifico',
        'Fascinate Inline', 'Press Start 2P', 'Vast Shadow', 'Oleo Script', 'Sonsie One',
      ],
      fill: (family) => isHeadline(family) && isRetro(family) && !isPlayful(family),
    },
    {
      id: 'playful',
      // prettier-ignore
      picks: [
        'Luckiest Guy', 'Bungee Spice', 'Chewy', 'Titan One', 'Cherry Bomb One', 'Modak', 'Rubik Bubbles',
        'DynaPuff', 'Nabla', 'ZCOOL KuaiLe', 'Jua', 'Marhey', 'Boogaloo',
      ],
      fill: (family) => isHeadline(family) && isPlayful(family),
    },
  ],
  // prettier-ignore
  exclude: [
    'Alumni Sans Collegiate One SC', 'Badeen Display', 'Belanosima', 'Boldonse', 'Bungee Color',
    'Caesar Dressing', 'Creepster Caps', 'Foldit', 'Frijole', 'Geostar Fill', 'Katibeh', 'Nosifer Caps',
    'Rationale', 'Ravi Prakash', 'Revalia', 'Road Rage', 'Shojumaru',
  ],
};
