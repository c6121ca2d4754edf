import { scriptNameKey } from '@letterloft/catalog';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../components/Announcement';
import { ChoiceChip } from '../../components/ChoiceChip';
import { Text } from '../../components/Text';
import { useCatalogText } from '../../hooks/use-catalog';
import type { ScriptFilter } from '../../hooks/use-script-filter';
import { useWords } from '../../i18n/words';
import { GAP, MARGIN, TOUCH_TARGET } from '../../theme/theme';

/** How many fonts a list holds, and its writing-system filter. */
export function ListSummary({
  filter: { script, choose, choices, count },
}: {
  filter: ScriptFilter;
}): ReactElement {
  const { t, format } = useWords();
  const catalogText = useCatalogText();
  const nameOf = (code: string): string => catalogText(scriptNameKey(code));
  const total = t('common.fonts', { count });
  useAnnouncement(total);

  return (
    <View style={styles.summary}>
      <Text role="status" variant="detail" color="muted">
        {total}
      </Text>
      {(choices.length > 1 || script !== undefined) && (
        <ChoiceChip
          label={script ? nameOf(script) : t('shelf.writingSystem')}
          title={t('shelf.writingSystem')}
          highlighted={script !== undefined}
          choices={[
            { id: undefined, label: t('common.all') },
            ...choices.map(([id, families]) => ({ id, label: nameOf(id), value: format.number(families) })),
          ]}
          selectedId={script}
          onSelect={choose}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
    marginBottom: 4,
    paddingHorizontal: MARGIN,
  },
});
