import type { Shelf } from '@letterloft/catalog';
import { SHELVES } from '../../curation/shelves';
import type { ShelfId } from '../../curation/texts/en';
import type { DescribedFamily } from '../described-family';
import { toLine } from '../line';
import { checkDefinition, type CheckedDefinition } from './definition';
import { toCandidate, type Candidate } from './rule';
import { feastWarnings, seasonFields } from './season';
import { stockShelf } from './stock';
import { textKeys } from './texts';
import { planTitles, type PlannedTitle } from './titles';

export interface PlannedShelf {
  shelf: Omit<Shelf, 'titleImages'>;
  titles: PlannedTitle[];
}

export interface ShelfPlan {
  /** Without the shelves, sections and phrases that have no family. */
  shelves: PlannedShelf[];
  missingPicks: { shelf: string; family: string }[];
  warnings: string[];
}

type ListedDefinition = CheckedDefinition & { id: ShelfId; order: number };

const idsOf = (families: readonly DescribedFamily[]): string[] => families.map(({ id }) => id);

function planShelf(definition: ListedDefinition, families: readonly Candidate[]): PlannedShelf {
  const { id, order, audience, colors } = definition;
  const members = stockShelf(definition, families);
  const sections = definition.sections.map((section) => ({
    id: section.id,
    ...textKeys('section', section.id),
    familyIds: idsOf(members.filter((member) => member.section === section)),
  }));
  const phrases = Object.entries(definition.phrases).filter(([language]) =>
    members.some(({ languages }) => languages.includes(language)),
  );
  return {
    shelf: {
      id,
      ...textKeys('shelf', id),
      ...seasonFields(definition.season),
      audience,
      order,
      colors,
      phrases: Object.fromEntries(phrases.map(([language, phrase]) => [language, toLine(phrase)])),
      familyIds: idsOf(members),
      sections: sections.filter(({ familyIds }) => familyIds.length > 0),
    },
    titles: planTitles(id, definition.titleFonts, members),
  };
}

/** Puts the published families on the curated shelves. Throws a CatalogError for a mistake in a definition. */
export function planShelves(families: readonly DescribedFamily[], today: Date): ShelfPlan {
  const ids = Object.keys(SHELVES) as ShelfId[];
  const definitions = ids.map((id, order) => ({ ...checkDefinition(id, SHELVES[id]), id, order }));
  const candidates = families.map(toCandidate);
  const planned = definitions.map((definition) => planShelf(definition, candidates));
  const published = new Set(families.map(({ name }) => name));
  return {
    shelves: planned.filter(({ shelf }) => shelf.familyIds.length > 0),
    missingPicks: definitions.flatMap(({ id, sections }) =>
      sections
        .flatMap(({ picks }) => picks)
        .filter((pick) => !published.has(pick))
        .map((family) => ({ shelf: id, family })),
    ),
    warnings: planned.flatMap(({ shelf }) => feastWarnings(shelf, today)),
  };
}
