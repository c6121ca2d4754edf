import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../theme/theme';

// In a mirrored ScrollView iOS measures a view at its unmirrored place, and the least movement then ends a press.
const ANY_DISTANCE_SIDEWAYS = { left: 10_000, right: 10_000 };

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader calls it. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Tappable({ label, role = 'button', style, ...props }: Props): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      pressRetentionOffset={useTheme().direction === 'rtl' ? ANY_DISTANCE_SIDEWAYS : undefined}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
