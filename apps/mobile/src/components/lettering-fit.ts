import { LETTER_HEIGHT_UNITS, type Box } from '@letterloft/catalog';

/** Where an image of text goes, in points. The room above and below the baseline holds most swashes. */
export interface Slot {
  letterHeight: number;
  height: number;
  /** Its distance from the top. */
  baseline: number;
}

export const SLOTS = {
  name: { letterHeight: 20, height: 48, baseline: 34 },
  line: { letterHeight: 15, height: 32, baseline: 22 },
  tile: { letterHeight: 17, height: 40, baseline: 28 },
  style: { letterHeight: 18, height: 52, baseline: 34 },
  header: { letterHeight: 30, height: 76, baseline: 52 },
  title: { letterHeight: 36, height: 80, baseline: 55 },
} satisfies Record<string, Slot>;

/** Sets an image on the slot's baseline at the slot's letter height, shrinking it rather than cutting it. */
export function fitInSlot(
  [width, height, baseline]: Box,
  slot: Slot,
  maxWidth: number,
): { width: number; height: number; top: number } {
  const scale = Math.min(
    slot.letterHeight / LETTER_HEIGHT_UNITS,
    maxWidth / width,
    slot.baseline / Math.max(baseline, 1),
    (slot.height - slot.baseline) / Math.max(height - baseline, 1),
  );
  return { width: width * scale, height: height * scale, top: slot.baseline - baseline * scale };
}
