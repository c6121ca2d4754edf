import { expect, it } from 'vitest';
import {
  groupShelf,
  interfaceLanguage,
  languageRanker,
  rankFamilies,
  regularStyle,
  userLanguages,
} from '../src';
import { sampleFamily, sampleManifest } from './sample-manifest';

const families = [
  sampleFamily('abel', { popularity: 90 }),
  sampleFamily('jost', { popularity: 80, scripts: ['Latn', 'Cyrl'], languages: ['en', 'ru'] }),
  sampleFamily('cherry', { popularity: 70, scripts: ['Jpan'], languages: ['ja'], kanaOnly: true }),
  sampleFamily('caveat', { popularity: 50, scripts: ['Latn', 'Cyrl'], languages: ['en', 'ru', 'uk'] }),
  sampleFamily('lora', { popularity: 60, scripts: ['Latn', 'Cyrl'], languages: ['en', 'ru', 'uk'] }),
  sampleFamily('yusei', { popularity: 10, scripts: ['Jpan'], languages: ['ja'] }),
];
const rankerOf = (...languages) => languageRanker(languages, sampleManifest().measuredLanguages);
const ids = (list) => list.map(({ id }) => id);

it.each([
  ['system', ['ja-JP', 'en-US'], ['ja']],
  ['system', ['en-GB', 'en-US'], ['en']],
  ['system', [], ['en']],
  ['he', ['uk-UA', 'iw-IL'], ['he', 'uk']],
  ['en', ['pl_PL'], ['pl']],
  ['pt-BR', ['pt-PT'], ['pt']],
  ['system', ['zh-TW', 'zh-Hans-HK', 'zh'], ['zh-Hant', 'zh-Hans']],
  ['system', ['sr-Latn-RS', 'sr-Cyrl-RS'], ['sr-Latn', 'sr']],
])('with %s chosen on a device in %j, the languages are %j', (chosen, locales, expected) => {
  expect(userLanguages(chosen, locales)).toEqual(expected);
});

it.each([
  ['system', ['fi-FI', 'de-AT'], 'de'],
  ['system', ['pt-PT'], 'pt-BR'],
  ['system', ['zh-HK'], 'zh-Hant'],
  ['system', ['fi'], 'en'],
  ['ko', ['de'], 'ko'],
])('with %s chosen on a device in %j, the interface is in %s', (chosen, locales, expected) => {
  expect(interfaceLanguage(chosen, locales)).toBe(expected);
});

it.each([
  [['uk'], ['lora', 'caveat']],
  [
    ['uk', 'ru'],
    ['lora', 'caveat', 'jost'],
  ],
  [
    ['ja', 'uk'],
    ['yusei', 'cherry', 'lora', 'caveat'],
  ],
  [['kk'], ['jost', 'lora', 'caveat']],
])('offers for %j the families %j', (languages, expected) => {
  const rankOf = rankerOf(...languages);
  expect(ids(rankFamilies(families, rankOf).filter((family) => rankOf(family) < Infinity))).toEqual(expected);
});

it('closes a shelf with the families that write none of the user’s languages, unless that is all of them', () => {
  const index = new Map(families.map((family) => [family.id, family]));
  const shelf = {
    familyIds: ['abel', 'jost', 'gone', 'caveat'],
    sections: [
      { id: 'plain', familyIds: ['abel'] },
      { id: 'fancy', familyIds: ['jost', 'gone', 'caveat'] },
    ],
  };
  const groups = (language) =>
    groupShelf(shelf, index, rankerOf(language)).map((group) => [group.section?.id, ids(group.families)]);
  expect(groups('uk')).toEqual([
    ['fancy', ['caveat']],
    [undefined, ['abel', 'jost']],
  ]);
  expect(groups('ja')).toEqual([
    ['plain', ['abel']],
    ['fancy', ['jost', 'caveat']],
  ]);
});

it('lets the upright style nearest Regular stand for its family', () => {
  const styles = [100, 300, 500].map((weight) => ({ weight, italic: false }));
  expect(regularStyle([{ weight: 400, italic: true }, ...styles])).toEqual({ weight: 500, italic: false });
});
