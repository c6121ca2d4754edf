import { INTERFACE_LANGUAGES } from '@letterloft/catalog';
import { IOSConfig } from 'expo/config-plugins';
import fs from 'node:fs';
import path from 'node:path';
import { parse } from 'plist';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createPackRoute } from '../../apps/mobile/src/adapters/routes/pack-route';
import { jost, newerJost, spaceMono, type RealFamily } from '../../apps/mobile/test/real-families';
import { sampleManifest } from '../../packages/catalog/test/sample-manifest';
import { CATALOG_URL, copyApp } from './app-copy';

const app = copyApp();
afterAll(app.dispose);

const ASSETS = 'ios/Letterloft/Fonts.xcassets';
const plist = (file: string) => parse(app.read(`ios/Letterloft/${file}`));
const contents = (folder: string) => JSON.parse(app.read(`${ASSETS}/${folder}/Contents.json`));

function publish(families: RealFamily[]) {
  const dir = fs.mkdtempSync(path.join(app.root, 'catalog-'));
  for (const [url, bytes] of families.flatMap(({ files }) => [...files])) {
    fs.mkdirSync(path.dirname(path.join(dir, url)), { recursive: true });
    fs.writeFileSync(path.join(dir, url), bytes);
  }
  const manifest = sampleManifest({ families: families.map(({ family }) => family) });
  fs.writeFileSync(path.join(dir, 'manifest.json'), JSON.stringify(manifest));
  return dir;
}

const xcodeProject = () => IOSConfig.XcodeUtils.getPbxproj(app.dir);
const assetTags = () => xcodeProject().getFirstProject().firstProject.attributes.KnownAssetTags;

function buildSettings(buildConfiguration: string) {
  return IOSConfig.Target.getXCBuildConfigurationFromPbxproj(xcodeProject(), { buildConfiguration })
    ?.buildSettings;
}

function timesAmongResources() {
  const project = xcodeProject();
  const { files } = project.pbxResourcesBuildPhaseObj(project.getFirstTarget().uuid);
  return files.filter((file: { comment: string }) => file.comment.startsWith('Fonts.xcassets')).length;
}

describe('a store build', () => {
  beforeAll(() => app.prebuild('ios', { CATALOG_URL, CATALOG_DIR: publish([jost, spaceMono]) }));

  test('may install fonts and see those of its profiles', () => {
    expect(plist('Letterloft.entitlements')).toEqual({
      'com.apple.developer.user-fonts': ['system-installation', 'app-usage'],
    });
  });

  test('declares its scene, languages, orientations and background mode', () => {
    expect(plist('Info.plist')).toMatchObject({
      UIApplicationSceneManifest: {
        UISceneConfigurations: {
          UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: expect.any(String) }],
        },
      },
      CFBundleLocalizations: INTERFACE_LANGUAGES,
      UIUserInterfaceStyle: 'Automatic',
      UISupportedInterfaceOrientations: expect.objectContaining({ length: 4 }),
      UIBackgroundModes: ['processing'],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
    });
    expect(plist('Info.plist')).not.toHaveProperty('ExpoLocalization_supportsRTL');
  });

  test('has a privacy manifest that collects nothing', () => {
    expect(plist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test.each([jost, spaceMono])('has each style of $family.name as a tagged asset', ({ family, files }) => {
    expect([contents('.'), contents(family.id)]).toEqual(
      Array(2).fill({ info: { author: 'xcode', version: 1 } }),
    );
    for (const style of family.styles) {
      const dataset = `${family.id}/${style.postscriptName}.dataset`;
      const { data, properties } = contents(dataset);
      expect(properties).toEqual({ 'on-demand-resource-tags': [`family-${family.id}`] });
      const font = fs.readFileSync(path.join(app.dir, ASSETS, dataset, data[0].filename));
      expect(font.equals(files.get(style.fileUrl) as Uint8Array)).toBe(true);
    }
  });

  test('builds the assets as packs that the App Store hosts', () => {
    expect(timesAmongResources()).toBe(1);
    expect(assetTags()).toEqual(['"family-jost"', '"family-space-mono"']);
    expect(buildSettings('Release')).toMatchObject({
      ENABLE_ON_DEMAND_RESOURCES: 'YES',
      EMBED_ASSET_PACKS_IN_PRODUCT_BUNDLE: 'NO',
      TARGETED_DEVICE_FAMILY: '"1,2"',
    });
    expect(buildSettings('Debug')).toMatchObject({ EMBED_ASSET_PACKS_IN_PRODUCT_BUNDLE: 'YES' });
  });

  test('records the carried versions, which the pack route then offers', () => {
    const { data, properties } = contents('CarriedFamilies.dataset');
    expect(properties).toBeUndefined();
    const carriedFamilies = () => app.read(`${ASSETS}/CarriedFamilies.dataset/${data[0].filename}`);
    expect(createPackRoute({ carriedFamilies } as never).offer(newerJost.release)).toEqual(jost.release);
  });
});

test('a development build embeds its packs, may use http, and keeps nothing of an earlier prebuild', async () => {
  await app.prebuild('ios', {
    APP_VARIANT: 'development',
    CATALOG_URL: 'http://fonts.example.com/',
    CATALOG_DIR: publish([jost]),
  });
  expect(buildSettings('Release')).toMatchObject({ EMBED_ASSET_PACKS_IN_PRODUCT_BUNDLE: 'YES' });
  expect(plist('Info.plist')).toMatchObject({ NSAppTransportSecurity: { NSAllowsArbitraryLoads: true } });
  expect(timesAmongResources()).toBe(1);
  expect(assetTags()).toEqual(['"family-jost"']);
  expect(fs.readdirSync(path.join(app.dir, ASSETS))).not.toContain('space-mono');
});

describe('a prebuild fails', () => {
  test('with no address', async () => {
    await expect(app.prebuild('ios', { CATALOG_DIR: publish([jost]) })).rejects.toThrow(
      'CATALOG_URL is not set',
    );
  });

  test('with no packs', async () => {
    await expect(app.prebuild('ios', { CATALOG_URL })).rejects.toThrow('An iOS build must carry fonts');
  });

  test('with a damaged font', async () => {
    const CATALOG_DIR = publish([jost]);
    fs.truncateSync(path.join(CATALOG_DIR, jost.family.styles[2].fileUrl), 1000);
    await expect(app.prebuild('ios', { CATALOG_URL, CATALOG_DIR })).rejects.toThrow(
      'Jost-Bold.ttf does not match its sha256',
    );
  });
});
