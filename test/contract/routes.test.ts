import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { faceOf, type Face } from '../../apps/mobile/test/fakes/face-of';
import { jost, newerJost, spaceMono } from '../../apps/mobile/test/real-families';
import { launch } from './running-app';
import { PHONES, SYSTEMS, type System } from './systems';

let system: System;
let app: Awaited<ReturnType<typeof launch>>;

const labels = (faces: Face[]) => faces.map(({ name, checksum }) => `${name} ${checksum}`).sort();
const only = (...fonts: Uint8Array[]) => labels(fonts.map(faceOf));
const seenByOtherApps = async () => labels(await system.faces());

async function relaunch() {
  app.killAfter(0);
  app = await launch(system);
}

describe.each(Object.entries(SYSTEMS))('the %s route', (name, createSystem) => {
  beforeEach(async () => {
    system = await createSystem();
    app = await launch(system);
  });
  afterEach(() => system.dispose?.());

  test('installs every style, and still has it after a restart', async () => {
    expect(app.status(jost.release).kind).toBe('available');
    await app.install(jost.release);
    expect(await seenByOtherApps()).toEqual(only(...jost.fonts));
    await relaunch();
    expect(app.status(jost.release).kind).toBe('installed');
  });

  test('removes one family and leaves the other', async () => {
    await app.install(jost.release);
    await app.install(spaceMono.release);
    await app.remove(jost.release);
    expect(await seenByOtherApps()).toEqual(only(...spaceMono.fonts));
    expect([jost, spaceMono].map(({ release }) => app.status(release).kind)).toEqual([
      'available',
      'installed',
    ]);

    await app.remove(spaceMono.release);
    expect(system.cache.contents.size).toBe(0);
  });

  // A profile has no prompt of the app's: the user agrees in Settings, each time.
  if (name !== 'profile') {
    test('adds nothing when denied, and stops asking once allowed', async () => {
      system.user.allows = false;
      await app.install(jost.release);
      expect(app.status(jost.release)).toMatchObject({ kind: 'failed', errorCode: 'permission' });
      expect(await seenByOtherApps()).toEqual([]);

      system.user.allows = true;
      await app.install(jost.release);
      await app.install(spaceMono.release);
      expect(await seenByOtherApps()).toEqual(only(...jost.fonts, ...spaceMono.fonts));
      expect(system.user.timesAsked).toBe(2);
    });
  }

  test('names the style that another source has, and neither claims nor removes it', async () => {
    await system.installFromElsewhere(jost.fontPaths[1]);
    await app.install(jost.release);
    expect(app.status(jost.release)).toMatchObject({
      errorCode: 'conflict',
      conflictingStyle: 'Italic',
      hasFonts: false,
    });

    const { registrar } = system.route((outside) => outside);
    expect(await registrar.listRegistered()).toEqual([]);
    expect(await registrar.unregister(jost.names)).toEqual({ kind: 'ok' });
    expect(await system.faces()).toMatchObject([{ name: 'Jost-Italic' }]);
  });

  test('installs none of a family that has one wrong file', async () => {
    system.hosted.set(jost.release.styles[2].fileUrl, new Uint8Array(newerJost.fonts[2]));
    await app.install(jost.release);
    expect(app.status(jost.release)).toMatchObject({ kind: 'failed', errorCode: 'corrupt' });
    expect(await seenByOtherApps()).toEqual([]);
    expect(system.cache.contents.size).toBe(0);
  });

  test('an update leaves only the new version', async () => {
    await app.install(jost.release);
    system.updateApp?.([newerJost.release]);
    await relaunch();
    expect(app.status(newerJost.release).kind).toBe('updatable');

    await app.install(newerJost.release);
    expect(app.status(newerJost.release).kind).toBe('installed');
    expect(await seenByOtherApps()).toEqual(only(...newerJost.fonts));
  });

  test('notices a family removed outside, and can install it again', async () => {
    await app.install(jost.release);
    await system.removeOutside(jost.release);
    await app.comeBack();
    expect(app.status(jost.release).kind).toBe('available');

    await app.install(jost.release);
    expect(await seenByOtherApps()).toEqual(only(...jost.fonts));
  });

  test('finds a family again whose record was lost', async () => {
    await app.install(jost.release);
    expect(system.storage.entries.delete('installation/jost')).toBe(true);
    await relaunch();
    expect(app.status(jost.release).kind).toBe('installed');
  });
});

describe.each(Object.entries(PHONES))('the %s route, killed at each step', (_, createSystem) => {
  const nothing = async () => {};
  const install = () => app.install(jost.release);
  const remove = () => app.remove(jost.release);

  test.each([
    ['an install', nothing, install],
    ['a removal', install, remove],
  ])('of %s, leaves the family whole or absent', async (_name, prepare, act) => {
    let kills = 0;
    for (; ; kills++) {
      system = createSystem();
      app = await launch(system);
      await prepare();
      app.killAfter(kills);
      await act();
      if (!app.wasKilled()) break;

      app = await launch(system);
      const isInstalled = (await seenByOtherApps()).length > 0;
      expect(await seenByOtherApps(), `step ${kills}`).toEqual(isInstalled ? only(...jost.fonts) : []);
      expect(app.status(jost.release).kind, `step ${kills}`).toBeOneOf([
        isInstalled ? 'installed' : 'available',
        'waitingInSettings',
      ]);
    }
    expect(kills).toBeGreaterThan(3);
  });
});
