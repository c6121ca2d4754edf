import {
  createInstaller,
  foregroundChanged,
  installerReducer,
  installerStarted,
  installRequested,
  installStatus,
  removeRequested,
  selectInstallation,
  type Release,
} from '@letterloft/installer';
import { configureStore, type Action } from '@reduxjs/toolkit';
import type { Gate } from '../../apps/mobile/test/fake-phones';
import { jost, spaceMono } from '../../apps/mobile/test/real-families';
import type { System } from './systems';

/** A process's life. Once it has ended, its calls to the outside have no effect and never return. */
function createLife() {
  const life = { callsLeft: Infinity, onEnd: () => {} };
  const gate: Gate = (outside) =>
    new Proxy(outside, {
      get(target, key) {
        const member = Reflect.get(target, key);
        if (typeof member !== 'function') return member;
        return (...args: unknown[]) => {
          if (life.callsLeft-- > 0) return member(...args);
          life.onEnd();
          return new Promise(() => {});
        };
      },
    });
  return { life, gate };
}

/** Launches the real engine on a system's route. */
export async function launch(system: System) {
  const { life, gate } = createLife();
  const routes = [system.route(gate)];
  const installer = createInstaller({
    routes,
    storage: gate(system.storage),
    freeBytes: async () => Infinity,
    now: () => new Date(),
    catalogReleases: () => [jost.release, spaceMono.release],
  });
  const store = configureStore({
    reducer: { installer: installerReducer },
    middleware: (defaults) =>
      defaults({ immutableCheck: false, serializableCheck: false }).concat(installer.middleware),
  });
  const status = (release: Release) =>
    installStatus(selectInstallation(store.getState(), release.familyId), release, routes);

  function settle(action: Action) {
    return new Promise<void>((resolve) => {
      // The calls that were let through still take effect.
      life.onEnd = () => setImmediate(resolve);
      store.dispatch(action);
      void installer.whenIdle().then(resolve);
    });
  }

  const comeBack = () => settle(foregroundChanged(true));

  async function tap(action: Action, release: Release) {
    await settle(action);
    const now = status(release);
    if (now.kind !== 'waitingInSettings') return;
    await system.finishInSettings?.(now.to, release);
    if (life.callsLeft >= 0) await comeBack();
  }

  await settle(installerStarted());
  await comeBack();
  return {
    status,
    comeBack,
    install: (release: Release) => tap(installRequested(release), release),
    remove: (release: Release) => tap(removeRequested(release.familyId), release),
    killAfter: (calls: number) => void (life.callsLeft = calls),
    wasKilled: () => life.callsLeft < 0,
  };
}
