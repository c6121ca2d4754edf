import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CONTROL_RADIUS, useTheme, type ColorRole } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const TONES = {
  primary: { fill: 'accent', border: 'accent', text: 'onAccent' },
  secondary: { fill: 'accentTint', border: 'accentTint', text: 'accent' },
  quiet: { fill: 'card', border: 'line', text: 'muted' },
  done: { fill: 'card', border: 'line', text: 'installed' },
} satisfies Record<string, Record<'fill' | 'border' | 'text', ColorRole>>;

export type ButtonTone = keyof typeof TONES;

export interface Action {
  label: string;
  onPress: () => void;
}

interface Props {
  label: string;
  /** Without it the button is disabled. */
  onPress?: () => void;
  tone?: ButtonTone;
  icon?: IconName;
  /** From 0 to 1, drawn along the bottom edge. */
  progress?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, tone = 'primary', icon, progress, style }: Props): ReactElement {
  const { colors } = useTheme();
  const { fill, border, text } = TONES[tone];
  return (
    <Tappable
      label={label}
      onPress={onPress}
      disabled={!onPress}
      style={[styles.button, { backgroundColor: colors[fill], borderColor: colors[border] }, style]}
    >
      {icon && <Icon name={icon} color={colors[text]} />}
      <Text variant="action" color={text} style={styles.label}>
        {label}
      </Text>
      {progress !== undefined && (
        <View
          style={[styles.progress, { end: `${100 - progress * 100}%`, backgroundColor: colors.accent }]}
        />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: CONTROL_RADIUS,
    overflow: 'hidden',
  },
  label: { flexShrink: 1, textAlign: 'center', fontVariant: ['tabular-nums'] },
  progress: { position: 'absolute', start: 0, bottom: 0, height: 4 },
});
