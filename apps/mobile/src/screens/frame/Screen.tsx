import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TopBar } from '../../components/TopBar';
import { useAfterPaint } from '../../hooks/use-after-paint';
import { useStack } from '../../hooks/use-stack';
import { CatalogBanner } from './CatalogBanner';

interface BarColors {
  background: string;
  text: string;
}

/** Green carries most of a colour's lightness. */
const greenOf = (hex: string): number => parseInt(hex.slice(3, 5), 16);

/** The clock and battery follow the bar's own text, whatever the theme. */
function StatusBarOn({ background, text }: BarColors): ReactElement | null {
  return useIsFocused() ? <StatusBar style={greenOf(text) > greenOf(background) ? 'light' : 'dark'} /> : null;
}

interface Props {
  /** Adds a bar with this title and a way back. A tab's first screen has none. */
  title?: string;
  barColors?: BarColors;
  children: ReactNode;
}

export function Screen({ title, barColors, children }: Props): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const stack = useStack();
  const opened = useAfterPaint(true, false);
  const paddingHorizontal = Math.max(left, right);
  return (
    <>
      <View style={{ paddingTop: top, paddingHorizontal, backgroundColor: barColors?.background }}>
        {barColors && <StatusBarOn {...barColors} />}
        <CatalogBanner />
        {title !== undefined && <TopBar title={title} ink={barColors?.text} onBack={() => stack.goBack()} />}
      </View>
      <View role="main" style={{ flex: 1, paddingHorizontal }}>
        {opened && children}
      </View>
    </>
  );
}
