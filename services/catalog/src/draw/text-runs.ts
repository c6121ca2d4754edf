import bidiFactory from 'bidi-js';

/** Text that HarfBuzz can shape in one go: one direction and one script. */
export interface TextRun {
  text: string;
  rightToLeft: boolean;
}

const bidi = bidiFactory();

/** Our lines mix a script only with Latin. Spaces, figures and marks stay with the letters before them. */
const SAME_SCRIPT = /\P{L}*(?:\p{sc=Latin}[\p{sc=Latin}\P{L}]*|\P{sc=Latin}+)/gu;

/** The runs of a line, from left to right. */
export function textRuns(text: string): TextRun[] {
  const embedding = bidi.getEmbeddingLevels(text);
  const visualOrder = bidi.getReorderedIndices(text, embedding);
  const scriptStarts = Array.from(text.matchAll(SAME_SCRIPT), (match) => match.index);
  const starts = [...embedding.levels.keys()].filter(
    (index) => scriptStarts.includes(index) || embedding.levels[index] !== embedding.levels[index - 1],
  );
  return starts
    .map((start, index) => ({ start, end: starts[index + 1] }))
    .sort((a, b) => visualOrder.indexOf(a.start) - visualOrder.indexOf(b.start))
    .map(({ start, end }) => ({
      text: text.slice(start, end),
      rightToLeft: (embedding.levels[start] ?? 0) % 2 === 1,
    }));
}
