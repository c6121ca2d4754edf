import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createSearch, MAX_QUERY_LENGTH } from '..';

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

const tags = (...styleTags) => ({ styleTags });
const writes = (script, ...languages) => ({ scripts: [script, 'Latn'], languages: ['en', ...languages] });
const withBoldItalic = {
  styles: [
    { weight: 400, italic: false },
    { weight: 700, italic: true },
  ],
};

const FAMILIES = {
  'Open Sans': { ...tags('sans'), ...writes('Cyrl', 'ru', 'uk', 'he') },
  'Roboto Mono': tags('sans', 'mono', 'code'),
  Roboto: { ...tags('sans'), ...writes('Cyrl', 'ru', 'uk') },
  Montserrat: { ...tags('sans'), ...withBoldItalic, designer: 'Julieta Ulanovsky' },
  'Cairo Play': { ...tags('sans'), ...writes('Arab', 'ar') },
  'Playfair Display': { ...tags('serif', 'display'), designer: 'Claus Eggers Sørensen' },
  'Roboto Slab': tags('serif', 'slab'),
  Jost: { ...tags('sans'), ...writes('Cyrl', 'ru') },
  Mulish: { ...tags('sans'), aliases: ['Muli'] },
  'Source Sans 3': { ...tags('sans'), aliases: ['Source Sans Pro'] },
  'Source Code Pro': tags('sans', 'mono', 'code'),
  Fredoka: { ...tags('sans', 'rounded'), aliases: ['Fredoka One'] },
  'Dancing Script': { ...tags('script', 'handwriting'), designer: 'Pablo Impallari' },
  'Libre Baskerville': { ...tags('serif'), designer: 'Impallari Type' },
  Caveat: { ...tags('handwriting'), ...writes('Cyrl', 'ru', 'uk') },
  'Great Vibes': tags('script'),
  Monoton: tags('display', 'playful'),
  Playball: tags('script'),
  Clay: tags('display'),
  Play: tags('sans'),
  'Red Hat Display': tags('sans'),
  'Red Hat Text': tags('sans'),
  'Frank Ruhl Libre': { ...tags('serif'), ...writes('Hebr', 'he') },
  Vazirmatn: { ...tags('sans'), ...writes('Arab', 'ar', 'fa'), aliases: ['وزیرمتن'] },
  'Cherry Bomb One': { ...tags('display', 'cute'), ...writes('Jpan', 'ja'), kanaOnly: true },
  'Yusei Magic': { ...tags('handwriting', 'cute'), ...writes('Jpan', 'ja'), aliases: ['油性マジック'] },
  'Sawarabi Mincho': { ...tags('serif'), ...writes('Jpan', 'ja'), aliases: ['さわらび明朝'] },
  'ZCOOL KuaiLe': { ...tags('display', 'cute'), ...writes('Hans', 'zh-Hans'), aliases: ['站酷快乐体'] },
  Itim: { ...tags('handwriting', 'cute'), ...writes('Thai', 'th') },
  'Amatic SC': tags('display'),
  Creepster: tags('display', 'spooky'),
  'Special Elite': tags('typewriter'),
  'League Gothic': tags('sans'),
  UnifrakturMaguntia: tags('blackletter'),
  'La Belle Aurore': tags('display'),
  'Redacted Script': tags('symbols'),
  'Scripture Sans': tags('sans', 'playful'),
  Serifless: tags('sans'),
  Inconsolata: tags('mono', 'code'),
};

const { find, substitutedFont } = searchIn(FAMILIES, {
  shelves: {
    wedding: ['Great Vibes', 'Playfair Display'],
    halloween: ['Creepster', 'Amatic SC'],
    'mothers-day': ['Caveat'],
  },
  substitutes: {
    Helvetica: ['Roboto', 'Open Sans'],
    Futura: ['Jost', 'Montserrat'],
    'Times New Roman': ['Libre Baskerville'],
    'Comic Sans': ['Itim'],
    Caveat: ['Itim'],
    Papyrus: ['Left Out'],
  },
  texts: {
    en: { 'shelf.mothers-day': 'Mother’s Day', 'script.Thai': 'Thai' },
    es: { 'shelf.mothers-day': 'Día de la Madre', 'script.Thai': 'Tailandés' },
  },
});

const tagged = (tag) => Object.keys(FAMILIES).filter((name) => FAMILIES[name].styleTags.includes(tag));

