import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, MARGIN } from './theme';

const MIN_CARD_WIDTH = 280;
const MAX_COLUMNS = 4;

export interface Layout {
  /** The width between the page's margins. */
  contentWidth: number;
  columns: number;
  cardWidth: number;
}

/** Follows the window and not the device, so Split View works. */
export function useLayout(): Layout {
  const { left, right } = useSafeAreaInsets();
  const contentWidth = useWindowDimensions().width - 2 * (Math.max(left, right) + MARGIN);
  const columns = Math.max(
    1,
    Math.min(MAX_COLUMNS, Math.floor((contentWidth + GAP) / (MIN_CARD_WIDTH + GAP))),
  );
  return { contentWidth, columns, cardWidth: (contentWidth - GAP * (columns - 1)) / columns };
}

export const { gridRowStyle } = StyleSheet.create({
  gridRowStyle: { flexDirection: 'row', gap: GAP, paddingHorizontal: MARGIN, paddingBottom: GAP },
});
