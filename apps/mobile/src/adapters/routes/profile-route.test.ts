import { beforeEach, expect, test } from 'vitest';
import { acquireAndRegister, createIphone } from '../../../test/fake-phones';
import { jost, newerJost } from '../../../test/real-families';
import { MAX_PROFILE_FONT_BYTES } from './profile-route';

let phone: ReturnType<typeof createIphone>;
beforeEach(() => void (phone = createIphone()));

const handOver = (release = jost.release) => acquireAndRegister(phone.profileRoute(), release);
const listed = async () => (await phone.profileRoute().registrar.listRegistered()).sort();

test('waits in Settings for as long as iOS keeps the profile', async () => {
  expect(await handOver()).toEqual({
    kind: 'waitingInSettings',
    until: expect.closeTo(Date.now() + 480_000, -5),
  });
  expect(await phone.native.settings.pendingProfile()).toBe('Jost');
  expect(await listed()).toEqual([]);
});

test('tells an update that has arrived from the old version under the same names', async () => {
  await handOver();
  await phone.native.settings.installProfile();
  await handOver(newerJost.release);
  expect(await listed()).toEqual(jost.names);
  expect(await phone.profileRoute().registrar.hasVersion?.(newerJost.release)).toBe(false);

  await phone.native.settings.installProfile();
  expect(await phone.profileRoute().registrar.hasVersion?.(newerJost.release)).toBe(true);
  expect(await phone.native.settings.profiles()).toEqual(['Jost']);
});

test('finds a font under its Macintosh name', async () => {
  const styles = jost.release.styles.map((style) => ({
    ...style,
    postscriptName: `Windows${style.postscriptName}`,
    macPostscriptName: style.postscriptName,
  }));
  await handOver({ ...jost.release, styles });
  await phone.native.settings.installProfile();
  expect(await listed()).toEqual(jost.names);
});

test('does not claim a family that a pack installed after its profile was abandoned', async () => {
  await handOver();
  expect(await acquireAndRegister(phone.packRoute(), jost.release)).toEqual({ kind: 'ok' });
  expect(await listed()).toEqual([]);
});

test('sends nobody to Settings for a family that iOS ships', async () => {
  phone.native.faults.builtIn = () => true;
  expect(await handOver()).toEqual({ kind: 'builtIn' });
  expect(await phone.native.settings.pendingProfile()).toBeUndefined();
});

test('is refused when the browser does not open', async () => {
  phone.native.openProfile = async () => false;
  expect(await handOver()).toEqual({ kind: 'refused' });
});

test('does not offer a family too large for a profile', () => {
  const offer = (totalBytes: number) => phone.profileRoute().offer({ ...jost.release, totalBytes });
  expect(offer(MAX_PROFILE_FONT_BYTES)).toBeDefined();
  expect(offer(MAX_PROFILE_FONT_BYTES + 1)).toBeUndefined();
});
