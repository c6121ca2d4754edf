import { execFile } from 'node:child_process';
import { cpSync, existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { globSync } from 'tinyglobby';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { buildCatalog } from '../src';
import { sha256 } from '../src/hash';
import { folderOf, openCatalog, type Files } from './built-catalog';
import { ofl, staticFont, variableFont } from './derived-fonts';

const fonts = {
  'alder/Alder.ttf': staticFont('Alder'),
  'alder/OFL.txt': ofl('Copyright 2020 Alder'),
  'birch/Birch.ttf': variableFont(staticFont('Birch'), { wght: [400, 400, 500] }),
  'birch/OFL.txt': ofl('Copyright 2020 Birch'),
};
const revisedAlder = (weightClass: number) => ({
  'alder/Alder.ttf': staticFont('Alder', 'Regular', { weightClass }),
});

const first = folderOf();
beforeAll(async () => void (await buildCatalog({ sources: [folderOf(fonts)], out: first })));

function copyOfFirst(out = folderOf()) {
  cpSync(first, out, { recursive: true });
  return out;
}

const rebuild = (out: string, changes: Files = {}) =>
  buildCatalog({ sources: [folderOf({ ...fonts, ...changes })], out });

function hashesIn(out: string) {
  const undated = (url: string) => readFileSync(join(out, url), 'latin1').replace(/"generatedAt":".*?"/, '');
  return Object.fromEntries(globSync('**', { cwd: out }).map((url) => [url, sha256(undated(url))]));
}

test('the same fonts give the same files, wherever they are kept', async () => {
  const out = folderOf();
  await rebuild(out);
  expect(hashesIn(out)).toEqual(hashesIn(first));
});

test('an unchanged catalog is neither rebuilt nor dated anew', async () => {
  const [out, onProgress] = [copyOfFirst(), vi.fn()];
  expect(await buildCatalog({ sources: [folderOf(fonts)], out, onProgress })).toMatchObject({
    published: 2,
    rebuilt: 0,
  });
  expect(onProgress).not.toHaveBeenCalled();
  expect(openCatalog(out).manifest).toEqual(openCatalog(first).manifest);
});

test('a changed font redoes its family alone, and its old files outlive one more manifest', async () => {
  const out = folderOf({ 'families/notes.txt': 'not ours' }, copyOfFirst());
  const before = openCatalog(first);

  expect((await rebuild(out, revisedAlder(401))).rebuilt).toBe(1);
  const after = openCatalog(out);
  expect(after.family('alder').version).not.toBe(before.family('alder').version);
  expect(after.family('birch').version).toBe(before.family('birch').version);
  expect(hashesIn(out)).toMatchObject({ ...hashesIn(first), 'manifest.json': expect.any(String) });

  await rebuild(out, revisedAlder(402));
  const urls = [before, after].map((catalog) => `${catalog.family('alder').styles[0]?.fileUrl}`);
  expect([...urls, 'families/notes.txt'].map((url) => existsSync(join(out, url)))).toEqual([
    false,
    true,
    true,
  ]);
});

test('a changed licence gets new URLs but no new version', async () => {
  const out = copyOfFirst();
  await rebuild(out, { 'alder/OFL.txt': ofl('Copyright 2027 Alder') });
  const [before, after] = [openCatalog(first), openCatalog(out)];

  expect(after.details('alder').copyright).toBe('Copyright 2027 Alder');
  expect(after.family('alder').assetsUrl).not.toBe(before.family('alder').assetsUrl);
  expect(after.family('alder').version).toBe(before.family('alder').version);
});

test('a build in place notices a file gone from the output, a new label and a source rewritten at the same size', async () => {
  const [source, out] = [folderOf(fonts), copyOfFirst()];
  const build = (labels = {}) => buildCatalog({ sources: [source], out, labels });
  const report = await build();
  expect(await build()).toEqual(report);

  rmSync(join(out, 'previews'), { recursive: true });
  rmSync(join(out, 'families'), { recursive: true });
  await build();
  expect(hashesIn(out)).toEqual(hashesIn(first));

  folderOf({ 'alder/OFL.txt': ofl('Copyright 2027 Alder') }, source);
  await build();
  expect(openCatalog(out).details('alder').copyright).toBe('Copyright 2027 Alder');

  await build({ Alder: { tags: {}, popularity: 42 } });
  expect(openCatalog(out).family('alder').popularity).toBe(42);
});

test('a build that is stopped leaves the last catalog working, and the next one resumes', async () => {
  const [out, stop] = [copyOfFirst(), new AbortController()];
  const sources = [folderOf({ ...fonts, ...revisedAlder(401) })];
  const onProgress = (done: number) => done > 0 && stop.abort();

  await expect(buildCatalog({ sources, out, onProgress, signal: stop.signal })).rejects.toThrow(/aborted/);
  expect(hashesIn(out)).toMatchObject(hashesIn(first));
  expect((await buildCatalog({ sources, out })).rebuilt).toBe(0);
});

test('a build with nothing to publish fails and leaves the output alone', async () => {
  const out = copyOfFirst();
  const sources = [folderOf({ 'Alder.ttf': staticFont('Alder') })];
  await expect(buildCatalog({ sources, out })).rejects.toThrow(
    /^Nothing to publish. Alder .* no licence file/,
  );
  expect(hashesIn(out)).toEqual(hashesIn(first));
});

test("another program's manifest.json is not overwritten", async () => {
  await expect(rebuild(folderOf({ 'manifest.json': '{"name":"A web app"}' }))).rejects.toThrow(
    /not a catalog's/,
  );
});

describe('the command', () => {
  const cli = fileURLToPath(new URL('../src/cli.ts', import.meta.url));
  const run = (from: string, ...args: string[]) =>
    promisify(execFile)(process.execPath, ['--import', 'tsx', cli, ...args], {
      env: { ...process.env, INIT_CWD: from },
    });

  test('resolves paths from where it was typed, and does not read its own output as a source', async () => {
    const here = folderOf(fonts);
    copyOfFirst(join(here, 'site'));
    const { stdout } = await run(here, '--source', '.', '--out', 'site');
    expect(stdout).toContain('Published 2 families with 3 styles (0 rebuilt).');
    expect(stdout).not.toContain('Left out');
  });

  test.each([
    [['--source', 'fonts'], /^--out is missing\. Usage: .*\n$/],
    [['--source', 'fonts', '--out', 'site'], /^The source .*fonts does not exist\.\n$/],
  ])('answers %j with one line', async (args, message) => {
    await expect(run(folderOf(), ...args)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(message),
    });
  });
});
