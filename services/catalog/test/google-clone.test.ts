import { licenseFileUrl, lineImageUrl, parseManifest } from '@letterloft/catalog';
import { beforeAll, describe, expect, test } from 'vitest';
import { buildCatalog, summarize, type BuildReport } from '../src';
import { readTables } from '../src/fonts/sfnt';
import { sha256 } from '../src/hash';
import { folderOf, googleFamily, openCatalog, openFont } from './built-catalog';
import {
  ofl,
  packageFont,
  packageLicense,
  SHIFT_AT_MAXIMUM,
  staticFont,
  variableFont,
} from './derived-fonts';

const license = { 'OFL.txt': ofl('Copyright 2020 Some Foundry') };
const fourWeights = (font: Buffer) => variableFont(font, { wght: [400, 400, 700] });
const thinMontserrat = packageFont('montserrat', '100Thin');
const publishersBold = staticFont('Wix Madefor Text', 'Bold');

const clone = {
  ...googleFamily('ofl/montserrat', 'Montserrat', {
    'Montserrat[wght].ttf': variableFont(thinMontserrat, { wght: [100, 100, 900] }),
    'Montserrat-Italic[wght].ttf': variableFont(packageFont('montserrat', '100Thin_Italic'), {
      wght: [100, 100, 900],
    }),
    'OFL.txt': packageLicense('montserrat'),
  }),
  ...googleFamily('ofl/lora', 'Lora', {
    'Lora[wght].ttf': fourWeights(packageFont('lora')),
    'OFL.txt': packageLicense('lora'),
  }),
  ...googleFamily('ofl/domine', 'Domine', {
    'Domine[wght].ttf': fourWeights(staticFont('Domine')),
    'OFL.txt': ofl('Copyright 2020 The Domine Project Authors, with Reserved Font Name Domine.'),
  }),
  ...googleFamily('ufl/ubuntusansmono', 'Ubuntu Sans Mono', {
    'UbuntuSansMono[wght].ttf': fourWeights(staticFont('Ubuntu Sans Mono')),
    'UFL.txt': packageLicense('ubuntu-mono'),
  }),
  ...googleFamily('ofl/assistant', 'Assistant', {
    'Assistant[wght].ttf': fourWeights(staticFont('Assistant')),
    'OFL.txt': ofl("Copyright 2020 The Assistant Project Authors, with Reserved Font Name 'Source'."),
  }),
  ...googleFamily(
    'ofl/ballet',
    'Ballet',
    { 'Ballet[opsz].ttf': variableFont(staticFont('Ballet'), { opsz: [16, 16, 72] }), ...license },
    'registry_default_overrides { key: "opsz" value: 44.0 }',
  ),
  ...googleFamily('ofl/lobster', 'Lobster', { 'Lobster-Regular.ttf': packageFont('lobster'), ...license }),
  ...googleFamily('apache/pushster', 'Pushster', {
    'Pushster-Regular.ttf': packageFont('lobster'),
    ...license,
  }),
  ...googleFamily('ofl/notosansnko', 'Noto Sans NKo', { 'NKo.ttf': staticFont('Noto Sans NKo'), ...license }),
  ...googleFamily('ofl/notosansnko_todelist', 'Noto Sans N Ko', {
    'NKo.ttf': staticFont('Noto Sans NKo'),
    ...license,
  }),
  ...googleFamily('ofl/wixmadefortext', 'Wix Madefor Text', {
    'WixMadeforText[wght].ttf': fourWeights(staticFont('Wix Madefor Text')),
    'WixMadeforText-Bold.ttf': publishersBold,
    'static/WixMadeforText-CondensedBold.ttf': staticFont('Wix Madefor Text', 'Condensed Bold'),
    'static/Other-Regular.ttf': staticFont('Other'),
    ...license,
  }),
  ...googleFamily('ofl/barlow', 'Barlow', {
    'Barlow-Thin.ttf': packageFont('barlow', '100Thin'),
    'Barlow-ExtraLight.ttf': packageFont('barlow', '200ExtraLight'),
    ...license,
  }),
  ...googleFamily('ofl/caesardressing', 'Caesar Dressing', {
    'CaesarDressing-Regular.ttf': staticFont('Caesar Dressing', 'Regular', {
      postscriptName: 'CaesarDressing',
      macPostscriptName: 'CaesarDressing-Regular',
      japaneseName: 'シーザー',
    }),
    ...license,
  }),
  ...googleFamily('apache/schoolbell', 'Schoolbell', {
    'Schoolbell-Regular.ttf': packageFont('schoolbell'),
    'LICENSE.txt': packageLicense('schoolbell'),
  }),
  ...googleFamily('ofl/kumaroneoutline', 'Kumar One Outline', {
    'Kumar.ttf': staticFont('Kumar One Outline'),
  }),
  ...googleFamily('ofl/sansation', 'Sansation', {
    'Sansation-Regular.ttf': staticFont('Sansation'),
    'Sansation-Light.ttf': staticFont('Sansation Light'),
    ...license,
  }),
  ...googleFamily('ofl/merriweather', 'Merriweather', license, 'fonts { filename: "Merriweather.ttf" }'),
  'ofl/podkovavfbeta/PodkovaVFBeta.ttf': staticFont('Podkova VF Beta'),
  'ofl/garbled/METADATA.pb': 'name: "Garbled"\nfonts {',
  'axisregistry/tests/Fixture.ttf': staticFont('Fixture'),
  'tags/all/families.csv': [
    'Montserrat,,/Sans/Geometric,100',
    'Montserrat,wght@900,/Expressive/Playful,90',
    'Montserrat,"wdth,wght@100,400",/Expressive/Playful,10',
  ].join('\r\n'),
  'stats.json': `)]}'\n${JSON.stringify(
    ['Lobster', 'Lora', 'Montserrat', 'Pushster'].map((family, rank) => ({
      family,
      viewsByDateRange: { '90day': { views: 10 ** rank } },
    })),
  )}`,
};

