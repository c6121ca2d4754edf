import { createHttpSource } from '@letterloft/installer';
import { createFolderRoute } from '@letterloft/mobile/src/adapters/routes/folder-route';
import { sha256 } from '@letterloft/mobile/src/adapters/sha256';
import { createFakeAndroid } from '@letterloft/mobile/test/fakes/fake-android';
import { showAlert } from '../alert/alerts';
import { createPrivateFiles } from '../private-files';
import type { SetUpRoute } from './route-setup';

export const setUpAndroid: SetUpRoute = async ({ manifestUrl, fetch, cache: files, storage }) => {
  const android = createFakeAndroid({
    storage,
    files: createPrivateFiles('folder/shared'),
    askForFolder: () =>
      showAlert({
        title: 'Allow Letterloft to access files in Fonts?',
        message: 'This folder is a stand-in, so nothing is added to your computer.',
        accept: 'Allow',
        decline: 'Cancel',
      }),
  });
  const source = createHttpSource({ manifestUrl, fetch, files, sha256, withLicense: true });
  return {
    route: createFolderRoute({ native: android, source, files, storage, sha256 }),
    outsideActions: async () => [{ label: 'Revoke folder access', run: android.revokeGrant }],
  };
};
