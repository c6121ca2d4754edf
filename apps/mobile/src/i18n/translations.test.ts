import { INTERFACE_LANGUAGES, type InterfaceLanguage } from '@letterloft/catalog';
import { openSync, type Font } from 'fontkit';
import { createRequire } from 'node:module';
import { describe, expect, test } from 'vitest';
import { TEXTS } from '../../../../services/catalog/curation/texts';
import { isolate } from './bidi';
import { createI18n } from './create-i18n';
import { createFormats } from './format';
import { directionOf, HEADING_FONT_LANGUAGES } from './languages';
import { TRANSLATIONS } from './locales';

const PLACEHOLDER = /\{\{.*?\}\}/g;
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const COUNTS = Array.from({ length: 200 }, (_, count) => count);

function stringsOf(language: InterfaceLanguage) {
  return Object.entries(TRANSLATIONS[language]).flatMap(([group, strings]) =>
    Object.entries<string>(strings).map(([name, text]) => ({ key: `${group}.${name}`, text })),
  );
}

const ENGLISH = Object.fromEntries(stringsOf('en').map(({ key, text }) => [key, text]));

const englishOf = (key: string) => ENGLISH[key.replace(PLURAL_SUFFIX, '_other')] ?? '';
const placeholdersOf = (text: string) => [...(text.match(PLACEHOLDER) ?? [])].sort();
const wordsOf = (text: string) => text.replace(PLACEHOLDER, '').match(/\p{L}+/gu) ?? [];

describe.each(INTERFACE_LANGUAGES)('%s', (language) => {
  const strings = stringsOf(language);
  const plurals = new Intl.PluralRules(language);

  test('has the keys of English, with its own plural forms', () => {
    const forms = plurals.resolvedOptions().pluralCategories;
    const expected = Object.keys(ENGLISH).flatMap((key) =>
      forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)),
    );
    const filled = strings.filter(({ text }) => text.trim()).map(({ key }) => key);
    expect(new Set(filled)).toEqual(new Set(expected));
  });

  test('has the placeholders of English', () => {
    const standsForOneNumber = (key: string) =>
      PLURAL_SUFFIX.test(key) &&
      COUNTS.filter((count) => key.endsWith(`_${plurals.select(count)}`)).length === 1;

    for (const { key, text } of strings) {
      const all = placeholdersOf(englishOf(key));
      const spelledOut = all.filter((placeholder) => !placeholder.startsWith('{{count'));
      expect
        .soft(standsForOneNumber(key) ? [all, spelledOut] : [all], key)
        .toContainEqual(placeholdersOf(text));
    }
  });

  test('suggests its own style labels when nothing matches', () => {
    const { search, style } = TRANSLATIONS[language];
    for (const label of [style.serif, style.script]) {
      expect(search.noMatch.toLocaleLowerCase(language)).toContain(label.toLocaleLowerCase(language));
    }
  });
});

// A single word, such as Offline, is the same in many languages.
test.each(INTERFACE_LANGUAGES.filter((language) => language !== 'en'))(
  '%s leaves no sentence in English',
  (language) => {
    const untranslated = stringsOf(language).filter(({ key, text }) =>
      englishOf(key)
        .split(/[.?] ?/)
        .some((sentence) => wordsOf(sentence).length > 1 && text.includes(sentence)),
    );
    expect(untranslated).toEqual([]);
  },
);

// The first letter outside a placeholder sets the direction of a paragraph.
test.each(INTERFACE_LANGUAGES.filter((language) => directionOf(language) === 'rtl'))(
  '%s starts no string with a Latin word',
  (language) => {
    const leftToRight = stringsOf(language).filter(({ text }) =>
      /^\p{sc=Latin}/u.test(wordsOf(text).join('')),
    );
    expect(leftToRight).toEqual([]);
  },
);

test.each([
  ['ar', 0, 'لا خطوط'],
  ['ar', 1, 'خط واحد'],
  ['ar', 2, 'خطان'],
  ['ar', 3, `${isolate('3')} خطوط`],
  ['ar', 11, `${isolate('11')} خطًا`],
  ['ar', 100, `${isolate('100')} خط`],
  ['uk', 1, '1 шрифт'],
  ['uk', 3, '3 шрифти'],
  ['uk', 11, '11 шрифтів'],
  ['uk', 21, '21 шрифт'],
  ['uk', 1905, '1\u00a0905 шрифтів'],
  ['pl', 1, '1 czcionka'],
  ['pl', 12, '12 czcionek'],
  ['pl', 21, '21 czcionek'],
  ['pl', 22, '22 czcionki'],
] as const)('%s counts %i fonts', (language, count, expected) => {
  expect(createI18n(language).t('common.fonts', { count })).toBe(expected);
});

describe('formats', () => {
  const formatsOf = (language: InterfaceLanguage) => createFormats(language, createI18n(language).t);

  test.each([
    ['en', 1, '1 kB'],
    ['en', 999_000, '999 kB'],
    ['en', 999_001, '1 MB'],
    ['de', 2_540_000, '2,5 MB'],
    ['fr', 2_540_000, '2,5 Mo'],
    ['uk', 48_000, '48 КБ'],
    ['he', 2_540_000, `${isolate('2.5')} מ״ב`],
  ] as const)('%s writes %i bytes', (language, bytes, expected) => {
    expect(formatsOf(language).size(bytes)).toBe(expected);
  });

  test.each([
    ['en', 'Oct 31, 2026', 'Oct 31'],
    ['de', '31. Okt. 2026', '31. Okt.'],
    ['ja', '2026年10月31日', '10月31日'],
    ['pt-BR', '31 de out. de 2026', '31 de out.'],
  ] as const)('%s writes dates', (language, date, dayAndMonth) => {
    const halloween = new Date(2026, 9, 31);
    const formats = formatsOf(language);
    expect([formats.date(halloween), formats.dayAndMonth(halloween)]).toEqual([date, dayAndMonth]);
  });
});

describe('the heading font', () => {
  const font = openSync(
    createRequire(import.meta.url).resolve(
      '@expo-google-fonts/young-serif/400Regular/YoungSerif_400Regular.ttf',
    ),
  ) as Font;

  test.each(HEADING_FONT_LANGUAGES)('has every character of the %s strings and shelf texts', (language) => {
    const shelfTexts = Object.values(TEXTS[language]).flatMap((captions) => Object.values(captions).flat());
    const characters = new Set([...stringsOf(language).map(({ text }) => text), ...shelfTexts].join(''));
    const drawn = new Set(String.fromCodePoint(...font.characterSet));
    expect([...characters].filter((character) => !drawn.has(character))).toEqual([]);
  });
});
