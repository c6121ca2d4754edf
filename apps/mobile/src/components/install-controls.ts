import type { InstallStatus } from '@letterloft/installer';

/** What the small control on a card and the large button on a font's page both need. */
export interface InstallControls {
  name: string;
  status: InstallStatus;
  online: boolean;
  install: () => void;
  cancel: () => void;
  showSettingsSteps: () => void;
}

/** From 0 to 1 while an install is under way. */
export function progressOf(status: InstallStatus): number | undefined {
  if (status.kind === 'queued') return 0;
  if (status.kind === 'downloading') return status.progress;
  return status.kind === 'registering' ? 1 : undefined;
}

export function canCancel({ kind }: InstallStatus): boolean {
  return kind === 'queued' || kind === 'downloading' || kind === 'registering';
}

export function canInstall({ kind }: InstallStatus): boolean {
  return kind === 'available' || kind === 'updatable' || kind === 'failed';
}

export function canRemove(status: InstallStatus): boolean {
  return (
    status.kind === 'installed' ||
    status.kind === 'updatable' ||
    (status.kind === 'failed' && status.hasFonts)
  );
}
