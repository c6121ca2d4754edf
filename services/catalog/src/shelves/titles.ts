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

/** A title font needs only the title's letters; any other member must write the whole language. */
export function planTitles(
  id: ShelfId,
  titleFonts: readonly string[],
  members: readonly DescribedFamily[],
): PlannedTitle[] {
  const preferred = titleFonts.flatMap((font) => members.filter(({ name }) => name === font));
  // Tinting would flatten a colour font, and kana-only fonts can be too ornate to read.
  const others = members.filter(({ colorFont, kanaOnly }) => !colorFont && !kanaOnly);
  return INTERFACE_LANGUAGES.map((language) => {
    const written = normalizeLanguage(language);
    const families = [
      ...preferred.filter(({ scripts }) => scripts.includes(scriptOfLanguage(written))),
      ...others.filter(({ languages }) => languages.includes(written)),
    ];
    const [text] = TEXTS[language].shelves[id];
    return { language, text, familyIds: [...new Set(families.map((family) => family.id))] };
  });
}
