import { useFocusEffect } from '@react-navigation/native';
import type { UnknownAction } from '@reduxjs/toolkit';
import { useCallback, useEffect, useState } from 'react';
import {
  analyticsToggled,
  languageChosen,
  SAMPLE_SIZES,
  sampleSizeChanged,
  sampleTextChanged,
  type UserPrefs,
} from '../state/prefs';
import { useAfterPaint } from './use-after-paint';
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

/** The choice shows at once. Redrawing every open screen in that language follows a frame later. */
export function useLanguageChoice(): [UserPrefs['uiLanguage'], (language: UserPrefs['uiLanguage']) => void] {
  const dispatch = useAppDispatch();
  const stored = useAppSelector((state) => state.prefs.uiLanguage);
  const [chosen, choose] = useState(stored);
  const shown = useAfterPaint(chosen);
  useEffect(() => void dispatch(languageChosen(shown)), [shown, dispatch]);
  return [chosen, choose];
}

/** A shelf keeps its words while Try it is open over it, or typing there would load the shelf's fonts too. */
function useWhileInView<Value>(value: Value): Value {
  const [held, hold] = useState(value);
  useFocusEffect(useCallback(() => hold(value), [value]));
  return held;
}

export function useOwnWords(): string {
  return useWhileInView(useAppSelector((state) => state.prefs.sampleText));
}

export function useHasOwnWords(): boolean {
  return useWhileInView(useAppSelector((state) => state.prefs.sampleText.trim() !== ''));
}
