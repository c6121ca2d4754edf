import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, MARGIN } from '../theme/theme';
import { SectionHeading } from './SectionHeading';

export function Section({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionHeading title={title} />}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: 24 },
  content: { gap: GAP, paddingHorizontal: MARGIN },
});
