import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { List } from '../../components/List';
import { Message } from '../../components/Message';
import { ReadingPage } from '../../components/ReadingPage';
import { RemoveButton } from '../../components/RemoveButton';
import { ScreenTitle } from '../../components/ScreenTitle';
import { Spinner } from '../../components/Spinner';
import { useListedFamilyIds, useMainRoute, useRemoveAll } from '../../hooks/use-installations';
import { useStack } from '../../hooks/use-stack';
import { useWords } from '../../i18n/words';
import { verbOf } from '../../i18n/install-wording';
import { gridRowStyle, useLayout } from '../../theme/layout';
import { inRows } from '../cards/grid-rows';
import { Screen } from '../frame/Screen';
import { InstalledCard } from './InstalledCard';

function InstalledGrid({ familyIds }: { familyIds: string[] }): ReactElement {
  const { columns, cardWidth } = useLayout();
  const rows = useMemo(() => inRows(familyIds, columns), [familyIds, columns]);
  return (
    <List
      testID="installed-list"
      data={rows}
      keyExtractor={(row) => row.join()}
      renderItem={({ item: row }) => (
        <View style={gridRowStyle}>
          {row.map((familyId, column) => (
            <InstalledCard key={column} familyId={familyId} width={cardWidth} />
          ))}
        </View>
      )}
    />
  );
}

function NothingInstalled(): ReactElement {
  const { t } = useWords();
  const stack = useStack();
  const verb = verbOf(useMainRoute());
  return (
    <ReadingPage>
      <Message
        icon="download"
        title={t(`${verb}.empty`)}
        hint={t(`${verb}.emptyHint`)}
        action={{ label: t('tabs.browse'), onPress: () => stack.getParent()?.navigate('browse') }}
      />
    </ReadingPage>
  );
}

export function InstalledScreen(): ReactElement {
  const { t } = useWords();
  const route = useMainRoute();
  const familyIds = useListedFamilyIds();
  const { count, removeAll } = useRemoveAll();
  return (
    <Screen>
      <ScreenTitle title={t(`${verbOf(route)}.tab`)}>
        {count > 1 && <RemoveButton name={undefined} route={route} onRemove={removeAll} />}
      </ScreenTitle>
      {!familyIds ? (
        <Spinner />
      ) : familyIds.length > 0 ? (
        <InstalledGrid familyIds={familyIds} />
      ) : (
        <NothingInstalled />
      )}
    </Screen>
  );
}
