import type { Route } from '@letterloft/installer';
import type { CarriedFamily, FontRegistrarModule } from '../../../modules/font-registrar';
import { createPackRegistrar } from './pack-registrar';
import { createPackSource } from './pack-source';

/** iOS, in one tap. iOS registers only fonts that were submitted with the app, so this offers those. */
export function createPackRoute(native: FontRegistrarModule): Route {
  const families: CarriedFamily[] = JSON.parse(native.carriedFamilies() ?? '[]');
  const carried = new Map(families.map((family) => [family.release.familyId, family]));
  return {
    id: 'pack',
    updates: 'withoutFallback',
    offer: ({ familyId }) => carried.get(familyId)?.release,
    source: createPackSource(native, ({ familyId }) => carried.get(familyId)?.tag),
    registrar: createPackRegistrar(native),
  };
}
