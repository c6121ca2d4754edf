import { expect, it } from 'vitest';
import { cardLines } from '../src';
import { sampleFamily, sampleManifest } from './sample-manifest';

const linesFor = (kind, keys) =>
  Object.fromEntries(keys.map((key) => [key, { id: `${kind}-${key}`, text: key }]));
const manifest = sampleManifest({ samples: linesFor('sample', ['uk', 'ru', 'ar', 'Cyrl']) });
const wedding = { phrases: linesFor('wedding', ['en', 'uk', 'ru', 'ar']) };
const coding = { phrases: linesFor('coding', ['en', 'ru']) };

function drawn(scripts, languages) {
  const ids = ['sample', 'wedding', 'coding'].flatMap((kind) =>
    [...scripts, ...languages].map((key) => `${kind}-${key}`),
  );
  return sampleFamily('font', {
    scripts,
    languages,
    lines: Object.fromEntries(ids.map((id) => [id, [9, 9, 9]])),
  });
}
const lora = drawn(['Latn', 'Cyrl'], ['en', 'ru', 'uk']);
const jost = drawn(['Latn', 'Cyrl'], ['en', 'ru']);
const amiri = drawn(['Arab', 'Latn'], ['en', 'ar']);

it.each([
  ['a Latin family shows an English reader nothing more', lora, { languages: ['en'] }, []],
  ['a reader of Ukrainian sees Ukrainian', lora, { languages: ['pl', 'uk'] }, ['sample-uk']],
  ['a family that cannot write Ukrainian offers no Russian instead', jost, { languages: ['uk'] }, []],
  ['an unmeasured language gets its script', jost, { languages: ['kk'] }, ['sample-Cyrl']],
  ['a family made for another script shows it', amiri, { languages: ['uk'] }, ['sample-ar']],
  ['the filter’s script is shown', lora, { languages: ['en'], script: 'Cyrl' }, ['sample-Cyrl']],
  ['a shelf’s phrase is in the user’s script', lora, { languages: ['uk'], shelf: wedding }, ['wedding-uk']],
  ['or in English where the font lacks it', jost, { languages: ['uk'], shelf: wedding }, ['wedding-en']],
  [
    'another script’s family shows both',
    amiri,
    { languages: ['en'], shelf: wedding },
    ['wedding-ar', 'wedding-en'],
  ],
  [
    'a phrase is never in a neighbour’s language',
    lora,
    { languages: ['uk'], shelf: coding },
    ['coding-en', 'sample-uk'],
  ],
])('%s', (_, family, context, expected) => {
  expect(cardLines(family, manifest, context).map(({ url }) => url)).toEqual(
    expected.map((id) => `font/${id}.svg`),
  );
});
