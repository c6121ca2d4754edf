import { join } from 'node:path';
import * as v from 'valibot';
import { readText } from '../read-text';
import { findLicense } from './find-license';
import { fontFilesIn, listFolder, type Folder } from './folder';
import { readFontFiles } from './font-file';
import { unreadableMetadata, type SourceFamily } from './source-family';

const METADATA = 'metadata.json';

const metadataSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ family: v.string(), category: v.string() }),
);

export function isExpoPackage({ files }: Folder): boolean {
  return files.includes(METADATA) && (files.includes('useFonts.js') || files.includes('LICENSE_FONT'));
}

/** Reads an `@expo-google-fonts` package, which holds the static files that Google Fonts serves. */
export async function readExpoPackage(folder: Folder): Promise<SourceFamily> {
  const metadata = v.safeParse(metadataSchema, await readText(join(folder.path, METADATA)));
  if (!metadata.success) return unreadableMetadata(folder, METADATA, metadata.issues[0].message);

  const { family, category } = metadata.output;
  const styleFolders = await Promise.all(
    folder.subfolders.map((name) => listFolder(join(folder.path, name))),
  );
  // LICENSE covers the package's code, not the fonts.
  const files = folder.files.filter((name) => name !== 'LICENSE');
  return {
    name: family,
    folder: folder.label,
    ...(await readFontFiles([...styleFolders, folder].flatMap((each) => fontFilesIn(each)))),
    license: await findLicense({ ...folder, files }, family),
    metadata: { categories: [category] },
  };
}
