import type { StyleTag } from '../../style-tags';

// prettier-ignore
type Occasion =
  | 'calligraphy' | 'wedding' | 'posters' | 'halloween' | 'christmas' | 'valentines' | 'lunar-new-year'
  | 'ramadan' | 'easter' | 'back-to-school' | 'diwali' | 'hanukkah';

/**
 * What people type in one language. Each value is a list of words and phrases, with commas between them
 * and no other punctuation. A final `*` stands for an ending of up to three letters.
 */
export interface Vocabulary {
  /** Words that narrow nothing, such as "font" and "for". */
  filler: string;
  styles: Record<StyleTag | 'italic' | 'thin', string>;
  /** By shelf id. Every shelf is also found by its title in the manifest. */
  shelves: Record<Occasion, string> & { coding?: string };
  /** By language tag, with `zh` for Chinese in either script. */
  languages: Record<string, string>;
  /** By ISO 15924 code: the forms that the manifest's script names lack. */
  scripts?: Record<string, string>;
}
