import type { Family } from '@letterloft/catalog';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CARD_INSETS } from '../../components/Card';
import { Lettering } from '../../components/Lettering';
import { SLOTS } from '../../components/lettering-fit';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useFamilyDetails } from '../../hooks/use-previews';
import { useStack } from '../../hooks/use-stack';
import { useWords } from '../../i18n/words';

const WEIGHT_WIDTH = 40;

/** Every style drawn in that style. Tapping one tries it. */
export function StyleList({ family, cardWidth }: { family: Family; cardWidth: number }): ReactElement {
  const { t, format } = useWords();
  const stack = useStack();
  const { details, failed } = useFamilyDetails(family);
  const maxWidth = cardWidth - CARD_INSETS - WEIGHT_WIDTH * useWindowDimensions().fontScale;
  return (
    <Section title={t('font.styles')}>
      <RowGroup>
        {family.styles.map(({ id, styleName, weight }) => (
          <Tappable
            key={id}
            label={`${styleName}, ${weight}`}
            onPress={() => stack.navigate('Sample', { familyId: family.id, styleId: id })}
            style={styles.row}
          >
            <View style={styles.name}>
              {(details || failed) && (
                <Lettering
                  artwork={details?.styles.find(({ styleId }) => styleId === id)?.image}
                  text={styleName}
                  slot={SLOTS.style}
                  maxWidth={maxWidth}
                  colorFont={family.colorFont}
                />
              )}
            </View>
            <Text variant="detail" color="muted">
              {format.number(weight)}
            </Text>
          </Tappable>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SLOTS.style.height, flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
