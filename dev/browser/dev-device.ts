import { device } from '@letterloft/mobile/src/adapters/device';
import type { Device } from '@letterloft/mobile/src/state/ports';
import { devSettings } from './dev-settings';
import { watched } from './watched';

const returns = watched(0);

/** Tells the app that the user has come back to it from elsewhere. */
export function returnToApp(): void {
  returns.set(returns.get() + 1);
}

/** The real device, with the dev panel's date and languages. */
export const devDevice: Device = {
  locales() {
    const { languages } = devSettings.get();
    return languages.length > 0 ? languages : device.locales();
  },
  region() {
    const [language] = devSettings.get().languages;
    return language ? (new Intl.Locale(language).region ?? null) : device.region();
  },
  now() {
    const now = device.now();
    const [year, month, day] = devSettings.get().date.split('-').map(Number);
    if (year && month && day) now.setFullYear(year, month - 1, day);
    return now;
  },
  watchForeground(listener) {
    const comeBack = (): void => {
      listener(false);
      listener(true);
    };
    // On a phone, what the panel sets is changed in Settings.
    const stops = [
      device.watchForeground(listener),
      returns.subscribe(comeBack),
      devSettings.subscribe(comeBack),
    ];
    return () => stops.forEach((stop) => stop());
  },
};
