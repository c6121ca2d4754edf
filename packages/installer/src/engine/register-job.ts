import { handedToSettings, installFailed } from '../events';
import { atRest, onDevice, type Installation } from '../installation';
import { recordOf, steps } from '../reducer';
import { isWhole, postscriptNamesOf, styleNamed, type Release } from '../release';
import type { RegistrarOutcome, Route } from '../route';
import { about, reportFailure, reportSuccess, type Context } from './context';
import { reportUnacquired } from './download-job';
import { acquire, listedNames, readList, registerFonts, unregister } from './route-calls';
import { fallbackOf } from './staged-files';
import { hasArrived, nameOwners, takeStock } from './stock';

type Result = Exclude<RegistrarOutcome, { kind: 'ok' }> | { kind: 'ok'; names: string[] };

async function registerConfirmed(
  route: Route,
  paths: string[],
  release: Release,
  replaced?: Release,
): Promise<Result> {
  const outcome = await registerFonts(route, paths, release, replaced);
  if (outcome.kind !== 'ok') return outcome;
  const names = (await listedNames(route, release)) ?? postscriptNamesOf(release);
  return isWhole(release, names) ? { kind: 'ok', names } : { kind: 'refused' };
}

async function registerOrRollBack(route: Route, paths: string[], release: Release): Promise<Result> {
  const result = await registerConfirmed(route, paths, release);
  // Without permission nothing got in, and a blind removal would only ask for it again.
  if (result.kind !== 'ok')
    await unregister(route, release, result.kind === 'denied' ? [] : postscriptNamesOf(release));
  return result;
}

/** Takes the family off each route that cannot replace it in one step. */
async function clearFamily(context: Context, record: Installation): Promise<RegistrarOutcome> {
  let presumed = record.registeredPostscriptNames;
  for (const placement of record.previous ? [record.previous, record] : [record]) {
    const route = context.routeOf(placement);
    if (route.updates === 'inPlace') continue;
    const outcome = await unregister(route, placement.release, presumed);
    if (outcome.kind !== 'ok') return outcome;
    presumed = [];
  }
  return { kind: 'ok' };
}

/** Can be run again after a kill at any point. */
async function putOnDevice(context: Context, record: Installation, paths: string[]): Promise<Result> {
  const { release } = record;
  const route = context.routeOf(record);
  const cleared = await clearFamily(context, record);
  if (cleared.kind !== 'ok') return cleared;

  if (route.updates === 'inPlace') {
    const names = (await listedNames(route, release)) ?? [];
    if (await hasArrived(route, record, names)) return { kind: 'ok', names };
    return registerConfirmed(route, paths, release, onDevice(record)?.release);
  }

  const result = await registerOrRollBack(route, paths, release);
  const fallback = fallbackOf(route, record);
  if (result.kind !== 'ok' && fallback && !(await listedNames(route, release))?.length) {
    const old = await acquire(route, fallback);
    if (old.kind === 'ok') await registerOrRollBack(route, old.paths, fallback);
  }
  return result;
}

/** The record, after asking the system what is left of the family. */
async function recount(context: Context, record: Installation): Promise<Installation> {
  const current = (): Installation => recordOf(context.state(), record.familyId) ?? record;
  for (const route of new Set([record.previous ?? record, record].map(context.routeOf))) {
    const list = await readList(route);
    if (list) takeStock(context, route, current(), list);
  }
  return current();
}

async function report(context: Context, record: Installation, result: Result): Promise<void> {
  if (result.kind === 'ok') return reportSuccess(context, record, result.names);
  const hasFonts = onDevice(await recount(context, record)) !== undefined;
  switch (result.kind) {
    case 'waitingInSettings':
      return context.dispatch(handedToSettings({ ...about(record), to: 'install', until: result.until }));
    case 'builtIn':
      if (hasFonts) return reportFailure(context, record, 'refused');
      return context.dispatch(steps.foundBuiltIn(record.familyId));
    case 'conflict': {
      const conflictingStyle =
        styleNamed(record.release, result.postscriptName)?.styleName ?? result.postscriptName;
      return context.dispatch(installFailed({ ...about(record), errorCode: 'conflict', conflictingStyle }));
    }
    default:
      return reportFailure(context, record, result.kind === 'denied' ? 'permission' : result.kind);
  }
}

/**
 * Takes a downloaded family, or one whose registration a kill cut short, to its outcome.
 * Without `verifiedPaths`, its files are verified again first.
 */
export async function register(
  context: Context,
  record: Installation,
  verifiedPaths?: string[],
): Promise<void> {
  const { familyId, release } = record;
  const wasCutShort = record.state === 'registering';
  context.dispatch(steps.registrationStarted(familyId));

  const owners = nameOwners(context);
  const taken = postscriptNamesOf(release).find((name) => (owners.get(name) ?? familyId) !== familyId);
  if (taken) return report(context, record, { kind: 'conflict', postscriptName: taken });

  // Only a stored intent lets the next launch mend a registration that is cut short.
  if (!wasCutShort && !(await context.saved(familyId))) return reportFailure(context, record, 'storage');

  const acquired = verifiedPaths
    ? ({ kind: 'ok', paths: verifiedPaths } as const)
    : await acquire(context.routeOf(record), release);
  if (!context.state().foreground) return;
  if (acquired.kind === 'ok')
    return report(context, record, await putOnDevice(context, record, acquired.paths));

  if (wasCutShort && atRest(await recount(context, record))?.errorCode === 'incomplete') {
    await clearFamily(context, record);
    await recount(context, record);
  }
  reportUnacquired(context, record, acquired);
}
