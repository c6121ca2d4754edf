import type { ReactElement } from 'react';
import {
  Platform,
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { useTheme, type ColorRole } from '../theme/theme';

/** Phones mirror `left` with the layout; browsers call that side `start`. */
export const ALIGN_START = Platform.select({ web: 'start', default: 'left' }) as TextStyle['textAlign'];

const variants = StyleSheet.create({
  title: { fontSize: 30, lineHeight: 42, textAlign: ALIGN_START },
  heading: { fontSize: 20, lineHeight: 28, textAlign: ALIGN_START },
  body: { fontSize: 16, lineHeight: 24, textAlign: ALIGN_START },
  action: { fontSize: 16, lineHeight: 24, fontWeight: '600', textAlign: ALIGN_START },
  detail: { fontSize: 14, lineHeight: 20, textAlign: ALIGN_START },
  caption: { fontSize: 13, lineHeight: 20, textAlign: ALIGN_START },
});

const HEADING_LEVELS: Partial<Record<keyof typeof variants, number>> = { title: 1, heading: 2 };

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  color?: ColorRole;
}

export function Text({ variant = 'body', color = 'ink', style, ...props }: TextProps): ReactElement {
  const { colors, headingFont } = useTheme();
  const level = HEADING_LEVELS[variant];
  const face: TextStyle = headingFont ? { fontFamily: headingFont } : { fontWeight: '700' };
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[variants[variant], { color: colors[color] }, level ? face : null, style]}
      {...props}
    />
  );
}
