import { INTERFACE_LANGUAGES, normalizeLanguage } from '@letterloft/catalog';
import { describe, expect, it } from 'vitest';
import { MEASURED_LANGUAGES, measureFamily } from '../src/measure';
import { packageFont } from './derived-fonts';
import { styleOf, withBlanks, withBoxes } from './damaged-glyphs';

const measure = (font: string | Buffer, hint?: string) => measureFamily([styleOf(font)], hint);

function missingFrom(font: string | Buffer, text: string) {
  const { ranges } = measure(font);
  const has = (code: number) => ranges.some(([first, last]) => first <= code && code <= last);
  return [...text].filter((character) => !has(character.codePointAt(0))).join('');
}

describe('languages', () => {
  it('measures every interface language, under its normalized name', () => {
    const others = ['fa', 'ur', 'cs', 'ro', 'hu', 'sr', 'bg', 'bn', 'ta'];
    expect(MEASURED_LANGUAGES).toEqual(
      expect.arrayContaining([...INTERFACE_LANGUAGES.map(normalizeLanguage), ...others]),
    );
  });

  it.each([
    ['jost', ['en', 'ru'], ['uk']],
    ['tajawal', ['ar', 'en'], ['fa', 'ur', 'pl', 'tr', 'vi']],
    ['amiri', ['ar', 'fa', 'ur'], ['he']],
    ['montserrat', ['pl', 'tr', 'vi', 'ro', 'uk', 'sr'], ['el']],
    ['kalam', ['hi'], ['bn', 'ta']],
    ['itim', ['th'], ['hi']],
    ['jua', ['ko'], ['ja']],
    ['zcool-kuaile', ['zh-Hans'], ['zh-Hant', 'ja']],
  ])('%s writes %j and not %j', (font, written, unwritten) => {
    const { languages } = measure(font);
    expect([...written, ...unwritten].filter((language) => languages.includes(language))).toEqual(written);
  });

  it('needs the capitals too', () => {
    const { languages } = measure(withBlanks('montserrat', 'Ґ'));
    expect(languages).toContain('ru');
    expect(languages).not.toContain('uk');
  });

  it('counts only what every style draws', () => {
    const { languages } = measureFamily([
      styleOf('barlow'),
      styleOf(withBlanks('barlow', 'ąę'), 'Bold', 700),
    ]);
    expect(languages).toContain('cs');
    expect(languages).not.toContain('pl');
  });

  it('counts a letter that is blank until it is shaped', () => {
    expect(measure(withBlanks('aref-ruqaa', 'بتث')).languages).toContain('ar');
  });

  it('does not count a copy of the missing-glyph box', () => {
    expect(missingFrom(withBoxes('amatic-sc', 'g'), 'fog')).toBe('g');
  });

  it('tells kana-only families from those with kanji', () => {
    const japanese = { languages: expect.arrayContaining(['ja']) };
    expect(measure('cherry-bomb-one')).toMatchObject({ ...japanese, kanaOnly: true });
    expect(measure('yusei-magic')).toMatchObject({ ...japanese, kanaOnly: false });
  });

  it('gives ranges from which missing letters can be named', () => {
    expect(missingFrom('jua', '똠방 각하')).toBe('똠');
    expect(missingFrom('quicksand', 'Hi, Привіт')).toBe('Привіт');
  });
});

describe('scripts', () => {
  it.each([
    ['open-sans', ['Latn', 'Cyrl', 'Grek', 'Hebr']],
    ['amiri', ['Arab', 'Latn']],
    ['kalam', ['Deva', 'Latn']],
    ['jua', ['Kore', 'Latn']],
    ['dela-gothic-one', ['Jpan', 'Latn', 'Cyrl', 'Grek']],
  ])('%s has %j, the one it was made for first', (font, scripts) => {
    expect(measure(font).scripts).toEqual(scripts);
  });

  it('does not take π and µ for Greek', () => {
    expect(missingFrom('barlow', 'πµ')).toBe('');
    expect(measure('barlow').scripts).toEqual(['Latn']);
  });

  it('follows the source’s hint only where the glyphs bear it out', () => {
    expect(measure('open-sans', 'Hebr').scripts[0]).toBe('Hebr');
    expect(measure('cherry-bomb-one', 'Hira').scripts[0]).toBe('Jpan');
    expect(measure('barlow', 'Thai').scripts).toEqual(['Latn']);
  });
});

describe('shape', () => {
  const shapeOf = (font: string | Buffer) => measure(font).shape;

  it.each([
    ['weight', 'abril-fatface', 'lora'],
    ['width', 'montserrat', 'bebas-neue'],
    ['contrast', 'playfair-display', 'jost'],
    ['serif', 'lora', 'open-sans'],
    ['xHeight', 'open-sans', 'tangerine'],
  ])('finds far more %s in %s than in %s', (trait, more, less) => {
    expect(shapeOf(more)[trait]).toBeGreaterThan(1.5 * shapeOf(less)[trait]);
  });

  it('measures the slant that a font declares', () => {
    expect(shapeOf('barlow').slant).toBe(0);
    expect(shapeOf(packageFont('barlow', '400Regular_Italic')).slant).toBeCloseTo(7, 0);
  });

  it.each([
    ['fira-code', true, true, true],
    ['ibm-plex-mono', true, true, false],
    ['dm-mono', true, true, false],
    ['jost', false, false, false],
  ])('knows how %s suits code', (font, fixedPitch, distinctConfusables, codeLigatures) => {
    expect(shapeOf(font)).toMatchObject({ fixedPitch, distinctConfusables, codeLigatures });
  });
});
