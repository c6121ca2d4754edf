import { expect, test } from 'vitest';
import { ofl } from '../../test/derived-fonts';
import { parseLicense } from './license-file';
import { binds, reservedNamesIn } from './reserved-names';

test.each([
  ['', []],
  ['with no Reserved Font Name.', []],
  ['with Reserved Font Name “RevReading Lexend”.', ['RevReading Lexend']],
  ['with Reserved\nFont Name "Encode Sans”.', ['Encode Sans']],
  ["with Reserved Font Name 'Source'. Source is a trademark of Adobe.", ['Source']],
  ['with Reserved Font Names: "Alder", "Birch" and "Cedar"', ['Alder', 'Birch', 'Cedar']],
  [
    'with Reserved Font Names Libre Baskerville and Alder. All rights reserved.',
    ['Libre Baskerville', 'Alder'],
  ],
  ['\n\nwith Reserved Font Name Alder\nCopyright 2021 Birch', ['Alder']],
])('a copyright line ending %j reserves %j', (ending, names) => {
  const notice = parseLicense(ofl(`Copyright 2020 Some Foundry, ${ending}`))?.notice;
  expect(notice).toMatch(/^Copyright 2020 Some Foundry/);
  expect(reservedNamesIn(`${notice}`)).toEqual(names);
});

test.each([
  ['RevReading Lexend', 'Lexend Deca', true],
  ['Bitter Pro', 'Bitter', true],
  ['JosefinSans', 'Josefin Slab', true],
  ['Source', 'Assistant', false],
  ['Play', 'Playfair', false],
])('whether %s binds %s is %s', (reserved, family, expected) => {
  expect(binds(reserved, family)).toBe(expected);
});
