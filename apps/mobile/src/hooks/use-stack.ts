import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Scope } from './use-catalog';

/** The screens of each tab's stack. */
export type StackParams = {
  Root: undefined;
  Shelf: { shelfId: string };
  FamilyList: { scope: Scope };
  Font: { familyId: string };
  Sample: { familyId: string; styleId?: string };
  License: { familyId: string };
  Language: undefined;
  OpenSource: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export function useStack(): NativeStackNavigationProp<StackParams> {
  return useNavigation();
}
