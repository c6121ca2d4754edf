import type { Artwork, Family } from '@letterloft/catalog';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../i18n/words';
import { MARGIN, TOUCH_TARGET, useTheme } from '../theme/theme';
import { Card, CARD_INSETS } from './Card';
import { Facts } from './Facts';
import { FamilyName } from './FamilyName';
import { Lettering } from './Lettering';
import { SLOTS } from './lettering-fit';
import { Tappable } from './Tappable';

const ONE_LINE_CAPTION_WIDTH = 340;

interface Props {
  family: Family;
  width: number;
  lines: Artwork[];
  /** Live text, under the lines. */
  children?: ReactNode;
  /** Said by screen readers after the caption, for what `children` show. */
  remark?: string;
  control: ReactNode;
  onPress: () => void;
}

export function FamilyCard({
  family,
  width,
  lines,
  children,
  remark,
  control,
  onPress,
}: Props): ReactElement {
  const { t, format } = useWords();
  const { colors } = useTheme();
  const maxWidth = width - CARD_INSETS;
  const identity = family.kanaOnly ? [family.name, t('shelf.kanaOnly')] : [family.name];
  const facts = [t('common.styles', { count: family.styles.length }), format.size(family.totalBytes)];
  const caption = width < ONE_LINE_CAPTION_WIDTH ? [identity, facts] : [[...identity, ...facts]];
  return (
    <Card testID={`family-${family.id}`} style={{ width }}>
      <Tappable
        label={[...identity, ...facts, ...(remark ? [remark] : [])].join(', ')}
        onPress={onPress}
        style={styles.content}
      >
        <FamilyName family={family} slot={SLOTS.name} maxWidth={maxWidth} />
        {lines.map((line, index) => (
          <Lettering
            key={index}
            artwork={line}
            slot={SLOTS.line}
            maxWidth={maxWidth}
            ink={colors.muted}
            colorFont={family.colorFont}
          />
        ))}
        {children}
        <View style={styles.caption}>
          {caption.map((line, index) => (
            <Facts key={index} facts={line} numberOfLines={2 / caption.length} />
          ))}
        </View>
      </Tappable>
      <View style={styles.control}>{control}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: MARGIN, paddingTop: 8, paddingBottom: 8 },
  caption: { marginTop: 'auto', minHeight: 36, justifyContent: 'center', marginEnd: TOUCH_TARGET - 12 },
  control: { position: 'absolute', end: 4, bottom: 4 },
});
