import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type Consent = 'asking' | 'allowed' | 'declined';

const initialState: Partial<Record<string, Consent>> = {};

/** Whether each shelf, by id, may load large preview faces on mobile data until the app closes. */
export const largePreviewsSlice = createSlice({
  name: 'largePreviews',
  initialState,
  reducers: {
    largePreviewNeeded(state, { payload: shelfId }: PayloadAction<string>): void {
      state[shelfId] ??= 'asking';
    },
    largePreviewsAnswered(state, { payload }: PayloadAction<{ shelfId: string; allowed: boolean }>): void {
      state[payload.shelfId] = payload.allowed ? 'allowed' : 'declined';
    },
  },
});

export const { largePreviewNeeded, largePreviewsAnswered } = largePreviewsSlice.actions;
