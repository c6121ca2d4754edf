import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createComputer, type Computer } from '../../test/support/computer';
import { startServer, type RunningServer } from './server';

const fontFile = (style) =>
  createRequire(import.meta.url).resolve(`@expo-google-fonts/lora/${style}/Lora_${style}.ttf`);
const REGULAR = { 'Lora-Regular': fs.readFileSync(fontFile('400Regular')) };
const BOTH = { ...REGULAR, 'Lora-Bold': fs.readFileSync(fontFile('700Bold')) };

let computer: Computer;
let server: RunningServer;

beforeEach(async () => {
  computer = createComputer();
  server = await startServer({ fontFolder: computer.fontFolder });
});

afterEach(() => server.close().finally(computer.dispose));

async function call(url, init?) {
  const response = await fetch(`${server.url}/api/${url}`, init);
  return response.ok ? response.json() : response.status;
}

function install(fonts, familyId = 'lora') {
  const body = new FormData();
  for (const [name, bytes] of Object.entries(fonts)) body.append(name, new Blob([bytes]), '../ignored.ttf');
  return call(`fonts/${encodeURIComponent(familyId)}`, { method: 'PUT', body });
}

const remove = (names) =>
  call('fonts', {
    method: 'DELETE',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(names),
  });
const pickerNames = () => computer.fonts().map((font) => font.postscriptName);

test('a family reaches fontconfig, and removing it leaves nothing', async () => {
  expect(await install(BOTH)).toEqual({ kind: 'ok' });
  expect(pickerNames()).toEqual(['Lora-Bold', 'Lora-Regular']);

  await remove(['Lora-Bold']);
  expect(await call('fonts')).toEqual(['Lora-Regular']);
  await remove(['Lora-Regular']);
  expect(computer.files()).toEqual([]);
});

test('installing again replaces the whole earlier version', async () => {
  await install(BOTH);
  expect(await install(REGULAR)).toEqual({ kind: 'ok' });
  expect(pickerNames()).toEqual(['Lora-Regular']);
});

test('a disk that fills part-way leaves the earlier version and no other file', async () => {
  await install(REGULAR);
  const before = computer.files();
  const { writeFileSync } = fs;
  using log = vi.spyOn(console, 'error').mockReturnValue();
  using write = vi.spyOn(fs, 'writeFileSync');
  write.mockImplementationOnce(writeFileSync).mockImplementationOnce(() => {
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  });

  expect(await install(BOTH)).toEqual({ kind: 'storage' });
  expect(computer.files()).toEqual(before);
  expect(log).toHaveBeenCalledWith(expect.stringContaining('no space left'));
});

test('it works where there is no font folder yet and no fontconfig', async () => {
  fs.rmdirSync(computer.fontFolder.dir);
  computer.fontFolder.env.PATH = computer.fontFolder.dir;
  expect(await call('fonts')).toEqual([]);
  await install(REGULAR);
  expect(await call('fonts')).toEqual(['Lora-Regular']);
});

describe('files that it did not write', () => {
  test("another program's font is a conflict, and is neither listed nor removed", async () => {
    computer.addFont(fontFile('700Bold'));
    expect(await install(BOTH)).toEqual({ kind: 'conflict', postscriptName: 'Lora-Bold' });
    expect(await call('fonts')).toEqual([]);
    await remove(['Lora-Bold']);
    expect(computer.files()).toEqual(['Lora_700Bold.ttf']);
  });

  test("a file added to a family's folder, and a font edited there, outlive the family", async () => {
    await install(BOTH);
    const folder = path.join(computer.fontFolder.dir, computer.files()[0]);
    const edited = path.join(folder, 'Lora-Bold.ttf');
    fs.writeFileSync(edited, fs.readFileSync(edited).reverse());
    fs.writeFileSync(path.join(folder, 'notes.txt'), 'mine');

    expect(await remove(Object.keys(BOTH))).toEqual({ kind: 'ok' });
    expect(await install(BOTH)).toEqual({ kind: 'ok' });
    expect(fs.readdirSync(folder)).toEqual(['Lora-Bold.ttf', 'notes.txt']);
  });
});

describe('bad requests', () => {
  test.each(['../outside', 'in/side', '..\\outside', '.hidden'])('%s is taken as no name', async (name) => {
    expect(await install(REGULAR, name)).toBe(400);
    expect(await install({ [name]: 'font' })).toBe(400);
    expect(await remove([name])).toBe(400);
    expect(computer.files()).toEqual([]);
  });

  test('a body that holds no fonts is refused', async () => {
    expect(await install({})).toBe(400);
    expect(await call('fonts/lora', { method: 'PUT', body: 'text' })).toBe(400);
    expect(await remove({ all: true })).toBe(400);
  });
});
