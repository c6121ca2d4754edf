import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MARGIN, useTheme } from '../theme/theme';
import { Card } from './Card';

/** Rows on one card, with a line between each two. */
export function RowGroup({ role, children }: { role?: 'radiogroup'; children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <Card role={role} style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={[styles.line, { backgroundColor: colors.line }]} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ group: { paddingHorizontal: MARGIN }, line: { height: 1 } });
