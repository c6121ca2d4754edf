import { expect, it } from 'vitest';
import { MAX_MANIFEST_BYTES, parseManifest } from '../src';
import { sampleFamily, sampleManifest } from './sample-manifest';

const parse = (fields) => parseManifest(JSON.stringify(sampleManifest(fields)));
const [style] = sampleFamily('bad').styles;
const withStyle = (fields) => ({ styles: [{ ...style, ...fields }] });

it('reads a sound manifest whole, and ignores fields that a later catalog adds', () => {
  expect(parse({ banners: [] })).toEqual({ kind: 'ok', manifest: sampleManifest() });
});

it.each([
  ['an id that climbs', { id: '../bad' }],
  ['a version that climbs', { version: '..' }],
  ['the id of an earlier family', { id: 'lora' }],
  ['no styles', { styles: [] }],
  ['a total that is not its files’ sum', { totalBytes: 1 }],
  ['two styles with one file name', { styles: [style, { ...style, id: 'BAD-regular' }], totalBytes: 200 }],
  ['an image on another host', { previewImageUrl: '//other.invalid/name.svg' }],
  ['a style id with a slash', withStyle({ id: 'a/b' })],
  ['a PostScript name with a slash', withStyle({ postscriptName: '../Bad' })],
  ['a short hash', withStyle({ sha256: 'abc' })],
  ...[
    '../x.ttf',
    'a/../../x.ttf',
    'a/%2e%2e/x.ttf',
    '/x.ttf',
    'file:x.ttf',
    'https://other.invalid/x.ttf',
    'a\\x.ttf',
  ].map((fileUrl) => [`the file ${fileUrl}`, withStyle({ fileUrl })]),
])('skips only the family with %s', (_, fields) => {
  const { manifest } = parse({
    families: [sampleFamily('lora'), sampleFamily('bad', fields), sampleFamily('jost')],
  });
  expect(manifest.families.map(({ name }) => name)).toEqual(['lora', 'jost']);
});

it('skips a bad shelf', () => {
  expect(parse({ shelves: [{ id: 'wedding' }] }).manifest.shelves).toEqual([]);
});

it.each(['', '<html>Sign in</html>', '{}', 'null', JSON.stringify(sampleManifest()).slice(0, -9)])(
  'refuses %j',
  (text) => {
    expect(parseManifest(text)).toEqual({ kind: 'broken' });
  },
);

it('refuses a manifest with no sound family, a licence link of another scheme, or too many bytes', () => {
  expect(parse({ families: [{}] }).kind).toBe('broken');
  expect(parse({ licenses: [{ id: 'a', name: 'a', fullText: 'a', url: 'javascript:a' }] }).kind).toBe(
    'broken',
  );
  expect(parse({ version: 'я'.repeat(MAX_MANIFEST_BYTES / 2) }).kind).toBe('broken');
});

it('tells a newer format from a broken one', () => {
  expect(parseManifest('{"formatVersion":2}')).toEqual({ kind: 'newerFormat' });
});
