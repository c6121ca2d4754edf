import {
  INTERFACE_LANGUAGES,
  normalizeLanguage,
  scriptOfLanguage,
  type InterfaceLanguage,
} from '@letterloft/catalog';
import { TEXTS } from '../../curation/texts';
import type { ShelfId } from '../../curation/texts/en';
import type { DescribedFamily } from '../described-family';

export interface PlannedTitle {
  language: InterfaceLanguage;
  text: string;
  /** The title is set in the first of these that can write it. */
  familyIds: string[];
}

/** A title font needs only the title's letters; the other members stand in where they write the language. */
export function planTitles(
  id: ShelfId,
  titleFonts: readonly string[],
  members: readonly DescribedFamily[],
): PlannedTitle[] {
  const preferred = titleFonts.flatMap((font) => members.filter(({ name }) => name === font));
  return INTERFACE_LANGUAGES.map((language) => {
    const written = normalizeLanguage(language);
    const families = [
      ...preferred.filter(({ scripts }) => scripts.includes(scriptOfLanguage(written))),
      // A title is tinted, which would flatten a colour font.
      ...members.filter(({ languages, colorFont }) => languages.includes(written) && !colorFont),
    ];
    const [text] = TEXTS[language].shelves[id];
    return { language, text, familyIds: [...new Set(families.map((family) => family.id))] };
  });
}
