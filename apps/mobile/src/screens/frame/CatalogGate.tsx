import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Message } from '../../components/Message';
import { ScreenTitle } from '../../components/ScreenTitle';
import { useCatalogFault, useCatalogPresence, useRefreshCatalog } from '../../hooks/use-catalog-status';
import { useWords } from '../../i18n/words';

interface Props {
  title: string;
  /** Shown under the title while the catalog loads. */
  placeholder: ReactNode;
  children: ReactNode;
}

/** Shows its children once there is a catalog. */
export function CatalogGate({ title, placeholder, children }: Props): ReactNode {
  const { t } = useWords();
  const presence = useCatalogPresence();
  const fault = useCatalogFault();
  const retry = { label: t('common.retry'), onPress: useRefreshCatalog() };
  if (presence === 'present') return children;

  const failure =
    fault === 'newerFormat' ? (
      <Message icon="arrow-up-circle" title={t('catalog.needsUpdate')} action={retry} />
    ) : (
      <Message
        icon="wifi-off"
        title={t('catalog.needsConnection')}
        hint={t('catalog.needsConnectionHint')}
        action={retry}
      />
    );
  return (
    <ScrollView scrollEnabled={presence === 'missing'} contentContainerStyle={{ flexGrow: 1 }}>
      <ScreenTitle title={title} />
      {presence === 'loading' ? placeholder : failure}
    </ScrollView>
  );
}
