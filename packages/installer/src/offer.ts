import { onDevice, type Installation, type Placement } from './installation';
import type { Release } from './release';
import type { Route } from './route';

/** A family that no route offers falls to the last, where its install is refused. */
export function firstOffer(routes: readonly Route[], latest: Release): Placement {
  for (const route of routes) {
    const release = route.offer(latest);
    if (release) return { route: route.id, release };
  }
  return { route: routes.at(-1)?.id ?? 'system', release: latest };
}

/**
 * What Install, Retry or Update would install now, if anything.
 *
 * Versions are hashes with no order, but each route's offer only moves forward. So a family stays on the
 * route that installed it, and is never taken back to an older version that another route carries.
 */
export function offerFor(
  record: Installation | undefined,
  latest: Release,
  routes: readonly Route[],
): Placement | undefined {
  const ownRoute = routes.filter(({ id }) => id === onDevice(record)?.route);
  if (!record || record.state === 'failed') return firstOffer([...ownRoute, ...routes], latest);
  if (record.state !== 'installed') return undefined;
  const release = ownRoute[0]?.offer(latest);
  return release && release.version !== record.version ? { route: record.route, release } : undefined;
}