let report: BuildReport;
let catalog: ReturnType<typeof openCatalog>;
const styleNames = (id: string) => catalog.family(id).styles.map((style) => style.styleName);
const leftOut = (name: string) => report.leftOut.find(({ family }) => family === name);
const leftEdgeOfI = (font: Buffer) => openFont(font).glyphForCodePoint(0x49).bbox.minX;

beforeAll(async () => {
  const out = folderOf();
  const labels = { Lora: { tags: { '/Expressive/Vintage': 90 }, popularity: 1, designer: 'Unknown' } };
  report = await buildCatalog({ sources: [folderOf(clone)], out, labels });
  catalog = openCatalog(out);
});

describe('a variable family', () => {
  test('gets one static file for each weight and slant, cut at that weight', () => {
    const weights = [100, 200, 300, 400, 500, 600, 700, 800, 900];
    expect(catalog.family('montserrat').styles.map(({ weight, italic }) => [weight, italic])).toEqual(
      weights.flatMap((weight) => [
        [weight, false],
        [weight, true],
      ]),
    );
    const shift = leftEdgeOfI(catalog.styleFile('montserrat', 'Bold')) - leftEdgeOfI(thinMontserrat);
    expect(shift).toBe(SHIFT_AT_MAXIMUM * 0.75);
  });

  test.each([
    ['Regular', 'Montserrat-Regular', 400, ['Montserrat', 'Regular', null, null]],
    ['Italic', 'Montserrat-Italic', 400, ['Montserrat', 'Italic', null, null]],
    ['Bold', 'Montserrat-Bold', 700, ['Montserrat', 'Bold', null, null]],
    ['Bold Italic', 'Montserrat-BoldItalic', 700, ['Montserrat', 'Bold Italic', null, null]],
    ['Medium', 'Montserrat-Medium', 500, ['Montserrat Medium', 'Regular', 'Montserrat', 'Medium']],
    [
      'Black Italic',
      'Montserrat-BlackItalic',
      900,
      ['Montserrat Black', 'Italic', 'Montserrat', 'Black Italic'],
    ],
  ])('has its %s named and linked as Word expects', (style, postscriptName, weight, names) => {
    const font = openFont(catalog.styleFile('montserrat', style));
    const keys = ['fontFamily', 'fontSubfamily', 'preferredFamily', 'preferredSubfamily'];
    const links = { bold: weight === 700, italic: style.endsWith('Italic') };

    expect(font.postscriptName).toBe(postscriptName);
    expect(keys.map((key) => font.getName(key))).toEqual(names);
    expect(font['OS/2']).toMatchObject({
      usWeightClass: weight,
      fsSelection: { ...links, regular: !links.bold && !links.italic },
    });
    expect(font.head.macStyle).toMatchObject(links);
  });

  test('loses no glyph, feature or licence record, and keeps no variation table', () => {
    const bytes = catalog.styleFile('montserrat', 'Bold');
    const [bold, source] = [openFont(bytes), openFont(thinMontserrat)];

    expect(bold.numGlyphs).toBe(source.numGlyphs);
    expect(bold.availableFeatures).toEqual(source.availableFeatures);
    expect(bold.getName('licenseURL')).toMatch(/^https:/);
    expect(bold.copyright).toBe(source.copyright);
    expect(readTables(thinMontserrat).has('STAT')).toBe(true);
    expect([...readTables(bytes).keys()].filter((tag) => /var|STAT/i.test(tag))).toEqual([]);
  });

  test("with no weight axis is one Regular, at the metadata's position", () => {
    expect(styleNames('ballet')).toEqual(['Regular']);
    const shift = leftEdgeOfI(catalog.styleFile('ballet', 'Regular')) - leftEdgeOfI(staticFont('Ballet'));
    expect(shift).toBe(SHIFT_AT_MAXIMUM / 2);
  });

  test('that also has static files lists each normal-width style once, preferring those', () => {
    expect(styleNames('wix-madefor-text')).toEqual(['Regular', 'Medium', 'SemiBold', 'Bold']);
    expect(catalog.styleFile('wix-madefor-text', 'Bold').equals(publishersBold)).toBe(true);
  });
});

