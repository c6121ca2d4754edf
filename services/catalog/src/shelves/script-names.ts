import { normalizeLanguage, type InterfaceLanguage } from '@letterloft/catalog';
import { createRequire } from 'node:module';

const load = createRequire(import.meta.url);

const UNKNOWN_SCRIPT = 'Zzzz';

function cldrName(script: string, locale: string): string | undefined {
  const names: Record<string, string> = load(`cldr-localenames-full/main/${locale}/scripts.json`).main[locale]
    .localeDisplayNames.scripts;
  return names[`${script}-alt-stand-alone`] ?? names[script];
}

/** A writing system's name as a label. CLDR has many rare ones in English only. */
export function scriptName(script: string, language: InterfaceLanguage): string {
  const locale = normalizeLanguage(language);
  const name = cldrName(script, locale) ?? cldrName(script, 'en');
  if (!name) return scriptName(UNKNOWN_SCRIPT, language);
  return name.charAt(0).toLocaleUpperCase(locale) + name.slice(1);
}
