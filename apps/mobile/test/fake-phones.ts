import { createHttpSource, type Release, type Route } from '@letterloft/installer';
import { randomUUID } from 'node:crypto';
import { createMemoryFiles } from '../../../packages/installer/test/fakes/memory-files';
import { createMemoryStorage } from '../../../packages/installer/test/fakes/memory-storage';
import { sha256Of } from '../../../packages/installer/test/fakes/sample-releases';
import { createFolderRoute } from '../src/adapters/routes/folder-route';
import { createPackRoute } from '../src/adapters/routes/pack-route';
import { createProfileRoute } from '../src/adapters/routes/profile-route';
import { createFakeAndroid } from './fakes/fake-android';
import { createFakeIos } from './fakes/fake-ios';
import { jost, newerJost, spaceMono } from './real-families';

const HOST = 'https://fonts.example.com/';
const sha256 = async (bytes: Uint8Array) => sha256Of(bytes);

/** Stands between the app and all that outlives it, so that a test can cut the app off. */
export type Gate = <T extends object>(outside: T) => T;

const open: Gate = (outside) => outside;

/** What every device has: the app's own data, a catalog host, and a user who answers the system's prompt. */
export function createDevice() {
  const hosted = new Map([jost, newerJost, spaceMono].flatMap(({ files }) => [...files]));
  const user = { allows: true, timesAsked: 0 };
  const cache = createMemoryFiles();
  const fetch = async (url: string) => new Response(hosted.get(url.slice(HOST.length)));
  return {
    hosted,
    user,
    cache,
    storage: createMemoryStorage(),
    async ask() {
      user.timesAsked++;
      return user.allows;
    },
    httpSource: (gate: Gate, withLicense = false) =>
      createHttpSource({
        manifestUrl: `${HOST}manifest.json`,
        fetch,
        files: gate(cache),
        sha256,
        withLicense,
      }),
  };
}

export function createIphone() {
  const device = createDevice();
  const systemStorage = createMemoryStorage();
  const appStore = {
    download: async (url: string, _signal: AbortSignal) => device.hosted.get(url) ?? new Uint8Array(),
  };
  const build = (carried: Release[]) =>
    createFakeIos({
      carried,
      sha256,
      storage: systemStorage,
      askConsent: device.ask,
      download: (url, signal) => appStore.download(url, signal),
    });

  const iphone = {
    ...device,
    appStore,
    native: build([jost.release, spaceMono.release]),
    updateApp(carried: Release[]) {
      iphone.native = build(carried);
    },
    packRoute: (gate = open) => createPackRoute(gate(iphone.native)),
    profileRoute: (gate = open) =>
      createProfileRoute({
        native: gate(iphone.native),
        source: device.httpSource(gate),
        files: gate(device.cache),
        storage: gate(device.storage),
        now: () => new Date(),
        randomUuid: randomUUID,
      }),
  };
  return iphone;
}

export function createAndroidPhone() {
  const device = createDevice();
  const shared = createMemoryFiles();
  const native = createFakeAndroid({
    storage: createMemoryStorage(),
    files: shared,
    askForFolder: device.ask,
  });
  return {
    ...device,
    native,
    shared,
    fileNames: async () => (await shared.list('Fonts')).sort(),
    folderRoute: (gate = open) =>
      createFolderRoute({
        native: gate(native),
        source: device.httpSource(gate, true),
        files: gate(device.cache),
        storage: gate(device.storage),
        sha256,
      }),
  };
}

/** A route's own part of an install, with no engine to roll back or confirm. */
export async function acquireAndRegister({ source, registrar }: Route, release: Release) {
  const acquired = await source.acquire(release, new AbortController().signal, () => undefined);
  return acquired.kind === 'ok' ? registrar.registerFonts(acquired.paths, release) : acquired;
}
