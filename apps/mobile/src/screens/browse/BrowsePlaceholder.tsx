import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { useWords } from '../../i18n/words';
import { GAP, MARGIN, useTheme } from '../../theme/theme';
import { ROW_CARD_WIDTH } from '../cards/FamilyRow';

const SIX = [0, 1, 2, 3, 4, 5];

/** Empty rows of the size that the shelves will have. */
export function BrowsePlaceholder(): ReactElement {
  const { t } = useWords();
  const fill = { backgroundColor: useTheme().colors.line };
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.rows}>
      {SIX.map((row) => (
        <View key={row}>
          <View style={[styles.title, fill]} />
          <View style={[styles.description, fill]} />
          <View style={styles.cards}>
            {SIX.map((card) => (
              <Card key={card} style={styles.card} />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 24, paddingStart: MARGIN, overflow: 'hidden' },
  title: { width: 168, height: 20, marginVertical: 4, borderRadius: 8 },
  description: { width: 112, height: 12, marginTop: 4, marginBottom: 12, borderRadius: 8 },
  cards: { flexDirection: 'row', gap: GAP },
  card: { width: ROW_CARD_WIDTH, height: 138 },
});
