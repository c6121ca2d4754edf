import type { Family } from '@letterloft/catalog';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAnnouncement } from '../../components/Announcement';
import { ChipRow } from '../../components/ChipRow';
import { Message } from '../../components/Message';
import { Text } from '../../components/Text';
import { useCardLines } from '../../hooks/use-card-lines';
import { useScriptFilter } from '../../hooks/use-script-filter';
import type { SearchAnswer } from '../../hooks/use-search';
import { useWords } from '../../i18n/words';
import { MARGIN } from '../../theme/theme';
import { FamilyGrid } from '../cards/FamilyGrid';
import { ListSummary } from '../cards/ListSummary';
import { CHIP_STYLES } from './style-chips';

/** The styles that some of the families have and others lack. */
function narrowingStyles(families: Family[]): (typeof CHIP_STYLES)[number][] {
  return CHIP_STYLES.filter((tag) => {
    const hasTag = (family: Family): boolean => family.styleTags.includes(tag);
    return families.some(hasTag) && !families.every(hasTag);
  });
}

function NoMatch(): ReactElement {
  const title = useWords().t('search.noMatch');
  useAnnouncement(title);
  return (
    <ScrollView role="alert">
      <Message icon="search" title={title} />
    </ScrollView>
  );
}

// Memoized, so that a keystroke redraws only the field.
export const SearchResults = memo(function SearchResults({ answer }: { answer: SearchAnswer }): ReactElement {
  const { query, families, substitutedFont, markUsed } = answer;
  const { t } = useWords();
  const [narrowing, setNarrowing] = useState<{ query: string; tag: string | undefined }>();
  const tag = narrowing?.query === query ? narrowing.tag : undefined;
  const filter = useScriptFilter(
    useMemo(
      () => [{ families: tag ? families.filter((family) => family.styleTags.includes(tag)) : families }],
      [families, tag],
    ),
  );
  const linesOf = useCardLines({ script: filter.script });
  if (families.length === 0) return <NoMatch />;

  const choices = narrowingStyles(families).map((id) => ({ id, label: t(`style.${id}`) }));
  const header = (
    <>
      {substitutedFont !== undefined && (
        <Text style={styles.lookAlikes}>{t('search.lookAlikes', { name: substitutedFont })}</Text>
      )}
      {choices.length > 0 && (
        <ChipRow
          withAll
          choices={choices}
          selectedId={tag}
          onSelect={(id) => setNarrowing({ query, tag: id })}
        />
      )}
      <ListSummary filter={filter} />
    </>
  );
  return (
    <FamilyGrid topic={query} groups={filter.groups} header={header} linesOf={linesOf} onUse={markUsed} />
  );
});

const styles = StyleSheet.create({ lookAlikes: { paddingHorizontal: MARGIN, paddingVertical: 8 } });
