import { expect, it } from 'vitest';
import { limitSampleText, missingLetters, pangramFor, splitByCoverage, textDirection } from '../src';

const LATIN = [
  [0x21, 0x7e],
  [0xe9, 0xe9],
];

it.each(['a', 'e\u0301', '👩‍👩‍👧', '🇺🇦', 'कि', '𠮷'])('keeps 200 whole characters of %s', (character) => {
  expect(limitSampleText(character.repeat(200))).toBe(character.repeat(200));
  expect(limitSampleText(character.repeat(5000))).toBe(character.repeat(200));
});

it('drops a character with an endless pile of accents', () => {
  expect(limitSampleText(`ab${'\u0301'.repeat(100_000)}`)).toBe('a');
});

it.each([
  ['Hello שלום', 'ltr'],
  ['12. «שלום» hello', 'rtl'],
  ['مرحبا', 'rtl'],
  ['こんにちは', 'ltr'],
  ['', 'ltr'],
])('%j runs %s', (text, direction) => {
  expect(textDirection(text)).toBe(direction);
});

it('names each missing letter once', () => {
  expect(missingLetters(splitByCoverage('Hi Аннa 👩‍👩‍👧', LATIN))).toEqual(['А', 'н', '👩‍👩‍👧']);
});

it('misses no space, line break or direction mark, nor an accent typed as two code points', () => {
  expect(splitByCoverage('!\u00a0cafe\u0301\n\u200e~', LATIN)).toEqual([
    { text: '!\u00a0café\n\u200e~', covered: true },
  ]);
});

it('takes the pangram of the first script, in the user’s language if it is written in that script', () => {
  const pangrams = { default: 'any', Latn: 'fox', pl: 'jeż', uk: 'їжак' };
  expect(pangramFor(pangrams, 'Latn', ['uk', 'pl'])).toBe('jeż');
  expect(pangramFor(pangrams, 'Latn', ['uk', 'fi'])).toBe('fox');
  expect(pangramFor(pangrams, 'Zsym', ['en'])).toBe('any');
});
