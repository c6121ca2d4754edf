import { createSearch, STYLE_TAGS } from '@letterloft/catalog';
import { TRANSLATIONS } from '@letterloft/mobile/src/i18n/locales';
import { expect, it } from 'vitest';

const families = STYLE_TAGS.map((tag, i) => ({
  id: tag,
  name: `Family ${i}`,
  designer: '',
  styleTags: [tag],
  scripts: [],
  popularity: 0,
}));
const { search } = createSearch({ families, shelves: [], substitutes: [], measuredLanguages: [], texts: {} });

it.each(Object.entries(TRANSLATIONS))("finds each style by its chip's label in %s", (_, { style }) => {
  for (const [tag, label] of Object.entries(style)) {
    expect(
      search(label, { languages: ['en'] }).map(({ id }) => id),
      label,
    ).toEqual([tag]);
  }
});
