import { handedToSettings, installFailed } from '../events';
import { isPartlyOnDevice, onDevice, placementsOf, type Installation } from '../installation';
import { steps } from '../reducer';
import { postscriptNamesOf, styleNamed } from '../release';
import type { Acquired } from '../route';
import type { Context } from './context';
import { clearFamily, putOnDevice, type Registration } from './put-on-device';
import { about, reportFailure, reportSuccess, reportUnacquired } from './reports';
import { acquire, listedNames, readList } from './route-calls';
import { hasArrived, nameOwners, takeStock } from './stock';

/** The record, after asking the system what is left of the family. */
async function recount(context: Context, record: Installation): Promise<Installation> {
  const current = (): Installation => context.record(record.familyId) ?? record;
  for (const route of new Set(placementsOf(record).map(context.routeOf))) {
    const list = await readList(route);
    if (list) takeStock(context, route, current(), list);
  }
  return current();
}

async function conclude(context: Context, record: Installation, result: Registration): Promise<void> {
  if (result.kind === 'ok') return reportSuccess(context, record, result.names);
  const hasFonts = onDevice(await recount(context, record)) !== undefined;
  switch (result.kind) {
    case 'waitingInSettings':
      return context.dispatch(handedToSettings({ ...about(record), to: 'install', until: result.until }));
    case 'builtIn':
      if (hasFonts) return reportFailure(context, record, 'refused');
      return context.dispatch(steps.foundBuiltIn(record.familyId));
    case 'conflict': {
      const { postscriptName } = result;
      const conflictingStyle = styleNamed(record.release, postscriptName)?.styleName ?? postscriptName;
      return context.dispatch(installFailed({ ...about(record), errorCode: 'conflict', conflictingStyle }));
    }
    default:
      return reportFailure(context, record, result.kind === 'denied' ? 'permission' : result.kind);
  }
}

async function undoHalfFamily(context: Context, record: Installation): Promise<void> {
  if (!isPartlyOnDevice(await recount(context, record))) return;
  await clearFamily(context, record);
  await recount(context, record);
}

/**
 * Takes a downloaded family, or one whose registration a kill cut short, to its outcome.
 * Without `paths`, its files are verified again first.
 */
export async function register(context: Context, record: Installation, paths?: string[]): Promise<void> {
  const { familyId, release } = record;
  const route = context.routeOf(record);
  const wasCutShort = record.state === 'registering';
  context.dispatch(steps.registrationStarted(familyId));

  const owners = nameOwners(context);
  const taken = postscriptNamesOf(release).find((name) => (owners.get(name) ?? familyId) !== familyId);
  if (taken) return conclude(context, record, { kind: 'conflict', postscriptName: taken });

  const names = (await listedNames(route, release)) ?? [];
  if (await hasArrived(route, record, names)) return reportSuccess(context, record, names);

  // Only a stored intent lets the next launch mend a registration that is cut short.
  if (!wasCutShort && !(await context.saved(familyId))) return reportFailure(context, record, 'storage');

  const acquired: Acquired = paths ? { kind: 'ok', paths } : await acquire(route, release);
  if (!context.state().foreground) return;
  if (acquired.kind === 'ok')
    return conclude(context, record, await putOnDevice(context, record, acquired.paths));
  if (wasCutShort) await undoHalfFamily(context, record);
  reportUnacquired(context, record, acquired);
}
