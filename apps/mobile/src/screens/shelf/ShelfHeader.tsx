import type { Shelf } from '@letterloft/catalog';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextField } from '../../components/TextField';
import { usePref } from '../../hooks/use-prefs';
import { useWords } from '../../i18n/words';
import { useLayout } from '../../theme/layout';
import { GAP, MARGIN, READING_WIDTH, useTheme } from '../../theme/theme';
import { ShelfTitle } from '../cards/ShelfTitle';
import { onOneLine } from './OwnWordsCard';

export function ShelfHeader({ shelf }: { shelf: Shelf }): ReactElement {
  const { t } = useWords();
  const [words, setWords] = usePref('sampleText');
  return (
    <View style={[styles.header, { backgroundColor: shelf.colors[useTheme().scheme].background }]}>
      <ShelfTitle shelf={shelf} maxWidth={useLayout().contentWidth} />
      <View style={styles.field}>
        <TextField
          label={t('shelf.ownWords')}
          icon="edit-2"
          enterKeyHint="done"
          value={onOneLine(words)}
          onChangeText={setWords}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: 8, padding: MARGIN, paddingTop: 0 },
  field: { maxWidth: READING_WIDTH, marginTop: GAP },
});
