import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useWords } from '../i18n/words';
import { MARGIN } from '../theme/theme';
import { Chip } from './Chip';

interface Props {
  choices: { id: string; label: string }[];
  /** Adds a leading "All", whose id is undefined. */
  withAll?: boolean;
  selectedId: string | undefined;
  onSelect: (id: string | undefined) => void;
}

export function ChipRow({ choices, withAll, selectedId, onSelect }: Props): ReactElement {
  const { t } = useWords();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {(withAll ? [{ id: undefined, label: t('common.all') }, ...choices] : choices).map(({ id, label }) => (
        <Chip
          key={id ?? ''}
          role="radio"
          label={label}
          selected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 8, paddingHorizontal: MARGIN },
});
