import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { useInstallsUnderWay, useMainRoute } from '../hooks/use-installations';
import { useWords } from '../i18n/words';
import { verbOf } from '../i18n/install-wording';
import { BrowseScreen } from '../screens/browse/BrowseScreen';
import { InstalledScreen } from '../screens/installed/InstalledScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useTheme } from '../theme/theme';
import { TabStack } from './TabStack';

const Tab = createBottomTabNavigator();

// Each stack is one constant element, so a change of the tab bar redraws no screen.
const TABS = [
  { name: 'browse', icon: 'grid', stack: <TabStack root={BrowseScreen} /> },
  { name: 'search', icon: 'search', stack: <TabStack root={SearchScreen} /> },
  { name: 'installed', icon: 'download', stack: <TabStack root={InstalledScreen} /> },
  { name: 'settings', icon: 'sliders', stack: <TabStack root={SettingsScreen} /> },
] as const;

function TabNavigator(): ReactElement {
  const { t, format } = useWords();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const installedTitle = t(`${verbOf(useMainRoute())}.tab`);
  const underWay = useInstallsUnderWay();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarStyle: { height: 58 + bottom, paddingTop: 2 },
        // The label takes the tab's padding too, which long words need on a small phone.
        tabBarLabelStyle: { fontSize: 12, lineHeight: 17, marginHorizontal: -5, maxWidth: '115%' },
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarBadgeStyle: { backgroundColor: colors.accent, color: colors.onAccent },
      }}
    >
      {TABS.map(({ name, icon, stack }) => {
        const title = name === 'installed' ? installedTitle : t(`tabs.${name}`);
        return (
          <Tab.Screen
            key={name}
            name={name}
            options={{
              title,
              tabBarAccessibilityLabel: title,
              tabBarIcon: ({ color }) => <Icon name={icon} size={22} color={color} />,
              tabBarBadge: name === 'installed' && underWay > 0 ? format.number(underWay) : undefined,
            }}
          >
            {() => stack}
          </Tab.Screen>
        );
      })}
    </Tab.Navigator>
  );
}

export function Tabs({ onReady }: { onReady: () => void }): ReactElement {
  const { scheme, colors, direction } = useTheme();
  const theme = useMemo<Theme>(
    () => ({
      dark: scheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.paper,
        card: colors.paper,
        text: colors.ink,
        border: colors.line,
        notification: colors.accent,
      },
    }),
    [scheme, colors],
  );
  return (
    <NavigationContainer
      theme={theme}
      direction={direction}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      <TabNavigator />
    </NavigationContainer>
  );
}
