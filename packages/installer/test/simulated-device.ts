import { configureStore, isAction, type Middleware, type UnknownAction } from '@reduxjs/toolkit';
import { vi } from 'vitest';
import * as installer from '../src';
import type { Release, Route, RouteId } from '../src';
import { createFakePlatform } from './fakes/fake-platform';

export type SimulatedDevice = ReturnType<typeof simulateDevice>;

/**
 * The engine in a real store, on a fake platform and fake timers. Every step of the platform waits on a
 * timer, so clearing the timers stops the process dead wherever it is. `latency` gives each step's time.
 */
export function simulateDevice(routeIds: RouteId[], latency = () => 1) {
  vi.useFakeTimers({
    now: new Date('2027-03-01T10:00:00Z'),
    toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'Date'],
  });
  vi.clearAllTimers();
  const platform = createFakePlatform(() => new Promise((resolve) => setTimeout(resolve, latency())));
  const catalog = new Map<string, Release>();
  const catalogReleases = vi.fn(() => [...catalog.values()]);
  const actions: UnknownAction[] = [];
  const mostAtOnce = { downloading: 0, acquiring: 0, callingSystem: 0 };

  function startProcess() {
    const running = { acquiring: 0, callingSystem: 0 };
    const counted =
      <A extends unknown[], R>(kind: keyof typeof running, call: (...args: A) => Promise<R>) =>
      (...args: A) => {
        mostAtOnce[kind] = Math.max(mostAtOnce[kind], ++running[kind]);
        return call(...args).finally(() => running[kind]--);
      };
    const routes = routeIds.map(platform.createRoute).map(({ source, registrar, ...route }): Route => ({
      ...route,
      source: { ...source, acquire: counted('acquiring', source.acquire) },
      registrar: {
        ...registrar,
        registerFonts: counted('callingSystem', registrar.registerFonts),
        unregister: counted('callingSystem', registrar.unregister),
        listRegistered: counted('callingSystem', registrar.listRegistered),
      },
    }));
    const { storage, files } = platform;
    const { middleware, whenIdle } = installer.createInstaller({
      routes,
      storage,
      catalogReleases,
      freeBytes: files.freeBytes,
      now: () => new Date(),
    });
    const log: Middleware = () => (next) => (action) => {
      if (isAction(action)) actions.push(action);
      return next(action);
    };
    const store = configureStore({
      reducer: { installer: installer.installerReducer },
      middleware: (defaults) =>
        defaults({ immutableCheck: false, serializableCheck: false }).concat(log, middleware),
    });
    store.subscribe(() => {
      const downloading = installer
        .selectInstallations(store.getState())
        .filter(({ state }) => state === 'downloading');
      mostAtOnce.downloading = Math.max(mostAtOnce.downloading, downloading.length);
    });
    store.dispatch(installer.installerStarted());
    store.dispatch(installer.connectionChanged(platform.host.online));
    return { store, routes, whenIdle };
  }

  let app = startProcess();
  const dispatch = (action: UnknownAction) => void app.store.dispatch(action);
  const record = (familyId: string) => installer.selectInstallation(app.store.getState(), familyId);
  const setForeground = (foreground: boolean) => dispatch(installer.foregroundChanged(foreground));
  setForeground(true);

  async function runUntil(isDone: () => boolean) {
    for (let steps = 0; !isDone(); steps++) {
      if (steps > 20_000) throw new Error('The engine never got there.');
      await vi.advanceTimersToNextTimerAsync();
    }
    // Lets all work reach its next timer, or some would outlive a kill.
    await vi.advanceTimersByTimeAsync(0);
  }

  /** Runs at most `maxSteps`, and tells whether the engine is then idle. */
  async function settle(maxSteps = Infinity) {
    let idle = false;
    void app.whenIdle().then(() => (idle = true));
    await vi.advanceTimersByTimeAsync(0);
    await runUntil(() => idle || maxSteps-- <= 0);
    return idle;
  }

  return {
    ...platform,
    catalog,
    catalogReleases,
    mostAtOnce,
    record,
    runUntil,
    settle,
    setForeground,
    isLoaded: () => installer.selectInstallationsLoaded(app.store.getState()),
    records: () => installer.selectInstallations(app.store.getState()),
    status: (latest: Release) => installer.installStatus(record(latest.familyId), latest, app.routes),
    payloadsOf: ({ type }: { type: string }) =>
      actions.filter((action) => action.type === type).map(({ payload }) => payload),
    /** As "name version", sorted. */
    fontList: () =>
      platform
        .fonts()
        .map(({ name, version }) => `${name} ${version}`)
        .sort(),
    /** As "family.version", sorted. */
    stagedReleases: () =>
      [...new Set([...platform.files.contents.keys()].map((path) => path.split('/')[1]))].sort(),
    install: (release: Release) => dispatch(installer.installRequested(release)),
    cancel: (familyId: string) => dispatch(installer.cancelRequested(familyId)),
    remove: (familyId: string) => dispatch(installer.removeRequested(familyId)),
    publish(release: Release) {
      catalog.set(release.familyId, release);
      dispatch(installer.catalogChanged());
    },
    setOnline(online: boolean) {
      platform.host.online = online;
      dispatch(installer.connectionChanged(online));
    },
    async comeBack() {
      setForeground(true);
      await settle();
    },
    /** Kills the app and starts it again. */
    relaunch({ foreground = true } = {}) {
      // Clearing the timers also turns the clock back.
      const now = Date.now();
      vi.clearAllTimers();
      vi.setSystemTime(now);
      platform.packs.held.clear();
      app = startProcess();
      setForeground(foreground);
    },
  };
}

/** A device on which every family takes the given route. */
export async function deviceWith(routeId: RouteId, installed?: Release) {
  const device = simulateDevice(
    routeId === 'pack' || routeId === 'profile' ? ['pack', 'profile'] : [routeId],
  );
  await device.settle();

  function install(release: Release) {
    if (routeId === 'pack') device.packs.carried.set(release.familyId, release);
    device.install(release);
  }

  /** Lets the engine work, and does in Settings whatever the app asks for. */
  async function finish() {
    await device.settle();
    for (const { waiting, registeredPostscriptNames } of device.records()) {
      if (waiting?.to === 'install') await device.installPendingProfile();
      if (waiting?.to === 'remove') device.removeFontsOutside(registeredPostscriptNames);
      if (waiting) device.setForeground(true);
    }
    await device.settle();
  }

  async function installFully(release: Release) {
    install(release);
    await finish();
  }

  if (installed) await installFully(installed);
  return { ...device, install, finish, installFully };
}
