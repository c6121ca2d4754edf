import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../i18n/words';
import { CONTROL_RADIUS, GAP, MARGIN, useTheme } from '../theme/theme';
import { useAnnouncement } from './Announcement';
import type { Action } from './Button';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface Props {
  text: string;
  action?: Action & { onDismiss: () => void };
}

/** Floats above the bottom edge of its parent. It stays mounted when empty, as live regions must. */
export function Toast({ text, action }: Props): ReactElement {
  const { t } = useWords();
  const { colors } = useTheme();
  useAnnouncement(text);
  return (
    <View role="status" testID="toast" style={styles.area}>
      {text !== '' && (
        <View style={[styles.toast, { backgroundColor: colors.ink }, !action && styles.untouchable]}>
          <Text variant="detail" color="paper" style={styles.text}>
            {text}
          </Text>
          {action && (
            <View style={styles.buttons}>
              <TextButton {...action} color="accentTint" />
              <IconButton
                label={t('common.close')}
                icon="x"
                size={18}
                color={colors.paper}
                onPress={action.onDismiss}
              />
            </View>
          )}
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
  buttons: { flexDirection: 'row', marginEnd: -GAP },
  untouchable: { pointerEvents: 'none' },
  text: { flex: 1, paddingVertical: GAP },
});
