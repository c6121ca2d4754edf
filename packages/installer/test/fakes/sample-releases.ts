import { createHash } from 'node:crypto';
import type { Release } from '../../src';

export const FILE_BYTES = 100;

export const sha256Of = (bytes: Uint8Array): string => createHash('sha256').update(bytes).digest('hex');

/** Every sample file holds its own address, so no two are alike. */
export const contentOf = (fileUrl: string): Uint8Array<ArrayBuffer> =>
  new TextEncoder().encode(''.padEnd(FILE_BYTES, fileUrl));

/** As in some real fonts, Regular has one name in its Windows record and another in its Macintosh one. */
export function sampleRelease(familyId: string, version = 'v1', styleNames = ['Regular', 'Bold']): Release {
  const name = familyId.charAt(0).toUpperCase() + familyId.slice(1);
  const styles = styleNames.map((styleName) => {
    const id = `${familyId}-${styleName.toLowerCase()}`;
    const fileUrl = `fonts/${version}/${id}.ttf`;
    const fullName = `${name}-${styleName}`;
    return {
      id,
      familyId,
      styleName,
      weight: styleName === 'Bold' ? 700 : 400,
      italic: styleName === 'Italic',
      fileUrl,
      fileBytes: FILE_BYTES,
      sha256: sha256Of(contentOf(fileUrl)),
      ...(styleName === 'Regular'
        ? { postscriptName: name, macPostscriptName: fullName }
        : { postscriptName: fullName }),
    };
  });
  const licenseUrl = `families/${familyId}/license.txt`;
  return { familyId, name, version, styles, totalBytes: styles.length * FILE_BYTES, licenseUrl };
}
