/** Codes that Android still reports for languages that have been given new ones. */
const RENAMED: Record<string, string> = { iw: 'he', in: 'id', ji: 'yi' };

const TRADITIONAL_CHINESE_REGIONS = ['tw', 'hk', 'mo'];

/** Phones' languages that are not usually written in Latin. Hermes has no Intl.Locale to ask. */
const LANGUAGES_BY_SCRIPT: Record<string, string> = {
  Arab: 'ar fa ur ps ckb sd ug ks mzn lrc',
  Armn: 'hy',
  Beng: 'bn as mni',
  Cans: 'iu',
  Cher: 'chr',
  Cyrl: 'ru uk be bg sr mk kk ky mn tg tt ba ce cv os sah',
  Deva: 'hi mr ne sa kok mai bho brx doi',
  Ethi: 'am ti',
  Geor: 'ka',
  Grek: 'el',
  Gujr: 'gu',
  Guru: 'pa',
  Hant: 'yue',
  Hebr: 'he yi',
  Jpan: 'ja',
  Khmr: 'km',
  Knda: 'kn',
  Kore: 'ko',
  Laoo: 'lo',
  Mlym: 'ml',
  Mymr: 'my',
  Nkoo: 'nqo',
  Olck: 'sat',
  Orya: 'or',
  Sinh: 'si',
  Syrc: 'syr',
  Taml: 'ta',
  Telu: 'te',
  Tfng: 'zgh shi',
  Thaa: 'dv',
  Thai: 'th',
  Tibt: 'bo dz',
  Vaii: 'vai',
  Yiii: 'ii',
};

const USUAL_SCRIPT = new Map(
  Object.entries(LANGUAGES_BY_SCRIPT).flatMap(([script, languages]) =>
    languages.split(' ').map((language) => [language, script] as const),
  ),
);

/** The ISO 15924 code of a normalized language. */
export function scriptOfLanguage(language: string): string {
  return language.split('-')[1] ?? USUAL_SCRIPT.get(language) ?? 'Latn';
}

/** A locale as the catalog names languages: `pt-BR` is `pt`, `zh-TW` is `zh-Hant`, `sr-Latn-RS` is `sr-Latn`. */
export function normalizeLanguage(locale: string): string {
  const [code = '', ...rest] = locale.toLowerCase().split(/[-_]/);
  const language = RENAMED[code] ?? code;
  const script = rest[0]?.length === 4 ? rest[0].charAt(0).toUpperCase() + rest[0].slice(1) : undefined;
  if (language === 'zh') {
    return `zh-${script ?? (TRADITIONAL_CHINESE_REGIONS.includes(rest[0] ?? '') ? 'Hant' : 'Hans')}`;
  }
  return script && script !== scriptOfLanguage(language) ? `${language}-${script}` : language;
}
