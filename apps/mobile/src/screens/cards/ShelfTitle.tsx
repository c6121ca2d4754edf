import type { Shelf } from '@letterloft/catalog';
import type { ReactElement } from 'react';
import { Lettering } from '../../components/Lettering';
import { SLOTS } from '../../components/lettering-fit';
import { Text } from '../../components/Text';
import { useCatalogText } from '../../hooks/use-catalog';
import { useInterfaceLanguage } from '../../hooks/use-environment';
import { useTheme } from '../../theme/theme';

/** A shelf's title, set in one of its own fonts where one can write it, and its description. */
export function ShelfTitle({ shelf, maxWidth }: { shelf: Shelf; maxWidth: number }): ReactElement {
  const catalogText = useCatalogText();
  const colors = shelf.colors[useTheme().scheme];
  return (
    <>
      <Lettering
        artwork={shelf.titleImages[useInterfaceLanguage()]}
        text={catalogText(shelf.titleKey)}
        slot={SLOTS.title}
        maxWidth={maxWidth}
        ink={colors.title}
      />
      <Text variant="detail" style={{ color: colors.text }}>
        {catalogText(shelf.descriptionKey)}
      </Text>
    </>
  );
}
