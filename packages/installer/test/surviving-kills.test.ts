import { describe, expect, test } from 'vitest';
import { ROUTE_IDS, type Release, type RouteId } from '../src';
import { sampleRelease } from './fakes/sample-releases';
import { deviceWith } from './simulated-device';

const older = sampleRelease('alpha', 'v1', ['Light', 'Bold', 'Black']);
const newer = sampleRelease('alpha', 'v2', ['Light', 'Bold', 'Black']);

type Device = Awaited<ReturnType<typeof deviceWith>>;

/** Repeats an action with a kill at each of its steps. Gives the distinct versions left, in order of time. */
async function versionsLeftByKills(
  route: RouteId,
  installed: Release | undefined,
  act: (device: Device) => void,
  atLaunch?: (device: Device) => void,
) {
  const versionsLeft: string[] = [];
  for (let step = 0, finished = false; !finished; step++) {
    const device = await deviceWith(route, installed);
    act(device);
    finished = await device.settle(step);
    device.relaunch();
    atLaunch?.(device);
    await device.finish();
    device.cancel('alpha');
    await device.settle();

    const version = device.record('alpha')?.version;
    expect(device.fonts().map((font) => font.version)).toEqual(version ? [version, version, version] : []);
    expect(
      device.stagedReleases().filter((staged) => route !== 'folder' || staged !== `alpha.${version}`),
    ).toEqual([]);
    if (versionsLeft.at(-1) !== (version ?? 'none')) versionsLeft.push(version ?? 'none');
  }
  return versionsLeft;
}

describe.each(ROUTE_IDS)('after a kill at any step of the %s route', (route) => {
  test('an install is finished', async () => {
    expect(await versionsLeftByKills(route, undefined, (device) => device.install(older))).toEqual([
      'none',
      'v1',
    ]);
  });

  test('an install whose files are gone is undone, unless it was whole', async () => {
    function loseFiles(device: Device) {
      device.purgeCaches();
      device.setOnline(false);
    }
    expect(await versionsLeftByKills(route, undefined, (device) => device.install(older), loseFiles)).toEqual(
      ['none', 'v1'],
    );
  });

  test('an Update is finished', async () => {
    expect(await versionsLeftByKills(route, older, (device) => device.install(newer))).toEqual(['v1', 'v2']);
  });

  test('a removal is finished', async () => {
    expect(await versionsLeftByKills(route, older, (device) => device.remove('alpha'))).toEqual([
      'v1',
      'none',
    ]);
  });
});

test('no kill loses a saved family while its failed Update is rolled back', async () => {
  const versions = await versionsLeftByKills('folder', older, (device) => {
    device.faults.register.push('conflict');
    device.install(newer);
  });
  expect(new Set(versions)).toEqual(new Set(['v1', 'v2']));
});

test('a launch in the background resumes from the same byte, and sweeps stray files', async () => {
  const device = await deviceWith('system');
  device.files.contents.set('downloads/stray.v9/stray-regular.ttf', new Uint8Array(9));
  device.install(sampleRelease('solo', 'v1', ['Regular']));
  await device.runUntil(() => device.files.contents.get('downloads/solo.v1/solo-regular.ttf')?.length === 80);
  device.relaunch({ foreground: false });
  await device.settle();
  expect(device.host.requests.map(({ offset }) => offset)).toEqual([0, 80]);
  expect(device.stagedReleases()).toEqual(['solo.v1']);
});

test('nothing is registered unless the intent can be stored', async () => {
  const device = await deviceWith('pack');
  device.storage.full = true;
  await device.installFully(older);
  expect(device.status(older)).toMatchObject({ errorCode: 'storage' });
  expect(device.fonts()).toEqual([]);
});
