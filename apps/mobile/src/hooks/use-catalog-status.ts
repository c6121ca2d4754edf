import { useMemo } from 'react';
import { refreshCatalog, selectManifest } from '../state/catalog';
import type { CatalogFault } from '../state/manifest-download';
import { useAppDispatch, useAppSelector, usePorts } from './use-store';

/** Why the newest catalog cannot be had, if it cannot. */
export function useCatalogFault(): CatalogFault | undefined {
  return useAppSelector((state) => (state.environment.online ? state.catalog.fault : 'unreachable'));
}

export function useCatalogPresence(): 'present' | 'loading' | 'missing' {
  return useAppSelector((state) => {
    if (selectManifest(state)) return 'present';
    return state.catalog.loading ? 'loading' : 'missing';
  });
}

export function useRefreshCatalog(): () => Promise<void> {
  const dispatch = useAppDispatch();
  return () => dispatch(refreshCatalog());
}

export function useCatalogHost(): { manifestUrl: string; reachable: boolean } {
  const { manifestUrl } = usePorts();
  const reachable = useCatalogFault() !== 'unreachable';
  return useMemo(() => ({ manifestUrl, reachable }), [manifestUrl, reachable]);
}
