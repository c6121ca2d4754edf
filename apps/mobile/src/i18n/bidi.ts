/** Put first in a text, one of these sets its direction. */
export const DIRECTION_MARKS = { ltr: '\u200e', rtl: '\u200f' };

/** Unicode's first-strong isolate, inside which a font's name keeps its own direction. */
export const isolate = (text: string): string => `\u2068${text}\u2069`;
