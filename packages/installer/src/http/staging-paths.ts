import type { FontStyle } from '@letterloft/catalog';
import type { Release } from '../release';

export const STAGING_FOLDER = 'downloads';

/** Ids and versions hold no dot, so no two releases share a folder. */
export function releaseFolder({ familyId, version }: Release): string {
  return `${STAGING_FOLDER}/${familyId}.${version}`;
}

export function stylePath(release: Release, style: FontStyle): string {
  return `${releaseFolder(release)}/${style.id}.${/\.otf$/i.test(style.fileUrl) ? 'otf' : 'ttf'}`;
}
