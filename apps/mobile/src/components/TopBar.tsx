import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../i18n/words';
import { TOUCH_TARGET, useTheme } from '../theme/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export function TopBar({
  title,
  ink,
  onBack,
}: {
  title: string;
  ink?: string;
  onBack: () => void;
}): ReactElement {
  const { t } = useWords();
  const { colors } = useTheme();
  const color = ink ?? colors.ink;
  return (
    <View style={styles.bar}>
      <IconButton label={t('common.back')} icon="back" size={28} color={color} onPress={onBack} />
      <Text role="heading" variant="action" numberOfLines={2} style={[styles.title, { color }]}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingVertical: 4, paddingEnd: TOUCH_TARGET },
  title: { flex: 1, textAlign: 'center' },
});
