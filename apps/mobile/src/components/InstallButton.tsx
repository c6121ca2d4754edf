import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useWords } from '../i18n/words';
import { statusLabel } from '../i18n/install-wording';
import { Button } from './Button';
import { canInstall, progressOf, type InstallControls } from './install-controls';

/** The main button on a font's page. */
export function InstallButton({
  status,
  online,
  install,
  showSettingsSteps,
  style,
}: InstallControls & { style: StyleProp<ViewStyle> }): ReactElement {
  const { t, format } = useWords();
  const button = { label: statusLabel(t, format, status), style };
  if (canInstall(status))
    return online ? <Button {...button} onPress={install} /> : <Button {...button} tone="quiet" />;
  if (status.kind === 'installed' || status.kind === 'builtIn')
    return <Button {...button} tone="done" icon="check" />;
  if (status.kind === 'waitingInSettings')
    return <Button {...button} icon="clock" onPress={showSettingsSteps} />;
  return <Button {...button} tone="secondary" progress={progressOf(status)} />;
}
