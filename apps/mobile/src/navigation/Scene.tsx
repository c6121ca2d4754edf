import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { useAfterPaint } from '../hooks/use-after-paint';
import { useTheme } from '../theme/theme';

// In a browser the stack takes a covered screen out of the layout, and its lists lose their place. Under a
// transparent modal it stays laid out, so Scene hides it instead, from the keyboard too.
export const PRESENTATION = Platform.OS === 'web' ? 'transparentModal' : 'card';

export function Scene({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  // Hiding restyles the whole screen, which can wait until the one over it has been drawn.
  const covered = !useAfterPaint(focused) && !focused;
  return (
    <View style={[styles.scene, { backgroundColor: useTheme().colors.paper }, covered && styles.covered]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  covered: Platform.select({ web: { visibility: 'hidden' }, default: {} }) as ViewStyle,
});
