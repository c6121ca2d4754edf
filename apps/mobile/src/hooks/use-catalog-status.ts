import { useMemo, useState } from 'react';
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

/** Only a pull shows the spinner, and it stays for a refresh that was already under way. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const refresh = useRefreshCatalog();
  const [pulled, setPulled] = useState(false);
  const refreshing = useAppSelector((state) => pulled && state.catalog.loading);
  if (pulled && !refreshing) setPulled(false);
  const onRefresh = (): void => {
    void refresh();
    setPulled(true);
  };
  return { refreshing, onRefresh };
}

export function useCatalogHost(): { manifestUrl: string; reachable: boolean } {
  const { manifestUrl } = usePorts();
  const reachable = useCatalogFault() !== 'unreachable';
  return useMemo(() => ({ manifestUrl, reachable }), [manifestUrl, reachable]);
}
