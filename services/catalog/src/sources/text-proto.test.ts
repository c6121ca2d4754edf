import { expect, test } from 'vitest';
import { parseTextProto } from './text-proto';

test('reads nesting, repeats, lists, comments and escapes', () => {
  const text = String.raw`
    name: "N\'Ko #1" " Caf\303\251"  # a comment with "quotes"
    subsets: "latin"
    subsets: ['menu', "nko"]
    axes { tag: "slnt" min_value: -11.0 }
    axes: { flags { is_new: true } }`;
  expect(parseTextProto(text)).toEqual({
    name: ["N'Ko #1 Café"],
    subsets: ['latin', 'menu', 'nko'],
    axes: [{ tag: ['slnt'], min_value: ['-11.0'] }, { flags: [{ is_new: ['true'] }] }],
  });
});

test.each([
  ['name: "Alder"\n}', 'unexpected } on line 2'],
  ['name: "Alder\n', 'unexpected " on line 1'],
  ['subsets: ["latin"', 'unexpected end on line 1'],
])('names the line of the mistake in %j', (text, message) => {
  expect(() => parseTextProto(text)).toThrow(message);
});
