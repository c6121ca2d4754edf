import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTROL_RADIUS, GAP, MARGIN, useTheme } from '../theme/theme';
import { useAnnouncement } from './Announcement';
import type { Action } from './Button';
import { Text } from './Text';
import { TextButton } from './TextButton';

/** Floats above the bottom edge of its parent. It stays mounted when empty, as live regions must. */
export function Toast({ text, action }: { text: string; action?: Action }): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(text);
  return (
    <View role="status" testID="toast" style={styles.area}>
      {text !== '' && (
        <View style={[styles.toast, { backgroundColor: colors.ink }, !action && styles.untouchable]}>
          <Text variant="detail" color="paper" style={styles.text}>
            {text}
          </Text>
          {action && <TextButton {...action} color="accentTint" />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    start: MARGIN,
    end: MARGIN,
    bottom: GAP,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: MARGIN,
    paddingHorizontal: MARGIN,
    borderRadius: CONTROL_RADIUS,
  },
  untouchable: { pointerEvents: 'none' },
  text: { flex: 1, paddingVertical: GAP },
});
