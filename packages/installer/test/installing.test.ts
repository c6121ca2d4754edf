import { describe, expect, test, vi } from 'vitest';
import { installFailed, installSucceeded, ROUTE_IDS } from '../src';
import { steps } from '../src/reducer';
import { sampleRelease } from './fakes/sample-releases';
import { deviceWith, simulateDevice } from './simulated-device';

const FIVE = ['alpha', 'bravo', 'carlo', 'delta', 'echo'].map((id) => sampleRelease(id));
const [alpha, bravo] = FIVE;

describe.each(ROUTE_IDS)('by the %s route', (route) => {
  test('one tap installs the whole family, and a second does nothing more', async () => {
    const device = await deviceWith(route);
    device.install(alpha);
    await device.installFully(alpha);
    await device.installFully(alpha);

    expect(device.fonts()).toHaveLength(2);
    expect(device.status(alpha)).toEqual({ kind: 'installed', route, bytes: 200 });
    expect(device.record('alpha').registeredPostscriptNames).toEqual(device.fonts().map(({ name }) => name));
    expect(device.payloadsOf(installSucceeded)).toEqual([{ familyId: 'alpha', name: 'Alpha', route }]);
    expect(device.stagedReleases()).toEqual(route === 'folder' ? ['alpha.v1'] : []);
    expect(device.packs.held.size).toBe(0);
  });

  test('a family that ships with the system is neither installed nor a failure', async () => {
    const device = await deviceWith(route);
    device.faults.register.push('builtIn');
    await device.installFully(alpha);
    device.relaunch();
    await device.settle();
    expect(device.status(alpha).kind).toBe('builtIn');
    expect(device.payloadsOf(installFailed)).toEqual([]);
  });
});

describe.each(['pack', 'folder', 'system'] as const)('when registering by the %s route fails', (route) => {
  test.each([
    ['denied', { errorCode: 'permission' }],
    ['conflict', { errorCode: 'conflict', conflictingStyle: 'Bold' }],
    ['corrupt', { errorCode: 'corrupt' }],
    ['storage', { errorCode: 'storage' }],
    ['throws', { errorCode: 'refused' }],
    ['silent', { errorCode: 'refused' }],
  ] as const)('%s leaves nothing behind, and Retry installs', async (fault, failure) => {
    const device = await deviceWith(route);
    device.faults.register.push(fault);
    await device.installFully(alpha);
    expect(device.status(alpha)).toMatchObject({ kind: 'failed', hasFonts: false, ...failure });
    expect(device.payloadsOf(installFailed)).toEqual([
      { familyId: 'alpha', name: 'Alpha', route, ...failure },
    ]);
    expect([...device.fonts(), ...device.stagedReleases(), ...device.packs.held]).toEqual([]);

    await device.installFully(alpha);
    expect(device.status(alpha).kind).toBe('installed');
  });
});

test('a rollback that the system refuses is shown, and finished on return to the app', async () => {
  const device = await deviceWith('pack');
  device.faults.register.push('conflict');
  device.faults.unregister.push('refused');
  await device.installFully(alpha);
  expect(device.status(alpha)).toMatchObject({ errorCode: 'conflict', hasFonts: true });

  await device.comeBack();
  expect(device.status(alpha)).toMatchObject({ errorCode: 'conflict', hasFonts: false });
  expect(device.fonts()).toEqual([]);
});

test('an install shows its size, then passes through each state in order', async () => {
  const device = await deviceWith('system');
  expect(device.status(alpha)).toEqual({ kind: 'available', route: 'system', bytes: 200 });
  const kinds = new Set<string>();
  device.install(alpha);
  await device.runUntil(() => kinds.add(device.status(alpha).kind).has('installed'));
  expect([...kinds]).toEqual(['queued', 'downloading', 'registering', 'installed']);
});

