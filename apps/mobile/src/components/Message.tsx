import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  action?: Action;
}

/** An empty or failed state, with what to do next. */
export function Message({ icon, title, hint, action }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.message}>
      <View style={[styles.badge, { backgroundColor: colors.accentTint }]}>
        <Icon name={icon} size={28} color={colors.accent} />
      </View>
      <Text variant="heading" style={styles.centered}>
        {title}
      </Text>
      {hint !== undefined && (
        <Text color="muted" style={styles.centered}>
          {hint}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 32,
  },
  badge: {
    width: 64,
    height: 64,
    marginBottom: 8,
    borderRadius: 32,
    alignItems: 'center',
    justifyContent: 'center',
  },
  centered: { textAlign: 'center' },
  action: { minWidth: 160, marginTop: 12 },
});
