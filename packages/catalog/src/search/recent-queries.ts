import { wordsOf } from './fold';

const MAX_RECENT_QUERIES = 10;

/** Newest first. A query replaces its other spellings, and one with nothing to search for is not kept. */
export function rememberQuery(recent: readonly string[], query: string): string[] {
  const key = wordsOf(query).join('');
  if (!key) return [...recent];
  const others = recent.filter((earlier) => wordsOf(earlier).join('') !== key);
  return [query.trim().replace(/\s+/g, ' '), ...others].slice(0, MAX_RECENT_QUERIES);
}
