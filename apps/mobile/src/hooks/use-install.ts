import type { Family } from '@letterloft/catalog';
import {
  cancelRequested,
  installStatus,
  releaseOf,
  removeRequested,
  selectInstallation,
  type InstallStatus,
  type Release,
} from '@letterloft/installer';
import { askToInstall } from '../state/install-requests';
import { guideOpened } from '../state/notices';
import { useAppDispatch, useAppSelector, usePorts } from './use-store';

export interface Install {
  name: string;
  status: InstallStatus;
  online: boolean;
  install: () => void;
  cancel: () => void;
  remove: () => void;
  showSettingsSteps: () => void;
  showUsage: () => void;
}

/** Follows one family alone, so its progress redraws nothing else. A family that left the catalog has only a release. */
export function useInstall(family: Family | Release): Install {
  const latest = 'familyId' in family ? family : releaseOf(family);
  const { familyId, name } = latest;
  const dispatch = useAppDispatch();
  const installation = useAppSelector((state) => selectInstallation(state, familyId));
  const online = useAppSelector((state) => state.environment.online);
  const status = installStatus(installation, latest, usePorts().routes);
  const subject = { familyId, name, route: status.route };
  const isRemoving = status.kind === 'waitingInSettings' && status.to === 'remove';
  return {
    name,
    status,
    online,
    install: () => dispatch(askToInstall(subject)),
    cancel: () => dispatch(cancelRequested(familyId)),
    remove: () => dispatch(removeRequested(familyId)),
    showSettingsSteps: () =>
      dispatch(guideOpened({ ...subject, kind: isRemoving ? 'removeInSettings' : 'finishInSettings' })),
    showUsage: () => dispatch(guideOpened({ ...subject, kind: 'usage' })),
  };
}
