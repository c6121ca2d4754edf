import { postscriptNamesOf, type Release } from '../release';
import type { Acquired, RegistrarOutcome, Route } from '../route';

const REFUSED: RegistrarOutcome = { kind: 'refused' };

/** A job must reach an outcome whatever a route throws. */
async function orElse<T>(answerToError: T, call: () => T | Promise<T>): Promise<T> {
  try {
    return await call();
  } catch {
    return answerToError;
  }
}

export function acquire(
  { source }: Route,
  release: Release,
  signal: AbortSignal = new AbortController().signal,
  onProgress: (bytes: number) => void = () => undefined,
): Promise<Acquired> {
  return orElse<Acquired>({ kind: 'unreachable' }, () => source.acquire(release, signal, onProgress));
}

export function registerFonts(
  { registrar }: Route,
  paths: string[],
  release: Release,
  replaced?: Release,
): Promise<RegistrarOutcome> {
  return orElse(REFUSED, () => registrar.registerFonts(paths, release, replaced));
}

export function hasVersion({ registrar }: Route, release: Release): Promise<boolean> {
  return orElse(false, () => registrar.hasVersion?.(release) ?? false);
}

/** Undefined when the list cannot be read. */
export function readList({ registrar }: Route): Promise<Set<string> | undefined> {
  return orElse(undefined, async () => new Set(await registrar.listRegistered()));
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
  const outcome = await orElse(REFUSED, () => route.registrar.unregister(names));
  const someRemain = outcome.kind === 'ok' && (await listedNames(route, release))?.length;
  return someRemain ? REFUSED : outcome;
}
