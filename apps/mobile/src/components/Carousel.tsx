import { useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { GAP, MARGIN } from '../theme/theme';

interface Props<Item> {
  items: Item[];
  itemWidth: number;
  renderItem: (item: Item) => ReactElement;
}

/** A sideways row. Until it is scrolled it mounts only what shows, so that the screen opens quickly. */
export function Carousel<Item>({ items, itemWidth, renderItem }: Props<Item>): ReactElement {
  const [scrolled, setScrolled] = useState(false);
  const inView = Math.ceil(useWindowDimensions().width / (itemWidth + GAP));
  const width = items.length * (itemWidth + GAP) - GAP + 2 * MARGIN;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={100}
      onScroll={scrolled ? undefined : () => setScrolled(true)}
      contentContainerStyle={{ width, gap: GAP, paddingHorizontal: MARGIN }}
    >
      {(scrolled ? items : items.slice(0, inView)).map(renderItem)}
    </ScrollView>
  );
}
