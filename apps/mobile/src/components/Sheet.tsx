import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../i18n/words';
import { useLayout } from '../theme/layout';
import { GAP, useTheme } from '../theme/theme';
import { Button, type Action } from './Button';
import { Directed } from './Directed';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useModalTurn } from './use-modal-turn';

interface Props {
  title: string;
  onClose: () => void;
  /** The first is the main one. */
  actions?: Action[];
  children: ReactNode;
}

/** A dialog: at the bottom of a phone, within reach of a thumb, and in the middle of a tablet. */
export function Sheet({ title, onClose, actions, children }: Props): ReactElement {
  const { t } = useWords();
  const { colors, direction, reduceMotion } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const justifyContent = useLayout().columns > 1 ? 'center' : 'flex-end';
  return (
    <Modal
      visible={useModalTurn()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      animationType={reduceMotion ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <Directed
        direction={direction}
        style={[
          styles.scrim,
          { backgroundColor: colors.scrim, justifyContent, paddingTop: top + 48, paddingBottom: bottom + 8 },
        ]}
      >
        <View style={[styles.sheet, { backgroundColor: colors.paper, borderColor: colors.line }]}>
          <View style={styles.top}>
            <Text variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton label={t('common.close')} icon="x" onPress={onClose} />
          </View>
          <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {actions && (
            <View style={[styles.content, styles.actions]}>
              {actions.map((action, index) => (
                <Button
                  key={action.label}
                  {...action}
                  tone={index === 0 ? 'primary' : 'secondary'}
                  style={styles.action}
                />
              ))}
            </View>
          )}
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </Directed>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', paddingHorizontal: 8 },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    borderWidth: 1,
    borderRadius: 24,
    overflow: 'hidden',
  },
  top: { flexDirection: 'row', paddingStart: 20, paddingEnd: 8, paddingTop: GAP },
  title: { flex: 1, paddingVertical: 8 },
  content: { gap: GAP, padding: 20, paddingTop: 4 },
  actions: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
  action: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
