import type { CheckedDefinition } from './definition';
import { capSuperfamilies, interleave, sortByMerit } from './order';
import type { Candidate } from './rule';

type Section = CheckedDefinition['sections'][number];

export interface Member extends Candidate {
  section: Section;
}

/** The section that picks a family, else the first whose rule admits it. */
function sectionOf(family: Candidate, { sections, exclude }: CheckedDefinition): Section | undefined {
  const open = sections.filter(({ requires }) => !requires || requires(family));
  const picking = open.find(({ picks }) => picks.includes(family.name));
  if (picking) return picking;
  // Barcodes and redaction bars measure like very bold or very narrow letters.
  if (exclude.includes(family.name) || family.styleTags.includes('symbols')) return undefined;
  return open.find(({ fill }) => fill?.(family));
}

/** A shelf's families in order: the picks, mixed to show every section early, and then the rest by merit. */
export function stockShelf(definition: CheckedDefinition, families: readonly Candidate[]): Member[] {
  const members = families.flatMap((family) => {
    const section = sectionOf(family, definition);
    return section ? [{ ...family, section }] : [];
  });
  const picked = definition.sections.map(({ picks }) =>
    picks.flatMap((pick) => members.filter(({ name }) => name === pick)),
  );
  return capSuperfamilies([...new Set([...interleave(picked), ...sortByMerit(members)])]);
}
