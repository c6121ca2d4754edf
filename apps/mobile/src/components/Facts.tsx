import type { ReactElement } from 'react';
import { DIRECTION_MARKS, isolate } from '../i18n/bidi';
import { useTheme } from '../theme/theme';
import { Text, type TextProps } from './Text';

/** Short facts with dots between. In a mirrored layout they run right to left, each in its own direction. */
export function Facts({ facts, ...props }: TextProps & { facts: string[] }): ReactElement {
  const mirrored = useTheme().direction === 'rtl';
  return (
    <Text variant="caption" color="muted" {...props}>
      {mirrored ? DIRECTION_MARKS.rtl + facts.map(isolate).join(' · ') : facts.join(' · ')}
    </Text>
  );
}
