import type { DescribedFamily } from '../described-family';

/** The Google Fonts tags that rules read, as a type so that a misspelt one does not compile. */
type Tag =
  | `/Expressive/${'Playful' | 'Vintage'}`
  | `/Purpose/${'Easy Reading' | 'Learn To Write'}`
  | `/Script/${'Formal' | 'Handwritten'}`
  | `/Seasonal/${'Christmas' | 'Diwali' | 'Halloween' | 'Hanukkah' | 'Lunar New Year' | "Valentine's Day"}`
  | `/Serif/${'Didone' | 'Fat Face' | 'Old Style Garalde'}`
  | `/Theme/${'Art Deco' | 'Blackletter' | 'Blobby' | 'Distressed' | 'Tuscan'}`;

export interface Candidate extends DescribedFamily {
  /** From 0 to 100; 0 for a tag that the family lacks. */
  tag: (name: Tag) => number;
}

export type Rule = (family: Candidate) => boolean;

export function toCandidate(family: DescribedFamily): Candidate {
  return { ...family, tag: (name) => family.tagScores[name] ?? 0 };
}
