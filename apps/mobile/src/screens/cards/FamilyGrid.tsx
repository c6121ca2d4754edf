import type { FlashListRef, ListRenderItem, ViewToken } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { List } from '../../components/List';
import { SectionHeading } from '../../components/SectionHeading';
import { usePrefetchCards, type LinesOf } from '../../hooks/use-card-lines';
import { gridRowStyle, useLayout } from '../../theme/layout';
import { CatalogCard, type CatalogCardProps } from './CatalogCard';
import { gridRows, type GridGroup, type GridRow } from './grid-rows';

const ROWS_PER_PAGE = 60;
const ROWS_FETCHED_AHEAD = 6;
/** Short, because each mounted card may load a font. Images are fetched further ahead. */
const DRAW_DISTANCE = 120;

interface Props {
  /** When it changes, the grid goes back to its top. */
  topic?: string;
  groups: GridGroup[];
  header: ReactElement;
  linesOf: LinesOf;
  onUse?: () => void;
  Card?: ComponentType<CatalogCardProps>;
}

/** A paged grid of cards. Its items are whole rows, because FlashList's own columns are not mirrored. */
export function FamilyGrid({
  topic,
  groups,
  header,
  linesOf,
  onUse,
  Card = CatalogCard,
}: Props): ReactElement {
  const { columns, cardWidth } = useLayout();
  const prefetch = usePrefetchCards(linesOf);
  const [mostRows, setMostRows] = useState(ROWS_PER_PAGE);
  const rows = useMemo(() => gridRows(groups, columns, mostRows), [groups, columns, mostRows]);
  const list = useRef<FlashListRef<GridRow>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [topic]);

  const renderRow = useCallback<ListRenderItem<GridRow>>(
    ({ item: { heading, families } }) =>
      heading ? (
        <View style={styles.heading}>
          <SectionHeading {...heading} />
        </View>
      ) : (
        <View style={gridRowStyle}>
          {families.map((family, column) => (
            <Card key={column} family={family} width={cardWidth} linesOf={linesOf} onUse={onUse} />
          ))}
        </View>
      ),
    [Card, cardWidth, linesOf, onUse],
  );

  const fetchAhead = ({ viewableItems }: { viewableItems: ViewToken<GridRow>[] }): void => {
    const next = (viewableItems.at(-1)?.index ?? rows.length) + 1;
    prefetch(rows.slice(next, next + ROWS_FETCHED_AHEAD).flatMap((row) => row.families));
  };

  return (
    <List
      ref={list}
      testID="family-grid"
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => (row.heading ? 'heading' : 'cards')}
      ListHeaderComponent={header}
      drawDistance={DRAW_DISTANCE}
      onEndReached={() => setMostRows(rows.length + ROWS_PER_PAGE)}
      onEndReachedThreshold={3}
      onViewableItemsChanged={fetchAhead}
      viewabilityConfig={{ minimumViewTime: 100 }}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 8 },
});
