import { interfaceLanguage, userLanguages } from '@letterloft/catalog';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Connection } from './ports';
import { prefsLoaded, type UserPrefs } from './prefs';
import type { RootState } from './store';

interface DeviceReading {
  locales: string[];
  region: string | null;
  /** The last local midnight, in milliseconds. */
  today: number;
}

interface Environment extends Connection, DeviceReading {
  /** The stored language is known, so the first screen can be drawn in it. */
  ready: boolean;
}

const initialState: Environment = {
  ready: false,
  online: true,
  metered: false,
  locales: [],
  region: null,
  today: 0,
};

export const environmentSlice = createSlice({
  name: 'environment',
  initialState,
  reducers: {
    connectionReported(state, { payload }: PayloadAction<Connection>): void {
      Object.assign(state, payload);
    },
    deviceRead(state, { payload: { locales, region, today } }: PayloadAction<DeviceReading>): void {
      // A new array of the same locales would rank and redraw every list.
      if (locales.join() !== state.locales.join()) state.locales = locales;
      state.region = region;
      state.today = today;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(prefsLoaded, (state) => {
      state.ready = true;
    }),
});

export const { connectionReported, deviceRead } = environmentSlice.actions;

const selectChosenLanguage = (state: RootState): UserPrefs['uiLanguage'] => state.prefs.uiLanguage;
const selectLocales = (state: RootState): string[] => state.environment.locales;

export const selectUserLanguages = createSelector([selectChosenLanguage, selectLocales], userLanguages);
export const selectInterfaceLanguage = createSelector(
  [selectChosenLanguage, selectLocales],
  interfaceLanguage,
);
