import type { Family, FontStyle, StyleTag } from '@letterloft/catalog';

/** One static font file. */
export interface StaticStyle extends Pick<FontStyle, 'id' | 'styleName' | 'weight' | 'italic'> {
  bytes: Uint8Array;
}

/** Measured from the outlines of the upright style nearest Regular. */
export interface Shape {
  /** In ems. */
  xHeight: number;
  /** In ems. */
  capHeight: number;
  /** The height that the eye takes for the font's size, in ems. Previews are scaled to make it equal. */
  letterHeight: number;
  /** A letter's mean advance over the cap height. */
  width: number;
  /** The main stroke's thickness over the cap height. */
  weight: number;
  /** From 0 for an even stroke towards 1 for hairlines beside thick stems. */
  contrast: number;
  /** Degrees of forward lean. */
  slant: number;
  /** The width of T's foot over that of its stem: about 1 for a sans, over 1.5 with serifs. */
  serif: number;
  /** The share of the round letters' outline that is level or upright: about 0.2 for curves, 1 for pixels. */
  squareness: number;
  fixedPitch: boolean;
  /** 0 and O can be told apart, and so can 1, l and I. */
  distinctConfusables: boolean;
  /** Sequences such as `=>` and `!=` are redrawn by default. */
  codeLigatures: boolean;
}

export interface Measurements extends Pick<Family, 'scripts' | 'languages'> {
  kanaOnly: boolean;
  colorFont: boolean;
  shape: Shape;
}

/** What shelves and look-alikes know of a published family. */
export interface DescribedFamily
  extends Measurements, Pick<Family, 'id' | 'name' | 'categories' | 'popularity'> {
  styleTags: StyleTag[];
  /** Scores from 0 to 100 by Google Fonts tag, such as `/Script/Formal`. */
  tagScores: Record<string, number>;
  styles: Pick<FontStyle, 'weight' | 'italic'>[];
}
