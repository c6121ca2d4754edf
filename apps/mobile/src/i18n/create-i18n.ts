import 'intl-pluralrules';
import type { InterfaceLanguage } from '@letterloft/catalog';
import { createInstance, type i18n } from 'i18next';
import { isolate } from './bidi';
import { directionOf } from './languages';
import { TRANSLATIONS } from './locales';

export function createI18n(language: InterfaceLanguage): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    interpolation: { escapeValue: directionOf(language) === 'rtl', escape: isolate },
  });
  return instance;
}
