import {
  catalogText,
  familiesByIds,
  type CatalogManifest,
  type Family,
  type License,
} from '@letterloft/catalog';
import { useCallback, useMemo } from 'react';
import {
  selectFamiliesForLanguages,
  selectFamilyIndex,
  selectManifest,
  selectRankedFamilies,
} from '../state/catalog';
import { useInterfaceLanguage } from './use-environment';
import { useAppSelector } from './use-store';

/** For screens that are reached only through a loaded catalog. */
export function useManifest(): CatalogManifest {
  const manifest = useAppSelector(selectManifest);
  if (!manifest) throw new Error('This screen belongs inside CatalogGate.');
  return manifest;
}

/** Undefined for a family that has left the catalog. */
export function useFamily(id: string): Family | undefined {
  return useAppSelector((state) => selectFamilyIndex(state).get(id));
}

export function useFamilies(ids: readonly string[]): Family[] {
  const index = useAppSelector(selectFamilyIndex);
  return useMemo(() => familiesByIds(index, ids), [index, ids]);
}

export type Scope = 'all' | 'forLanguages';

/** The whole catalog or the part that writes the user's languages, best first. */
export function useRankedFamilies(scope: Scope): Family[] {
  return useAppSelector(scope === 'all' ? selectRankedFamilies : selectFamiliesForLanguages);
}

/** Looks up the texts that the manifest brings: those of shelves, and the names of scripts. */
export function useCatalogText(): (key: string) => string {
  const { texts } = useManifest();
  const language = useInterfaceLanguage();
  return useCallback((key) => catalogText(texts, language, key), [texts, language]);
}

export function useLicense(family: Family): License | undefined {
  return useManifest().licenses.find(({ id }) => id === family.licenseId);
}
