import * as v from 'valibot';
import { artworkSchema, byteCount, relativeUrl } from './manifest';

/** What only one family's page and live text need. URLs are relative to the manifest. */
export const familyDetailsSchema = v.object({
  copyright: v.string(),
  /** First and last code point of each run of characters that every style draws, in order. */
  ranges: v.array(v.tuple([v.number(), v.number()])),
  /** Texts that the family can write, by language tag or script code. `default` is always there. */
  pangrams: v.objectWithRest({ default: v.string() }, v.string()),
  /** In ems, so that live text is evenly sized and leaves room for swashes. */
  metrics: v.object({
    letterHeight: v.pipe(v.number(), v.gtValue(0)),
    /** The font's own line box above and below the baseline, both positive. */
    ascent: v.number(),
    descent: v.number(),
    /** How far letters' ink reaches above the baseline, below it, and past either side. */
    inkAbove: v.number(),
    inkBelow: v.number(),
    inkBeside: v.number(),
  }),
  styles: v.array(
    v.object({
      styleId: v.string(),
      /** The style's name drawn in that style. */
      image: artworkSchema,
      /** A copy under a private internal name, which cannot clash with the installed font. */
      previewFontUrl: relativeUrl,
      previewFontBytes: byteCount,
    }),
  ),
  characterGrids: v.array(v.object({ script: v.string(), characters: v.string(), image: artworkSchema })),
});

/** The text of a family's details.json. */
export const familyDetailsFile = v.pipe(v.string(), v.parseJson(), familyDetailsSchema);

export type FamilyDetails = v.InferOutput<typeof familyDetailsSchema>;
export type FaceMetrics = FamilyDetails['metrics'];
