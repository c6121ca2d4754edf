import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MARGIN, useTheme } from '../theme/theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

export function Banner({
  icon,
  text,
  actions,
}: {
  icon: IconName;
  text: string;
  actions?: Action[];
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors.accentTint }]}>
      <View style={styles.line}>
        <Icon name={icon} size={16} color={colors.accent} />
        <Text variant="detail" style={styles.text}>
          {text}
        </Text>
      </View>
      {actions && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <TextButton key={action.label} {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: MARGIN },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8, paddingVertical: 8 },
  text: { flexShrink: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 32 },
});
