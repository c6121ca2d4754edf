import type { Artwork } from '@letterloft/catalog';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme';
import { CatalogImage } from './CatalogImage';
import { fitInSlot, type Slot } from './lettering-fit';
import { Text } from './Text';

export interface LetteringProps {
  /** Without it, `text` stands in. */
  artwork: Artwork | undefined;
  /** What the image says, for when it cannot be shown. */
  text?: string;
  slot: Slot;
  maxWidth: number;
  /** The theme's ink unless given. */
  ink?: string;
  /** A colour font is never tinted. */
  colorFont?: boolean;
}

/** Text that the catalog has drawn in a font. Its size is final before the image arrives. */
export function Lettering({
  artwork,
  text = '',
  slot,
  maxWidth,
  ink,
  colorFont,
}: LetteringProps): ReactElement {
  const { colors } = useTheme();
  // A letter of the system font is about two thirds of an em wide.
  const fontSize = Math.min(slot.letterHeight, (1.5 * maxWidth) / text.length);
  const plain = (
    <View style={styles.plain}>
      <Text
        numberOfLines={1}
        allowFontScaling={false}
        style={{
          maxWidth,
          color: ink ?? colors.muted,
          fontSize,
          lineHeight: fontSize * 1.5,
        }}
      >
        {text}
      </Text>
    </View>
  );
  return (
    <View aria-hidden style={[styles.slot, { height: slot.height }]}>
      {artwork ? (
        <CatalogImage
          url={artwork.url}
          tint={colorFont ? undefined : (ink ?? colors.ink)}
          style={fitInSlot(artwork.box, slot, maxWidth)}
          fallback={plain}
        />
      ) : (
        plain
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { alignItems: 'flex-start' },
  plain: { flex: 1, justifyContent: 'center' },
});
