import { describe, expect, test } from 'vitest';
import { ROUTE_IDS } from '../src';
import { sampleRelease } from './fakes/sample-releases';
import { deviceWith, simulateDevice } from './simulated-device';

const older = sampleRelease('alpha', 'v1', ['Light', 'Bold']);
const newer = sampleRelease('alpha', 'v2', ['Bold', 'Black', 'Italic']);
const OLDER_FONTS = ['Alpha-Bold v1', 'Alpha-Light v1'];
const NEWER_FONTS = ['Alpha-Black v2', 'Alpha-Bold v2', 'Alpha-Italic v2'];

describe.each(ROUTE_IDS)('by the %s route', (route) => {
  test('an Update replaces every style and drops those that are gone', async () => {
    const device = await deviceWith(route, older);
    await device.installFully(newer);
    expect(device.fontList()).toEqual(NEWER_FONTS);
    expect(device.status(newer)).toEqual({ kind: 'installed', route, bytes: 300 });
    expect(device.stagedReleases()).toEqual(route === 'folder' ? ['alpha.v2'] : []);
  });

  test('a failed download keeps the old version, and dismissing it offers the Update again', async () => {
    const device = await deviceWith(route, older);
    device.host.online = false;
    await device.installFully(newer);
    expect(device.status(newer)).toMatchObject({ kind: 'failed', errorCode: 'network', hasFonts: true });

    device.cancel('alpha');
    await device.settle();
    expect(device.fontList()).toEqual(OLDER_FONTS);
    expect(device.status(newer)).toEqual({ kind: 'updatable', route, bytes: 300 });
  });

  test('a family can be removed while its Update downloads', async () => {
    const device = await deviceWith(route, older);
    device.install(newer);
    await device.runUntil(() => device.record('alpha').state === 'downloading');
    device.remove('alpha');
    await device.finish();
    expect([...device.fonts(), ...device.records(), ...device.stagedReleases()]).toEqual([]);
  });
});

test.each(['profile', 'folder', 'system'] as const)(
  'a failed registration keeps the old version by the %s route',
  async (route) => {
    const device = await deviceWith(route, older);
    device.faults.register.push('conflict');
    await device.installFully(newer);
    expect(device.fontList()).toEqual(OLDER_FONTS);
    expect(device.status(newer)).toMatchObject({ kind: 'failed', hasFonts: true });
  },
);

test('a pack cannot bring the old version back, and says that nothing is left', async () => {
  const device = await deviceWith('pack', older);
  device.faults.register.push('conflict');
  await device.installFully(newer);
  expect(device.fonts()).toEqual([]);
  expect(device.status(newer)).toMatchObject({ kind: 'failed', hasFonts: false });
});

test('an old version that the system will not let go stays as it is', async () => {
  const device = await deviceWith('pack', older);
  device.faults.unregister.push('refused');
  await device.installFully(newer);
  expect(device.fontList()).toEqual(OLDER_FONTS);
  expect(device.status(newer)).toMatchObject({ errorCode: 'refused', hasFonts: true });
});

test('a purged old version is fetched again before it is removed', async () => {
  const device = await deviceWith('folder', older);
  device.purgeCaches();
  device.faults.register.push('storage');
  device.install(newer);
  await device.runUntil(() => device.record('alpha').state === 'registering');
  device.setOnline(false);
  await device.settle();
  expect(device.fontList()).toEqual(OLDER_FONTS);
});

test('an old version that is purged and has left the host does not block the Update', async () => {
  const device = await deviceWith('folder', older);
  device.purgeCaches();
  device.host.faultFor = (fileUrl) => (fileUrl.includes('v1') ? { status: 404 } : undefined);
  await device.installFully(newer);
  expect(device.fontList()).toEqual(NEWER_FONTS);
});

test('a carried family installs as carried, and updates only to what a later build carries', async () => {
  const device = simulateDevice(['pack', 'profile']);
  const newest = sampleRelease('alpha', 'v3', ['Bold']);
  device.packs.carried.set('alpha', older);
  device.install(newest);
  await device.settle();
  expect(device.fontList()).toEqual(OLDER_FONTS);
  expect(device.status(newest).kind).toBe('installed');

  device.packs.carried.set('alpha', newer);
  expect(device.status(newest)).toEqual({ kind: 'updatable', route: 'pack', bytes: newer.totalBytes });
  device.packs.carried.clear();
  expect(device.status(newest).kind).toBe('installed');
});

test("a profile's family is never taken back to the version of a pack", async () => {
  const device = await deviceWith('profile', newer);
  device.packs.carried.set('alpha', older);
  await device.installFully(newer);
  expect(device.status(newer)).toMatchObject({ kind: 'installed', route: 'profile' });
  expect(device.fontList()).toEqual(NEWER_FONTS);
});

test('an Update tapped before the records are read is still an Update', async () => {
  const device = await deviceWith('folder', older);
  device.relaunch();
  await device.installFully(newer);
  expect(device.fontList()).toEqual(NEWER_FONTS);
});
