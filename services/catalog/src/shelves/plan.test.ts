import { shelvesToShow } from '@letterloft/catalog';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { styleTagsOf } from '../tags/style-tags';
import { planShelves } from './plan';

const TODAY = new Date(2027, 0, 1);
const TEXT_SHAPE = { width: 0.75, weight: 0.09, contrast: 0.3, slant: 0 };
const CODE = { categories: ['monospace'], shape: { fixedPitch: true, distinctConfusables: true } };

function family(name, traits = {}) {
  const described = {
    id: name,
    name,
    categories: ['display'],
    scripts: ['Latn'],
    languages: ['en'],
    popularity: 50,
    tagScores: {},
    ...traits,
    shape: { ...TEXT_SHAPE, ...traits.shape },
  };
  return { ...described, styleTags: styleTagsOf({ ...described, classes: described.categories }) };
}

const planned = (id, families) => planShelves(families, TODAY).shelves.find(({ shelf }) => shelf.id === id);
const onShelf = (id, families) => planned(id, families)?.shelf.familyIds;
const formal = (name, popularity, tags) =>
  family(name, { popularity, tagScores: { '/Script/Formal': 100, ...tags } });

describe('stocking a shelf', () => {
  it('opens with a pick from each section, and puts what a rule admits behind the picks', () => {
    const picks = ['Cinzel', 'Parisienne', 'Tangerine', 'Lora', 'Great Vibes'].map((name) => family(name));
    const { shelf } = planned('wedding', [formal('Newcomer', 100), family('Stranger'), ...picks]);
    expect(shelf.familyIds).toEqual(['Great Vibes', 'Lora', 'Cinzel', 'Tangerine', 'Parisienne', 'Newcomer']);
    expect(shelf.sections[0].familyIds).toEqual(['Great Vibes', 'Tangerine', 'Parisienne', 'Newcomer']);
  });

  it('orders by quality and popularity, and filters by neither', () => {
    const families = [
      formal('Poor', 0, { '/Quality/Drawing': 0, '/Quality/Spacing': 0 }),
      formal('Plain', 50),
      formal('Fine', 50, { '/Quality/Drawing': 100 }),
      formal('Famous', 100),
    ];
    expect(onShelf('wedding', families)).toEqual(['Famous', 'Fine', 'Plain', 'Poor']);
  });

  it('gives a superfamily at most two of the first twenty places', () => {
    const famous = range(5).map((index) => formal(`Noto ${index}`, 100));
    const others = range(18).map((index) => formal(`Other${index}`, 10));
    const placesOfNoto = (ids) => ids.flatMap((id, place) => (id.startsWith('Noto') ? place : []));
    expect(placesOfNoto(onShelf('wedding', [...famous, ...others]))).toEqual([0, 1, 20, 21, 22]);
    expect(placesOfNoto(onShelf('wedding', [...famous, ...others.slice(1)]))).toEqual([0, 1]);
  });

  it('drops unused shelves, sections and phrases, and reports the picks that the sources lack', () => {
    const { shelves, missingPicks } = planShelves([family('Creepster')], TODAY);
    expect(shelves).toMatchObject([{ shelf: { id: 'halloween', sections: [{ id: 'horror' }] } }]);
    expect(Object.keys(shelves[0].shelf.phrases)).toEqual(['en']);
    expect(missingPicks).toContainEqual({ shelf: 'halloween', family: 'Eater' });
    expect(missingPicks).not.toContainEqual({ shelf: 'halloween', family: 'Creepster' });
  });

  it('keeps barcodes off Posters', () => {
    const shape = { weight: 0.4 };
    const barcode = family('Bars', { shape, tagScores: { '/Special use/Barcode': 100 } });
    expect(onShelf('posters', [barcode, family('Heavy', { shape })])).toEqual(['Heavy']);
  });

  it('puts the truly spooky ahead of the merely tagged, whatever their popularity', () => {
    const tagged = (name, score, popularity) =>
      family(name, { popularity, tagScores: { '/Seasonal/Halloween': score } });
    const spooky = ['Creepster', 'Butcherman', 'Nosifer', 'Eater'];
    const families = [
      tagged('Asset', 90, 100),
      tagged('Amatic SC', 75, 99),
      ...spooky.map((name) => tagged(name, 100, 0)),
    ];
    expect(onShelf('halloween', families)).toEqual([...spooky, 'Asset', 'Amatic SC']);
  });
});

