import { catalogChanged, installSucceeded } from '@letterloft/installer';
import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';
import { analyticsEventOf } from './analytics';
import { catalogReceived, refreshCatalog, refreshEnded } from './catalog';
import { guideOpened } from './notices';
import type { Ports } from './ports';
import { PREFS_KEY, storedPrefs, usageExplained } from './prefs';
import type { AppDispatch, RootState } from './store';

const REFRESH_RETRY_MS = 30_000;

/** What follows from an event, besides the change of state. */
export function createReactions(ports: Ports): Middleware {
  const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch>();

  startListening({
    predicate: (_, state, previous) => previous.environment.ready && state.prefs !== previous.prefs,
    effect: (_, { getState }) => ports.storage.setItem(PREFS_KEY, storedPrefs.encode(getState().prefs)),
  });

  // Signing in to a Wi-Fi network, or a host coming back, changes nothing that the system reports.
  startListening({
    actionCreator: refreshEnded,
    effect: async ({ payload: fault }, { cancelActiveListeners, delay, dispatch, getState }) => {
      cancelActiveListeners();
      if (fault !== 'unreachable') return;
      await delay(REFRESH_RETRY_MS);
      if (getState().environment.online) await dispatch(refreshCatalog());
    },
  });

  startListening({
    actionCreator: catalogReceived,
    effect: (_, { dispatch }) => void dispatch(catalogChanged()),
  });

  startListening({
    actionCreator: installSucceeded,
    effect: ({ payload }, { dispatch, getState }) => {
      if (getState().prefs.usageExplained) return;
      dispatch(usageExplained());
      dispatch(guideOpened({ ...payload, kind: 'usage' }));
    },
  });

  startListening({
    predicate: (_, state) => state.prefs.analyticsEnabled,
    effect: (action) => {
      const event = analyticsEventOf(action);
      if (event) ports.analytics?.track(event);
    },
  });

  return middleware;
}
