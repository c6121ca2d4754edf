import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import type { Device } from '../state/ports';

export const device: Device = {
  locales: () => getLocales().map((locale) => locale.languageTag),
  region: () => getLocales()[0].regionCode,
  now: () => new Date(),
  watchForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    listener(AppState.currentState === 'active');
    return () => subscription.remove();
  },
};
