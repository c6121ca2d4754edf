import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useWords } from '../i18n/words';
import { useTheme } from '../theme/theme';

export function Spinner(): ReactElement {
  const { t } = useWords();
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={t('common.loading')}
      color={useTheme().colors.accent}
      style={{ flexGrow: 1 }}
    />
  );
}
