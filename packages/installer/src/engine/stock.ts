import { onDevice, placementsOf, type Installation } from '../installation';
import { isWhole, type Release } from '../release';
import type { Route } from '../route';
import type { Context } from './context';
import { reportFonts } from './reports';
import { hasVersion, namesIn } from './route-calls';

export function versionsOn(route: Route, record: Installation): Release[] {
  return placementsOf(record)
    .filter((placement) => placement.route === route.id)
    .map(({ release }) => release);
}

/** Each registered name's family. Two can share names when one has left the catalog and come back renamed. */
export function nameOwners(context: Context): Map<string, string> {
  return new Map(
    context
      .records()
      .flatMap(({ familyId, registeredPostscriptNames }) =>
        registeredPostscriptNames.map((name) => [name, familyId] as const),
      ),
  );
}

/** Brings the record's names into line with a route's list. */
export function takeStock(
  context: Context,
  route: Route,
  record: Installation,
  list: Set<string>,
  owners = nameOwners(context),
): void {
  const held = onDevice(record);
  if (held && held.route !== route.id) return;
  const isOwn = (name: string): boolean => (owners.get(name) ?? record.familyId) === record.familyId;
  const [found] = versionsOn(route, record)
    .map((release) => ({ release, names: namesIn(list, release).filter(isOwn) }))
    .sort((a, b) => b.names.length - a.names.length);
  if (found && found.names.join(' ') !== record.registeredPostscriptNames.join(' ')) {
    reportFonts(context, { route: route.id, release: found.release }, found.names);
  }
}

/** Whether the listed `names` are the record's release, whole, and not the version before it. */
export async function hasArrived(route: Route, record: Installation, names: string[]): Promise<boolean> {
  if (!isWhole(record.release, names)) return false;
  if (!record.previous || record.previous.release.version === record.version) return true;
  return hasVersion(route, record.release);
}
