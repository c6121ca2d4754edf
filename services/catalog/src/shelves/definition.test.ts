import { describe, expect, it } from 'vitest';
import { wedding } from '../../curation/shelves/wedding';
import { checkDefinition } from './definition';

const inLight = (colors) => ({
  colors: { ...wedding.colors, light: { ...wedding.colors.light, ...colors } },
});
const feast = (...dates) => ({ season: { kind: 'feast', dates, daysAfter: 1 } });

describe('a mistake in a shelf definition', () => {
  it.each([
    [inLight({ text: '#b09090' }), 'colors.light: The title and the text need a contrast of 4.5'],
    [inLight({ title: '#b09090' }), 'colors.light: The title and the text need a contrast of 4.5'],
    [inLight({ title: 'rosy' }), 'colors.light.title: Invalid format'],
    [{ season: { kind: 'yearly', from: '02-30', to: '03-01' } }, 'season.from: "02-30" is not a day'],
    [{ season: { kind: 'yearly', from: '9-20', to: '11-01' } }, 'season.from: "9-20" is not a day'],
    [feast(['2027-02-29']), 'season.dates.0.0: "2027-02-29" is not a day written as YYYY-MM-DD'],
    [feast(['2027-05-02', '2027-03-28']), 'season.dates.0: The earlier date comes first'],
    [feast(), 'season.dates: A feast needs dates'],
    [{ phrases: { uk: 'Так' } }, 'phrases: The English phrase is missing'],
    [{ phrases: { en: 'Yes', ua: 'Так' } }, 'phrases.ua: This is not a measured language'],
    [{ sections: [{ id: 'nmaes' }] }, 'sections.0.id: Add this section to curation/texts/en.ts'],
    [{ sections: [{ id: 'names', pick: ['Lora'] }] }, 'sections.0.pick: Invalid key'],
    [{ sections: [{ id: 'names' }, { id: 'names' }] }, '"names" is listed twice'],
    [{ exclude: ['Tangerine'] }, '"Tangerine" is listed twice'],
    [{ titleFonts: ['Creepster'] }, 'The title font "Creepster" is not one of the picks'],
  ])('names the file and the cause: %j', (mistake, cause) => {
    expect(() => checkDefinition('wedding', { ...wedding, ...mistake })).toThrow(
      `services/catalog/curation/shelves/wedding.ts: ${cause}`,
    );
  });

  it('is not 29 February', () => {
    const season = { kind: 'yearly', from: '12-01', to: '02-29' };
    expect(checkDefinition('wedding', { ...wedding, season }).season).toEqual(season);
  });
});
