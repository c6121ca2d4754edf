import { useMemo, type ReactElement } from 'react';
import { useCardLines } from '../../hooks/use-card-lines';
import { useRankedFamilies } from '../../hooks/use-catalog';
import { useScriptFilter } from '../../hooks/use-script-filter';
import type { ScreenProps } from '../../hooks/use-stack';
import { useWords } from '../../i18n/words';
import { FamilyGrid } from '../cards/FamilyGrid';
import { ListSummary } from '../cards/ListSummary';
import { Screen } from '../frame/Screen';

/** The whole catalog, or all of it that writes the user's languages. */
export function FamilyListScreen({ route }: ScreenProps<'FamilyList'>): ReactElement {
  const { t } = useWords();
  const { scope } = route.params;
  const families = useRankedFamilies(scope);
  const filter = useScriptFilter(useMemo(() => [{ families }], [families]));
  const linesOf = useCardLines({ script: filter.script });
  return (
    <Screen title={t(scope === 'all' ? 'browse.allFonts' : 'browse.forYourLanguages')}>
      <FamilyGrid groups={filter.groups} header={<ListSummary filter={filter} />} linesOf={linesOf} />
    </Screen>
  );
}