describe('names', () => {
  it('ranks the exact name, prefixes, words and near misses in that order, each by popularity', () => {
    expect(find('play')).toEqual(['Play', 'Playfair Display', 'Playball', 'Cairo Play', 'Clay']);
  });

  it.each([
    'opensans',
    'OPEN  SANS',
    'open-sans',
    'ｏｐｅｎ　ｓａｎｓ',
    ' “Open\nSans” ',
    '\u200fopen_sans',
    'open sans font',
  ])('reads %j as Open Sans', (query) => expect(find(query)[0]).toBe('Open Sans'));

  it.each(['montserat', 'Mónserrat', 'monserat', 'montserat font', 'monste'])(
    'reads %j as Montserrat',
    (query) => expect(find(query)).toEqual(['Montserrat']),
  );

  it.each(['Montserrat', 'Open Sans', 'Dancing Script', 'La Belle Aurore'])(
    'forgives any one slip in %s',
    (name) => {
      for (let at = 0; at < name.length; at++) {
        const [before, letter, after] = [name.slice(0, at), name[at], name.slice(at + 1)];
        for (const rest of [
          after,
          `x${after}`,
          `x${letter}${after}`,
          after.charAt(0) + letter + after.slice(1),
        ]) {
          expect(find(before + rest)[0], before + rest).toBe(name);
        }
      }
    },
  );

  it.each([
    ['robto', 'roboto'],
    ['playfiar', 'playfair'],
    ['scirpt', 'script'],
    ['weding script', 'wedding script'],
    ['weddin gscript', 'wedding script'],
    ['rounded sns', 'rounded sans'],
    ['impalari', 'impallari'],
    ['рукопсиний', 'рукописний'],
    ['без засечик', 'без засечек'],
  ])('lists for %j all that it does for %j', (slip, meant) => {
    expect(find(meant)).not.toEqual([]);
    expect(find(slip)).toEqual(find(meant));
  });

  it.each([
    ['muli', 'Mulish'],
    ['Source Sans Pro', 'Source Sans 3'],
    ['Fredoka One', 'Fredoka'],
    ['さわらび明朝', 'Sawarabi Mincho'],
    ['サワラビフォント', 'Sawarabi Mincho'],
    ['油性まじっく', 'Yusei Magic'],
    ['油性ﾏｼﾞｯｸ', 'Yusei Magic'],
    ['快乐', 'ZCOOL KuaiLe'],
    ['خط وزيرمتن', 'Vazirmatn'],
    ['vibes great', 'Great Vibes'],
    ['maguntia', 'UnifrakturMaguntia'],
    ['la be', 'La Belle Aurore'],
    ['red hat text font', 'Red Hat Text'],
  ])('finds by %j the family %s', (query, name) => expect(find(query)[0]).toBe(name));

  it('prefers a present name to a former one', () => {
    const renamed = searchIn({ Fredoka: { aliases: ['Fredoka One'], languages: ['pl'] }, 'Fredoka One': {} });
    expect(renamed.find('fredoka one', ['pl'])).toEqual(['Fredoka One', 'Fredoka']);
  });

  it('finds designers', () => {
    expect(find('impallari')).toEqual(['Dancing Script', 'Libre Baskerville']);
    expect(find('Impallari Type')).toEqual(['Libre Baskerville']);
    expect(find('serif by impallari')).toEqual(['Libre Baskerville']);
    expect(find('claus sorensen')).toEqual(['Playfair Display']);
  });
});

describe('terms', () => {
  it.each([
    ['serif', 'serif'],
    ['script', 'script'],
    ['mono', 'mono'],
    ['display', 'display'],
    ['cursive', 'script'],
    ['monospace', 'mono'],
    ['sans-serif', 'sans'],
    ['typewriter font', 'typewriter'],
    ['free spooky fonts', 'spooky'],
    ['Schreibmaschinenschrift', 'typewriter'],
    ['serifenlose Schriftarten', 'sans'],
    ['police d’écriture manuscrite', 'handwriting'],
  ])('lists for %j the style %s and nothing else', (query, tag) => expect(find(query)).toEqual(tagged(tag)));

  it.each([
    ['rounded sans', ['Fredoka']],
    ['wedding script', ['Great Vibes']],
    ['hebrew serif', ['Frank Ruhl Libre']],
    ['japanese handwriting', ['Yusei Magic']],
    ['roboto slab', ['Roboto Slab']],
    ['roboto serif', ['Roboto Slab']],
    ['montserrat bold italic', ['Montserrat']],
    ['かわいい手書きフォント', ['Yusei Magic', 'Itim']],
    ['可爱的中文字体', ['ZCOOL KuaiLe']],
    ['ฟอนต์ลายมือน่ารักๆ', ['Itim', 'Yusei Magic']],
    ['hebrew blackletter', []],
    ['montserrat hebrew', []],
  ])('combines the words of %j', (query, names) => expect(find(query)).toEqual(names));

  it.each(['wedding', 'весілля', 'весільні шрифти', 'Hochzeitsschriftart', 'خطوط للزفاف', '청첩장폰트'])(
    'lists for %j the Wedding shelf in its own order',
    (query) => expect(find(query)).toEqual(['Great Vibes', 'Playfair Display']),
  );

  it('learns shelves and scripts from the manifest', () => {
    expect(find("mother's day fonts")).toEqual(['Caveat']);
    expect(find('dia de la madre')).toEqual(['Caveat']);
    expect(find('tailandés')).toEqual(['Itim']);
  });

  it("lets a new shelf's title override a synonym, but not a shelf named after a style", () => {
    const { find } = searchIn(
      { Chewy: tags('playful'), Caveat: tags('handwriting'), Lobster: {} },
      {
        shelves: { birthday: ['Lobster'], handwriting: ['Lobster'] },
        texts: { en: { 'shelf.birthday': 'Birthday' }, de: { 'shelf.handwriting': 'Handschrift' } },
      },
    );
    expect(find('birthday')).toEqual(['Lobster']);
    expect(find('Handschrift')).toEqual(['Caveat']);
  });

  it('goes by measured coverage for a language', () => {
    expect(find('ukrainian')).toEqual(['Open Sans', 'Roboto', 'Caveat']);
    expect(find('українська')).toEqual(find('ukrainian'));
    expect(find('cyrillic')).toContain('Jost');
    expect(find('persian')).toEqual(['Vazirmatn']);
    expect(find('japanese')).toEqual(['Yusei Magic', 'Sawarabi Mincho', 'Cherry Bomb One']);
  });

  it('lists names first for a word that is only loosely a style', () => {
    expect(find('gothic')).toEqual(['League Gothic', 'UnifrakturMaguntia']);
  });

  it('does not let a foreign term hide a half-typed name', () => {
    expect(searchIn({ Anton: tags('bold'), Damion: {} }).find('dam')).toEqual(['Damion', 'Anton']);
  });

  it.each([
    ['handw', 'handwriting'],
    ['rounded sa', 'rounded sans'],
    ['wedding fo', 'wedding'],
    ['roboto fon', 'roboto'],
    ['mothers d', 'mothers day'],
    ['pablo imp', 'pablo impallari'],
    ['руко', 'рукописный'],
    ['шриф', 'free fonts'],
    ['손글ㅆ', '손글씨'],
  ])('completes %j', (start, whole) => {
    expect(find(whole)).not.toEqual([]);
    expect(find(start)).toEqual(find(whole));
  });
});

