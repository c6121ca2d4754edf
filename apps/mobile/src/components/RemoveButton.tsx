import type { RouteId } from '@letterloft/installer';
import { useState, type ReactElement } from 'react';
import { useWords } from '../i18n/words';
import { verbOf } from '../i18n/install-wording';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface Props {
  /** Undefined for the button that removes every family. */
  name: string | undefined;
  route: RouteId | undefined;
  onRemove: () => void;
}

/** Asks before it removes. */
export function RemoveButton({ name, route, onRemove }: Props): ReactElement {
  const { t } = useWords();
  const question = name ? t('remove.confirm', { name }) : t('remove.confirmAll');
  const button = name
    ? { label: t('remove.actionNamed', { name }), text: t('remove.action') }
    : { label: t('remove.all') };
  // Holding the question, not a flag, keeps a recycled row from asking about another family.
  const [asked, setAsked] = useState<string>();
  const close = (): void => setAsked(undefined);
  const confirm = (): void => {
    close();
    onRemove();
  };
  return (
    <>
      <TextButton {...button} onPress={() => setAsked(question)} />
      {asked === question && (
        <Sheet
          title={question}
          onClose={close}
          actions={[
            { label: t('remove.action'), onPress: confirm },
            { label: t('common.cancel'), onPress: close },
          ]}
        >
          <Text>{t(`${verbOf(route)}.removeHint`)}</Text>
        </Sheet>
      )}
    </>
  );
}
