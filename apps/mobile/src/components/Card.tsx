import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { CARD_RADIUS, MARGIN, useTheme } from '../theme/theme';

const BORDER = 1;

/** How much narrower than a padded card its content is. */
export const CARD_INSETS = 2 * (MARGIN + BORDER);

export function Card({ style, ...props }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors.line }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ card: { borderWidth: BORDER, borderRadius: CARD_RADIUS } });
