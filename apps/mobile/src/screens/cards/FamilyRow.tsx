import type { Family, Shelf } from '@letterloft/catalog';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Carousel } from '../../components/Carousel';
import { SLOTS } from '../../components/lettering-fit';
import { SectionHeading } from '../../components/SectionHeading';
import { useCardLines } from '../../hooks/use-card-lines';
import { useLayout } from '../../theme/layout';
import { CatalogCard } from './CatalogCard';

export const ROW_CARD_WIDTH = 236;
export const ROW_LENGTH = 12;

const LINE_ROOM = <View style={{ height: SLOTS.line.height }} />;

interface Props {
  title: string;
  description?: string;
  families: Family[];
  shelf?: Shelf;
  onSeeAll?: () => void;
}

/** A titled sideways row of cards. */
export function FamilyRow({ title, description, families, shelf, onSeeAll }: Props): ReactElement | null {
  const linesOf = useCardLines({ shelf, most: 1 });
  // Larger text gets wider cards, so that their captions still fit.
  const width = Math.min(
    useLayout().contentWidth,
    ROW_CARD_WIDTH * Math.max(1, useWindowDimensions().fontScale),
  );
  if (families.length === 0) return null;
  const shown = families.slice(0, ROW_LENGTH);
  // A card that mounts later must not make the row taller.
  const lineRoom = shown.some((family) => linesOf(family).length > 0) ? LINE_ROOM : undefined;
  return (
    <View role="group" aria-label={title} style={styles.row}>
      <SectionHeading title={title} description={description} onPress={onSeeAll} />
      <Carousel
        items={shown}
        itemWidth={width}
        renderItem={(family) => (
          <CatalogCard key={family.id} family={family} width={width} linesOf={linesOf}>
            {linesOf(family).length === 0 && lineRoom}
          </CatalogCard>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: 24 } });
