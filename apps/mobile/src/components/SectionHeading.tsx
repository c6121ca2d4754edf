import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../i18n/words';
import { MARGIN, TOUCH_TARGET } from '../theme/theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  title: string;
  description?: string;
  /** Opens the whole section. */
  onPress?: () => void;
}

export function SectionHeading({ title, description, onPress }: Props): ReactElement {
  const { t } = useWords();
  const words = (
    <View style={styles.words}>
      <Text variant="heading">{title}</Text>
      {Boolean(description) && (
        <Text variant="detail" color="muted">
          {description}
        </Text>
      )}
    </View>
  );
  if (!onPress) return <View style={styles.heading}>{words}</View>;
  return (
    <Tappable label={t('browse.seeAll', { title })} onPress={onPress} style={[styles.heading, styles.target]}>
      {words}
      <Icon name="forward" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: MARGIN,
    paddingBottom: 8,
  },
  target: { minHeight: TOUCH_TARGET },
  words: { flex: 1 },
});
