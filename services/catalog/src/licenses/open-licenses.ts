import type { License } from '@letterloft/catalog';

export interface OpenLicense extends Omit<License, 'fullText'> {
  /** Finds the licence's terms, from their first words to their last. */
  terms: RegExp;
  /** Finds a mention of the licence in a font's own notice. */
  mention: RegExp;
  /** Every modified version must be renamed, whatever the copyright lines say. */
  reservesFamilyName?: boolean;
}

/** Each phrase in turn, however the file wraps, spaces or marks up its lines. */
function spanning(...phrases: string[]): RegExp {
  return new RegExp(`${phrases.join('.*?').replaceAll(' ', '[\\W_]+')}\\.?`, 'is');
}

/** Font licences come first, since an MIT file beside one of them usually covers only code. */
export const OPEN_LICENSES: OpenLicense[] = [
  {
    id: 'OFL-1.1',
    name: 'SIL Open Font License 1.1',
    url: 'https://openfontlicense.org',
    terms: spanning(
      '(SIL Open Font License[^\\n]* )?Preamble The goals of the Open Font License',
      'other dealings in the font software',
    ),
    mention: /open ?font ?licen[cs]e|\bOFL/i,
  },
  {
    id: 'UFL-1.0',
    name: 'Ubuntu Font Licence 1.0',
    url: 'https://ubuntu.com/legal/font-licence',
    terms: spanning('Ubuntu Font Licence Version 1 0 Preamble', 'other dealings in the font software'),
    mention: /ubuntu/i,
    reservesFamilyName: true,
  },
  {
    id: 'Apache-2.0',
    name: 'Apache License 2.0',
    url: 'https://www.apache.org/licenses/LICENSE-2.0',
    terms: spanning(
      'Apache License Version 2 0 January 2004',
      'accepting any such warranty or additional liability( End of terms and conditions)?',
    ),
    mention: /apache/i,
  },
  {
    id: 'CC0-1.0',
    name: 'Creative Commons Zero 1.0',
    url: 'https://creativecommons.org/publicdomain/zero/1.0/',
    terms: spanning('CC0 1 0 Universal', 'with respect to this CC0 or use of the Work'),
    mention: /CC0|public ?domain/i,
  },
  {
    id: 'MIT',
    name: 'MIT License',
    url: 'https://opensource.org/license/mit',
    terms: spanning(
      'Permission is hereby granted free of charge to any person obtaining a copy of this software',
      'other dealings in the software',
    ),
    mention: /\bMIT\b/i,
  },
];
