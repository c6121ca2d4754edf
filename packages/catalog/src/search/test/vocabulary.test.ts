import { expect, it } from 'vitest';
import { STYLE_TAGS } from '../../style-tags';
import { wordsOf } from '../fold';
import { readQuery } from '../read-query';
import { alphabetOf, indexTerms } from '../terms';
import { VOCABULARIES } from '../vocabulary';
import { ALSO_IN_NAMES } from '../vocabulary/en';

const manifest = { texts: {}, shelves: [] };
const terms = { latin: indexTerms(manifest, 'latin'), other: indexTerms(manifest, 'other') };

function meaningOf(query) {
  const words = wordsOf(query);
  const parts = readQuery(words, terms[alphabetOf(words)]);
  return parts.map((part) => part.terms[0]?.id).join(' + ');
}

it.each(Object.entries(VOCABULARIES))('reads every word of %s with its own meaning', (_, vocabulary) => {
  const { filler, styles, shelves, languages, scripts } = vocabulary;
  const misread = Object.entries({ filler, ...styles, ...shelves, ...languages, ...scripts }).flatMap(
    ([id, list]) =>
      list
        .split(',')
        .filter((word) => meaningOf(word) !== id)
        .map((word) => `${word.trim()} is ${meaningOf(word)}, not ${id}`),
  );
  expect(misread).toEqual([]);
});

it('knows every style tag by its own name', () => {
  expect(STYLE_TAGS.map(meaningOf)).toEqual(STYLE_TAGS);
});

it('marks only real terms as also found in names', () => {
  expect(ALSO_IN_NAMES.filter((word) => !meaningOf(word))).toEqual([]);
});
