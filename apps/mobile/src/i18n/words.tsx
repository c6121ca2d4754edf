import type { InterfaceLanguage } from '@letterloft/catalog';
import type { TFunction } from 'i18next';
import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createI18n } from './create-i18n';
import { createFormats, type Formats } from './format';

interface Words {
  t: TFunction;
  format: Formats;
}

const WordsContext = createContext<Words | undefined>(undefined);

/** Subscribes to i18next and makes the formatters once, since both are too slow to repeat for every card. */
export function WordsProvider({
  language,
  children,
}: {
  language: InterfaceLanguage;
  children: ReactNode;
}): ReactElement {
  const i18n = useMemo(() => createI18n(language), [language]);
  const { t } = useTranslation('translation', { i18n });
  const words = useMemo(() => ({ t, format: createFormats(language, t) }), [language, t]);
  return <WordsContext value={words}>{children}</WordsContext>;
}

/** Words, numbers, sizes and dates in the interface language. */
export function useWords(): Words {
  const words = use(WordsContext);
  if (!words) throw new Error('useWords needs a WordsProvider above it.');
  return words;
}
