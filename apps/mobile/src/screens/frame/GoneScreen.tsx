import type { ReactElement } from 'react';
import { Message } from '../../components/Message';
import { useStack } from '../../hooks/use-stack';
import { useWords } from '../../i18n/words';
import { Screen } from './Screen';

/** Stands in for a font or shelf that a refresh took out of the catalog while it was open. */
export function GoneScreen(): ReactElement {
  const { t } = useWords();
  const stack = useStack();
  return (
    <Screen>
      <Message
        icon="archive"
        title={t('shelf.gone')}
        action={{ label: t('common.back'), onPress: () => stack.goBack() }}
      />
    </Screen>
  );
}
