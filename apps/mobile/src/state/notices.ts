import {
  handedToSettings,
  installFailed,
  installRequested,
  installSucceeded,
  removalRefused,
  removalSucceeded,
  type ErrorCode,
  type RouteId,
} from '@letterloft/installer';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

export interface Subject {
  familyId: string;
  name: string;
  route: RouteId;
}

/** A sheet that explains a step of installing or removing. */
export interface Guide extends Subject {
  kind: 'folderSetup' | 'profileSetup' | 'finishInSettings' | 'removeInSettings' | 'permission' | 'usage';
}

export type ToastNotice = Subject &
  (
    | { kind: 'installed' | 'removed' | 'removalRefused' | 'offline' }
    | { kind: 'failed'; errorCode: ErrorCode; conflictingStyle?: string }
  );

interface Notices {
  guide?: Guide;
  toast?: ToastNotice;
}

const initialState: Notices = {};

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    guideOpened(state, { payload }: PayloadAction<Guide>): void {
      state.guide = payload;
    },
    guideClosed(state): void {
      state.guide = undefined;
    },
    installTriedOffline(state, { payload }: PayloadAction<Subject>): void {
      state.toast = { ...payload, kind: 'offline' };
    },
    toastClosed(state): void {
      state.toast = undefined;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(handedToSettings, (state, { payload }) => {
        state.guide = {
          ...payload,
          kind: payload.to === 'install' ? 'finishInSettings' : 'removeInSettings',
        };
      })
      .addCase(installRequested, (state, { payload }) => {
        if (state.toast?.familyId === payload.familyId) state.toast = undefined;
      })
      .addCase(installSucceeded, (state, { payload }) => {
        state.toast = { ...payload, kind: 'installed' };
      })
      .addCase(installFailed, (state, { payload }) => {
        if (payload.errorCode === 'permission') state.guide = { ...payload, kind: 'permission' };
        else state.toast = { ...payload, kind: 'failed' };
      })
      .addCase(removalSucceeded, (state, { payload }) => {
        state.toast = { ...payload, kind: 'removed' };
      })
      .addCase(removalRefused, (state, { payload }) => {
        state.toast = { ...payload, kind: 'removalRefused' };
      })
      .addMatcher(
        isAnyOf(installSucceeded, installFailed, removalSucceeded, removalRefused),
        (state, { payload }) => {
          const isWaiting =
            state.guide?.kind === 'finishInSettings' || state.guide?.kind === 'removeInSettings';
          if (isWaiting && state.guide?.familyId === payload.familyId) state.guide = undefined;
        },
      ),
});

export const { guideOpened, guideClosed, installTriedOffline, toastClosed } = noticesSlice.actions;
