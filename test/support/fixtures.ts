import { test as base, expect } from '@playwright/test';
import { STARTER_CATALOG_DIR } from '../../dev/server/starter-catalog';
import { createCatalogHost, type CatalogHost } from './catalog-host';
import type { Computer } from './computer';
import { presetDevSettings, type Settings } from './dev-settings';
import { serveApp, type ServedApp } from './served-app';

interface Fixtures {
  /** What the dev panel is set to when the app first opens. */
  devSettings: Settings;
  /** The system that the dev server takes itself to run on. */
  platform: NodeJS.Platform;
  catalog: CatalogHost;
  served: ServedApp;
  computer: Computer;
  /** Any other console error or warning, or an uncaught error, fails the test. */
  allowConsole: (expected: RegExp) => void;
}

export const test = base.extend<Fixtures>({
  devSettings: [{}, { option: true }],
  platform: ['linux', { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  catalog: ({}, provide) => provide(createCatalogHost(STARTER_CATALOG_DIR)),

  served: async ({ catalog, platform }, provide) => {
    const served = await serveApp({ catalogDir: catalog.dir, intercept: catalog.intercept, platform });
    await provide(served);
    await served.close();
  },

  baseURL: ({ served }, provide) => provide(served.url),
  computer: ({ served }, provide) => provide(served.computer),

  page: async ({ page, devSettings }, provide) => {
    await presetDevSettings(page, devSettings);
    await provide(page);
  },

  allowConsole: [
    async ({ context }, provide) => {
      const allowed: RegExp[] = [];
      const messages: string[] = [];
      context.on('weberror', (webError) => messages.push(`Uncaught ${webError.error()}`));
      context.on('console', (message) => {
        if (['error', 'warning'].includes(message.type()))
          messages.push(`${message.text()} (${message.location().url})`);
      });
      await provide((expected) => allowed.push(expected));
      const unexpected = messages.filter((message) => !allowed.some((expected) => expected.test(message)));
      expect(unexpected, 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
