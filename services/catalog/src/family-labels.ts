export interface FamilyLabel {
  /** Scores from 0 to 100 by Google Fonts tag, such as `/Script/Formal`. */
  tags: Record<string, number>;
  /** From 0 to 100; higher is more popular. */
  popularity: number;
  designer?: string;
}

/** By family name. A label fills in what the family's sources do not say. */
export type FamilyLabels = Record<string, FamilyLabel>;
