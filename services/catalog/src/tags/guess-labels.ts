import type { Shape } from '../described-family';
import { wordsOf } from '../words';

/** Words in a family's name that say what it is, and the Google Fonts tag that each stands for. */
const TELLING_WORDS: [tag: string, words: RegExp][] = [
  ['/Script/Informal', /\b(script|cursive|signature)\b/],
  ['/Script/Formal', /\bcalligraph/],
  ['/Script/Handwritten', /\b(hand|handwrit\w+|pen|marker)\b/],
  ['/Slab/Geometric', /\bslab\b/],
  ['/Sans/Rounded', /\bround(ed)?\b/],
  ['/Sans/Grotesque', /\bgrotes(k|que)\b/],
  ['/Serif/Didone', /\b(bodoni|didot|didone)\b/],
  ['/Serif/Old Style Garalde', /\b(garamond|caslon)\b/],
  ['/Theme/Blackletter', /blackletter|fraktur|textura|gotisch/],
  ['/Theme/Brush', /\bbrush\b/],
  ['/Theme/Inline', /\binline\b/],
  ['/Theme/Pixel', /\bpixel/],
  ['/Theme/Stencil', /\bstencil\b/],
  ['/Special use/Symbols', /\b(symbols?|icons?|emoji|dingbats?|barcode)\b/],
];

/** Tags for a family that no source has tagged. */
export function guessTags(name: string): Record<string, number> {
  const words = wordsOf(name).join(' ');
  return Object.fromEntries(
    TELLING_WORDS.filter(([, telling]) => telling.test(words)).map(([tag]) => [tag, 70]),
  );
}

/** PANOSE's first digit. */
const KIND = { handwritten: 3, decorative: 4 };

/** Google Fonts' classes for a family that has none, the main one first. */
export function guessClasses(name: string, [kind]: readonly number[], shape: Shape): string[] {
  const words = wordsOf(name);
  const namedStroke = (words.includes('sans') && 'sans-serif') || (/\b(serif|slab)\b/i.test(name) && 'serif');
  const stroke = namedStroke || (shape.serif > 1.5 ? 'serif' : 'sans-serif');
  const namedScript = Object.keys(guessTags(name)).some((tag) => tag.startsWith('/Script/'));

  if (shape.fixedPitch) return ['monospace', stroke];
  if (!namedStroke && (namedScript || kind === KIND.handwritten || shape.slant > 4)) return ['handwriting'];
  if (words.includes('display') || kind === KIND.decorative || shape.weight > 0.24)
    return ['display', stroke];
  return [stroke];
}
