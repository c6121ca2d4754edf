import type { ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useRecentQueries } from '../../hooks/use-search';
import { useWords } from '../../i18n/format';
import { MARGIN } from '../../theme/theme';
import { AllFontsLink } from '../cards/AllFontsLink';
import { CHIP_STYLES } from './style-chips';

/** What Search shows before there is a query. */
export function SearchStart({ onSearch }: { onSearch: (query: string) => void }): ReactElement {
  const { t } = useWords();
  const { recent, clear } = useRecentQueries();
  const search = (query: string): void => {
    Keyboard.dismiss();
    onSearch(query);
  };
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.page}
    >
      <Section title={t('search.byStyle')}>
        <View role="group" aria-label={t('search.byStyle')} style={styles.chips}>
          {CHIP_STYLES.map((tag) => t(`style.${tag}`)).map((label) => (
            <Chip key={label} label={label} onPress={() => search(label)} />
          ))}
        </View>
      </Section>
      <AllFontsLink />
      {recent.length > 0 && (
        <View role="group" aria-label={t('search.recent')}>
          <View style={styles.recentHeading}>
            <Text variant="heading" style={styles.recentTitle}>
              {t('search.recent')}
            </Text>
            <TextButton label={t('search.clearRecent')} onPress={clear} />
          </View>
          <Section>
            <RowGroup>
              {recent.map((query) => (
                <Row key={query} label={query} icon="clock" onPress={() => search(query)} />
              ))}
            </RowGroup>
          </Section>
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { paddingTop: MARGIN },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  recentHeading: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: MARGIN },
  recentTitle: { flex: 1 },
});
