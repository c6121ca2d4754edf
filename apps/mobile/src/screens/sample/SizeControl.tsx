import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Directed } from '../../components/Directed';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useSystemLanguage } from '../../hooks/use-environment';
import { SAMPLE_SIZES, usePref } from '../../hooks/use-prefs';
import { directionOf } from '../../i18n/languages';
import { useWords } from '../../i18n/words';
import { TOUCH_TARGET, useTheme } from '../../theme/theme';

/** A slider, between buttons that give exact sizes and serve a keyboard. */
export function SizeControl(): ReactElement {
  const { t, format } = useWords();
  const { colors } = useTheme();
  const [size, setSize] = usePref('sampleSize');
  const points = t('sample.points', { value: format.number(size) });
  // On iOS the slider follows the system's language, not the layout. Mirrored in a browser, it moves backwards.
  const systemDirection = directionOf(useSystemLanguage());
  const direction = Platform.OS === 'ios' ? systemDirection : 'ltr';
  return (
    <View style={styles.row}>
      <Directed direction={direction} style={[styles.row, styles.fill]}>
        <IconButton label={t('sample.smaller')} icon="minus" onPress={() => setSize(size - 1)} />
        <Slider
          accessibilityLabel={t('sample.size')}
          accessibilityValue={{ text: points }}
          aria-valuemin={SAMPLE_SIZES.min}
          aria-valuemax={SAMPLE_SIZES.max}
          aria-valuenow={size}
          aria-valuetext={points}
          minimumValue={SAMPLE_SIZES.min}
          maximumValue={SAMPLE_SIZES.max}
          step={1}
          value={size}
          onValueChange={setSize}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.line}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
        <IconButton label={t('sample.larger')} icon="plus" onPress={() => setSize(size + 1)} />
      </Directed>
      <Text variant="detail" color="muted" style={styles.points}>
        {points}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  slider: { flex: 1, height: TOUCH_TARGET },
  points: { minWidth: 60, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
