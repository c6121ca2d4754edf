import type { License } from '@letterloft/catalog';
import { countBy, maxBy } from 'es-toolkit';
import type { LicenseFile } from './license-file';
import { OPEN_LICENSES } from './open-licenses';

/** Each licence once, in the spelling that most of its files have. Files differ in wrapping and typos. */
export function sharedLicenses(files: readonly LicenseFile[]): License[] {
  return OPEN_LICENSES.flatMap(({ id, name, url }) => {
    const texts = files.flatMap(({ open }) => (open?.license.id === id ? [open.terms] : []));
    const commonest = maxBy(Object.entries(countBy(texts, (text) => text)), ([, count]) => count);
    return commonest ? [{ id, name, fullText: commonest[0], url }] : [];
  });
}
