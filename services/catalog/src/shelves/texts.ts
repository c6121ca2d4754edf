import { INTERFACE_LANGUAGES, scriptNameKey, type CatalogManifest, type Shelf } from '@letterloft/catalog';
import { TEXTS } from '../../curation/texts';
import type { Caption } from '../../curation/texts/en';
import { scriptName } from './script-names';

type Subject = 'shelf' | 'section';

export function textKeys(subject: Subject, id: string): Pick<Shelf, 'titleKey' | 'descriptionKey'> {
  return { titleKey: `${subject}.${id}.title`, descriptionKey: `${subject}.${id}.description` };
}

function captionEntries(subject: Subject, captions: Record<string, Caption>): [string, string][] {
  return Object.entries(captions).flatMap(([id, [title, description]]): [string, string][] => {
    const { titleKey, descriptionKey } = textKeys(subject, id);
    return [
      [titleKey, title],
      [descriptionKey, description],
    ];
  });
}

/** The texts that a manifest brings with it, given the ISO 15924 codes that its families use. */
export function catalogTexts(scripts: readonly string[]): CatalogManifest['texts'] {
  return Object.fromEntries(
    INTERFACE_LANGUAGES.map((language) => [
      language,
      Object.fromEntries([
        ...captionEntries('shelf', TEXTS[language].shelves),
        ...captionEntries('section', TEXTS[language].sections),
        ...scripts.toSorted().map((script) => [scriptNameKey(script), scriptName(script, language)]),
      ]),
    ]),
  );
}
