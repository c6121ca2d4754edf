import {
  createSearch,
  languageRanker,
  rankFamilies,
  type CatalogManifest,
  type FamilyIndex,
} from '@letterloft/catalog';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { selectUserLanguages } from './environment';
import { cacheEdition, readCachedEdition } from './manifest-cache';
import { downloadManifest, type CatalogFault, type Edition } from './manifest-download';
import type { AppThunk, RootState } from './store';

interface CatalogState {
  edition?: Edition;
  loading: boolean;
  /** Why the last refresh failed. */
  fault?: CatalogFault;
}

const initialState: CatalogState = { loading: true };

export const catalogSlice = createSlice({
  name: 'catalog',
  initialState,
  reducers: {
    catalogReceived(state, { payload }: PayloadAction<Edition>): void {
      // Immer walks and freezes every family unless the top is frozen already.
      state.edition = Object.freeze(payload);
    },
    refreshStarted(state): void {
      state.loading = true;
    },
    refreshEnded(state, { payload }: PayloadAction<CatalogFault | undefined>): void {
      state.loading = false;
      state.fault = payload;
    },
  },
});

export const { catalogReceived, refreshStarted, refreshEnded } = catalogSlice.actions;

const fetchCatalog =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { ports }) => {
    dispatch(refreshStarted());
    const download = await downloadManifest(ports, getState().catalog.edition?.conditions);
    if (download.kind === 'new') {
      dispatch(catalogReceived(download.edition));
      // On a full disk the older copy stays, and the next start downloads again.
      await cacheEdition(ports.documents, download.edition).catch(() => undefined);
    }
    dispatch(
      refreshEnded(download.kind === 'new' || download.kind === 'unchanged' ? undefined : download.kind),
    );
  };

export const openCatalog =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, { ports }) => {
    const cached = await readCachedEdition(ports.documents);
    if (cached) dispatch(catalogReceived(cached));
    await dispatch(fetchCatalog());
  };

export const refreshCatalog = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  if (!getState().catalog.loading) await dispatch(fetchCatalog());
};

export const selectManifest = (state: RootState): CatalogManifest | undefined =>
  state.catalog.edition?.manifest;

export const selectFamilyIndex = createSelector(
  [selectManifest],
  (manifest): FamilyIndex => new Map(manifest?.families.map((family) => [family.id, family])),
);

export const selectLanguageRank = createSelector(
  [selectUserLanguages, selectManifest],
  (languages, manifest) => languageRanker(languages, manifest?.measuredLanguages ?? []),
);

export const selectRankedFamilies = createSelector([selectManifest, selectLanguageRank], (manifest, rankOf) =>
  rankFamilies(manifest?.families ?? [], rankOf),
);

export const selectFamiliesForLanguages = createSelector(
  [selectRankedFamilies, selectLanguageRank],
  (families, rankOf) => families.filter((family) => rankOf(family) < Infinity),
);

export const selectSearch = createSelector(
  [selectManifest],
  (manifest) => manifest && createSearch(manifest),
);
