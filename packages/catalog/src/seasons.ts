import { addYears } from 'date-fns/addYears';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { Shelf } from './manifest';

type Season = Pick<Shelf, 'activeFrom' | 'activeTo' | 'activeDates'>;

export interface ShelfViewer {
  now: Date;
  /** The user's languages, in order. */
  languages: readonly string[];
  /** An ISO 3166 code such as `IN`. */
  region: string | null | undefined;
}

const MIN_SHELF_FAMILIES = 4;
const LEAP_YEAR = 2000;

/** The start of the present window's last day, in the device's time zone. Undefined out of season. */
export function seasonEnd({ activeFrom, activeTo, activeDates }: Season, now: Date): Date | undefined {
  // Days are compared as text, so a clock change cannot move either end.
  const today = lightFormat(now, 'yyyy-MM-dd');
  const feast = activeDates.find(({ from, to }) => from <= today && today <= to);
  if (feast) return parseISO(feast.to);
  if (!activeFrom || !activeTo) return undefined;

  const monthDay = lightFormat(now, 'MM-dd');
  const hasOpened = activeFrom <= monthDay;
  const endsThisYear = monthDay <= activeTo;
  const isOpen = activeFrom <= activeTo ? hasOpened && endsThisYear : hasOpened || endsThisYear;
  if (!isOpen) return undefined;

  // Counting from a leap year turns 29 February into the 28th where there is none.
  const endYear = now.getFullYear() + (endsThisYear ? 0 : 1);
  return addYears(parseISO(`${LEAP_YEAR}-${activeTo}`), endYear - LEAP_YEAR);
}

/** False for an occasion shelf, which has no season. */
export function isInSeason(shelf: Season, now: Date): boolean {
  return seasonEnd(shelf, now) !== undefined;
}

/** Best is the user's earliest language, then their region, then a season that is for everyone. */
function audienceFit({ audience }: Shelf, { languages, region }: ShelfViewer): number {
  if (audience.languages.length === 0 && audience.regions.length === 0) return 0.5;
  const place = languages.findIndex((language) => audience.languages.includes(language));
  const languageFit = place < 0 ? 0 : languages.length - place;
  return 2 * languageFit + (region && audience.regions.includes(region) ? 1 : 0);
}

/** What Browse shows: the season that best fits the user, then the other seasons, then the occasions. */
export function shelvesToShow(
  shelves: readonly Shelf[],
  viewer: ShelfViewer,
): { featured: Shelf | undefined; rows: Shelf[] } {
  const stocked = shelves
    .filter((shelf) => shelf.familyIds.length >= MIN_SHELF_FAMILIES)
    .sort((a, b) => a.order - b.order);
  const [featured, ...otherSeasons] = stocked
    .filter((shelf) => shelf.kind === 'seasonal' && isInSeason(shelf, viewer.now))
    .sort((a, b) => audienceFit(b, viewer) - audienceFit(a, viewer) || a.order - b.order);
  return { featured, rows: [...otherSeasons, ...stocked.filter((shelf) => shelf.kind === 'occasion')] };
}
