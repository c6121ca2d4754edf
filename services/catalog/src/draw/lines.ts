import { normalizeLanguage, scriptOfLanguage } from '@letterloft/catalog';
import type { Face } from '../measure/face';
import { heightsOf } from '../measure/letter-height';
import { freeIdleFaces, openFace } from '../measure/open-faces';
import { USAGES, wireBytes, type Drawing, type ImageFormat } from './drawing';
import { layoutFault } from './faults';
import { inkOf, layOutLine, type Layout } from './layout';
import { render } from './render';
import { drawSvg } from './svg';
import { svgToWebp } from './webp';

/** Undefined when the face cannot write the text. */
export function layOutText(face: Face, text: string, script: string, language?: string): Layout | undefined {
  if (!face.writes(text)) return undefined;
  const layout = layOutLine({ face, letterHeight: heightsOf(face, script).letterHeight, language }, text);
  return layoutFault(layout) ? undefined : layout;
}

async function layOutPhrase(font: Uint8Array, text: string, language: string): Promise<Layout | undefined> {
  await freeIdleFaces();
  // A line of code is Latin in every language.
  const script = /[^\P{L}\p{sc=Latin}]/u.test(text) ? scriptOfLanguage(normalizeLanguage(language)) : 'Latn';
  return layOutText(openFace(font), text.normalize(), script, language);
}

/** A line for a card, in the family's image format. Undefined when the font cannot write the text. */
export async function drawLine(
  font: Uint8Array,
  text: string,
  { language, format }: { language: string; format: ImageFormat },
): Promise<Drawing | undefined> {
  const layout = await layOutPhrase(font, text, language);
  return layout && render(layout, USAGES.line, format);
}

/** A shelf's title, in one colour and the lighter format. Undefined when the font cannot write the text. */
export async function drawTitle(
  font: Uint8Array,
  text: string,
  language: string,
): Promise<Drawing | undefined> {
  const layout = await layOutPhrase(font, text, language);
  // Some colour glyphs have no plain outline to tint.
  if (!layout || inkOf(layout).some(({ outline }) => outline.contours.length === 0)) return undefined;
  const svg = drawSvg(layout, USAGES.title);
  const webp = await svgToWebp(svg, USAGES.title);
  return wireBytes(webp) < wireBytes(svg) ? webp : svg;
}
