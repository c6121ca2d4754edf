import * as v from 'valibot';

/** Raised only when a released app could no longer read the manifest. New fields do not raise it. */
export const MANIFEST_FORMAT = 1;

/** Ids and versions become folder names on the device, so they hold no dot or slash. */
const id = v.pipe(v.string(), v.regex(/^[a-z0-9][a-z0-9-]{0,99}$/i));

/** Plain path segments below the manifest: no scheme, host, query, escape or parent folder. */
export const relativeUrl = v.pipe(v.string(), v.maxLength(400), v.regex(/^(?:\w[\w.-]*\/)*\w[\w.-]*\/?$/));

/** Printable ASCII without the delimiters that the OpenType name table forbids, or a backslash. */
const postscriptName = v.pipe(v.string(), v.regex(/^(?!\.)(?:(?![[\](){}<>/%\\])[!-~]){1,127}$/));

const text = v.pipe(v.string(), v.nonEmpty());
const strings = v.array(v.string());
export const byteCount = v.pipe(v.number(), v.safeInteger(), v.minValue(1));
const color = v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/i));
const monthDay = v.pipe(v.string(), v.regex(/^(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/));
const isoDate = v.pipe(v.string(), v.isoDate());
const length = v.pipe(v.number(), v.minValue(1));

/** The measured height of a font's letters, in the units of every box. */
export const LETTER_HEIGHT_UNITS = 100;

/** An image's width, its height, and its baseline's distance from the top. */
const box = v.tuple([length, length, v.number()]);

export const artworkSchema = v.object({ url: relativeUrl, box });

/** A text that many families draw. Its id changes with its text and names each family's image of it. */
const lineSchema = v.object({ id, text });

export const fontStyleSchema = v.object({
  id,
  familyId: id,
  styleName: text,
  weight: v.pipe(v.number(), v.minValue(100), v.maxValue(900)),
  italic: v.boolean(),
  fileUrl: relativeUrl,
  fileBytes: byteCount,
  sha256: v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/)),
  postscriptName,
  /** Present where the Macintosh record differs; iOS reports that one. */
  macPostscriptName: v.optional(postscriptName),
});

export const familySchema = v.object({
  id,
  name: text,
  designer: v.string(),
  licenseId: v.string(),
  categories: strings,
  styleTags: strings,
  /** ISO 15924 codes. The first is the script that the family was made for. */
  scripts: strings,
  /** Those of the manifest's measuredLanguages that every style can write. */
  languages: strings,
  shelves: strings,
  popularity: v.number(),
  pairsWith: strings,
  similarTo: strings,
  styles: v.pipe(v.array(fontStyleSchema), v.nonEmpty()),
  totalBytes: byteCount,
  version: id,
  previewImageUrl: relativeUrl,
  previewBox: box,
  /** The folder, ending in a slash, of the family's details, licence file and line images. */
  assetsUrl: relativeUrl,
  imageFormat: v.picklist(['svg', 'webp']),
  /** The box of each line that this family has an image of, by line id. */
  lines: v.record(id, box),
  /** Former names, and names in the family's own script. */
  aliases: v.optional(strings),
  kanaOnly: v.optional(v.boolean()),
  colorFont: v.optional(v.boolean()),
});

const shelfColors = v.object({ background: color, title: color, text: color });

export const shelfSchema = v.object({
  id,
  titleKey: text,
  descriptionKey: text,
  kind: v.picklist(['occasion', 'seasonal']),
  activeFrom: v.nullable(monthDay),
  activeTo: v.nullable(monthDay),
  /** A moving feast's windows, both ends included. */
  activeDates: v.array(v.object({ from: isoDate, to: isoDate })),
  /** Where a season matters most, which chooses the featured one. */
  audience: v.object({ languages: strings, regions: strings }),
  order: v.number(),
  colors: v.object({ light: shelfColors, dark: shelfColors }),
  /** The title set in one of the shelf's fonts, for each interface language that one can write. */
  titleImages: v.record(v.string(), artworkSchema),
  /** The occasion's phrase, by language. */
  phrases: v.record(v.string(), lineSchema),
  /** Every family on the shelf, best first. */
  familyIds: strings,
  sections: v.array(v.object({ id, titleKey: text, descriptionKey: text, familyIds: strings })),
});

const licenseSchema = v.object({
  id: text,
  name: text,
  fullText: text,
  url: v.pipe(v.string(), v.startsWith('https://')),
});

export const manifestSchema = v.object({
  formatVersion: v.literal(MANIFEST_FORMAT),
  version: text,
  generatedAt: v.pipe(v.string(), v.isoTimestamp()),
  families: v.array(familySchema),
  shelves: v.array(shelfSchema),
  licenses: v.array(licenseSchema),
  measuredLanguages: strings,
  /** The line that shows off a writing system, by language tag or script code. */
  samples: v.record(v.string(), lineSchema),
  /** Shelf texts and script names (`script.Latn`), by interface language and then by key. */
  texts: v.record(v.string(), v.record(v.string(), v.string())),
  /** Free look-alikes of well-known fonts that the catalog cannot offer. */
  substitutes: v.array(v.object({ name: text, familyIds: strings })),
});

export type Box = v.InferOutput<typeof box>;
export type Artwork = v.InferOutput<typeof artworkSchema>;
export type Line = v.InferOutput<typeof lineSchema>;
export type FontStyle = v.InferOutput<typeof fontStyleSchema>;
export type Family = v.InferOutput<typeof familySchema>;
export type Shelf = v.InferOutput<typeof shelfSchema>;
export type ShelfSection = Shelf['sections'][number];
export type License = v.InferOutput<typeof licenseSchema>;
export type CatalogManifest = v.InferOutput<typeof manifestSchema>;
