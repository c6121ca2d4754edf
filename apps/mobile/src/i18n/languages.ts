import {
  INTERFACE_LANGUAGES,
  normalizeLanguage,
  textDirection,
  type InterfaceLanguage,
} from '@letterloft/catalog';

export const OWN_NAMES: Record<InterfaceLanguage, string> = {
  en: 'English',
  ar: 'العربية',
  de: 'Deutsch',
  el: 'Ελληνικά',
  es: 'Español',
  fr: 'Français',
  he: 'עברית',
  hi: 'हिन्दी',
  id: 'Bahasa Indonesia',
  it: 'Italiano',
  ja: '日本語',
  ko: '한국어',
  nl: 'Nederlands',
  pl: 'Polski',
  'pt-BR': 'Português (Brasil)',
  ru: 'Русский',
  th: 'ไทย',
  tr: 'Türkçe',
  uk: 'Українська',
  vi: 'Tiếng Việt',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
};

/** The languages whose every letter is in the heading font. */
export const HEADING_FONT_LANGUAGES: InterfaceLanguage[] = [
  'en',
  'de',
  'es',
  'fr',
  'id',
  'it',
  'nl',
  'pl',
  'pt-BR',
  'tr',
];

export function directionOf(language: InterfaceLanguage): 'ltr' | 'rtl' {
  return textDirection(OWN_NAMES[language]);
}

/** What one of the user's languages calls itself, without a region. Undefined outside the interface's. */
export function ownNameOf(language: string): string | undefined {
  const match = INTERFACE_LANGUAGES.find((candidate) => normalizeLanguage(candidate) === language);
  return match && OWN_NAMES[match].replace(/ \(.*/, '');
}
