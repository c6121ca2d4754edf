import { expect, test, vi } from 'vitest';
import { createPhoneRoutes } from './phone-routes';

const Platform = vi.hoisted(() => ({ OS: '' }));
vi.mock('react-native', () => ({ Platform }));
vi.mock('expo', () => ({
  requireNativeModule(name: string) {
    if (Platform.OS !== 'ios') throw new Error(`Cannot find native module '${name}'`);
    return { carriedFamilies: () => null };
  },
}));
vi.mock('expo-crypto', () => ({ randomUUID: vi.fn() }));
vi.mock('./android-folders', () => ({ androidFolders: {} }));

test.each([
  ['ios', ['pack', 'profile']],
  ['android', ['folder']],
])('%s gets the routes %j, and loads no module that it lacks', (os, ids) => {
  Platform.OS = os;
  expect(createPhoneRoutes({ device: {} } as never).map((route) => route.id)).toEqual(ids);
});
