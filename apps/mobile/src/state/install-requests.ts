import { installRequested, releaseOf, selectInstallation } from '@letterloft/installer';
import { selectFamilyIndex } from './catalog';
import { guideOpened, installTriedOffline, type Subject } from './notices';
import type { AppThunk } from './store';

export const startInstall =
  (subject: Subject): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const family = selectFamilyIndex(state).get(subject.familyId);
    const release = family ? releaseOf(family) : selectInstallation(state, subject.familyId)?.release;
    if (release) dispatch(installRequested(release));
  };

/** A tap on Install, Update or Retry. A route that leaves the app explains itself first. */
export const askToInstall =
  (subject: Subject): AppThunk =>
  (dispatch, getState) => {
    const { environment, prefs } = getState();
    if (!environment.online) dispatch(installTriedOffline(subject));
    else if (subject.route === 'profile') dispatch(guideOpened({ ...subject, kind: 'profileSetup' }));
    else if (subject.route === 'folder' && !prefs.permissionExplained)
      dispatch(guideOpened({ ...subject, kind: 'folderSetup' }));
    else dispatch(startInstall(subject));
  };
