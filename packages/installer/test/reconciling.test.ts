import { describe, expect, test } from 'vitest';
import { ROUTE_IDS } from '../src';
import { sampleRelease } from './fakes/sample-releases';
import { deviceWith, simulateDevice } from './simulated-device';

const alpha = sampleRelease('alpha');

describe.each(ROUTE_IDS)('by the %s route', (route) => {
  test('a record whose fonts are gone is dropped on return to the app', async () => {
    const device = await deviceWith(route, alpha);
    device.removeFontsOutside(device.fonts().map(({ name }) => name));
    await device.comeBack();
    expect([...device.records(), ...device.storage.entries, ...device.stagedReleases()]).toEqual([]);
  });

  test('a family that was partly removed outside can be installed again', async () => {
    const device = await deviceWith(route, alpha);
    device.removeFontsOutside(['Alpha-Bold']);
    await device.comeBack();
    expect(device.status(alpha)).toMatchObject({ kind: 'failed', errorCode: 'incomplete', hasFonts: true });

    await device.installFully(alpha);
    expect(device.status(alpha).kind).toBe('installed');
    expect(device.fonts()).toHaveLength(2);
  });

  test('fonts with no record are added back once the catalog has loaded', async () => {
    const device = await deviceWith(route, alpha);
    device.storage.entries.clear();
    device.relaunch();
    await device.settle();
    expect(device.records()).toEqual([]);

    device.publish(alpha);
    await device.settle();
    expect(device.status(alpha)).toMatchObject({ kind: 'installed', route });
    expect(device.record('alpha').installedAt).toMatch(/^2027-03-01T/);
  });

  test('no record is dropped while the list cannot be read', async () => {
    const device = await deviceWith(route, alpha);
    device.faults.listUnreadable = true;
    device.relaunch();
    await device.settle();
    expect(device.status(alpha).kind).toBe('installed');
  });
});

test('the catalog is not read while every font has its record', async () => {
  const device = await deviceWith('pack', alpha);
  device.publish(alpha);
  await device.comeBack();
  expect(device.catalogReleases).not.toHaveBeenCalled();
});

test('a partly removed family that the build no longer carries is installed again by profile', async () => {
  const device = simulateDevice(['pack', 'profile']);
  device.packs.carried.set('alpha', alpha);
  device.install(alpha);
  await device.settle();
  device.packs.carried.clear();
  device.removeFontsOutside(['Alpha-Bold']);
  await device.comeBack();

  device.install(sampleRelease('alpha', 'v2'));
  await device.settle();
  await device.installPendingProfile();
  await device.comeBack();
  expect(device.fontList()).toEqual(['Alpha-Bold v2', 'Alpha-Regular v2']);
  expect(device.record('alpha')).toMatchObject({ state: 'installed', route: 'profile' });
});