test('three families download at once, the rest in order, and one registers at a time', async () => {
  const device = await deviceWith('system');
  const statesOfFive = () => FIVE.map(({ familyId }) => device.record(familyId)?.state);
  device.host.faultFor = () => 'stalls';
  [...FIVE].reverse().forEach(device.install);
  await vi.advanceTimersByTimeAsync(100);
  expect(statesOfFive()).toEqual(['queued', 'queued', 'downloading', 'downloading', 'downloading']);

  device.cancel('delta');
  await vi.advanceTimersByTimeAsync(100);
  expect(statesOfFive()).toEqual(['queued', 'downloading', 'downloading', undefined, 'downloading']);

  device.host.faultFor = () => undefined;
  await device.settle();
  expect(device.fonts()).toHaveLength(8);
  expect(device.mostAtOnce).toEqual({ downloading: 3, acquiring: 3, callingSystem: 1 });
});

test.each([
  [239, 'failed'],
  [240, 'installed'],
])('with %i bytes free, a family of 200 is %s', async (capacity, state) => {
  const device = await deviceWith('system');
  device.files.capacity = capacity;
  await device.installFully(alpha);
  expect(device.record('alpha')).toMatchObject({ state, errorCode: state === 'failed' ? 'storage' : null });
});

test('the space check counts what is already under way', async () => {
  const device = await deviceWith('system');
  device.files.capacity = 479;
  [alpha, bravo].forEach(device.install);
  await device.settle();
  expect(device.status(alpha).kind).toBe('installed');
  expect(device.status(bravo)).toMatchObject({ errorCode: 'storage' });
  expect(device.host.requests).toHaveLength(2);
});

test('a wrong hash fails as corrupt at once, with nothing registered and no file left', async () => {
  const device = await deviceWith('system');
  device.host.faultFor = (fileUrl) => (fileUrl.includes('bold') ? 'wrongBytes' : undefined);
  await device.installFully(alpha);
  expect(device.status(alpha)).toMatchObject({ kind: 'failed', errorCode: 'corrupt' });
  expect(device.host.requests).toHaveLength(2);
  expect([...device.fonts(), ...device.stagedReleases()]).toEqual([]);
});

test('losing the network pauses a download for any time, and it resumes from the same byte', async () => {
  const device = await deviceWith('system');
  device.install(alpha);
  await device.runUntil(() => device.host.sentBytes === 80);
  device.setOnline(false);
  await device.settle();
  await vi.advanceTimersByTimeAsync(3_600_000);
  expect(device.status(alpha)).toMatchObject({ kind: 'downloading', paused: true });

  device.setOnline(true);
  expect(device.status(alpha)).toMatchObject({ paused: false });
  await device.settle();
  expect(device.status(alpha).kind).toBe('installed');
  expect(device.host.requests.map(({ offset }) => offset)).toEqual([0, 0, 40, 40]);
});

test('a server error is retried with backoff and then fails', async () => {
  const device = await deviceWith('system');
  const start = Date.now();
  const secondsOfTries = new Set<number>();
  device.host.faultFor = () => secondsOfTries.add(Math.round((Date.now() - start) / 1000)) && { status: 503 };
  await device.installFully(alpha);
  expect([...secondsOfTries]).toEqual([0, 1, 3, 7]);
  expect(device.status(alpha)).toMatchObject({ kind: 'failed', errorCode: 'network' });
});

test('a connection that keeps dropping is retried for as long as it gains ground', async () => {
  const device = await deviceWith('system');
  const faults = [1, 2].flatMap(() => [{ status: 503 }, { status: 503 }, 'dropsAfterOneChunk' as const]);
  device.host.faultFor = () => faults.shift();
  await device.installFully(sampleRelease('solo', 'v1', ['Regular']));
  expect(device.record('solo').state).toBe('installed');
});

