import { shelfSchema } from '@letterloft/catalog';
import { getContrast } from 'color2k';
import { isMatch } from 'date-fns/isMatch';
import * as v from 'valibot';
import { en, type SectionId } from '../../curation/texts/en';
import { CatalogError } from '../catalog-error';
import { MEASURED_LANGUAGES } from '../measure/languages';
import type { Rule } from './rule';

/** WCAG's level AA for body text. */
const MIN_CONTRAST = 4.5;

const text = v.pipe(v.string(), v.nonEmpty());
const names = v.optional(v.array(text), []);
const rule = v.optional(v.custom<Rule>((input) => typeof input === 'function', 'A rule is a function'));

const palette = v.pipe(
  shelfSchema.entries.colors.entries.light,
  v.check(
    (colors) =>
      [colors.title, colors.text].every((ink) => getContrast(ink, colors.background) >= MIN_CONTRAST),
    `The title and the text need a contrast of ${MIN_CONTRAST} on the background`,
  ),
);

const dayLike = (format: string): v.GenericSchema<string> =>
  v.pipe(
    v.string(),
    v.check(
      // A day without a year is tried in a leap year.
      (day) => day.length === format.length && isMatch(`2000-${day}`.slice(-10), 'yyyy-MM-dd'),
      ({ input }) => `"${input}" is not a day written as ${format}`,
    ),
  );

const date = dayLike('YYYY-MM-DD');

const season = v.variant('kind', [
  v.strictObject({ kind: v.literal('yearly'), from: dayLike('MM-DD'), to: dayLike('MM-DD') }),
  v.strictObject({
    kind: v.literal('feast'),
    /** One entry a year: the feast's date, or its first and last where it has two. */
    dates: v.pipe(
      v.array(
        v.pipe(
          v.tupleWithRest([date], date),
          v.check(([first, ...later]) => later.every((day) => day > first), 'The earlier date comes first'),
        ),
      ),
      v.nonEmpty('A feast needs dates'),
    ),
    /** How long the feast goes on after its last date. */
    daysAfter: v.pipe(v.number(), v.integer(), v.minValue(0)),
  }),
]);

const section = v.strictObject({
  id: v.picklist(Object.keys(en.sections) as SectionId[], 'Add this section to curation/texts/en.ts'),
  /** Family names, best first. */
  picks: names,
  /** Admits more families behind the picks. */
  fill: rule,
  /** What the section promises of every member, picked or not. */
  requires: rule,
});

const firstRepeat = (items: string[]): string | undefined =>
  items.find((item, index) => items.indexOf(item) < index);

const definitionSchema = v.pipe(
  v.strictObject({
    season: v.optional(season),
    audience: v.optional(
      v.strictObject({
        languages: v.array(v.pipe(v.string(), v.regex(/^[a-z]{2,3}(?:-[A-Z][a-z]{3})?$/))),
        regions: v.array(v.pipe(v.string(), v.regex(/^[A-Z]{2}$/))),
      }),
      { languages: [], regions: [] },
    ),
    colors: v.strictObject({ light: palette, dark: palette }),
    /** Picks to set the shelf's title in, best first. */
    titleFonts: names,
    phrases: v.pipe(
      v.record(v.picklist(MEASURED_LANGUAGES, 'This is not a measured language'), text),
      v.check((phrases) => 'en' in phrases, 'The English phrase is missing'),
    ),
    sections: v.pipe(v.array(section), v.nonEmpty('A shelf needs a section')),
    /** Family names that a rule would admit and that do not belong. */
    exclude: names,
  }),
  v.rawCheck(({ dataset, addIssue }) => {
    if (!dataset.typed) return;
    const { sections, exclude, titleFonts } = dataset.value;
    const picks = sections.flatMap((each) => each.picks);
    const repeat = firstRepeat(sections.map(({ id }) => id)) ?? firstRepeat([...picks, ...exclude]);
    if (repeat) addIssue({ message: `"${repeat}" is listed twice` });
    const stranger = titleFonts.find((font) => !picks.includes(font));
    if (stranger) addIssue({ message: `The title font "${stranger}" is not one of the picks` });
  }),
);

export type ShelfDefinition = v.InferInput<typeof definitionSchema>;
export type CheckedDefinition = v.InferOutput<typeof definitionSchema>;

export function checkDefinition(id: string, definition: unknown): CheckedDefinition {
  const result = v.safeParse(definitionSchema, definition, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new CatalogError([definitionFile(id), v.getDotPath(issue), issue.message].filter(Boolean).join(': '));
}

export function definitionFile(id: string): string {
  return `services/catalog/curation/shelves/${id}.ts`;
}
