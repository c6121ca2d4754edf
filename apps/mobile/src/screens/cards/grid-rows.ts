import type { Family } from '@letterloft/catalog';

export interface GridGroup {
  heading?: { title: string; description: string };
  families: Family[];
}

/** A heading with no families, or one line of cards. */
export interface GridRow extends GridGroup {
  key: string;
}

export function inRows<Item>(items: readonly Item[], columns: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / columns) }, (_, row) =>
    items.slice(row * columns, (row + 1) * columns),
  );
}

/** The first `most` rows of a grid. */
export function gridRows(groups: readonly GridGroup[], columns: number, most: number): GridRow[] {
  return groups
    .filter((group) => group.families.length > 0)
    .flatMap(({ heading, families }) => [
      ...(heading ? [{ key: `heading ${heading.title}`, heading, families: [] }] : []),
      ...inRows(families.slice(0, most * columns), columns).map((cards) => ({
        key: cards.map(({ id }) => id).join(),
        families: cards,
      })),
    ])
    .slice(0, most);
}
