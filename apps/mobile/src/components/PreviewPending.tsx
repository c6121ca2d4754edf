import type { ReactElement } from 'react';
import { useWords } from '../i18n/words';
import { Message } from './Message';
import { Spinner } from './Spinner';

/** Stands where a preview is still loading or could not be loaded. */
export function PreviewPending({ failed, retry }: { failed: boolean; retry?: () => void }): ReactElement {
  const { t } = useWords();
  if (!failed) return <Spinner />;
  return (
    <Message
      icon="wifi-off"
      title={t('font.previewFailed')}
      action={retry && { label: t('common.retry'), onPress: retry }}
    />
  );
}
