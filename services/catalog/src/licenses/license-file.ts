import { basename } from 'node:path';
import { readText } from '../read-text';
import { OPEN_LICENSES, type OpenLicense } from './open-licenses';

export interface LicenseFile {
  fileName: string;
  text: string;
  /** Missing when the file does not hold the whole of an open licence. */
  open?: {
    license: OpenLicense;
    terms: string;
    /** The copyright lines above the terms. Only they can reserve a font name. */
    notice: string;
  };
}

/** OFL.txt, LICENSE, Licence.md, LICENSE_FONT, Lobster-OFL.txt, SIL Open Font License.txt and the like. */
export function isLicenseFileName(name: string): boolean {
  return (
    /licen[cs]e|copying|(?<![a-z])[ou]fl(?![a-z]|.faq)/i.test(name) &&
    !/\.(?!txt$|md$|markdown$)[a-z]\w*$/i.test(name)
  );
}

export function parseLicense(text: string): LicenseFile['open'] {
  for (const license of OPEN_LICENSES) {
    const match = license.terms.exec(text);
    if (!match) continue;
    const notice = text
      .slice(0, match.index)
      .replace(/This\s+Font\s+Software\s+is\s+licensed.*?(?:\n\s*\n|$)/is, '')
      .replace(/^\W*$|^#+ *licen[cs]e$/gim, '')
      .replace(/\s+/g, ' ');
    return { license, terms: match[0], notice: notice.trim() };
  }
  return undefined;
}

export async function readLicenseFile(path: string): Promise<LicenseFile> {
  const text = await readText(path);
  return { fileName: basename(path), text, open: parseLicense(text) };
}
