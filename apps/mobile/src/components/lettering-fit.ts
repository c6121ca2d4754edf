import { LETTER_HEIGHT_UNITS, type Box } from '@letterloft/catalog';

/** Where an image of text goes. All lengths are in points. */
export interface Slot {
  letterHeight: number;
  /** The height that the slot takes in the layout, and its baseline's distance from the top. */
  height: number;
  baseline: number;
  /** How far swashes may reach past the slot, into the space above and below it. */
  overhang: number;
}

export const SLOTS = {
  name: { letterHeight: 20, height: 42, baseline: 30, overhang: 8 },
  line: { letterHeight: 13, height: 28, baseline: 19, overhang: 4 },
  ownWords: { letterHeight: 20, height: 48, baseline: 32, overhang: 0 },
  tile: { letterHeight: 17, height: 36, baseline: 26, overhang: 6 },
  style: { letterHeight: 18, height: 52, baseline: 34, overhang: 0 },
  header: { letterHeight: 30, height: 76, baseline: 50, overhang: 4 },
  title: { letterHeight: 36, height: 76, baseline: 52, overhang: 2 },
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
    (slot.baseline + slot.overhang) / Math.max(baseline, 1),
    (slot.height - slot.baseline + slot.overhang) / Math.max(height - baseline, 1),
  );
  return { width: width * scale, height: height * scale, top: slot.baseline - baseline * scale };
}
