import type { ErrorCode, InstallStatus, RouteId } from '@letterloft/installer';
import type { TFunction } from 'i18next';
import type { Formats } from './format';

/** The group of strings that speaks of a route: a folder is saved to, and all else is installed. */
export function verbOf(route: RouteId | undefined): 'install' | 'save' {
  return route === 'folder' ? 'save' : 'install';
}

export function failureSentence(
  t: TFunction,
  name: string,
  failure: { errorCode: ErrorCode; conflictingStyle?: string },
): string {
  return t(`failure.${failure.errorCode}`, { style: `${name} ${failure.conflictingStyle ?? ''}`.trim() });
}

/** What the install button reads. */
export function statusLabel(t: TFunction, format: Formats, status: InstallStatus): string {
  const verb = verbOf(status.route);
  switch (status.kind) {
    case 'available':
      return t(`${verb}.action`);
    case 'queued':
      return t('status.queued');
    case 'downloading':
      return t(status.paused ? 'status.paused' : `${verb}.progress`, {
        percent: format.percent(status.progress),
      });
    case 'registering':
      return t(`${verb}.progress`, { percent: format.percent(1) });
    case 'waitingInSettings':
      return t('status.inSettings');
    case 'installed':
      return t(`${verb}.done`);
    case 'updatable':
      return t('status.update');
    case 'builtIn':
      return t('status.builtIn');
    case 'removing':
      return t('remove.progress');
    case 'failed':
      return t('common.retry');
  }
}
