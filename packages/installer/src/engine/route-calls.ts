import { postscriptNamesOf, type Release } from '../release';
import type { Acquired, RegistrarOutcome, Route } from '../route';

// The engine's calls to a route, each with an answer in place of an error.

const refused = (): RegistrarOutcome => ({ kind: 'refused' });

export function acquire(
  route: Route,
  release: Release,
  signal: AbortSignal = new AbortController().signal,
  onProgress: (bytes: number) => void = () => undefined,
): Promise<Acquired> {
  return route.source.acquire(release, signal, onProgress).catch(() => ({ kind: 'unreachable' }));
}

export function registerFonts(
  route: Route,
  paths: string[],
  release: Release,
  replaced?: Release,
): Promise<RegistrarOutcome> {
  return route.registrar.registerFonts(paths, release, replaced).catch(refused);
}

/** Undefined when the list cannot be read. */
export function readList(route: Route): Promise<Set<string> | undefined> {
  return route.registrar.listRegistered().then(
    (names) => new Set(names),
    () => undefined,
  );
}

export function namesIn(list: Set<string>, release: Release): string[] {
  return postscriptNamesOf(release).filter((name) => list.has(name));
}

export async function listedNames(route: Route, release: Release): Promise<string[] | undefined> {
  const list = await readList(route);
  return list && namesIn(list, release);
}

/** Removes whatever is listed of a release, or the `presumed` names when the list cannot be read. */
export async function unregister(
  route: Route,
  release: Release,
  presumed: string[],
): Promise<RegistrarOutcome> {
  const names = (await listedNames(route, release)) ?? presumed;
  if (names.length === 0) return { kind: 'ok' };
  const outcome = await route.registrar.unregister(names).catch(refused);
  if (outcome.kind !== 'ok') return outcome;
  return (await listedNames(route, release))?.length ? refused() : outcome;
}
