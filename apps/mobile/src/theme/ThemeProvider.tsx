import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { PALETTES, ThemeContext, type Theme } from './theme';

function useReduceMotion(): boolean {
  const [reduceMotion, setReduceMotion] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduceMotion);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduceMotion);
    return () => subscription.remove();
  }, []);
  return reduceMotion;
}

interface Props extends Pick<Theme, 'direction' | 'headingFont'> {
  children: ReactNode;
}

export function ThemeProvider({ direction, headingFont, children }: Props): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const reduceMotion = useReduceMotion();
  const theme = useMemo<Theme>(
    () => ({ scheme, colors: PALETTES[scheme], direction, headingFont, reduceMotion }),
    [scheme, direction, headingFont, reduceMotion],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
