import {
  removeRequested,
  selectInstallation,
  selectInstallations,
  selectInstallationsLoaded,
  type Installation,
  type RouteId,
} from '@letterloft/installer';
import { shallowEqual } from 'react-redux';
import { useAppDispatch, useAppSelector, usePorts } from './use-store';

const SETTLED: Installation['state'][] = ['installed', 'failed', 'builtIn', 'removing'];

function useFamilyIds(include: (installation: Installation) => boolean): string[] {
  return useAppSelector(
    (state) =>
      selectInstallations(state)
        .filter(include)
        .map(({ familyId }) => familyId),
    shallowEqual,
  );
}

/** Everything installed, under way or failed, newest first. Undefined until the records are read. */
export function useListedFamilyIds(): string[] | undefined {
  const ids = useFamilyIds(({ state }) => state !== 'builtIn');
  return useAppSelector(selectInstallationsLoaded) ? ids : undefined;
}

export function useInstallation(familyId: string): Installation | undefined {
  return useAppSelector((state) => selectInstallation(state, familyId));
}

export function useInstallsUnderWay(): number {
  return useFamilyIds(({ state }) => !SETTLED.includes(state)).length;
}

/** Profiles are left out: each one takes its own visit to Settings. */
export function useRemoveAll(): { count: number; removeAll: () => void } {
  const dispatch = useAppDispatch();
  const ids = useFamilyIds(({ state, route }) => state === 'installed' && route !== 'profile');
  return { count: ids.length, removeAll: () => ids.forEach((id) => dispatch(removeRequested(id))) };
}

/** The route whose words the whole app uses, as in the name of the Installed tab. */
export function useMainRoute(): RouteId | undefined {
  return usePorts().routes[0]?.id;
}
