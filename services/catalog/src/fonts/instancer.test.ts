import { describe, expect, test } from 'vitest';
import { openFont } from '../../test/built-catalog';
import { packageFont, staticFont, variableFont } from '../../test/derived-fonts';
import { readFontInfo, type DesignSpace } from './font-info';
import { createInstancer } from './instancer';
import { planInstances } from './plan-instances';

function instancesOf(font: Buffer) {
  const info = readFontInfo(font);
  return planInstances(info.designSpace as DesignSpace, info, {});
}

const positions = (...space: [Parameters<typeof variableFont>[1], Parameters<typeof variableFont>[2]?]) =>
  instancesOf(variableFont(staticFont('Alder'), ...space)).map(({ italic, position }) => ({
    ...position,
    ...(italic && { italic }),
  }));

describe('other axes', () => {
  test('stand where the named instances do, as DM Sans needs', () => {
    expect(positions({ wght: [400, 400, 500], opsz: [9, 9, 40] }, { Regular: { opsz: 14 } })).toEqual([
      { wght: 400, opsz: 14 },
      { wght: 500, opsz: 14 },
    ]);
  });

  test('have normal width even when the default is wider, as Martian Mono needs', () => {
    expect(positions({ wdth: [75, 112.5, 112.5] }, { Regular: {} })).toEqual([{ wdth: 100 }]);
  });

  test('give an italic only where the font names one, which Cairo does not', () => {
    expect(positions({ slnt: [-11, 0, 11] }, { Regular: {} })).toEqual([{ slnt: 0 }]);
    expect(positions({ slnt: [-11, 0, 11] }, { Regular: {}, Italic: { slnt: -8 } })).toEqual([
      { slnt: 0 },
      { slnt: -8, italic: true },
    ]);
  });
});

test('a weight axis in stem units follows the named instances', () => {
  expect(positions({ wght: [30, 80, 220] }, { Regular: {}, Bold: { wght: 150 } })).toEqual([
    { wght: 80 },
    { wght: 150 },
  ]);
});

test("long names are abbreviated to fit Word's menu, and stay distinct", () => {
  const families = [
    'Big Shoulders Stencil Text',
    'Big Shoulders Stencil Text SC',
    'Noto Serif Nyiakeng Puachue Hmong',
  ];
  const menuNames = families.flatMap((family) => {
    const font = variableFont(staticFont(family), { wght: [100, 400, 900] });
    const styles = instancesOf(font).map(createInstancer(font, family)).map(openFont);
    expect(new Set(styles.map((style) => style.getName('preferredFamily') ?? style.familyName))).toEqual(
      new Set([family]),
    );
    return styles.map((style) => `${style.getName('fontFamily')}`);
  });

  expect(menuNames.filter((name) => name.length > 31)).toEqual([]);
  expect(menuNames).toContain('Big Shoulder Stencil Text ExtLt');
  // Only Regular and Bold share a name.
  expect(new Set(menuNames).size).toBe(families.length * 8);
});

test('a font too large for one pass is cut in slices to the same glyphs, metrics and features', () => {
  const font = variableFont(packageFont('dm-mono'), { wght: [400, 400, 500] });
  const facts = (sliceBytes: number) =>
    instancesOf(font)
      .map(createInstancer(font, 'DM Mono', sliceBytes))
      .map(openFont)
      .map((style) => ({
        bounds: { ...style.bbox },
        limits: { ...style.maxp },
        features: style.availableFeatures,
        glyphs: Array.from({ length: style.numGlyphs }, (_, id) => {
          const glyph = style.getGlyph(id);
          return `${glyph.advanceWidth} ${glyph.path.toSVG()}`;
        }),
      }));
  expect(facts(8000)).toEqual(facts(Infinity));
});
