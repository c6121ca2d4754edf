import type { Family, Shelf } from '@letterloft/catalog';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Carousel } from '../../components/Carousel';
import { SectionHeading } from '../../components/SectionHeading';
import { useCardLines } from '../../hooks/use-card-lines';
import { CatalogCard } from './CatalogCard';

export const ROW_CARD_WIDTH = 236;
export const ROW_LENGTH = 12;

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
  if (families.length === 0) return null;
  return (
    <View role="group" aria-label={title} style={styles.row}>
      <SectionHeading title={title} description={description} onPress={onSeeAll} />
      <Carousel
        items={families.slice(0, ROW_LENGTH)}
        itemWidth={ROW_CARD_WIDTH}
        renderItem={(family) => (
          <CatalogCard key={family.id} family={family} width={ROW_CARD_WIDTH} linesOf={linesOf} />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: 24 } });
