import type { Shelf } from '@letterloft/catalog';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Carousel } from '../../components/Carousel';
import { FamilyName } from '../../components/FamilyName';
import { Icon } from '../../components/Icon';
import { SLOTS } from '../../components/lettering-fit';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useCatalogText } from '../../hooks/use-catalog';
import { useSeasonEnd, useShelfFamilies } from '../../hooks/use-shelves';
import { useStack } from '../../hooks/use-stack';
import { useWords } from '../../i18n/words';
import { useLayout } from '../../theme/layout';
import { CARD_RADIUS, CONTROL_RADIUS, GAP, MARGIN, useTheme } from '../../theme/theme';
import { ROW_LENGTH } from '../cards/FamilyRow';
import { ShelfTitle } from '../cards/ShelfTitle';

const TILE_WIDTH = 184;
const TENTH_OPACITY = '1a';

/** The large card of the season that suits the user best. */
export function SeasonCard({ shelf }: { shelf: Shelf }): ReactElement {
  const { t, format } = useWords();
  const stack = useStack();
  const title = useCatalogText()(shelf.titleKey);
  const families = useShelfFamilies(shelf);
  const end = useSeasonEnd(shelf);
  const { contentWidth } = useLayout();
  const { background, text } = shelf.colors[useTheme().scheme];
  return (
    <View role="group" aria-label={title} style={[styles.card, { backgroundColor: background }]}>
      <Tappable
        label={t('browse.seeAll', { title })}
        onPress={() => stack.navigate('Shelf', { shelfId: shelf.id })}
        style={styles.heading}
      >
        <View style={styles.topLine}>
          <Text variant="caption" style={[styles.until, { color: text }]}>
            {end && t('browse.inSeasonUntil', { date: format.dayAndMonth(end) })}
          </Text>
          <Icon name="forward" color={text} />
        </View>
        <ShelfTitle shelf={shelf} maxWidth={contentWidth - 2 * MARGIN} />
      </Tappable>
      <Carousel
        items={families.slice(0, ROW_LENGTH)}
        itemWidth={TILE_WIDTH}
        renderItem={(family) => (
          <Tappable
            key={family.id}
            label={family.name}
            onPress={() => stack.push('Font', { familyId: family.id })}
            style={[styles.tile, { backgroundColor: text + TENTH_OPACITY }]}
          >
            <FamilyName family={family} slot={SLOTS.tile} maxWidth={TILE_WIDTH - 2 * GAP} ink={text} />
            <Text variant="caption" numberOfLines={1} style={{ color: text }}>
              {family.name}
            </Text>
          </Tappable>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: MARGIN,
    marginBottom: 24,
    paddingBottom: MARGIN,
    borderRadius: CARD_RADIUS,
    overflow: 'hidden',
  },
  heading: { padding: MARGIN },
  topLine: { flexDirection: 'row', alignItems: 'center' },
  until: { flex: 1, fontWeight: '600' },
  tile: {
    width: TILE_WIDTH,
    paddingHorizontal: GAP,
    paddingTop: 4,
    paddingBottom: 8,
    borderRadius: CONTROL_RADIUS,
  },
});
