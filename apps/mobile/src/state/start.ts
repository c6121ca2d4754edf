import { connectionChanged, foregroundChanged, installerStarted } from '@letterloft/installer';
import { setupListeners } from '@reduxjs/toolkit/query';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { openCatalog, refreshCatalog } from './catalog';
import { connectionReported, deviceRead } from './environment';
import { DEFAULT_PREFS, PREFS_KEY, prefsLoaded, storedPrefs } from './prefs';
import type { AppThunk } from './store';

const loadPrefs =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, { ports }) => {
    const text = await ports.storage.getItem(PREFS_KEY).catch(() => null);
    dispatch(prefsLoaded(storedPrefs.decode(text) ?? DEFAULT_PREFS));
  };

const followNetwork =
  (): AppThunk =>
  (dispatch, getState, { ports }) => {
    setupListeners(dispatch, (_, { onOnline }) =>
      ports.network.watch((connection) => {
        const cameBack = connection.online && !getState().environment.online;
        dispatch(connectionReported(connection));
        dispatch(connectionChanged(connection.online));
        if (!cameBack) return;
        void dispatch(refreshCatalog());
        dispatch(onOnline());
      }),
    );
  };

/** Seasons turn at local midnight, and the date, zone and languages can all change while the app is away. */
const followDevice =
  (): AppThunk =>
  (dispatch, _, { ports: { device } }) => {
    let midnight: ReturnType<typeof setTimeout> | undefined;
    const read = (): void => {
      const now = device.now();
      dispatch(
        deviceRead({ locales: device.locales(), region: device.region(), today: startOfDay(now).getTime() }),
      );
      clearTimeout(midnight);
      midnight = setTimeout(read, startOfDay(addDays(now, 1)).getTime() - now.getTime());
    };

    device.watchForeground((foreground) => {
      read();
      dispatch(foregroundChanged(foreground));
      if (foreground) void dispatch(refreshCatalog());
    });
  };

export const start = (): AppThunk => (dispatch) => {
  void dispatch(loadPrefs());
  void dispatch(openCatalog());
  dispatch(followDevice());
  dispatch(followNetwork());
  dispatch(installerStarted());
};
