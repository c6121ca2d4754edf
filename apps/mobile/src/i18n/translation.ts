import type { en } from './locales/en';

type PluralKeys<Group> = {
  [Key in keyof Group]: Key extends `${infer Stem}_other` ? `${Stem}_${Intl.LDMLPluralRule}` : never;
}[keyof Group];

/** Every key of English. Plural forms differ by language, so a test checks those. */
export type Translation = {
  [Name in keyof typeof en]: Record<Exclude<keyof (typeof en)[Name], PluralKeys<(typeof en)[Name]>>, string> &
    Partial<Record<PluralKeys<(typeof en)[Name]>, string>>;
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
