import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, MARGIN } from '../theme/theme';
import { Text } from './Text';

/** A tab's large title, with an optional action at its end. */
export function ScreenTitle({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="title" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 80,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
    paddingHorizontal: MARGIN,
    paddingTop: 20,
    paddingBottom: 16,
  },
  title: { flexShrink: 1 },
});
