import { INTERFACE_LANGUAGES } from '@letterloft/catalog';
import { describe, expect, it } from 'vitest';
import { catalogTexts } from './texts';

const texts = catalogTexts(['Latn', 'Cyrl', 'Hans', 'Hebr', 'Zsym', 'Nagm', 'Qaaa']);

describe('catalogTexts', () => {
  it.each(INTERFACE_LANGUAGES.filter((language) => language !== 'en'))('has every text in %s', (language) => {
    const entries = Object.entries(texts[language]).filter(([, text]) => text);
    expect(entries.map(([key]) => key).sort()).toEqual(Object.keys(texts.en).sort());
    expect(entries.filter(([key, text]) => key.endsWith('.description') && text === texts.en[key])).toEqual(
      [],
    );
  });

  it('names a script in its stand-alone form, capitalised', () => {
    expect(texts.uk['script.Cyrl']).toBe('Кирилиця');
    expect(texts.de['script.Hans']).toBe('Vereinfachtes Chinesisch');
    expect(texts['pt-BR']['script.Hebr']).toBe('Hebraico');
  });

  it('never shows a bare code', () => {
    expect(texts.he['script.Nagm']).not.toMatch(/^(Nagm)?$/);
    expect(texts.de['script.Qaaa']).toBe('Unbekannte Schrift');
  });
});
