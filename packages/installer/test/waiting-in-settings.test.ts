import { expect, test, vi } from 'vitest';
import { handedToSettings, installFailed, removalRefused } from '../src';
import { PROFILE_LIFETIME_MS } from './fakes/fake-platform';
import { sampleRelease } from './fakes/sample-releases';
import { deviceWith } from './simulated-device';

const alpha = sampleRelease('alpha');
const bravo = sampleRelease('bravo');

const outwait = () => vi.advanceTimersByTimeAsync(PROFILE_LIFETIME_MS + 3000);

async function deviceWaitingForAlpha() {
  const device = await deviceWith('profile');
  device.install(alpha);
  await device.settle();
  return device;
}

test.each(['arrives', 'is cancelled', 'expires'])(
  'the next profile waits until the first %s',
  async (ending) => {
    const device = await deviceWaitingForAlpha();
    device.install(bravo);
    await device.settle();
    expect(device.status(alpha)).toMatchObject({ kind: 'waitingInSettings', to: 'install' });
    expect(device.payloadsOf(handedToSettings)).toMatchObject([{ familyId: 'alpha', to: 'install' }]);

    if (ending === 'arrives') await device.installPendingProfile();
    else if (ending === 'is cancelled') device.cancel('alpha');
    else await outwait();
    await vi.advanceTimersByTimeAsync(3000);
    expect(device.status(bravo).kind).toBe('waitingInSettings');
  },
);

test('a profile that was installed in time counts, however late the user returns', async () => {
  const device = await deviceWaitingForAlpha();
  device.setForeground(false);
  await device.installPendingProfile();
  await outwait();
  device.relaunch();
  await device.settle();
  expect(device.status(alpha).kind).toBe('installed');
  expect(device.payloadsOf(installFailed)).toEqual([]);
});

test('waiting expires, stops probing, and Retry needs no second download', async () => {
  const device = await deviceWaitingForAlpha();
  await outwait();
  expect(device.status(alpha)).toMatchObject({ kind: 'failed', errorCode: 'expired' });
  expect(vi.getTimerCount()).toBe(0);

  await device.installFully(alpha);
  expect(device.status(alpha).kind).toBe('installed');
  expect(device.host.requests).toHaveLength(2);
});

test.each(['expired', 'was cancelled'])(
  'a profile that arrives after waiting %s is noticed',
  async (ending) => {
    const device = await deviceWaitingForAlpha();
    device.publish(alpha);
    if (ending === 'was cancelled') device.cancel('alpha');
    await outwait();
    await device.installPendingProfile({ late: true });
    await device.comeBack();
    expect(device.status(alpha)).toMatchObject({ kind: 'installed', route: 'profile' });
  },
);

test('a late profile is noticed even after Retry has failed by another route', async () => {
  const device = await deviceWaitingForAlpha();
  device.publish(alpha);
  await outwait();
  device.packs.carried.set('alpha', alpha);
  await device.installPendingProfile({ late: true });
  await device.installFully(alpha);
  expect(device.status(alpha)).toMatchObject({ kind: 'failed', route: 'pack' });

  await device.comeBack();
  expect(device.status(alpha)).toMatchObject({ kind: 'installed', route: 'profile' });
});

test('an Update with the same names is done only when the new version is there', async () => {
  const device = await deviceWith('profile', alpha);
  const newer = sampleRelease('alpha', 'v2');
  device.install(newer);
  await device.settle();
  await device.comeBack();
  expect(device.status(newer).kind).toBe('waitingInSettings');

  await device.finish();
  expect(device.record('alpha')).toMatchObject({ state: 'installed', version: 'v2' });
  expect(device.payloadsOf(handedToSettings).map(({ to }) => to)).toEqual(['install', 'install']);
});

test('a removal that the user never finishes lapses quietly', async () => {
  const device = await deviceWith('profile', alpha);
  device.remove('alpha');
  await device.settle();
  expect(device.status(alpha)).toMatchObject({ kind: 'waitingInSettings', to: 'remove' });
  await outwait();
  expect(device.status(alpha).kind).toBe('installed');
  expect(device.payloadsOf(removalRefused)).toEqual([]);
});
