import { afterEach, describe, expect, it, vi } from 'vitest';
import { isInSeason, seasonEnd, shelvesToShow } from './seasons';

const shelf = (id, fields) => ({
  id,
  kind: 'seasonal',
  order: 0,
  activeFrom: null,
  activeTo: null,
  activeDates: [],
  audience: { languages: [], regions: [] },
  familyIds: ['a', 'b', 'c', 'd'],
  ...fields,
});

const wedding = shelf('wedding', { kind: 'occasion', order: 2 });
const handwriting = shelf('handwriting', { kind: 'occasion', order: 1 });
const halloween = shelf('halloween', { activeFrom: '09-20', activeTo: '11-01' });
const christmas = shelf('christmas', { order: 9, activeFrom: '11-15', activeTo: '01-07' });
const hanukkah = shelf('hanukkah', {
  order: 8,
  activeDates: [
    { from: '2027-11-25', to: '2028-01-01' },
    { from: '2028-11-13', to: '2028-12-20' },
  ],
  audience: { languages: ['he'], regions: ['IL'] },
});

const noon = (day) => new Date(`${day}T12:00`);

afterEach(() => vi.unstubAllEnvs());

describe('a season', () => {
  // The sign of an Etc zone is the reverse of its offset.
  const wholeHourZones = Array.from({ length: 27 }, (_, index) => index - 12).map((hours) => [
    `Etc/GMT${hours > 0 ? '-' : '+'}${Math.abs(hours)}`,
    hours,
  ]);

  it.each([...wholeHourZones, ['Asia/Kathmandu', 5.75]])(
    'comes and goes at midnight in %s',
    (zone, hours) => {
      vi.stubEnv('TZ', zone);
      const aroundMidnight = (season, day) =>
        [-1, 0].map((ms) => isInSeason(season, new Date(Date.parse(day) - hours * 3_600_000 + ms)));

      for (const [season, firstDay, dayAfter] of [
        [halloween, '2027-09-20', '2027-11-02'],
        [christmas, '2027-11-15', '2028-01-08'],
        [hanukkah, '2027-11-25', '2028-01-02'],
        [hanukkah, '2028-11-13', '2028-12-21'],
      ]) {
        expect(aroundMidnight(season, firstDay)).toEqual([false, true]);
        expect(aroundMidnight(season, dayAfter)).toEqual([true, false]);
      }
    },
  );

  it('opens on a day whose midnight the clocks skip', () => {
    vi.stubEnv('TZ', 'America/Santiago');
    const spring = shelf('spring', { activeFrom: '09-08', activeTo: '09-08' });
    expect(isInSeason(spring, new Date('2024-09-08T03:59:59Z'))).toBe(false);
    expect(seasonEnd(spring, new Date('2024-09-08T04:00:00Z'))?.getDate()).toBe(8);
  });

  it('wraps the new year and ends in the right one', () => {
    for (const day of ['2027-11-15', '2027-12-31', '2028-01-01', '2028-01-07']) {
      expect(seasonEnd(christmas, noon(day))).toEqual(new Date(2028, 0, 7));
    }
    expect(seasonEnd(hanukkah, noon('2027-12-31'))).toEqual(new Date(2028, 0, 1));
    expect(seasonEnd(christmas, noon('2028-06-01'))).toBeUndefined();
  });

  it('may end or begin on 29 February in any year', () => {
    const winter = shelf('winter', { activeFrom: '12-01', activeTo: '02-29' });
    expect(seasonEnd(winter, noon('2028-02-29'))).toEqual(new Date(2028, 1, 29));
    expect(seasonEnd(winter, noon('2028-12-01'))).toEqual(new Date(2029, 1, 28));
    expect(isInSeason(winter, noon('2029-03-01'))).toBe(false);

    const spring = shelf('spring', { activeFrom: '02-29', activeTo: '05-31' });
    const days = ['2028-02-28', '2028-02-29', '2029-02-28', '2029-03-01'];
    expect(days.map((day) => isInSeason(spring, noon(day)))).toEqual([false, true, false, true]);
    expect(isInSeason(christmas, noon('2028-02-29'))).toBe(false);
  });

  it('does not return once a moving feast has run out of dates', () => {
    expect(isInSeason(hanukkah, noon('2029-12-05'))).toBe(false);
  });
});

describe('shelvesToShow', () => {
  const all = [wedding, christmas, hanukkah, halloween, handwriting];

  function shown(shelves, day, languages = ['en'], region = 'US') {
    const { featured, rows } = shelvesToShow(shelves, { now: noon(day), languages, region });
    return [featured, ...rows].map((entry) => entry?.id);
  }

  it('shows only the occasions, in order, when nothing is in season', () => {
    expect(shown(all, '2027-06-01')).toEqual([undefined, 'handwriting', 'wedding']);
  });

  it('features Halloween on 20 October and leaves Christmas out', () => {
    expect(shown(all, '2027-10-20')).toEqual(['halloween', 'handwriting', 'wedding']);
  });

  it('puts the other seasons ahead of the occasions', () => {
    expect(shown(all, '2027-12-10')).toEqual(['christmas', 'hanukkah', 'handwriting', 'wedding']);
  });

  it.each([
    [['en'], null, 'christmas'],
    [['en'], 'IL', 'hanukkah'],
    [['he'], 'US', 'hanukkah'],
    [['ar'], 'IL', 'ramadan'],
    [['ar', 'he'], 'IL', 'ramadan'],
    [['fr', 'he', 'ar'], 'EG', 'hanukkah'],
  ])('features for %j in %s the %s shelf', (languages, region, expected) => {
    const ramadan = { ...hanukkah, id: 'ramadan', audience: { languages: ['ar'], regions: ['EG'] } };
    expect(shown([...all, ramadan], '2027-12-10', languages, region)[0]).toBe(expected);
  });

  it('hides a shelf of fewer than four families', () => {
    const thinned = [halloween, wedding].map((entry) => ({ ...entry, familyIds: ['a', 'b', 'c'] }));
    expect(shown([...thinned, handwriting], '2027-10-20')).toEqual([undefined, 'handwriting']);
  });
});
