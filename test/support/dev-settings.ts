import type { Page } from '@playwright/test';
import type { DevSettings } from '../../dev/browser/dev-settings';

export type Settings = Partial<DevSettings>;

const KEY = 'dev-settings';

/** Sets the dev panel before the first page loads. A reload keeps what the test has changed since. */
export async function presetDevSettings(page: Page, settings: Settings) {
  await page.addInitScript(
    ({ key, json }) => {
      if (location.hostname === 'localhost') localStorage[key] ??= json;
    },
    { key: KEY, json: JSON.stringify(settings) },
  );
}

/** Changes the dev panel's settings in the running app, without opening the panel. */
export function changeDevSettings(page: Page, settings: Settings) {
  return page.evaluate(
    ({ key, change }) => {
      localStorage[key] = JSON.stringify({ ...JSON.parse(localStorage[key] ?? '{}'), ...change });
      dispatchEvent(new StorageEvent('storage', { key }));
    },
    { key: KEY, change: settings },
  );
}
