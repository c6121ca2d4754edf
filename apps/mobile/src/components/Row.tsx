import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GAP, useTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  value?: string;
  icon?: IconName;
  /** Makes the row one choice of a radio group. */
  checked?: boolean;
  /** Without it the row is disabled. */
  onPress?: () => void;
}

export function Row({ label, value, icon, checked, onPress }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Tappable
      label={value ? `${label}, ${value}` : label}
      role={checked === undefined ? 'button' : 'radio'}
      aria-checked={checked}
      onPress={onPress}
      disabled={!onPress}
      style={rowLayout}
    >
      {checked !== undefined && (
        <Icon name={checked ? 'check-circle' : 'circle'} color={checked ? colors.accent : undefined} />
      )}
      <Text color={onPress ? 'ink' : 'muted'} style={styles.label}>
        {label}
      </Text>
      {Boolean(value) && (
        <Text variant="detail" color="muted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {icon && <Icon name={icon} />}
    </Tappable>
  );
}

export const { rowLayout } = StyleSheet.create({
  rowLayout: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: GAP, paddingVertical: 12 },
});

const styles = StyleSheet.create({ label: { flex: 1 }, value: { maxWidth: '45%' } });
