import { vi } from 'vitest';
import { sampleManifest } from '../../../../../packages/catalog/test/sample-manifest';
import { createMemoryFiles } from '../../../../../packages/installer/test/fakes/memory-files';
import { createMemoryStorage } from '../../../../../packages/installer/test/fakes/memory-storage';
import { createStore } from '../store';

export const manifestAnswer = (fields = {}, headers = {}) =>
  Response.json(sampleManifest(fields), { headers });

/** Lets promises and response bodies finish while timers are faked. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

export function fakeClock() {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
  return () => vi.useRealTimers();
}

export function createFakePhone() {
  const ports = {
    manifestUrl: 'https://catalog.invalid/manifest.json',
    fetch: vi.fn(async () => manifestAnswer()),
    storage: createMemoryStorage(),
    documents: createMemoryFiles(),
    cache: createMemoryFiles(),
    routes: [],
    network: { watch: (report) => report({ online: true, metered: false }) },
    device: {
      locales: () => ['en-US'],
      region: () => 'US',
      now: () => new Date(),
      watchForeground: (report) => report(true),
    },
    analytics: { track: vi.fn() },
  };
  return {
    ...ports,
    async launch() {
      const store = createStore(ports);
      await settle();
      return store;
    },
  };
}
