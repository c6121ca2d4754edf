import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import type { StackParams } from '../hooks/use-stack';
import { FamilyListScreen } from '../screens/family-list/FamilyListScreen';
import { FontScreen } from '../screens/font/FontScreen';
import { LanguageScreen } from '../screens/language/LanguageScreen';
import { LicenseScreen } from '../screens/license/LicenseScreen';
import { NoticeToast } from '../screens/notices/NoticeToast';
import { OpenSourceScreen } from '../screens/open-source/OpenSourceScreen';
import { SampleScreen } from '../screens/sample/SampleScreen';
import { ShelfScreen } from '../screens/shelf/ShelfScreen';
import { useTheme } from '../theme/theme';
import { PRESENTATION, Scene } from './Scene';

const Stack = createNativeStackNavigator<StackParams>();

/** Each tab has its own stack, so the tab bar stays in view and a tab keeps its place. */
export function TabStack({ root }: { root: ComponentType }): ReactElement {
  const { reduceMotion } = useTheme();
  return (
    <>
      <Stack.Navigator
        screenLayout={({ children }) => <Scene>{children}</Scene>}
        screenOptions={{
          headerShown: false,
          presentation: PRESENTATION,
          animation: reduceMotion ? 'fade' : 'default',
        }}
      >
        <Stack.Screen name="Root" component={root} />
        <Stack.Screen name="Shelf" component={ShelfScreen} />
        <Stack.Screen name="FamilyList" component={FamilyListScreen} />
        <Stack.Screen name="Font" component={FontScreen} />
        <Stack.Screen name="Sample" component={SampleScreen} />
        <Stack.Screen name="License" component={LicenseScreen} />
        <Stack.Screen name="Language" component={LanguageScreen} />
        <Stack.Screen name="OpenSource" component={OpenSourceScreen} />
      </Stack.Navigator>
      <NoticeToast />
    </>
  );
}
