import { handedToSettings, removalRefused, removalSucceeded } from '../events';
import type { Installation } from '../installation';
import type { Context } from './context';
import { about, reportFonts } from './reports';
import { listedNames, unregister } from './route-calls';

export async function remove(context: Context, record: Installation): Promise<void> {
  const route = context.routeOf(record);
  const outcome = await unregister(route, record.release, record.registeredPostscriptNames);
  if (outcome.kind === 'ok') return context.dispatch(removalSucceeded(about(record)));
  if (outcome.kind === 'waitingInSettings') {
    return context.dispatch(handedToSettings({ ...about(record), to: 'remove', until: outcome.until }));
  }
  const remaining = await listedNames(route, record.release);
  if (remaining) reportFonts(context, record, remaining);
  context.dispatch((remaining?.length === 0 ? removalSucceeded : removalRefused)(about(record)));
}
