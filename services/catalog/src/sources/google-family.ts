import { basename, join } from 'node:path';
import { partition, uniq } from 'es-toolkit';
import * as v from 'valibot';
import { readText } from '../read-text';
import { slug } from '../words';
import { findLicense } from './find-license';
import { fontFilesIn, listFolder, type Folder } from './folder';
import { readFontFiles, type FontFile } from './font-file';
import { unreadableFamily, unreadableMetadata, type SourceFamily } from './source-family';
import { parseTextProto } from './text-proto';

export const GOOGLE_METADATA = 'METADATA.pb';

const text = v.pipe(
  v.tuple([v.string()]),
  v.transform(([value]) => value.trim()),
);
const classes = v.optional(v.array(v.pipe(v.string(), v.transform(slug))), []);

const metadataSchema = v.object({
  name: text,
  designer: v.optional(text),
  display_name: v.optional(text),
  primary_script: v.optional(text),
  category: classes,
  stroke: classes,
  classifications: classes,
  fonts: v.array(v.object({ filename: text })),
  registry_default_overrides: v.optional(v.array(v.object({ key: text, value: text })), []),
});

/** A `static/` folder is not listed in the metadata, and may also hold other widths and other families. */
async function publisherStaticsIn(folder: Folder, family: string): Promise<FontFile[]> {
  if (!folder.subfolders.includes('static')) return [];
  const { fonts } = await readFontFiles(fontFilesIn(await listFolder(join(folder.path, 'static'), folder)));
  return fonts.filter((font) => font.familyName === family);
}

/** Reads one family's folder of the google/fonts repository. */
export async function readGoogleFamily(folder: Folder): Promise<SourceFamily> {
  if (!folder.files.includes(GOOGLE_METADATA)) {
    return unreadableFamily(basename(folder.path), folder, {
      reason: `It has no ${GOOGLE_METADATA}, so Google Fonts has not released it.`,
      remedy: `Add a ${GOOGLE_METADATA}, or give the folder as a source of its own.`,
    });
  }
  let listed: v.InferOutput<typeof metadataSchema>;
  try {
    listed = v.parse(metadataSchema, parseTextProto(await readText(join(folder.path, GOOGLE_METADATA))));
  } catch (error) {
    return unreadableMetadata(folder, GOOGLE_METADATA, error);
  }

  const fileNames = uniq(listed.fonts.map((font) => font.filename));
  const [present, missing] = partition(fileNames, (name) => folder.files.includes(name));
  const { fonts, unreadable } = await readFontFiles(present.map((name) => join(folder.path, name)));
  const absence = {
    reason: `${GOOGLE_METADATA} lists font files that are missing: ${missing.join(', ')}.`,
    remedy: 'Fetch the whole folder again.',
  };
  const isVariable = fonts.some((font) => font.designSpace);
  return {
    name: listed.name,
    folder: folder.label,
    fonts: isVariable ? [...fonts, ...(await publisherStaticsIn(folder, listed.name))] : fonts,
    license: await findLicense(folder, listed.name),
    unreadable: missing.length > 0 ? [absence] : unreadable,
    metadata: {
      designer: listed.designer,
      displayName: listed.display_name,
      primaryScript: listed.primary_script,
      categories: listed.category,
      classifications: [...listed.stroke, ...listed.classifications],
      axisOverrides: Object.fromEntries(
        listed.registry_default_overrides.map(({ key, value }) => [key, parseFloat(value)]),
      ),
    },
  };
}
