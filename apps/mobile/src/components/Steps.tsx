import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../i18n/words';
import { GAP, useTheme } from '../theme/theme';
import { Text } from './Text';

export function Steps({ steps }: { steps: string[] }): ReactElement {
  const { colors } = useTheme();
  const { format } = useWords();
  return (
    <View role="list" style={styles.steps}>
      {steps.map((step, index) => (
        <View key={step} role="listitem" style={styles.step}>
          <View style={[styles.number, { backgroundColor: colors.accentTint }]}>
            <Text variant="detail" color="accent">
              {format.number(index + 1)}
            </Text>
          </View>
          <Text style={styles.text}>{step}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: GAP },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: GAP },
  number: { minWidth: 24, minHeight: 24, borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1 },
});
