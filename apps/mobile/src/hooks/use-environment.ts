import { interfaceLanguage, type InterfaceLanguage } from '@letterloft/catalog';
import { selectInterfaceLanguage, selectUserLanguages } from '../state/environment';
import { useAppSelector } from './use-store';

export function usePrefsLoaded(): boolean {
  return useAppSelector((state) => state.environment.ready);
}

export function useInterfaceLanguage(): InterfaceLanguage {
  return useAppSelector(selectInterfaceLanguage);
}

/** The language that the system runs the app in, whatever is chosen in Settings. */
export function useSystemLanguage(): InterfaceLanguage {
  return useAppSelector((state) => interfaceLanguage('system', state.environment.locales));
}

export function useUserLanguages(): string[] {
  return useAppSelector(selectUserLanguages);
}
