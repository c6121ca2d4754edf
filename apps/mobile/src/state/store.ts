import { createInstaller, installerReducer, releaseOf } from '@letterloft/installer';
import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { catalogSlice, selectManifest } from './catalog';
import { environmentSlice } from './environment';
import { largePreviewsSlice } from './large-previews';
import { noticesSlice } from './notices';
import type { Ports } from './ports';
import { prefsSlice } from './prefs';
import { createPreviewCache, type PreviewCache } from './preview-cache';
import { previewsApi } from './previews';
import { createReactions } from './reactions';
import { start } from './start';

export interface Services {
  ports: Ports;
  previewCache: PreviewCache;
  whenInstallerIdle(): Promise<void>;
}

const reducer = combineSlices(
  catalogSlice,
  environmentSlice,
  largePreviewsSlice,
  noticesSlice,
  prefsSlice,
  previewsApi,
  { installer: installerReducer },
);

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch; services: Services };

/** Starts loading at once and needs no React, because the background task uses it too. */
export function createStore(ports: Ports): AppStore {
  const installer = createInstaller({
    routes: ports.routes,
    storage: ports.storage,
    freeBytes: () => ports.cache.freeBytes(),
    now: () => ports.device.now(),
    catalogReleases: () => selectManifest(appStore.getState())?.families.map(releaseOf) ?? [],
  });
  const services: Services = {
    ports,
    previewCache: createPreviewCache(ports),
    whenInstallerIdle: installer.whenIdle,
  };

  const store = configureStore({
    reducer,
    middleware: (defaults) =>
      // Both checks would walk the whole catalog after every action of a development build.
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createReactions(ports), installer.middleware, previewsApi.middleware),
  });
  const appStore: AppStore = { ...store, services };
  appStore.dispatch(start());
  return appStore;
}

/** Resolves once the connection is known and the queue can do no more for now. */
export async function installsSettled({ services }: AppStore): Promise<void> {
  let stopWatching: (() => void) | undefined;
  await new Promise((resolve) => (stopWatching = services.ports.network.watch(resolve)));
  stopWatching?.();
  await services.whenInstallerIdle();
}