test.each(['retried', 'dismissed'])('a stalled download keeps its bytes until it is %s', async (answer) => {
  const device = await deviceWith('system');
  device.host.faultFor = (fileUrl) => (fileUrl.includes('bold') ? 'stalls' : undefined);
  await device.installFully(alpha);
  expect(device.record('alpha')).toMatchObject({ errorCode: 'network', progress: 0.5 });

  device.host.faultFor = () => undefined;
  if (answer === 'retried') device.install(alpha);
  else device.cancel('alpha');
  await device.settle();
  expect(device.host.sentBytes).toBe(answer === 'retried' ? 200 : 100);
  expect(device.stagedReleases()).toEqual([]);
});

test('cancelling leaves no record, font or file', async () => {
  const device = await deviceWith('system');
  device.install(alpha);
  await device.runUntil(() => device.host.sentBytes > 0);
  device.cancel('alpha');
  expect(device.status(alpha).kind).toBe('available');
  await device.settle();
  expect([...device.fonts(), ...device.stagedReleases(), ...device.storage.entries]).toEqual([]);
  expect(device.host.sentBytes).toBeLessThan(200);
});

test('a catalog refresh in mid-install does not mix versions', async () => {
  const device = await deviceWith('system');
  const newer = sampleRelease('alpha', 'v2');
  device.install(alpha);
  await device.runUntil(() => device.host.sentBytes > 0);
  device.publish(newer);
  await device.installFully(newer);
  expect(device.fontList()).toEqual(['Alpha v1', 'Alpha-Bold v1']);
  expect(device.status(newer).kind).toBe('updatable');
});

test('the background downloads the whole queue, and registering waits for the foreground', async () => {
  const device = await deviceWith('folder');
  device.setForeground(false);
  FIVE.forEach(device.install);
  await device.settle();
  expect(device.records().map(({ state }) => state)).toEqual(FIVE.map(() => 'downloaded'));

  device.setOnline(false);
  device.setForeground(true);
  await device.settle();
  expect(device.fonts()).toHaveLength(10);
});

test('files that the system purged in the background are fetched again', async () => {
  const device = await deviceWith('system');
  device.setForeground(false);
  await device.installFully(alpha);
  device.purgeCaches();
  device.setForeground(true);
  await device.settle();
  expect(device.status(alpha).kind).toBe('installed');
});

test("progress is throttled, is not stored, and changes no other family's record", async () => {
  let stepMs = 1;
  const device = simulateDevice(['system'], () => (stepMs = (stepMs * 7) % 101));
  device.install(bravo);
  await device.settle();
  const otherRecord = device.record('bravo');
  const large = sampleRelease(
    'large',
    'v1',
    Array.from({ length: 40 }, (_, index) => `W${index}`),
  );
  device.install(large);
  await device.runUntil(() => device.record('large').progress > 0);
  const setItem = vi.spyOn(device.storage, 'setItem');
  const start = Date.now();
  await device.runUntil(() => device.record('large').progress === 1);

  const reports = device.payloadsOf(steps.downloadProgressed).filter(({ familyId }) => familyId === 'large');
  expect(reports.length).toBeGreaterThan(3);
  expect(reports.length).toBeLessThanOrEqual(1 + (Date.now() - start) / 100);
  expect(setItem).not.toHaveBeenCalled();
  expect(device.record('bravo')).toBe(otherRecord);
});

test("a family cannot take the names of another of the app's families", async () => {
  const device = await deviceWith('folder');
  await device.installFully(alpha);
  await device.installFully({ ...alpha, familyId: 'renamed' });
  expect(device.record('renamed')).toMatchObject({
    conflictingStyle: 'Regular',
    registeredPostscriptNames: [],
  });
  expect(device.fontList()).toEqual(['Alpha v1', 'Alpha-Bold v1']);
});

test('a family that no route offers is refused without a download', async () => {
  const device = simulateDevice(['pack']);
  device.install(alpha);
  await device.settle();
  expect(device.status(alpha)).toMatchObject({ kind: 'failed', errorCode: 'refused' });
  expect(device.mostAtOnce.acquiring).toBe(0);
});

test('a family may be called Constructor', async () => {
  const device = await deviceWith('system');
  await device.installFully(sampleRelease('constructor'));
  expect(device.record('constructor').state).toBe('installed');
});
