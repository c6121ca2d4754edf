import type { FaceMetrics } from '@letterloft/catalog';
import { mapValues } from 'es-toolkit';
import type { Face } from '../measure/face';

/** How much room live text needs, judged by every letter of the family's languages and by shaped words. */
export function metricsOf(
  faces: readonly Face[],
  texts: readonly string[],
  letterHeight: number,
): FaceMetrics {
  const reach = { inkAbove: 0, inkBelow: 0, inkBeside: 0 };
  for (const face of faces) {
    for (const text of texts) {
      const { glyphs, advance } = face.shape(text);
      for (const { id, x, y } of glyphs) {
        const ink = face.extents(id);
        if (!ink) continue;
        reach.inkAbove = Math.max(reach.inkAbove, y + ink.top);
        reach.inkBelow = Math.max(reach.inkBelow, -y - ink.bottom);
        reach.inkBeside = Math.max(reach.inkBeside, -x - ink.left, x + ink.right - advance);
      }
    }
  }
  const lineBox = faces[0]?.lineBox() ?? { ascent: 0, descent: 0 };
  return { letterHeight, ...mapValues({ ...lineBox, ...reach }, (ems) => Math.ceil(ems * 1000) / 1000) };
}
