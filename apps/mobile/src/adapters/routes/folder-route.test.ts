import { beforeEach, expect, test, vi } from 'vitest';
import { acquireAndRegister, createAndroidPhone } from '../../../test/fake-phones';
import { jost, spaceMono } from '../../../test/real-families';

let phone: ReturnType<typeof createAndroidPhone>;
beforeEach(() => void (phone = createAndroidPhone()));

const JOST_FILES = ['Jost-Bold.ttf', 'Jost-Italic.ttf', 'Jost-Regular.ttf', 'jost-license.txt'];
const save = (release = jost.release) => acquireAndRegister(phone.folderRoute(), release);
const remove = (names = jost.names) => phone.folderRoute().registrar.unregister(names);
const list = () => phone.folderRoute().registrar.listRegistered();

test('saves the licence beside the fonts, and removes it with the last of them', async () => {
  await save();
  expect(await phone.fileNames()).toEqual(JOST_FILES);
  expect(await phone.shared.readText('Fonts/jost-license.txt')).toContain('SIL OPEN FONT LICENSE');

  await remove(['Jost-Bold']);
  expect(await phone.fileNames()).toEqual(JOST_FILES.slice(1));
  await remove();
  expect(await phone.fileNames()).toEqual([]);
});

test('clears the licence away once the user has deleted the fonts', async () => {
  await save();
  for (const name of jost.names) await phone.shared.remove(`Fonts/${name}.ttf`);
  expect(await list()).toEqual([]);
  expect(await phone.fileNames()).toEqual([]);
});

test("leaves alone a file of the user's that has the licence's name, or has taken a font's place", async () => {
  await phone.shared.write('Fonts/jost-license.txt', 'mine');
  expect(await save()).toEqual({ kind: 'ok' });
  expect(await phone.fileNames()).toContain('jost-license (1).txt');
  await phone.shared.write('Fonts/Jost-Bold.ttf', 'mine too');

  expect(await remove()).toEqual({ kind: 'ok' });
  expect(await list()).toEqual([]);
  expect(await phone.fileNames()).toEqual(['Jost-Bold.ttf', 'jost-license.txt']);
  expect(await phone.shared.readText('Fonts/jost-license.txt')).toBe('mine');
});

test("does not claim the user's own copy of a font that was deleted earlier", async () => {
  await save();
  const bold = await phone.shared.readBytes('Fonts/Jost-Bold.ttf');
  await phone.shared.remove('Fonts/Jost-Bold.ttf');
  expect(await list()).toHaveLength(2);

  await phone.shared.write('Fonts/Jost-Bold.ttf', bold);
  await remove();
  expect(await phone.fileNames()).toEqual(['Jost-Bold.ttf']);
});

test('leaves nothing when the disk is full', async () => {
  phone.native.faults.outOfSpace = true;
  expect(await save()).toEqual({ kind: 'storage' });
  expect(await phone.fileNames()).toEqual([]);
});

test.each(['createFile', 'writeFile'] as const)('clears away a save that was killed in %s', async (step) => {
  const real = phone.native[step] as (...args: unknown[]) => Promise<unknown>;
  await new Promise((killed) => {
    vi.spyOn(phone.native, step).mockImplementationOnce(
      (...args) => new Promise<never>(() => real(...args).then(killed)),
    );
    void save();
  });
  expect(await phone.fileNames()).toContain('Jost-Regular.ttf');

  expect(await list()).toEqual([]);
  expect(await phone.fileNames()).toEqual([]);
});

test('keeps a family listed whose files cannot be deleted', async () => {
  await save();
  phone.native.faults.refuse = true;
  expect(await remove()).toEqual({ kind: 'refused' });
  expect((await list()).sort()).toEqual(jost.names);
});

test('a lost grant is denied and hides no family, and the next try asks for the folder', async () => {
  await save();
  await phone.native.revokeGrant();
  await expect(list()).rejects.toThrow();
  expect(await save(spaceMono.release)).toEqual({ kind: 'denied' });
  await expect(list()).rejects.toThrow();
  expect(phone.user.timesAsked).toBe(1);

  expect(await save(spaceMono.release)).toEqual({ kind: 'ok' });
  expect((await list()).sort()).toEqual([...jost.names, ...spaceMono.names]);
});

test('removing after a lost grant asks for the folder', async () => {
  await save();
  await phone.native.revokeGrant();
  phone.user.allows = false;
  expect(await remove()).toEqual({ kind: 'denied' });
  phone.user.allows = true;
  expect(await remove()).toEqual({ kind: 'ok' });
  expect(await phone.fileNames()).toEqual([]);
});

test('makes a file name of a PostScript name that storage would not take', async () => {
  await save({ ...jost.release, styles: [{ ...jost.release.styles[0], postscriptName: 'Jost*-Book?' }] });
  expect(await phone.fileNames()).toContain('Jost_-Book_.ttf');
  expect(await list()).toEqual(['Jost*-Book?']);
});
