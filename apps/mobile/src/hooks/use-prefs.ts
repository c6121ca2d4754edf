import {
  analyticsToggled,
  languageChosen,
  SAMPLE_SIZES,
  sampleSizeChanged,
  sampleTextChanged,
  type UserPrefs,
} from '../state/prefs';
import type { UnknownAction } from '@reduxjs/toolkit';
import { useAppDispatch, useAppSelector } from './use-store';

export { SAMPLE_SIZES };

type Editable = Pick<UserPrefs, 'uiLanguage' | 'sampleText' | 'sampleSize' | 'analyticsEnabled'>;

const CHANGES: { [Name in keyof Editable]: (value: Editable[Name]) => UnknownAction } = {
  uiLanguage: languageChosen,
  sampleText: sampleTextChanged,
  sampleSize: sampleSizeChanged,
  analyticsEnabled: analyticsToggled,
};

/** Like useState, for a stored preference. */
export function usePref<Name extends keyof Editable>(
  name: Name,
): [Editable[Name], (value: Editable[Name]) => void] {
  const dispatch = useAppDispatch();
  return [useAppSelector((state) => state.prefs[name]), (value) => dispatch(CHANGES[name](value))];
}

export function useHasOwnWords(): boolean {
  return useAppSelector((state) => state.prefs.sampleText.trim() !== '');
}
