import { INTERFACE_LANGUAGES } from '@letterloft/catalog';
import { AndroidConfig } from 'expo/config-plugins';
import fs from 'node:fs';
import path from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { CATALOG_URL, copyApp, REPO } from './app-copy';

const app = copyApp();
beforeAll(() => app.prebuild('android', { CATALOG_URL }));
afterAll(app.dispose);

const MANIFEST = path.join(app.dir, 'android/app/src/main/AndroidManifest.xml');
const { readAndroidManifestAsync, getMainApplicationOrThrow, getMainActivityOrThrow } =
  AndroidConfig.Manifest;

test('the app and its packages ask only for the network', async () => {
  const ofPackages = Object.keys(JSON.parse(app.read('package.json')).dependencies)
    .map((name) => path.join(REPO, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((file) => fs.existsSync(file));
  const manifests = await Promise.all([MANIFEST, ...ofPackages].map(readAndroidManifestAsync));
  const permissions = manifests
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map(({ $ }) => $);

  const asked = new Set(permissions.map((permission) => permission['android:name']));
  for (const permission of permissions) {
    if (permission['tools:node'] === 'remove') asked.delete(permission['android:name']);
  }
  expect([...asked].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
  ]);
});

test('is not backed up, and turns with the device', async () => {
  const manifest = await readAndroidManifestAsync(MANIFEST);
  expect(getMainApplicationOrThrow(manifest).$['android:allowBackup']).toBe('false');
  expect(getMainActivityOrThrow(manifest).$['android:screenOrientation']).toBe('unspecified');
});

test('offers every interface language in the system settings', () => {
  const locales = app
    .read('android/app/src/main/res/xml/locales_config.xml')
    .matchAll(/android:name="(.+?)"/g);
  expect([...locales].map(([, locale]) => locale)).toEqual(INTERFACE_LANGUAGES);
});
