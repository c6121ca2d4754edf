// prettier-ignore
export const INTERFACE_LANGUAGES = [
  'en', 'ar', 'de', 'el', 'es', 'fr', 'he', 'hi', 'id', 'it', 'ja',
  'ko', 'nl', 'pl', 'pt-BR', 'ru', 'th', 'tr', 'uk', 'vi', 'zh-Hans', 'zh-Hant',
] as const;

export type InterfaceLanguage = (typeof INTERFACE_LANGUAGES)[number];
