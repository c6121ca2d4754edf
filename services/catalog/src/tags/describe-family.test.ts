import { readFileSync } from 'node:fs';
import { regularStyle } from '@letterloft/catalog';
import { expect, test } from 'vitest';
import { folderOf } from '../../test/built-catalog';
import { packageFolder } from '../../test/derived-fonts';
import { measureFamily } from '../measure';
import { planFamilies } from '../plan/plan-families';
import { readSources } from '../sources/read-sources';
import type { FamilyMetadata } from '../sources/source-family';
import { describeFamily } from './describe-family';

async function styleTags(name: string, metadata: FamilyMetadata = {}) {
  const families = planFamilies(await readSources([packageFolder(name)], folderOf()), {});
  return families.flatMap((family) => {
    const regular = regularStyle(family.styles);
    const measured = measureFamily([{ ...regular, id: name, bytes: readFileSync(regular.font.path) }]);
    return describeFamily({ ...family, metadata }, measured).styleTags;
  });
}

test.each([
  ['lora', ['serif']],
  ['montserrat', ['sans']],
  ['roboto-slab', ['serif', 'slab']],
  ['great-vibes', ['script', 'handwriting']],
  ['bebas-neue', ['sans', 'condensed']],
  ['fira-code', ['sans', 'code', 'mono']],
])('%s with no metadata at all is tagged %j', async (name, tags) => {
  expect(await styleTags(name)).toEqual(tags);
});

test('a family tagged as both serif and sans gets the stronger', async () => {
  const tags = { '/Sans/Glyphic': 60, '/Serif/Transitional': 80 };
  expect(await styleTags('lora', { categories: ['display'], tags })).toEqual(['serif', 'display']);
});

test('a pixel font of fixed pitch is mono but not for code', async () => {
  const tags = await styleTags('press-start-2p', { categories: ['monospace'] });
  expect(tags).toEqual(expect.arrayContaining(['mono', 'pixel']));
  expect(tags).not.toContain('code');
});

test('a printed hand is handwriting but not a script', async () => {
  const tags = { '/Script/Handwritten': 100, '/Script/Informal': 100 };
  expect(await styleTags('schoolbell', { categories: ['handwriting'], tags })).toEqual(['handwriting']);
});
