import { licenseFileUrl, type Family } from '@letterloft/catalog';

/** One version of a family: all that an install needs, so a catalog refresh cannot change it midway. */
export interface Release extends Pick<Family, 'name' | 'version' | 'styles' | 'totalBytes'> {
  familyId: string;
  licenseUrl: string;
}

export function releaseOf(family: Family): Release {
  const { id: familyId, name, version, styles, totalBytes } = family;
  return { familyId, name, version, styles, totalBytes, licenseUrl: licenseFileUrl(family) };
}
