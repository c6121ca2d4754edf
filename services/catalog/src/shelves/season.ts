import type { Shelf } from '@letterloft/catalog';
import { add } from 'date-fns/add';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { Duration } from 'date-fns';
import { definitionFile, type CheckedDefinition } from './definition';

/** People make their cards and invitations ahead. */
const DAYS_BEFORE_FEAST = 30;

const dayAfter = (date: Date, duration: Duration): string => lightFormat(add(date, duration), 'yyyy-MM-dd');

export function seasonFields(
  season: CheckedDefinition['season'],
): Pick<Shelf, 'kind' | 'activeFrom' | 'activeTo' | 'activeDates'> {
  if (!season) return { kind: 'occasion', activeFrom: null, activeTo: null, activeDates: [] };
  if (season.kind === 'yearly') {
    return { kind: 'seasonal', activeFrom: season.from, activeTo: season.to, activeDates: [] };
  }
  const activeDates = season.dates.map(([first, ...later]) => ({
    from: dayAfter(parseISO(first), { days: -DAYS_BEFORE_FEAST }),
    to: dayAfter(parseISO(later.at(-1) ?? first), { days: season.daysAfter }),
  }));
  return { kind: 'seasonal', activeFrom: null, activeTo: null, activeDates };
}

export function feastWarnings({ id, activeDates }: Pick<Shelf, 'id' | 'activeDates'>, today: Date): string[] {
  const lastDay = activeDates
    .map(({ to }) => to)
    .sort()
    .at(-1);
  if (!lastDay || lastDay >= dayAfter(today, { years: 1 })) return [];
  return [`The dates of the ${id} shelf end on ${lastDay}. Add more years to ${definitionFile(id)}.`];
}
