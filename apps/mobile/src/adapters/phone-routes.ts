import { createHttpSource, type Route } from '@letterloft/installer';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { loadFontRegistrar } from '../../modules/font-registrar';
import type { Ports } from '../state/ports';
import { androidFolders } from './android-folders';
import { createFolderRoute } from './routes/folder-route';
import { createPackRoute } from './routes/pack-route';
import { createProfileRoute } from './routes/profile-route';
import { sha256 } from './sha256';

export function createPhoneRoutes({
  manifestUrl,
  fetch,
  cache: files,
  storage,
  device,
}: Omit<Ports, 'routes'>): Route[] {
  const http = { manifestUrl, fetch, files, sha256 };

  if (Platform.OS === 'android') {
    const source = createHttpSource({ ...http, withLicense: true });
    return [createFolderRoute({ native: androidFolders, source, files, storage, sha256 })];
  }

  const native = loadFontRegistrar();
  const source = createHttpSource(http);
  return [
    createPackRoute(native),
    createProfileRoute({ native, source, files, storage, now: device.now, randomUuid: randomUUID }),
  ];
}
