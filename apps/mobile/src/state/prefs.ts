import { INTERFACE_LANGUAGES, limitSampleText, rememberQuery } from '@letterloft/catalog';
import { storedFormat } from '@letterloft/installer';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

export const SAMPLE_SIZES = { min: 8, max: 120, initial: 36 };

// Each field falls back alone, so one bad value costs no other.
const prefsSchema = v.object({
  uiLanguage: v.fallback(v.picklist(['system', ...INTERFACE_LANGUAGES]), 'system'),
  sampleText: v.fallback(v.string(), ''),
  sampleSize: v.fallback(
    v.pipe(v.number(), v.minValue(SAMPLE_SIZES.min), v.maxValue(SAMPLE_SIZES.max)),
    SAMPLE_SIZES.initial,
  ),
  analyticsEnabled: v.fallback(v.boolean(), false),
  recentQueries: v.fallback(v.array(v.string()), []),
  permissionExplained: v.fallback(v.boolean(), false),
  usageExplained: v.fallback(v.boolean(), false),
});

export type UserPrefs = v.InferOutput<typeof prefsSchema>;

export const PREFS_KEY = 'prefs';
export const storedPrefs = storedFormat(1, prefsSchema);
export const DEFAULT_PREFS = v.parse(prefsSchema, {});

export const prefsSlice = createSlice({
  name: 'prefs',
  initialState: DEFAULT_PREFS,
  reducers: {
    prefsLoaded: (_, { payload }: PayloadAction<UserPrefs>) => payload,
    languageChosen(prefs, { payload }: PayloadAction<UserPrefs['uiLanguage']>): void {
      prefs.uiLanguage = payload;
    },
    sampleTextChanged(prefs, { payload }: PayloadAction<string>): void {
      prefs.sampleText = limitSampleText(payload);
    },
    sampleSizeChanged(prefs, { payload }: PayloadAction<number>): void {
      prefs.sampleSize = Math.min(SAMPLE_SIZES.max, Math.max(SAMPLE_SIZES.min, Math.round(payload)));
    },
    analyticsToggled(prefs, { payload }: PayloadAction<boolean>): void {
      prefs.analyticsEnabled = payload;
    },
    searchUsed(prefs, { payload }: PayloadAction<string>): void {
      prefs.recentQueries = rememberQuery(prefs.recentQueries, payload);
    },
    recentQueriesCleared(prefs): void {
      prefs.recentQueries = [];
    },
    permissionExplained(prefs): void {
      prefs.permissionExplained = true;
    },
    usageExplained(prefs): void {
      prefs.usageExplained = true;
    },
  },
});

export const {
  prefsLoaded,
  languageChosen,
  sampleTextChanged,
  sampleSizeChanged,
  analyticsToggled,
  searchUsed,
  recentQueriesCleared,
  permissionExplained,
  usageExplained,
} = prefsSlice.actions;