describe('Coding', () => {
  it('leaves out monospaced novelties', () => {
    const pixel = { ...CODE, tagScores: { '/Theme/Pixel': 100 } };
    const novelties = [
      family('Monofett', CODE),
      family('Major Mono Display', CODE),
      family('Bytesized', pixel),
      family('Doto', pixel),
    ];
    expect(onShelf('coding', [...novelties, family('Newcomer', CODE)])).toEqual(['Newcomer']);
  });

  it('does not lead with Chivo Mono', () => {
    const families = [family('Chivo Mono', { ...CODE, popularity: 100 }), family('DM Mono', CODE)];
    expect(onShelf('coding', families)[0]).toBe('DM Mono');
  });

  it('believes the measurements over the picks', () => {
    const { shelf } = planned('coding', [
      family('Fira Code', CODE),
      family('Roboto Mono', { ...CODE, shape: { fixedPitch: true } }),
      family('Inconsolata', { ...CODE, shape: { distinctConfusables: true } }),
    ]);
    expect(shelf.sections).toMatchObject([{ id: 'no-ligatures', familyIds: ['Fira Code'] }]);
  });
});

describe('a shelf title', () => {
  it('is offered to the title font, then to one-colour members that write the language', () => {
    const cyrillic = { scripts: ['Latn', 'Cyrl'], languages: ['en', 'uk'] };
    const { titles } = planned('wedding', [
      family('Tangerine', { ...cyrillic, colorFont: true }),
      family('Lora', cyrillic),
      family('Pinyon Script'),
    ]);
    expect(titles).toContainEqual({ language: 'en', text: 'Wedding', familyIds: ['Pinyon Script', 'Lora'] });
    expect(titles).toContainEqual({ language: 'de', text: 'Hochzeit', familyIds: ['Pinyon Script'] });
    expect(titles).toContainEqual({ language: 'uk', text: 'Весілля', familyIds: ['Lora'] });
  });
});

describe('seasons', () => {
  const onEverySeason = ['Great Vibes', 'Pacifico', 'Creepster', 'Schoolbell', 'Jua'].map((name) =>
    family(name),
  );

  it.each([
    ['lunar-new-year', '2027-01-07', '2027-02-20'],
    ['lunar-new-year', '2027-12-27', '2028-02-09'],
    ['ramadan', '2027-01-09', '2027-03-11'],
    ['ramadan', '2027-12-29', '2028-02-28'],
    ['easter', '2027-02-26', '2027-05-03'],
    ['easter', '2028-03-17', '2028-04-17'],
    ['diwali', '2029-10-06', '2029-11-07'],
    ['hanukkah', '2027-11-25', '2028-01-01'],
  ])('opens %s from %s to %s', (id, from, to) => {
    expect(planned(id, onEverySeason).shelf.activeDates).toContainEqual({ from, to });
  });

  it.each([
    ['halloween', '09-20', '11-01'],
    ['christmas', '11-15', '01-07'],
    ['valentines', '01-15', '02-14'],
    ['back-to-school', '08-01', '09-19'],
  ])('opens %s every year from %s to %s', (id, activeFrom, activeTo) => {
    expect(planned(id, onEverySeason).shelf).toMatchObject({ kind: 'seasonal', activeFrom, activeTo });
  });

  it.each([
    ['2027-02-01', 'en', 'US', 'valentines'],
    ['2027-02-01', 'zh-Hans', 'MY', 'lunar-new-year'],
    ['2027-02-01', 'ms', 'MY', 'ramadan'],
    ['2027-03-01', 'uk', 'UA', 'easter'],
    ['2027-10-20', 'en', 'US', 'halloween'],
    ['2027-10-20', 'en', 'IN', 'diwali'],
    ['2027-12-20', 'he', 'US', 'hanukkah'],
  ])('features on %s for %s in %s the %s shelf', (day, language, region, id) => {
    const shelves = planShelves(onEverySeason, TODAY).shelves.map(({ shelf }) => ({
      ...shelf,
      familyIds: range(4),
    }));
    const viewer = { now: new Date(`${day}T12:00`), languages: [language], region };
    expect(shelvesToShow(shelves, viewer).featured.id).toBe(id);
  });

  it('warns when under a year of a feast’s dates is left', () => {
    expect(planShelves([], new Date(2029, 1, 6)).warnings).toEqual([]);
    expect(planShelves([], new Date(2029, 1, 7)).warnings).toEqual([
      'The dates of the ramadan shelf end on 2030-02-06. Add more years to services/catalog/curation/shelves/ramadan.ts.',
    ]);
  });
});
