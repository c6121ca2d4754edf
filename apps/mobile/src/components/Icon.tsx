import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactElement } from 'react';
import { useTheme } from '../theme/theme';

type FeatherName = ComponentProps<typeof Feather>['name'];

/** `back` and `forward` follow the layout's direction. */
export type IconName = FeatherName | 'back' | 'forward';

export const ICON_FONT = Feather.font;

export function Icon({
  name,
  size = 20,
  color,
}: {
  name: IconName;
  size?: number;
  color?: string;
}): ReactElement {
  const { colors, direction } = useTheme();
  const chevron = (name === 'back') === (direction === 'ltr') ? 'chevron-left' : 'chevron-right';
  return (
    <Feather
      aria-hidden
      name={name === 'back' || name === 'forward' ? chevron : name}
      size={size}
      color={color ?? colors.muted}
    />
  );
}
