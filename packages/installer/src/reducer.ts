import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as events from './events';
import {
  atRest,
  isBeforeRegistration,
  mayArriveFromSettings,
  placementKey,
  placementsOf,
  queuedRecord,
  type Installation,
  type Placement,
} from './installation';

export interface InstallerState {
  loaded: boolean;
  online: boolean;
  foreground: boolean;
  records: Record<string, Installation>;
}

/** The fonts of one version that the system lists, at an ISO time. */
type Sighting = Placement & { names: string[]; at: string };

const initialState: InstallerState = { loaded: false, online: true, foreground: false, records: {} };

export function recordOf({ records }: InstallerState, familyId: string): Installation | undefined {
  return Object.hasOwn(records, familyId) ? records[familyId] : undefined;
}

function nextTurn({ records }: InstallerState): number {
  return Object.values(records).reduce((last, { turn }) => Math.max(last, turn), 0) + 1;
}

const inState =
  (...states: Installation['state'][]) =>
  (record: Installation): boolean =>
    states.includes(record.state);

function change(
  state: InstallerState,
  familyId: string,
  isAllowed: (record: Installation) => boolean,
  changes: Partial<Installation>,
): void {
  const record = recordOf(state, familyId);
  if (record && isAllowed(record)) Object.assign(record, changes);
}

function bringToRest(
  state: InstallerState,
  familyId: string,
  isAllowed: (record: Installation) => boolean,
): void {
  const record = recordOf(state, familyId);
  if (!record || !isAllowed(record)) return;
  const resting = atRest(record);
  if (resting) state.records[familyId] = resting;
  else Reflect.deleteProperty(state.records, familyId);
}

const isAtRest = (record: Installation): boolean =>
  record.state === 'installed' || record.errorCode === 'incomplete';
const isCallingSystem = inState('registering', 'removing');
const isCancellable = (record: Installation): boolean => !isAtRest(record) && !isCallingSystem(record);
const isInstalling = (record: Installation): boolean =>
  isBeforeRegistration(record) || record.state === 'registering' || record.waiting?.to === 'install';
const isRemoving = (record: Installation): boolean =>
  record.state === 'removing' || record.waiting?.to === 'remove';

const slice = createSlice({
  name: 'installer',
  initialState,
  reducers: {
    recordsLoaded(state, { payload: records }: PayloadAction<Installation[]>) {
      state.loaded = true;
      for (const record of records) {
        const paused = record.state === 'downloading' && !state.online;
        state.records[record.familyId] = record.paused === paused ? record : { ...record, paused };
      }
    },
    installQueued(state, { payload: placement }: PayloadAction<Placement>) {
      const { familyId, version } = placement.release;
      const earlier = recordOf(state, familyId);
      if (earlier && !inState('installed', 'failed')(earlier)) return;
      const record = queuedRecord(placement, nextTurn(state), earlier);
      if (earlier?.errorCode === 'network' && earlier.version === version) record.progress = earlier.progress;
      state.records[familyId] = record;
    },
    downloadStarted(state, { payload: familyId }: PayloadAction<string>) {
      change(state, familyId, inState('queued'), { state: 'downloading' });
    },
    downloadProgressed(state, { payload }: PayloadAction<{ familyId: string; progress: number }>) {
      change(state, payload.familyId, inState('downloading'), { progress: payload.progress });
    },
    downloadFinished(state, { payload: familyId }: PayloadAction<string>) {
      change(state, familyId, inState('downloading'), { state: 'downloaded', progress: 1 });
    },
    registrationStarted(state, { payload: familyId }: PayloadAction<string>) {
      change(state, familyId, inState('downloaded'), { state: 'registering' });
    },
    foundBuiltIn(state, { payload: familyId }: PayloadAction<string>) {
      change(state, familyId, inState('registering'), { state: 'builtIn' });
    },
    fontsSighted(state, { payload: { names, at, ...placement } }: PayloadAction<Sighting>) {
      const { familyId } = placement.release;
      const isSighted = (other: Placement): boolean => placementKey(other) === placementKey(placement);
      let record = recordOf(state, familyId);
      if (!record || !placementsOf(record).some(isSighted)) {
        record = { ...queuedRecord(placement, 0), state: 'installed' };
      }
      if (record.previous && (!isSighted(record.previous) || names.length === 0)) record.previous = null;
      record.registeredPostscriptNames = names;
      record.installedAt = names.length > 0 ? (record.installedAt ?? at) : null;
      state.records[familyId] = record;
      bringToRest(state, familyId, isAtRest);
    },
    removalLapsed(state, { payload: familyId }: PayloadAction<string>) {
      bringToRest(state, familyId, isRemoving);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(events.connectionChanged, (state, { payload: online }) => {
        state.online = online;
        for (const record of Object.values(state.records))
          record.paused = record.state === 'downloading' && !online;
      })
      .addCase(events.foregroundChanged, (state, { payload: foreground }) => {
        state.foreground = foreground;
      })
      .addCase(events.cancelRequested, (state, { payload: familyId }) => {
        bringToRest(state, familyId, isCancellable);
      })
      .addCase(events.removeRequested, (state, { payload: familyId }) => {
        bringToRest(state, familyId, isCancellable);
        change(state, familyId, isAtRest, { state: 'removing', errorCode: null });
      })
      .addCase(events.handedToSettings, (state, { payload: { familyId, to, until } }) => {
        change(state, familyId, isCallingSystem, { state: 'waitingInSettings', waiting: { to, until } });
      })
      .addCase(events.installSucceeded, (state, { payload: { familyId } }) => {
        change(state, familyId, (record) => record.state === 'registering' || mayArriveFromSettings(record), {
          state: 'installed',
          waiting: null,
          errorCode: null,
          previous: null,
        });
      })
      .addCase(
        events.installFailed,
        (state, { payload: { familyId, errorCode, conflictingStyle = null } }) => {
          change(state, familyId, isInstalling, {
            state: 'failed',
            waiting: null,
            errorCode,
            conflictingStyle,
          });
        },
      )
      .addCase(events.removalSucceeded, (state, { payload: { familyId } }) => {
        change(state, familyId, isRemoving, { registeredPostscriptNames: [] });
        bringToRest(state, familyId, isRemoving);
      })
      .addCase(events.removalRefused, (state, { payload: { familyId } }) => {
        bringToRest(state, familyId, isRemoving);
      }),
});

export const installerReducer = slice.reducer;

/** The engine's own events, which the app has no need of. */
export const steps = slice.actions;
