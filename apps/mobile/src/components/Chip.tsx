import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET, useTheme } from '../theme/theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props extends Action {
  selected?: boolean;
  /** A radio is one choice of a ChipRow. */
  role?: 'button' | 'radio';
  icon?: IconName;
}

export function Chip({ label, onPress, selected = false, role = 'button', icon }: Props): ReactElement {
  const { colors } = useTheme();
  const ink = selected ? 'paper' : 'ink';
  return (
    <Tappable
      label={label}
      onPress={onPress}
      role={role}
      aria-checked={role === 'radio' ? selected : undefined}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          {
            backgroundColor: selected ? colors.ink : colors.card,
            borderColor: selected ? colors.ink : colors.line,
          },
        ]}
      >
        <Text variant="detail" color={ink} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={16} color={colors[ink]} />}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, maxWidth: 288, paddingVertical: 4 },
  label: { flexShrink: 1 },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderRadius: 999,
  },
});
