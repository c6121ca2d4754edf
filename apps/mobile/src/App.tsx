import { YoungSerif_400Regular } from '@expo-google-fonts/young-serif/400Regular';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { I18nManager, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { CatalogHostContext } from './components/CatalogImage';
import { Directed } from './components/Directed';
import { ICON_FONT } from './components/Icon';
import { useCatalogHost } from './hooks/use-catalog-status';
import { useInterfaceLanguage, usePrefsLoaded } from './hooks/use-environment';
import { directionOf, HEADING_FONT_LANGUAGES } from './i18n/languages';
import { WordsProvider } from './i18n/words';
import { Tabs } from './navigation/Tabs';
import { CatalogAnnouncement } from './screens/frame/CatalogBanner';
import { GuideSheet } from './screens/notices/GuideSheet';
import type { AppStore } from './state/store';
import { HEADING_FONT } from './theme/theme';
import { ThemeProvider } from './theme/ThemeProvider';

void SplashScreen.preventAutoHideAsync();

function Shell(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts({ [HEADING_FONT]: YoungSerif_400Regular, ...ICON_FONT });
  const prefsLoaded = usePrefsLoaded();
  const catalogHost = useCatalogHost();
  const language = useInterfaceLanguage();
  const direction = directionOf(language);

  // The layout turns at once through Directed. This turns the system's own views from the next launch,
  // since a reload would interrupt installs.
  useEffect(() => {
    if (!prefsLoaded) return;
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
  }, [prefsLoaded, direction]);

  if (!prefsLoaded || !(fontsLoaded || fontError)) return null;
  const headingFont = fontsLoaded && HEADING_FONT_LANGUAGES.includes(language) ? HEADING_FONT : undefined;
  return (
    <WordsProvider language={language}>
      <ThemeProvider direction={direction} headingFont={headingFont}>
        <CatalogHostContext value={catalogHost}>
          <Directed direction={direction} lang={language} style={styles.app}>
            <Tabs onReady={SplashScreen.hide} />
            <GuideSheet />
            <CatalogAnnouncement />
            <StatusBar />
          </Directed>
        </CatalogHostContext>
      </ThemeProvider>
    </WordsProvider>
  );
}

export function App({ store }: { store: AppStore }): ReactElement {
  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <Shell />
      </SafeAreaProvider>
    </Provider>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
