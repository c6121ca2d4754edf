import { onDevice, placementsOf, type Installation } from '../installation';
import { isWhole, postscriptNamesOf, type Release } from '../release';
import type { RegistrarOutcome, Route } from '../route';
import type { Context } from './context';
import { acquire, listedNames, registerFonts, unregister } from './route-calls';
import { fallbackOf } from './staged-files';

export type Registration = Exclude<RegistrarOutcome, { kind: 'ok' }> | { kind: 'ok'; names: string[] };

async function registerAndConfirm(
  route: Route,
  paths: string[],
  release: Release,
  replaced?: Release,
): Promise<Registration> {
  const outcome = await registerFonts(route, paths, release, replaced);
  if (outcome.kind !== 'ok') return outcome;
  const names = (await listedNames(route, release)) ?? postscriptNamesOf(release);
  return isWhole(release, names) ? { kind: 'ok', names } : { kind: 'refused' };
}

async function registerOrRollBack(route: Route, paths: string[], release: Release): Promise<Registration> {
  const result = await registerAndConfirm(route, paths, release);
  // Without permission nothing got in, and a blind removal would only ask for it again.
  const presumed = result.kind === 'denied' ? [] : postscriptNamesOf(release);
  if (result.kind !== 'ok') await unregister(route, release, presumed);
  return result;
}

/** Takes the family off each route that cannot replace it in one step. */
export async function clearFamily(context: Context, record: Installation): Promise<RegistrarOutcome> {
  const mayHaveFonts = record.state === 'registering' || onDevice(record) !== undefined;
  for (const placement of placementsOf(record)) {
    const route = context.routeOf(placement);
    if (route.updates === 'inPlace') continue;
    const outcome = await unregister(
      route,
      placement.release,
      mayHaveFonts ? postscriptNamesOf(placement.release) : [],
    );
    if (outcome.kind !== 'ok') return outcome;
  }
  return { kind: 'ok' };
}

/** Leaves the whole release, the version before it, or nothing. Can be run again after a kill at any point. */
export async function putOnDevice(
  context: Context,
  record: Installation,
  paths: string[],
): Promise<Registration> {
  const { release } = record;
  const route = context.routeOf(record);
  const cleared = await clearFamily(context, record);
  if (cleared.kind !== 'ok') return cleared;
  if (route.updates === 'inPlace')
    return registerAndConfirm(route, paths, release, onDevice(record)?.release);

  const result = await registerOrRollBack(route, paths, release);
  const fallback = fallbackOf(route, record);
  // Never beside fonts that would not roll back, which would mix two versions.
  if (result.kind !== 'ok' && fallback && !(await listedNames(route, release))?.length) {
    const old = await acquire(route, fallback);
    if (old.kind === 'ok') await registerOrRollBack(route, old.paths, fallback);
  }
  return result;
}
