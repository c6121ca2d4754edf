import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { version } from '../../../package.json';
import { ReadingPage } from '../../components/ReadingPage';
import { Row, rowLayout } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { ScreenTitle } from '../../components/ScreenTitle';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { usePref } from '../../hooks/use-prefs';
import { usePreviewCache } from '../../hooks/use-previews';
import { useStack } from '../../hooks/use-stack';
import { useWords } from '../../i18n/words';
import { OWN_NAMES } from '../../i18n/languages';
import { useTheme } from '../../theme/theme';
import { Screen } from '../frame/Screen';

function PreviewSettings(): ReactElement {
  const { t, format } = useWords();
  const [sampleText, setSampleText] = usePref('sampleText');
  const cache = usePreviewCache(useIsFocused());
  return (
    <RowGroup>
      <Row
        label={t('settings.resetSample')}
        value={sampleText}
        onPress={sampleText ? () => setSampleText('') : undefined}
      />
      <Row
        label={t('settings.clearCache')}
        value={format.size(cache.bytes)}
        onPress={cache.bytes > 0 ? cache.clear : undefined}
      />
    </RowGroup>
  );
}

function AnalyticsSetting(): ReactElement {
  const { t } = useWords();
  const { colors } = useTheme();
  const [enabled, setEnabled] = usePref('analyticsEnabled');
  return (
    <RowGroup>
      <View style={rowLayout}>
        <View style={styles.fill}>
          <Text>{t('settings.analytics')}</Text>
          <Text variant="detail" color="muted">
            {t('settings.analyticsHint')}
          </Text>
        </View>
        <Switch
          accessibilityLabel={t('settings.analytics')}
          value={enabled}
          onValueChange={setEnabled}
          trackColor={{ true: colors.accent, false: colors.muted }}
          thumbColor={colors.switchThumb}
          {...{ activeThumbColor: colors.switchThumb }}
        />
      </View>
    </RowGroup>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useWords();
  const stack = useStack();
  const [language] = usePref('uiLanguage');
  return (
    <Screen>
      <ReadingPage>
        <ScreenTitle title={t('tabs.settings')} />
        <Section>
          <RowGroup>
            <Row
              label={t('settings.language')}
              value={language === 'system' ? t('settings.followSystem') : OWN_NAMES[language]}
              icon="forward"
              onPress={() => stack.navigate('Language')}
            />
          </RowGroup>
        </Section>
        <Section title={t('settings.previews')}>
          <PreviewSettings />
        </Section>
        <Section title={t('settings.privacy')}>
          <AnalyticsSetting />
        </Section>
        <Section title={t('settings.about')}>
          <RowGroup>
            <View style={rowLayout}>
              <Text style={styles.fill}>{t('settings.aboutText')}</Text>
            </View>
            <View style={rowLayout}>
              <Text style={styles.fill}>{t('settings.version')}</Text>
              <Text variant="detail" color="muted">
                {version}
              </Text>
            </View>
            <Row
              label={t('settings.openSource')}
              icon="forward"
              onPress={() => stack.navigate('OpenSource')}
            />
          </RowGroup>
        </Section>
      </ReadingPage>
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
