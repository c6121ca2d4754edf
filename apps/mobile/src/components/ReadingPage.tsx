import type { ReactElement, ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { READING_WIDTH } from '../theme/theme';

/** A scrolling column that stays narrow enough to read on a tablet. */
export function ReadingPage({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.page}
    >
      <View style={[styles.page, styles.column]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  column: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' },
});
