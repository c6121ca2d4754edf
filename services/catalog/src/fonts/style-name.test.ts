import { expect, test } from 'vitest';
import { parseStyleName } from './style-name';

test.each([
  ['Italic', 400, true, true],
  ['Book', 400, false, true],
  ['Extra Light', 200, false, true],
  ['Demi-Bold Oblique', 600, true, true],
  ['BoldItalic', 700, true, true],
  ['UltraBold', 800, false, true],
  ['Heavy', 900, false, true],
  ['SemiCondensed Bold', 700, false, false],
  ['Outline', undefined, false, false],
])('reads the style name %s', (name, weight, italic, plain) => {
  expect(parseStyleName(name)).toEqual({ weight, italic, plain });
});
