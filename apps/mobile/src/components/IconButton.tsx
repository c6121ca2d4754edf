import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../theme/theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface Props extends Action {
  icon: IconName;
  size?: number;
  color?: string;
}

export function IconButton({ label, onPress, icon, size, color }: Props): ReactElement {
  return (
    <Tappable label={label} onPress={onPress} style={squareTarget}>
      <Icon name={icon} size={size} color={color} />
    </Tappable>
  );
}

export const { squareTarget } = StyleSheet.create({
  squareTarget: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
