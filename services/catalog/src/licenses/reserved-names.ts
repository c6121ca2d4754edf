import { squash, wordsOf } from '../words';

const DECLARATION = /(?<!\b(?:no|without)\s+)reserved\s+font\s+names?\b(?:\(s\))?[\s:]*(?:(?:is|are)\s+)?/gi;
const QUOTED = /["'“”‘’«»<*]+([^"'“”‘’«»<>*]+)["'“”‘’«»>*]+/g;
const QUOTED_LIST = new RegExp(`^(?:${QUOTED.source}(?:[\\s,&]|and\\b)*)+`);
const END_OF_UNQUOTED = /\.(?:\s|$)|[(;]|\bcopyright\b/i;

/** The names that a copyright notice declares to be Reserved Font Names. */
export function reservedNamesIn(notice: string): string[] {
  return [...notice.matchAll(DECLARATION)].flatMap((declaration) => {
    const rest = notice.slice(declaration.index + declaration[0].length);
    const quoted = QUOTED_LIST.exec(rest)?.[0];
    if (quoted) return [...quoted.matchAll(QUOTED)].map(([, name = '']) => name);
    return rest.split(END_OF_UNQUOTED, 1).flatMap((list) => list.trim().split(/,\s*|\s+and\s+/));
  });
}

/** A reserved name binds a family that shares a word with it: `Bitter Pro` binds Bitter, `Source` not Assistant. */
export function binds(reservedName: string, familyName: string): boolean {
  const familyWords = [...wordsOf(familyName), squash(familyName)];
  const reservedWords = [
    ...wordsOf(reservedName),
    ...wordsOf(reservedName.replace(/(?<=[a-z])(?=[A-Z])/g, ' ')),
  ];
  return reservedWords.some((word) => familyWords.includes(word));
}
