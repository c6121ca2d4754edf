import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { carryOnInBackground } from './src/adapters/background-installs';
import { device } from './src/adapters/device';
import { cache, documents } from './src/adapters/files';
import { loadFace } from './src/adapters/load-face';
import { network } from './src/adapters/network';
import { createPhoneRoutes } from './src/adapters/phone-routes';
import { storage } from './src/adapters/storage';
import { App } from './src/App';
import { createStore, installsSettled } from './src/state/store';

// app.config.ts refuses a build without it.
const manifestUrl: string = Constants.expoConfig?.extra?.manifestUrl;
const ports = { manifestUrl, fetch, storage, documents, cache, network, device, loadFace };

// The screens and the background task share one store, or two queues would write the same files.
const store = createStore({ ...ports, routes: createPhoneRoutes(ports) });

carryOnInBackground(() => installsSettled(store));
registerRootComponent(() => createElement(App, { store }));
