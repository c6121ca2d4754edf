import { expect, it } from 'vitest';
import { styleTagsOf } from './style-tags';

const tagsOf = (name, tagScores = {}) =>
  styleTagsOf({
    name,
    tagScores,
    categories: ['display'],
    classes: ['display'],
    scripts: ['Latn'],
    shape: {},
  });

it('counts an untagged pick of the Handwriting shelf as handwriting', () => {
  expect(tagsOf('Aref Ruqaa')).toContain('handwriting');
  expect(tagsOf('Cairo')).not.toContain('handwriting');
});

it('does not call spooky what the Halloween shelf excludes', () => {
  const scores = { '/Seasonal/Halloween': 90 };
  expect(tagsOf('Metal Mania', scores)).toContain('spooky');
  expect(tagsOf('Shadows Into Light', scores)).not.toContain('spooky');
});
