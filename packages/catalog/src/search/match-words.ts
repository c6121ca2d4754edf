import type { Family } from '../manifest';
import { fits, passingAll, type Test } from './match-terms';
import { isTerm, keyOf, onlyDescribes, type Part } from './read-query';
import type { SearchIndex } from './search-index';

/** Shorter words of a credit are initials and particles. */
const MIN_DESIGNER_LENGTH = 3;

interface WordMatches {
  /** Every part starts a word of the name. */
  named: Family[];
  /** Some parts describe the family instead. */
  namedAndDescribed: Family[];
  /** Some parts are words of the designer's name. */
  credited: Family[];
}

/** "Bold" alone asks for a heavy design, but "lato bold" for one of a family's weights. */
function fitsBesideName(index: SearchIndex, { terms: [term] }: Part): Test {
  if (!term) return () => false;
  const test = fits(index, term);
  if (term.id !== 'bold') return test;
  return (family) => test(family) || family.styles.some((style) => style.weight >= 600);
}

export function matchWords(index: SearchIndex, parts: Part[]): WordMatches {
  const { families, nameWords, designerWords } = index;
  const mayBeDesigner = keyOf(parts).length >= MIN_DESIGNER_LENGTH && !parts.every(isTerm);
  const readings = parts.map((part) => {
    const holders = new Set(nameWords.getAll(nameWords.startingWith(part.text)));
    const credits = mayBeDesigner ? designerWords.get(part.text) : [];
    const describes = fitsBesideName(index, part);
    const names: Test = (family) => holders.has(family);
    const namesOrDescribes: Test = (family) => names(family) || describes(family);
    const orCredits: Test = (family) => credits.includes(family.designer) || namesOrDescribes(family);
    return { part, holders, credits, names, namesOrDescribes, orCredits };
  });
  // One part has to be in the name, or the query would be a description.
  const nameWord =
    readings.find(({ part }) => !isTerm(part)) ?? readings.find(({ part }) => !onlyDescribes(part));
  const candidates = Array.from(nameWord?.holders ?? []);
  const namesDesigner = readings.some(({ part, credits }) => !isTerm(part) && credits.length > 0);
  return {
    named: passingAll(candidates, readings, (reading) => reading.names),
    namedAndDescribed: passingAll(candidates, readings, (reading) => reading.namesOrDescribes),
    credited: namesDesigner ? passingAll(families, readings, (reading) => reading.orCredits) : [],
  };
}
