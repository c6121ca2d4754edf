// Expo compiles only this file; tsx lets it import more TypeScript.
import 'tsx/cjs';
import { INTERFACE_LANGUAGES } from '@letterloft/catalog';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';
import { readBuildSettings } from './build-settings';
import { withFontRegistrar } from './modules/font-registrar/plugin';
import { version } from './package.json';

const APP_ID = 'app.letterloft';

/** Apple's codes for why React Native and the Expo modules call each "required reason" API. */
const API_REASONS = {
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  DiskSpace: 'E174.1',
};

/** expo-task-manager adds the "fetch" mode, which the app never uses. */
const withOnlyBackgroundProcessing: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = ['processing'];
    return mod;
  });

export default function appConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { variant, manifestUrl, catalogDir } = readBuildSettings(process.env, projectRoot);
  const usesHttp = manifestUrl.startsWith('http:');

  const config: ExpoConfig = {
    name: 'Letterloft',
    slug: 'letterloft',
    version,
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    extra: { manifestUrl, eas: { projectId: process.env.EAS_PROJECT_ID } },
    ios: {
      bundleIdentifier: APP_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: usesHttp ? { NSAppTransportSecurity: { NSAllowsArbitraryLoads: true } } : {},
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyTrackingDomains: [],
        NSPrivacyCollectedDataTypes: [],
        NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reason]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: [reason],
        })),
      },
    },
    android: {
      package: APP_ID,
      // A restored record would name files in a folder whose grant is not restored.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: '#b93c12',
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.VIBRATE',
        'android.permission.ACCESS_WIFI_STATE',
      ],
    },
    plugins: [
      'expo-background-task',
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      // With supportsRTL, iOS would reset the direction from the device's language over the one chosen in the app.
      ['expo-localization', { supportedLocales: INTERFACE_LANGUAGES }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 160,
          backgroundColor: '#faf7f2',
          dark: { image: './assets/splash-icon-dark.png', backgroundColor: '#151311' },
        },
      ],
    ],
  };
  return withFontRegistrar(withOnlyBackgroundProcessing(config), {
    catalogDir,
    embedded: variant !== 'production',
  });
}
