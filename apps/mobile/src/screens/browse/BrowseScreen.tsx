import type { Shelf } from '@letterloft/catalog';
import { useMemo, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { List } from '../../components/List';
import { ScreenTitle } from '../../components/ScreenTitle';
import { useCatalogText, useRankedFamilies } from '../../hooks/use-catalog';
import { usePullToRefresh } from '../../hooks/use-catalog-status';
import { useUserLanguages } from '../../hooks/use-environment';
import { useShelfFamilies, useShelvesToShow } from '../../hooks/use-shelves';
import { useStack } from '../../hooks/use-stack';
import { useWords } from '../../i18n/words';
import { ownNameOf } from '../../i18n/languages';
import { useTheme } from '../../theme/theme';
import { AllFontsLink } from '../cards/AllFontsLink';
import { FamilyRow } from '../cards/FamilyRow';
import { CatalogGate } from '../frame/CatalogGate';
import { Screen } from '../frame/Screen';
import { BrowsePlaceholder } from './BrowsePlaceholder';
import { SeasonCard } from './SeasonCard';

const APP_NAME = 'Letterloft';

function LanguagesRow(): ReactElement {
  const { t } = useWords();
  const stack = useStack();
  const families = useRankedFamilies('forLanguages');
  const names = useUserLanguages().map(ownNameOf);
  return (
    <FamilyRow
      title={t('browse.forYourLanguages')}
      description={
        names.includes(undefined) ? t('common.fonts', { count: families.length }) : names.join(' · ')
      }
      families={families}
      onSeeAll={() => stack.navigate('FamilyList', { scope: 'forLanguages' })}
    />
  );
}

function ShelfRow({ shelf }: { shelf: Shelf }): ReactElement {
  const catalogText = useCatalogText();
  const stack = useStack();
  return (
    <FamilyRow
      title={catalogText(shelf.titleKey)}
      description={catalogText(shelf.descriptionKey)}
      families={useShelfFamilies(shelf)}
      shelf={shelf}
      onSeeAll={() => stack.navigate('Shelf', { shelfId: shelf.id })}
    />
  );
}

function Shelves(): ReactElement {
  const { colors } = useTheme();
  const { featured, rows } = useShelvesToShow();
  const pull = usePullToRefresh();

  // Keyed, so that a recycled row does not keep another shelf's sideways scroll.
  const items = useMemo(
    () => [
      <LanguagesRow key="your languages" />,
      ...(featured ? [<SeasonCard key={featured.id} shelf={featured} />] : []),
      ...rows.map((shelf) => <ShelfRow key={shelf.id} shelf={shelf} />),
    ],
    [featured, rows],
  );
  return (
    <List
      testID="shelves"
      data={items}
      renderItem={({ item }) => item}
      keyExtractor={(item) => String(item.key)}
      ListHeaderComponent={<ScreenTitle title={APP_NAME} />}
      ListFooterComponent={AllFontsLink}
      refreshControl={<RefreshControl {...pull} tintColor={colors.accent} colors={[colors.accent]} />}
    />
  );
}

export function BrowseScreen(): ReactElement {
  return (
    <Screen>
      <CatalogGate title={APP_NAME} placeholder={<BrowsePlaceholder />}>
        <Shelves />
      </CatalogGate>
    </Screen>
  );
}