describe('languages', () => {
  it("puts first the families that write the user's languages, in the order of those", () => {
    expect(find('handwriting', ['ja', 'uk'])).toEqual(['Yusei Magic', 'Caveat', 'Dancing Script', 'Itim']);
  });

  it('lifts a prefix over a slightly better prefix, but nothing over a better kind of match', () => {
    const { find } = searchIn({
      Sofia: {},
      'Sofia Sans': writes('Cyrl', 'uk'),
      'Old Sofia': writes('Cyrl', 'uk'),
    });
    expect(find('sofi', ['en'])).toEqual(['Sofia', 'Sofia Sans', 'Old Sofia']);
    expect(find('sofi', ['uk'])).toEqual(['Sofia Sans', 'Sofia', 'Old Sofia']);
    expect(find('sofia', ['uk'])).toEqual(['Sofia', 'Sofia Sans', 'Old Sofia']);
  });

  it('favours the language that the query is in', () => {
    expect(find('明朝')[0]).toBe('Sawarabi Mincho');
    expect(find('手書きフォント', ['uk']).slice(0, 2)).toEqual(['Yusei Magic', 'Caveat']);
    expect(find('рукописний шрифт')[0]).toBe('Caveat');
  });
});

describe('well-known fonts', () => {
  it.each([
    ['helvetica', 'Helvetica', ['Roboto', 'Open Sans']],
    ['fonts like Helvetica', 'Helvetica', ['Roboto', 'Open Sans']],
    ['helvetika', 'Helvetica', ['Roboto', 'Open Sans']],
    ['times', 'Times New Roman', ['Libre Baskerville']],
    ['comic san', 'Comic Sans', ['Itim']],
    ['Comic Sans MS', 'Comic Sans', ['Itim']],
    ['futura cyrillic', 'Futura', ['Jost']],
  ])('answers %j with look-alikes of %s', (query, font, names) => {
    expect(substitutedFont(query)).toBe(font);
    expect(find(query)).toEqual(names);
  });

  it('never stands in for a family that the catalog has', () => {
    expect(substitutedFont('caveat')).toBeUndefined();
    expect(find('caveat')).toEqual(['Caveat']);
  });

  it.each(['sans', 'comic', 'papyrus', ''])('names no font for %j', (query) =>
    expect(substitutedFont(query)).toBeUndefined(),
  );
});

describe('any input', () => {
  it.each(['(', '.*', '\\', '😀', '❤️', '', '   ', 'constructor', '__proto__', 'qzxqzx', 'bota'])(
    'finds nothing for %j',
    (query) => expect(find(query)).toEqual([]),
  );

  it('takes from 1 to 60 characters', () => {
    expect(find('j')).toEqual(['Jost']);
    expect(find('jost'.padEnd(MAX_QUERY_LENGTH, '.'))).toEqual(['Jost']);
    expect(find('jost'.padEnd(MAX_QUERY_LENGTH + 1, '.'))).toEqual([]);
  });

  it('never throws or lists a family twice', () => {
    const word = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 5 }),
      fc.constantFrom('ro', 'sans', 'font', '手書き', 'gothic', 'futura'),
    );
    fc.assert(
      fc.property(fc.array(word, { maxLength: 5 }), (words) => {
        const names = find(words.join(' '));
        expect(new Set(names).size).toBe(names.length);
      }),
      { numRuns: 500 },
    );
  });

  it('reads nothing of the manifest before the first query', () => {
    const read = [];
    createSearch(new Proxy({}, { get: (_, key) => read.push(key) }));
    expect(read).toEqual([]);
  });
});
