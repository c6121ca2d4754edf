import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, type ColorRole } from '../theme/theme';
import type { Action } from './Button';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props extends Action {
  /** Shown in place of a label that is longer because it names its object. */
  text?: string;
  color?: ColorRole;
}

export function TextButton({ label, text = label, onPress, color = 'accent' }: Props): ReactElement {
  return (
    <Tappable label={label} onPress={onPress} style={styles.button}>
      <Text variant="detail" color={color} style={styles.text}>
        {text}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { fontWeight: '600' },
});
