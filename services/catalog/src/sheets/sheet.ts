import { join } from 'node:path';
import { LETTER_HEIGHT_UNITS, type Artwork } from '@letterloft/catalog';
import { createCanvas, ImageData, type Canvas } from '@napi-rs/canvas';
import sharp from 'sharp';
import type { Card } from './contents';

const THEMES = {
  light: { paper: '#ffffff', ink: '#1c1917', muted: '#6b635b', rule: '#e9e2d8' },
  dark: { paper: '#211e1b', ink: '#f5f0e8', muted: '#a89f94', rule: '#332e29' },
};

export interface SheetOptions {
  /** The folder that the manifest's URLs are relative to. */
  catalog: string;
  theme: keyof typeof THEMES;
}

/** Where an image goes on a card, in pixels, with the room that it has above and below its baseline. */
interface Slot {
  letterHeight: number;
  baseline: number;
  above: number;
  below: number;
}

const COLUMNS = 5;
export const CARDS_PER_SHEET = COLUMNS * 16;

// One pixel is one point of the app's cards.
const CARD = { width: 300, height: 100, padding: 10 };
const NAME: Slot = { letterHeight: 20, baseline: 46, above: 33, below: 15 };
const LINE: Slot = { letterHeight: 13, baseline: 80, above: 21, below: 11 };
const HEADING_HEIGHT = 36;

async function picture(file: string, width: number, height: number, tint?: string): Promise<Canvas> {
  const pixels = await sharp(file).resize(width, height, { fit: 'fill' }).ensureAlpha().raw().toBuffer();
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.putImageData(new ImageData(new Uint8ClampedArray(pixels), width, height), 0, 0);
  if (tint) {
    context.globalCompositeOperation = 'source-in';
    context.fillStyle = tint;
    context.fillRect(0, 0, width, height);
  }
  return canvas;
}

/** A PNG of the published images, placed by their boxes as the app places them, over a ruled baseline. */
export async function drawSheet(heading: string, cards: Card[], options: SheetOptions): Promise<Buffer> {
  const colors = THEMES[options.theme];
  const sheet = createCanvas(
    COLUMNS * CARD.width,
    HEADING_HEIGHT + Math.ceil(cards.length / COLUMNS) * CARD.height,
  );
  const context = sheet.getContext('2d');
  const room = CARD.width - 2 * CARD.padding;
  context.fillStyle = colors.paper;
  context.fillRect(0, 0, sheet.width, sheet.height);
  context.fillStyle = colors.ink;
  context.font = 'bold 16px sans-serif';
  context.fillText(heading, CARD.padding, 24);
  context.font = '11px sans-serif';

  for (const [index, { family, line }] of cards.entries()) {
    const left = (index % COLUMNS) * CARD.width + CARD.padding;
    const top = HEADING_HEIGHT + Math.floor(index / COLUMNS) * CARD.height;
    const place = async ({ url, box: [width, height, baseline] }: Artwork, slot: Slot): Promise<void> => {
      const scale = Math.min(
        slot.letterHeight / LETTER_HEIGHT_UNITS,
        room / width,
        slot.above / Math.max(baseline, 1),
        slot.below / Math.max(height - baseline, 1),
      );
      const pixels = (units: number): number => Math.ceil(units * scale);
      const tint = family.colorFont ? undefined : colors.ink;
      const image = await picture(join(options.catalog, url), pixels(width), pixels(height), tint);
      context.drawImage(image, left, top + slot.baseline - pixels(baseline));
    };

    context.fillStyle = colors.muted;
    context.fillText(family.name, left, top + 11, room);
    context.fillStyle = colors.rule;
    context.fillRect(left, top + NAME.baseline, room, 1);
    await place({ url: family.previewImageUrl, box: family.previewBox }, NAME);
    if (line) await place(line, LINE);
  }
  return sheet.encode('png');
}
