import { removalSucceeded } from '../events';
import { isPartlyOnDevice, mayArriveFromSettings, onDevice, type Installation } from '../installation';
import { steps } from '../reducer';
import { postscriptNamesOf, type Release } from '../release';
import type { Route } from '../route';
import type { Context } from './context';
import { about, reportFailure, reportFonts, reportSuccess } from './reports';
import { namesIn, readList, unregister } from './route-calls';
import { hasArrived, nameOwners, takeStock, versionsOn } from './stock';

// The user can act during every await, so each step reads the records afresh.
function recordsOn(context: Context, route: Route): Installation[] {
  return context.records().filter((record) => versionsOn(route, record).length > 0);
}

/** Tries again to remove the part of a failed install that the system would not let go at the time. */
async function finishRollbacks(context: Context, route: Route): Promise<void> {
  for (const record of recordsOn(context, route)) {
    const isFailedInstall =
      record.state === 'failed' && record.errorCode !== 'incomplete' && !record.previous;
    if (isFailedInstall && isPartlyOnDevice(record)) await unregister(route, record.release, []);
  }
}

async function noticeArrivals(context: Context, route: Route, list: Set<string>): Promise<void> {
  for (const record of recordsOn(context, route)) {
    if (record.route !== route.id || !mayArriveFromSettings(record)) continue;
    const names = namesIn(list, record.release);
    const arrived = await hasArrived(route, record, names);
    if (arrived && context.record(record.familyId) === record) reportSuccess(context, record, names);
  }
}

/** Which version such fonts are cannot be known, so they count as the one on offer. */
function adoptUnrecorded(context: Context, route: Route, list: Set<string>): void {
  const unclaimed = new Set(list);
  const claim = (release: Release): void =>
    postscriptNamesOf(release).forEach((name) => unclaimed.delete(name));
  for (const record of recordsOn(context, route)) versionsOn(route, record).forEach(claim);
  if (unclaimed.size === 0) return;

  for (const latest of context.catalogReleases()) {
    const release = route.offer(latest) ?? latest;
    const names = namesIn(unclaimed, release);
    const record = context.record(release.familyId);
    const isVacant = !record || (record.state === 'failed' && !onDevice(record));
    if (names.length === 0 || !isVacant) continue;
    reportFonts(context, { route: route.id, release }, names);
    claim(release);
  }
}

function endWaiting(context: Context, record: Installation): void {
  const { waiting } = record;
  if (waiting?.to === 'remove' && record.registeredPostscriptNames.length === 0) {
    return context.dispatch(removalSucceeded(about(record)));
  }
  if (!waiting || context.now().getTime() < waiting.until) return;
  if (waiting.to === 'install') reportFailure(context, record, 'expired');
  else context.dispatch(steps.removalLapsed(record.familyId));
}

/** Makes the records agree with a route's list. When the list cannot be read, no record is dropped. */
export async function reconcile(context: Context, route: Route): Promise<void> {
  await finishRollbacks(context, route);
  const list = await readList(route);
  if (list) {
    await noticeArrivals(context, route, list);
    const owners = nameOwners(context);
    for (const record of recordsOn(context, route)) {
      // What a cut-short registration left is for its own job to judge.
      if (record.state !== 'registering') takeStock(context, route, record, list, owners);
    }
    adoptUnrecorded(context, route, list);
  }
  for (const record of recordsOn(context, route)) if (record.route === route.id) endWaiting(context, record);
}
