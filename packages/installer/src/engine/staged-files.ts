import {
  isBeforeRegistration,
  mayArriveFromSettings,
  onDevice,
  type Installation,
  type Placement,
} from '../installation';
import type { Release } from '../release';
import type { Route } from '../route';
import type { Context } from './context';

/** The version that a failed Update puts back. */
export function fallbackOf(route: Route, { previous, version }: Installation): Release | undefined {
  const isUpdate = previous?.route === route.id && previous.release.version !== version;
  return isUpdate && route.updates === 'withFallback' ? previous.release : undefined;
}

function needsOwnFiles(record: Installation): boolean {
  return (
    isBeforeRegistration(record) ||
    record.state === 'registering' ||
    mayArriveFromSettings(record) ||
    // So that Retry carries on from the same byte.
    record.errorCode === 'network'
  );
}

/** The releases whose files the records still need. Every other staged file is stray. */
export function neededFiles(context: Context): Placement[] {
  return Object.values(context.state().records).flatMap((record) => {
    const installed = onDevice(record);
    const kept = installed && context.routeOf(installed).updates === 'withFallback' ? [installed] : [];
    return needsOwnFiles(record) ? [...kept, record] : kept;
  });
}

export function placementKey({ route, release }: Placement): string {
  return `${route}/${release.familyId}/${release.version}`;
}
