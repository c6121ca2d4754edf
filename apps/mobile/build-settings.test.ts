import { expect, test } from 'vitest';
import { readBuildSettings } from './build-settings';

const read = (env: Record<string, string>) => readBuildSettings(env, '/repo/apps/mobile');

test.each([
  ['https://fonts.example.com', 'https://fonts.example.com/manifest.json'],
  ['https://fonts.example.com/v1', 'https://fonts.example.com/v1/manifest.json'],
  [' https://fonts.example.com/v1/\n', 'https://fonts.example.com/v1/manifest.json'],
  ['HTTPS://Fonts.example.com/v1/manifest.json', 'https://fonts.example.com/v1/manifest.json'],
])('finds the manifest from %j', (address, manifestUrl) => {
  expect(read({ CATALOG_URL: address })).toMatchObject({ variant: 'production', manifestUrl });
});

test.each([
  ['', 'is not set'],
  ['fonts.example.com', 'is not a web address'],
  ['file:///catalog', 'is not a web address'],
  ['https://user:secret@fonts.example.com/', 'cannot hold a password'],
  ['https://fonts.example.com/?token=1', 'cannot hold a password, query'],
])('refuses the address %j', (address, cause) => {
  expect(() => read({ CATALOG_URL: address })).toThrow(`CATALOG_URL ${cause}`);
});

test('allows http only in a development build', () => {
  const CATALOG_URL = 'http://fonts.example.com:8080/';
  expect(read({ CATALOG_URL, APP_VARIANT: 'development' }).manifestUrl).toBe(`${CATALOG_URL}manifest.json`);
  expect(() => read({ CATALOG_URL, APP_VARIANT: 'preview' })).toThrow('may use http only');
  expect(() => read({ CATALOG_URL })).toThrow('may use http only');
});

test('refuses a misspelt variant', () => {
  expect(() => read({ CATALOG_URL: 'https://fonts.example.com', APP_VARIANT: 'dev' })).toThrow(
    'APP_VARIANT must be one of development, preview, production.',
  );
});