describe('a Reserved Font Name', () => {
  test("is kept by publishing the publisher's static files, under the clone's richer metadata", () => {
    expect(catalog.styleFile('lora', 'Bold').equals(packageFont('lora', '700Bold'))).toBe(true);
    expect(styleNames('lora')).toHaveLength(8);
    expect(catalog.family('lora')).toMatchObject({ designer: 'Lora Studio', popularity: 50 });
  });

  test('costs none of the twelve most viewed families that have one', () => {
    const twelve = `raleway playfair-display lora quicksand ibm-plex-sans source-sans-3 libre-baskerville
      source-code-pro dancing-script josefin-sans bitter lexend`.split(/\s+/);
    expect(twelve.filter((id) => !catalog.family(id))).toEqual([]);
  });

  test('that shares no word with the family does not bind it', () => {
    expect(styleNames('assistant')).toHaveLength(4);
  });
});

describe('a static family', () => {
  test('has standard weights whatever its weight classes, and stays byte for byte', () => {
    const thin = packageFont('barlow', '100Thin');
    expect(openFont(thin)['OS/2'].usWeightClass).toBe(250);
    expect(catalog.family('barlow').styles.map((style) => style.weight)).toEqual([100, 200]);
    expect(catalog.styleFile('barlow', 'Thin').equals(thin)).toBe(true);
  });

  test('records a Macintosh PostScript name that differs, and its name in other scripts', () => {
    expect(catalog.family('caesar-dressing')).toMatchObject({
      aliases: ['シーザー'],
      styles: [{ postscriptName: 'CaesarDressing', macPostscriptName: 'CaesarDressing-Regular' }],
    });
  });
});

describe('the report', () => {
  const cases = [
    ['Domine', 'respects-reserved-name', 'Reserved Font Name "Domine"'],
    ['garbled', 'has-readable-files', 'unexpected end on line 2'],
    ['Kumar One Outline', 'has-open-license', 'no licence file'],
    ['Merriweather', 'has-readable-files', 'missing: Merriweather.ttf'],
    ['Noto Sans N Ko', 'has-unique-postscript-names', 'belongs to Noto Sans NKo'],
    ['podkovavfbeta', 'has-readable-files', 'no METADATA.pb'],
    ['Pushster', 'has-unique-postscript-names', 'Lobster-Regular already belongs to Lobster'],
    ['Sansation', 'has-one-family-name', 'Sansation, Sansation Light'],
    ['Ubuntu Sans Mono', 'respects-reserved-name', 'its name under the Ubuntu Font Licence'],
  ] as const;

  test.each(cases)('says why %s is left out', (name, check, reason) => {
    expect(leftOut(name)).toMatchObject({ check, reason: expect.stringContaining(reason) });
    expect(summarize(report)).toContain(`${leftOut(name)?.reason} ${leftOut(name)?.remedy}`);
    expect(catalog.manifest.families.map((family) => family.name)).not.toContain(name);
  });

  test('is saved, and names no other family', () => {
    expect(report.leftOut.map(({ family }) => family)).toEqual(cases.map(([name]) => name));
    expect(catalog.json('report.json')).toMatchObject({ published: 21, leftOut: report.leftOut });
  });
});

describe('the manifest', () => {
  test('is accepted whole by the app', () => {
    expect(parseManifest(catalog.read('manifest.json').toString())).toEqual({
      kind: 'ok',
      manifest: catalog.manifest,
    });
  });

  test('names only files that exist, with their true sizes and hashes', () => {
    for (const family of catalog.manifest.families) {
      const { styles, characterGrids } = catalog.details(family.id);
      const images = [
        family.previewImageUrl,
        ...Object.keys(family.lines).map((id) => lineImageUrl(family, id)),
        ...[...styles, ...characterGrids].map(({ image }) => image.url),
      ];
      for (const url of images) expect(catalog.read(url).length).toBeGreaterThan(0);
      for (const style of styles)
        expect(catalog.read(style.previewFontUrl).length).toBe(style.previewFontBytes);
      for (const style of family.styles) {
        const bytes = catalog.read(style.fileUrl);
        expect([bytes.length, sha256(bytes)]).toEqual([style.fileBytes, style.sha256]);
      }
    }
  });

  test('has each licence text once, while each family keeps its own copyright notice', () => {
    const { licenses } = catalog.manifest;
    expect(licenses.map(({ id }) => id)).toEqual(['OFL-1.1', 'Apache-2.0']);
    expect(licenses[0]?.fullText).toMatch(/^SIL OPEN FONT LICENSE.*FONT SOFTWARE\.$/s);
    expect(catalog.details('montserrat').copyright).toMatch(/^Copyright .*Montserrat.*\)$/);
    expect(catalog.read(licenseFileUrl(catalog.family('schoolbell'))).toString()).toMatch(
      /^Copyright.*Font Diner.*Apache License/s,
    );
  });

  test("takes tags from the clone's Regular rows, and from labels where it has none", () => {
    expect(catalog.family('montserrat')).toMatchObject({ styleTags: ['sans', 'geometric'], popularity: 75 });
    expect(catalog.family('lora').styleTags).toContain('vintage');
  });
});
