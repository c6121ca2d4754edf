/** The value that `share` of the values lie below. Undefined when there are none. */
export function quantile(values: readonly number[], share: number): number | undefined {
  return values.toSorted((a, b) => a - b)[Math.round((values.length - 1) * share)];
}

export function median(values: readonly number[]): number | undefined {
  return quantile(values, 0.5);
}

/** At most `count` items, evenly spaced through the list. */
export function spread<T>(items: readonly T[], count: number): T[] {
  return items.filter((_, index) => (index * count) % items.length < count);
}
