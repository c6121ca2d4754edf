import { symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { runChecks } from '../src/checks/run-checks';
import { readTables, withoutTables, writeTables } from '../src/fonts/sfnt';
import { planFamilies } from '../src/plan/plan-families';
import { readSources } from '../src/sources/read-sources';
import { folderOf, googleFamily, type Files } from './built-catalog';
import { ofl, packageFolder, packageFont, packageLicense, staticFont, variableFont } from './derived-fonts';

const LICENSE = ofl('Copyright 2020 The Alder Project Authors');
const alder = { 'Alder-Regular.ttf': staticFont('Alder'), 'OFL.txt': LICENSE };
const variableAlder = variableFont(staticFont('Alder'), { wght: [400, 400, 700] });

function withZeroedOutlines(font: Buffer) {
  readTables(font).get('glyf')?.fill(0, 1000, 2000);
  return font;
}

async function plan(...sources: (Files | string)[]) {
  const folders = sources.map((source) => (typeof source === 'string' ? source : folderOf(source)));
  const { passed, failed } = runChecks(planFamilies(await readSources(folders, folderOf()), {}));
  return {
    passed,
    styles: Object.fromEntries(passed.map(({ id, styles }) => [id, styles.map((style) => style.styleName)])),
    reasons: Object.fromEntries(failed.map(({ family, reason }) => [family, reason])),
  };
}

test('finds a family in any letter case, among stray files and second copies', async () => {
  const { styles, reasons } = await plan({
    'fonts/ttf/ALDER-BOLD.TTF': staticFont('Alder', 'Bold'),
    'fonts/ttf/alder (1).ttf': staticFont('Alder'),
    'fonts/otf/Alder-Regular.Otf': staticFont('Alder'),
    'fonts/web/Alder-Regular.woff2': 'wOF2',
    'fonts/ttf/._Alder-Regular.ttf': 'resource fork',
    '__MACOSX/Alder-Regular.ttf': 'resource fork',
    'OFL-FAQ.txt': 'Questions',
    'specimen.pdf': '%PDF',
    'ofl.TXT': LICENSE,
  });
  expect(styles).toEqual({ alder: ['Regular', 'Bold'] });
  expect(reasons).toEqual({});
});

test.each([
  ['OFL.txt', `\ufeff${LICENSE.replace(/\r?\n/g, '\r\n')}`],
  ['LICENSE', LICENSE],
  ['LICENSE.md', `# License\n\n${LICENSE.replace(/^([A-Z &]+)$/gm, '## $1').replace(/^-+$/gm, '')}`],
])('reads a licence called %s', async (name, text) => {
  const { passed } = await plan({ 'Alder-Regular.ttf': staticFont('Alder'), [name]: text });
  expect(passed).toMatchObject([
    {
      copyright: 'Copyright 2020 The Alder Project Authors',
      license: { open: { license: { id: 'OFL-1.1' } } },
    },
  ]);
});

test('tells apart several families in one folder, each with its own licence and notice', async () => {
  const { passed } = await plan({
    ...alder,
    'b.ttf': staticFont('Birch'),
    's.ttf': packageFont('schoolbell'),
    'LICENSE.txt': packageLicense('schoolbell'),
  });
  expect(passed.map(({ name, license, copyright }) => [name, license?.fileName, copyright])).toEqual([
    ['Alder', 'OFL.txt', 'Copyright 2020 The Alder Project Authors'],
    ['Birch', 'OFL.txt', 'Copyright 2020 The Birch Authors'],
    ['Schoolbell', 'LICENSE.txt', expect.stringContaining('Font Diner')],
  ]);
});

test("does not publish a bought font under its neighbour's licence", async () => {
  const bought = staticFont('Costly', 'Regular', { licenseNotice: 'For use on five computers.' });
  const { styles, reasons } = await plan({ ...alder, 'Costly.ttf': bought });
  expect(Object.keys(styles)).toEqual(['alder']);
  expect(reasons.Costly).toMatch(/no licence file/);
});

test.each<[string, Files, RegExp]>([
  ['a licence cut short', { 'OFL.txt': LICENSE.slice(0, 900) }, /OFL.txt does not hold the whole/],
  [
    'a download cut short',
    { 'Alder-Bold.ttf': staticFont('Alder', 'Bold').subarray(0, 9000) },
    /Alder-Bold.ttf .* cut short/,
  ],
  [
    'overwritten outlines',
    { 'Alder-Bold.ttf': withZeroedOutlines(staticFont('Alder', 'Bold')) },
    /glyf table is damaged/,
  ],
  ['a page saved as a font', { 'Alder-Bold.ttf': '<html>' }, /not a TrueType or OpenType font/],
  [
    'a path for a name',
    { 'b.ttf': staticFont('Alder', 'Bold', { postscriptName: '../Alder' }) },
    /"..\/Alder"/,
  ],
  [
    'two fonts of one style',
    { 'b.ttf': staticFont('Alder', 'Regular', { postscriptName: 'AlderAlt' }) },
    /both call their style Regular/,
  ],
  [
    'one PostScript name twice',
    { 'b.ttf': staticFont('Alder', 'Bold', { postscriptName: 'Alder-Regular' }) },
    /another of its styles/,
  ],
])('leaves out a whole family with %s, and only that one', async (_, files, reason) => {
  const birch = { 'birch/Birch.ttf': staticFont('Birch'), 'birch/OFL.txt': LICENSE };
  const { styles, reasons } = await plan({ ...alder, ...files, ...birch });
  expect(Object.keys(styles)).toEqual(['birch']);
  expect(reasons).toEqual({ Alder: expect.stringMatching(reason) });
});

test('says so when a family comes only as web fonts', async () => {
  expect((await plan({ 'Birch-Bold.woff2': 'wOF2' })).reasons.Birch).toMatch(/WOFF2 web font/);
});

test('says so when a family comes only as a variable OTF', async () => {
  const tables = withoutTables(readTables(variableAlder), ['glyf', 'loca', 'gvar']).set(
    'CFF2',
    Buffer.alloc(8),
  );
  expect((await plan({ 'Alder.otf': writeTables(tables), 'OFL.txt': LICENSE })).reasons.Alder).toMatch(
    /variable OTF/,
  );
});

test('does not call a variable family by its default weight', async () => {
  const font = variableFont(staticFont('Alder Light'), { wght: [300, 300, 400] });
  expect((await plan({ 'Alder.ttf': font, 'OFL.txt': LICENSE })).styles).toEqual({
    alder: ['Light', 'Regular'],
  });
});

test('publishes a reserved name from the static folder alone', async () => {
  const { styles } = await plan({
    'Alder-VariableFont_wght.ttf': variableAlder,
    'static/Alder-Bold.ttf': staticFont('Alder', 'Bold'),
    'OFL.txt': ofl('Copyright 2020 Some Foundry, with Reserved Font Name "Alder".'),
  });
  expect(styles).toEqual({ alder: ['Bold'] });
});

test('keeps a family whole when another source has only some of its static files', async () => {
  const google = googleFamily('alder', 'Alder', { 'Alder[wght].ttf': variableAlder, 'OFL.txt': LICENSE });
  const { passed } = await plan(alder, google);
  expect(passed[0]?.metadata.designer).toBe('Alder Studio');
  expect(passed[0]?.styles.map((style) => !style.instance)).toEqual([true, false, false, false]);
});

test('takes a sound copy over a damaged one', async () => {
  expect((await plan({ ...alder, 'Alder-Bold.ttf': '' }, alder)).styles).toEqual({ alder: ['Regular'] });
});

test('gives a family named in another script the id of its PostScript name', async () => {
  const font = staticFont('明朝 2', 'Regular', { postscriptName: 'Mincho2-Regular' });
  expect((await plan({ 'm.ttf': font, 'OFL.txt': LICENSE })).passed).toMatchObject([
    { id: 'mincho2', name: '明朝 2' },
  ]);
});

test('reads font packages singly and through a folder of links, even one that loops', async () => {
  const scope = folderOf();
  symlinkSync(packageFolder('ubuntu-mono'), join(scope, 'ubuntu-mono'));
  symlinkSync(scope, join(scope, 'loop'));
  const { passed } = await plan(scope, packageFolder('great-vibes'));
  expect(
    passed.map(({ id, metadata, styles, license }) => [
      id,
      metadata.categories,
      styles.length,
      license?.open?.license.id,
    ]),
  ).toEqual([
    ['great-vibes', ['handwriting'], 1, 'OFL-1.1'],
    ['ubuntu-mono', ['monospace'], 4, 'UFL-1.0'],
  ]);
});
