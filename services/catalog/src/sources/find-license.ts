import { join } from 'node:path';
import { sortBy } from 'es-toolkit';
import { isLicenseFileName, readLicenseFile, type LicenseFile } from '../licenses/license-file';
import { OPEN_LICENSES } from '../licenses/open-licenses';
import { squash } from '../words';
import type { Folder } from './folder';

/** The licence file in `folder` that is most surely the family's. One that cannot be read counts as absent. */
export async function findLicense(
  folder: Folder,
  family: string,
  fontNotice = '',
): Promise<LicenseFile | undefined> {
  const reads = await Promise.allSettled(
    folder.files.filter(isLicenseFileName).map((name) => readLicenseFile(join(folder.path, name))),
  );
  const files = reads.flatMap((read) => (read.status === 'fulfilled' ? [read.value] : []));
  return sortBy(files, [
    ({ open }) => !open,
    ({ open }) => !open?.license.mention.test(fontNotice),
    (file) => !namesFamily(file, family),
    ({ open }) => OPEN_LICENSES.findIndex((license) => license === open?.license),
  ])[0];
}

export function namesFamily({ fileName, open }: LicenseFile, family: string): boolean {
  return squash(`${fileName} ${open?.notice ?? ''}`).includes(squash(family) || family);
}
