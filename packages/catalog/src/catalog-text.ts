import type { CatalogManifest } from './manifest';

/** A text that the manifest brings with it, in English where it lacks the language. */
export function catalogText(texts: CatalogManifest['texts'], language: string, key: string): string {
  return texts[language]?.[key] ?? texts.en?.[key] ?? '';
}

export function scriptNameKey(script: string): string {
  return `script.${script}`;
}
