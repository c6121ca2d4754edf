import { dirname, parse } from 'node:path';
import { groupBy, maxBy } from 'es-toolkit';
import pMap from 'p-map';
import type { LicenseFile } from '../licenses/license-file';
import { squash } from '../words';
import { findLicense, namesFamily } from './find-license';
import { fontFilesIn, type Folder } from './folder';
import { readFontFiles, type FontFile } from './font-file';
import { unreadableFamily, type SourceFamily } from './source-family';

/** Beside a family's TTF or OTF files these are only copies. Alone, they get a line in the report. */
const OTHER_FORMATS = /\.(woff2?|[ot]tc)$/i;

/** The nearest licence at or above the fonts, unless it is plainly a neighbour's. */
async function licenseAbove(folder: Folder | undefined, font: FontFile): Promise<LicenseFile | undefined> {
  if (!folder) return undefined;
  const file = await findLicense(folder, font.familyName, font.licenseNotice);
  if (!file) return licenseAbove(folder.parent, font);
  const contradicted = font.licenseNotice && file.open?.license.mention.test(font.licenseNotice) === false;
  return contradicted && !namesFamily(file, font.familyName) ? undefined : file;
}

/** Groups the fonts of a source's ordinary folders by the family name in each file, wherever they lie. */
export async function readPlainFolders(folders: readonly Folder[]): Promise<SourceFamily[]> {
  const contents = await Promise.all(
    folders.map(async (folder) => {
      const paths = [...fontFilesIn(folder), ...fontFilesIn(folder, OTHER_FORMATS)];
      return { folder, ...(await readFontFiles(paths)) };
    }),
  );
  const placed = contents.flatMap(({ folder, fonts }) => fonts.map((font) => ({ folder, font })));
  const groups = Object.entries(groupBy(placed, ({ font }) => font.familyName));

  const families = await pMap(
    groups,
    async ([name, members]): Promise<SourceFamily> => {
      let license: LicenseFile | undefined;
      for (const { folder, font } of members) license ??= await licenseAbove(folder, font);
      const fonts = members.map(({ font }) => font);
      return { name, folder: members[0]?.folder.label ?? '', fonts, license, metadata: {}, unreadable: [] };
    },
    { concurrency: 16 },
  );

  // A damaged file cannot say whose it is, so its name must: a family is published whole or not at all.
  for (const { folder, unreadable } of contents) {
    for (const file of unreadable) {
      const stem = parse(file.path).name;
      const namesakes = families.filter(
        ({ name, fonts }) =>
          squash(stem.replace(/[-_[].*/, '')) === squash(name) ||
          (squash(stem).startsWith(squash(name)) && fonts.some(({ path }) => dirname(path) === folder.path)),
      );
      const owner = maxBy(namesakes, ({ name }) => name.length);
      if (!owner) families.push(unreadableFamily(stem.replace(/(?<=.)[-_[].*/, ''), folder, file));
      else if (!OTHER_FORMATS.test(file.path)) owner.unreadable.push(file);
    }
  }
  return families;
}
