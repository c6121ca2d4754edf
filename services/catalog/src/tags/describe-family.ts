import { regularStyle } from '@letterloft/catalog';
import type { DescribedFamily, Measurements } from '../described-family';
import type { PlannedFamily } from '../plan/plan-families';
import { guessClasses, guessTags } from './guess-labels';
import { styleTagsOf } from './style-tags';

export function describeFamily(family: PlannedFamily, measurements: Measurements): DescribedFamily {
  const { id, name, metadata, styles } = family;
  const guessed = guessClasses(name, regularStyle(styles).font.panose, measurements.shape);
  const categories = metadata.categories?.length ? metadata.categories : guessed.slice(0, 1);
  const further = metadata.classifications ?? (metadata.categories ? [] : guessed);
  const tagScores = metadata.tags ?? guessTags(name);
  return {
    ...measurements,
    id,
    name,
    categories,
    popularity: metadata.popularity ?? 0,
    tagScores,
    styleTags: styleTagsOf({
      ...measurements,
      name,
      categories,
      classes: [...categories, ...further],
      tagScores,
    }),
    styles: styles.map(({ weight, italic }) => ({ weight, italic })),
  };
}
