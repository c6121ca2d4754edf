import type { InterfaceLanguage } from '@letterloft/catalog';
import { selectInterfaceLanguage, selectUserLanguages } from '../state/environment';
import { useAppSelector } from './use-store';

export function usePrefsLoaded(): boolean {
  return useAppSelector((state) => state.environment.ready);
}

export function useInterfaceLanguage(): InterfaceLanguage {
  return useAppSelector(selectInterfaceLanguage);
}

export function useUserLanguages(): string[] {
  return useAppSelector(selectUserLanguages);
}
