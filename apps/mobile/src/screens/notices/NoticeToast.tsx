import { useIsFocused } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { Toast } from '../../components/Toast';
import { useToast, type OpenToast } from '../../hooks/use-notices';
import { useWords } from '../../i18n/words';
import { failureSentence, verbOf } from '../../i18n/install-wording';

function sentenceOf(t: TFunction, toast: OpenToast): string {
  const { name } = toast;
  switch (toast.kind) {
    case 'installed':
      return t(`${verbOf(toast.route)}.doneNamed`, { name });
    case 'failed':
      return t('failure.named', { name, reason: failureSentence(t, name, toast) });
    case 'removed':
      return t('remove.done', { name });
    case 'removalRefused':
      return t('remove.refused', { name });
    case 'offline':
      return t('status.needsConnection');
  }
}

/** Each tab has one, so that it floats above the tab bar. Only that of the open tab shows. */
export function NoticeToast(): ReactElement | null {
  const { t } = useWords();
  const toast = useToast();
  if (!useIsFocused()) return null;
  const retry =
    toast?.kind === 'failed'
      ? {
          label: t('status.retryNamed', { name: toast.name }),
          text: t('common.retry'),
          onPress: toast.retry,
          onDismiss: toast.close,
        }
      : undefined;
  return <Toast text={toast ? sentenceOf(t, toast) : ''} action={retry} />;
}
