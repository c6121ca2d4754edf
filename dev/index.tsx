import { loadFace } from '@letterloft/mobile/src/adapters/load-face';
import { App } from '@letterloft/mobile/src/App';
import { createStore } from '@letterloft/mobile/src/state/store';
import { registerRootComponent } from 'expo';
import { SystemAlert } from './browser/alert/SystemAlert';
import { loggedAnalytics } from './browser/analytics-log';
import { appDataOn } from './browser/app-data';
import { devDevice } from './browser/dev-device';
import { devFetch } from './browser/dev-fetch';
import { devNetwork } from './browser/dev-network';
import { devSettings } from './browser/dev-settings';
import { DevPanel } from './browser/panel/DevPanel';
import { setUpAndroid } from './browser/routes/android';
import { setUpDesktop } from './browser/routes/desktop';
import { setUpPack, setUpProfile } from './browser/routes/ios';
import { withRegistrarFaults } from './browser/routes/registrar-faults';
import { MANIFEST_URL } from './browser/served-catalog';

const SET_UP = { system: setUpDesktop, pack: setUpPack, profile: setUpProfile, folder: setUpAndroid };

async function launch(): Promise<void> {
  const routeId = devSettings.get().route;
  const ports = {
    ...appDataOn(routeId),
    manifestUrl: MANIFEST_URL,
    fetch: devFetch,
    network: devNetwork,
    device: devDevice,
    loadFace,
    analytics: loggedAnalytics,
  };
  const { route, outsideActions } = await SET_UP[routeId](ports);
  const store = createStore({
    ...ports,
    routes: [{ ...route, registrar: withRegistrarFaults(route.registrar) }],
  });

  registerRootComponent(() => (
    <>
      <App store={store} />
      <DevPanel outsideActions={outsideActions} />
      <SystemAlert />
    </>
  ));
}

void launch();
