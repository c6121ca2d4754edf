import type { ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useRecentQueries } from '../../hooks/use-search';
import { useWords } from '../../i18n/words';
import { MARGIN } from '../../theme/theme';
import { AllFontsLink } from '../cards/AllFontsLink';
import { CHIP_STYLES } from './style-chips';

interface Props {
  onSearch: (query: string) => void;
}

function QueryChips({
  label,
  queries,
  onSearch,
}: Props & { label: string; queries: string[] }): ReactElement {
  return (
    <View role="group" aria-label={label} style={styles.chips}>
      {queries.map((query) => (
        <Chip key={query} label={query} onPress={() => onSearch(query)} />
      ))}
    </View>
  );
}

/** What Search shows before there is a query. */
export function SearchStart({ onSearch }: Props): ReactElement {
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
      {recent.length > 0 && (
        <>
          <View style={styles.recentHeading}>
            <Text variant="heading" style={styles.recentTitle}>
              {t('search.recent')}
            </Text>
            <TextButton label={t('search.clearRecent')} onPress={clear} />
          </View>
          <Section>
            <QueryChips label={t('search.recent')} queries={recent} onSearch={search} />
          </Section>
        </>
      )}
      <Section title={t('search.byStyle')}>
        <QueryChips
          label={t('search.byStyle')}
          queries={CHIP_STYLES.map((tag) => t(`style.${tag}`))}
          onSearch={search}
        />
      </Section>
      <AllFontsLink />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { paddingTop: MARGIN },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  recentHeading: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: MARGIN },
  recentTitle: { flex: 1 },
});
