import type { Family } from '@letterloft/catalog';
import { releaseOf } from '@letterloft/installer';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { sampleFamily } from '../../../packages/catalog/test/sample-manifest';
import { sha256Of } from '../../../packages/installer/test/fakes/sample-releases';

const { resolve } = createRequire(import.meta.url);

const STYLES = [
  { styleName: 'Regular', folder: '400Regular', weight: 400, italic: false },
  { styleName: 'Italic', folder: '400Regular_Italic', weight: 400, italic: true },
  { styleName: 'Bold', folder: '700Bold', weight: 700, italic: false },
];

/** The same font under another checksum, as a later version of it would have. */
function revised(font: Buffer) {
  const head = font.readUint32BE(font.indexOf('head') + 8);
  font.writeUint32BE((font.readUint32BE(head + 8) ^ 1) >>> 0, head + 8);
  return font;
}

/** A family as a catalog publishes it, with its files by URL. */
function realFamily(name: string, version: 'v1' | 'v2' = 'v1') {
  const id = name.toLowerCase().replaceAll(' ', '-');
  const compactName = name.replaceAll(' ', '');
  const assetsUrl = `${id}/${version}/`;
  const fromPackage = (path: string) => resolve(`@expo-google-fonts/${id}/${path}`);
  const files = new Map([
    [`${assetsUrl}license.txt`, new Uint8Array(readFileSync(fromPackage('LICENSE_FONT')))],
  ]);
  const fontPaths = STYLES.map(({ folder }) => fromPackage(`${folder}/${compactName}_${folder}.ttf`));

  const styles = STYLES.map(({ styleName, weight, italic }, index) => {
    const original = readFileSync(fontPaths[index]);
    const font = version === 'v1' ? original : revised(original);
    const postscriptName = `${compactName}-${styleName}`;
    const fileUrl = `${assetsUrl}${postscriptName}.ttf`;
    files.set(fileUrl, new Uint8Array(font));
    const sha256 = sha256Of(font);
    return {
      id: postscriptName,
      familyId: id,
      styleName,
      weight,
      italic,
      fileUrl,
      fileBytes: font.length,
      sha256,
      postscriptName,
    };
  });

  const totalBytes = styles.reduce((sum, style) => sum + style.fileBytes, 0);
  const family: Family = sampleFamily(id, { name, version, styles, assetsUrl, totalBytes });
  const names = styles.map((style) => style.postscriptName).sort();
  const fonts = styles.map((style) => files.get(style.fileUrl) as Uint8Array);
  return { family, release: releaseOf(family), files, fonts, fontPaths, names };
}

export type RealFamily = ReturnType<typeof realFamily>;

export const jost = realFamily('Jost');
export const newerJost = realFamily('Jost', 'v2');
export const spaceMono = realFamily('Space Mono');
