import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { HEADING_FONT, PALETTES } from '../src/theme/theme';

const SIZE = 1024;
const { light, dark } = PALETTES;

GlobalFonts.registerFromPath(
  require.resolve('@expo-google-fonts/young-serif/400Regular/YoungSerif_400Regular.ttf'),
  HEADING_FONT,
);

/** The mark is a letter under a roof. */
function drawIcon(
  file: string,
  { ink, background, scale }: { ink: string; background?: string; scale: number },
): void {
  const canvas = createCanvas(SIZE, SIZE);
  const pen = canvas.getContext('2d');
  if (background) {
    pen.fillStyle = background;
    pen.fillRect(0, 0, SIZE, SIZE);
  }
  pen.translate(SIZE / 2, SIZE / 2);
  pen.scale(scale, scale);
  Object.assign(pen, {
    fillStyle: ink,
    strokeStyle: ink,
    lineWidth: 64,
    lineCap: 'round',
    lineJoin: 'round',
    textAlign: 'center',
    font: `760px ${HEADING_FONT}`,
  });
  pen.moveTo(-320, -70);
  pen.lineTo(0, -320);
  pen.lineTo(320, -70);
  pen.stroke();
  pen.fillText('a', 0, 310);
  writeFileSync(join(__dirname, '../assets', file), canvas.toBuffer('image/png'));
}

drawIcon('icon.png', { ink: light.paper, background: light.accent, scale: 1 });
// Android may crop an adaptive icon to its middle 61%.
drawIcon('adaptive-icon.png', { ink: light.paper, scale: 0.66 });
drawIcon('splash-icon.png', { ink: light.accent, scale: 1 });
drawIcon('splash-icon-dark.png', { ink: dark.accent, scale: 1 });
