import type { Shelf } from '@letterloft/catalog';
import { useMemo, useState, type ReactElement } from 'react';
import { useAnnouncement } from '../../components/Announcement';
import { Banner } from '../../components/Banner';
import { ChipRow } from '../../components/ChipRow';
import { useCardLines } from '../../hooks/use-card-lines';
import { useCatalogText, useManifest } from '../../hooks/use-catalog';
import { useHasOwnWords } from '../../hooks/use-prefs';
import { useLargePreviewQuestion } from '../../hooks/use-previews';
import { useScriptFilter } from '../../hooks/use-script-filter';
import { useShelfFamilies, useShelfGroups } from '../../hooks/use-shelves';
import type { ScreenProps } from '../../hooks/use-stack';
import { useWords } from '../../i18n/words';
import { useTheme } from '../../theme/theme';
import { FamilyGrid } from '../cards/FamilyGrid';
import type { GridGroup } from '../cards/grid-rows';
import { ListSummary } from '../cards/ListSummary';
import { GoneScreen } from '../frame/GoneScreen';
import { Screen } from '../frame/Screen';
import { OwnWordsCard } from './OwnWordsCard';
import { ShelfHeader } from './ShelfHeader';

/** One section, or all of them. */
function useHeadedGroups(shelf: Shelf, sectionId: string | undefined): GridGroup[] {
  const { t } = useWords();
  const catalogText = useCatalogText();
  const chosen = shelf.sections.find(({ id }) => id === sectionId);
  const chosenFamilies = useShelfFamilies(chosen ?? shelf);
  const allGroups = useShelfGroups(shelf);
  return useMemo(
    () =>
      (chosen ? [{ section: chosen, families: chosenFamilies }] : allGroups).map(({ section, families }) => ({
        families,
        heading: section
          ? { title: catalogText(section.titleKey), description: catalogText(section.descriptionKey) }
          : { title: t('shelf.otherLanguages'), description: t('shelf.otherLanguagesHint') },
      })),
    [chosen, chosenFamilies, allGroups, catalogText, t],
  );
}

function LargePreviewQuestion({ shelfId }: { shelfId: string }): ReactElement | null {
  const { t } = useWords();
  const answer = useLargePreviewQuestion(shelfId);
  useAnnouncement(answer ? t('shelf.largePreviews') : '');
  if (!answer) return null;
  const actions = [
    { label: t('common.notNow'), onPress: (): void => answer(false) },
    { label: t('shelf.loadPreviews'), onPress: (): void => answer(true) },
  ];
  return <Banner icon="smartphone" text={t('shelf.largePreviews')} actions={actions} />;
}

function ShelfList({ shelf }: { shelf: Shelf }): ReactElement {
  const catalogText = useCatalogText();
  const [sectionId, setSectionId] = useState<string>();
  const filter = useScriptFilter(useHeadedGroups(shelf, sectionId));
  const linesOf = useCardLines({ shelf, script: filter.script });
  const header = (
    <>
      <ShelfHeader shelf={shelf} />
      {shelf.sections.length > 1 && (
        <ChipRow
          withAll
          choices={shelf.sections.map(({ id, titleKey }) => ({ id, label: catalogText(titleKey) }))}
          selectedId={sectionId}
          onSelect={setSectionId}
        />
      )}
      <ListSummary filter={filter} />
    </>
  );
  return (
    <>
      <LargePreviewQuestion shelfId={shelf.id} />
      <FamilyGrid
        groups={filter.groups}
        header={header}
        linesOf={linesOf}
        Card={useHasOwnWords() ? OwnWordsCard : undefined}
      />
    </>
  );
}

export function ShelfScreen({ route }: ScreenProps<'Shelf'>): ReactElement {
  const shelf = useManifest().shelves.find(({ id }) => id === route.params.shelfId);
  const catalogText = useCatalogText();
  const { scheme } = useTheme();
  if (!shelf) return <GoneScreen />;
  return (
    <Screen title={catalogText(shelf.titleKey)} barColors={shelf.colors[scheme]}>
      <ShelfList shelf={shelf} />
    </Screen>
  );
}
