import fc from 'fast-check';
import { expect, it } from 'vitest';
import { fitInSlot, SLOTS } from './lettering-fit';

it('draws an ordinary name at the slot’s letter height', () => {
  expect(fitInSlot([500, 150, 110], SLOTS.name, 300)).toEqual({ width: 100, height: 30, top: 12 });
});

it('keeps any image whole, inside its slot and on the baseline', () => {
  const units = fc.integer({ min: 1, max: 9000 });
  fc.assert(
    fc.property(
      units,
      units,
      units,
      fc.constantFrom(...Object.values(SLOTS)),
      (width, above, below, slot) => {
        const fit = fitInSlot([width, above + below, above], slot, 200);
        expect(fit.width).toBeLessThan(200.001);
        expect(fit.top).toBeGreaterThan(-0.001);
        expect(fit.top + fit.height).toBeLessThan(slot.height + 0.001);
        expect(fit.top + (fit.width / width) * above).toBeCloseTo(slot.baseline);
      },
    ),
  );
});
