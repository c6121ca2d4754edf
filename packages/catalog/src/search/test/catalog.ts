import { createSearch } from '..';

const idOf = (name) => name.toLowerCase().replaceAll(' ', '-');

/** A search over families given as `{ name: fields }`, the most popular first. It answers with names. */
export function searchIn(fieldsByName, { shelves = {}, substitutes = {}, texts = {} } = {}) {
  const families = Object.entries(fieldsByName).map(([name, fields], place) => ({
    id: idOf(name),
    name,
    designer: '',
    styleTags: [],
    scripts: ['Latn'],
    languages: ['en'],
    shelves: Object.keys(shelves).filter((id) => shelves[id].includes(name)),
    popularity: 1000 - place,
    styles: [{ weight: 400, italic: false }],
    ...fields,
  }));
  const { search, substitutedFont } = createSearch({
    // Nothing may depend on the manifest's order.
    families: families.reverse(),
    shelves: Object.entries(shelves).map(([id, names]) => ({
      id,
      titleKey: `shelf.${id}`,
      familyIds: names.map(idOf),
    })),
    substitutes: Object.entries(substitutes).map(([name, names]) => ({ name, familyIds: names.map(idOf) })),
    measuredLanguages: ['en', 'pl', 'ru', 'uk', 'he', 'ar', 'fa', 'th', 'ja', 'ko', 'zh-Hans', 'zh-Hant'],
    texts,
  });
  const find = (query, languages = ['en']) => search(query, { languages }).map((family) => family.name);
  return { find, substitutedFont };
}
