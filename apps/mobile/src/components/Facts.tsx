import type { ReactElement } from 'react';
import { isolate } from '../i18n/create-i18n';
import { useTheme } from '../theme/theme';
import { Text, type TextProps } from './Text';

const RIGHT_TO_LEFT_MARK = '\u200f';

/** Short facts with dots between. In a mirrored layout they run right to left, each in its own direction. */
export function Facts({ facts, ...props }: TextProps & { facts: string[] }): ReactElement {
  const mirrored = useTheme().direction === 'rtl';
  return (
    <Text variant="caption" color="muted" {...props}>
      {mirrored ? RIGHT_TO_LEFT_MARK + facts.map(isolate).join(' · ') : facts.join(' · ')}
    </Text>
  );
}
