import { expect, test } from 'vitest';
import { removalRefused, removalSucceeded, ROUTE_IDS } from '../src';
import { sampleRelease } from './fakes/sample-releases';
import { deviceWith } from './simulated-device';

const alpha = sampleRelease('alpha');

test.each(ROUTE_IDS)(
  'removing by the %s route leaves nothing, though the catalog lacks the family',
  async (route) => {
    const device = await deviceWith(route, alpha);
    device.relaunch();
    await device.settle();
    device.remove('alpha');
    device.remove('alpha');
    expect(device.status(alpha).kind).toBe('removing');
    await device.finish();
    expect([
      ...device.fonts(),
      ...device.records(),
      ...device.stagedReleases(),
      ...device.storage.entries,
    ]).toEqual([]);
    expect(device.payloadsOf(removalSucceeded)).toEqual([{ familyId: 'alpha', name: 'Alpha', route }]);
  },
);

test.each(['refused', 'silent'] as const)(
  'a removal that is %s returns to installed, and says so',
  async (fault) => {
    const device = await deviceWith('pack', alpha);
    const installed = device.record('alpha');
    device.faults.unregister.push(fault);
    device.remove('alpha');
    await device.settle();
    expect(device.record('alpha')).toEqual(installed);
    expect(device.payloadsOf(removalRefused)).toEqual([{ familyId: 'alpha', name: 'Alpha', route: 'pack' }]);
  },
);

test('what a partly refused removal leaves can be removed later', async () => {
  const device = await deviceWith('pack', alpha);
  device.faults.unregister.push('partly');
  device.remove('alpha');
  await device.settle();
  expect(device.record('alpha')).toMatchObject({
    errorCode: 'incomplete',
    registeredPostscriptNames: ['Alpha-Bold'],
  });

  device.remove('alpha');
  await device.settle();
  expect([...device.fonts(), ...device.records()]).toEqual([]);
});

test('removing needs no network, readable list or room in storage', async () => {
  const device = await deviceWith('folder', alpha);
  device.setOnline(false);
  device.faults.listUnreadable = true;
  device.storage.full = true;
  device.remove('alpha');
  await device.settle();
  expect([...device.fonts(), ...device.storage.entries]).toEqual([]);
});
