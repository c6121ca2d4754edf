import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { ensureStarterCatalog } from './starter-catalog';

const MAIN = fileURLToPath(new URL('main.ts', import.meta.url));
const typedIn = fs.mkdtempSync(path.join(tmpdir(), 'letterloft-dev-'));

afterAll(() => fs.rmSync(typedIn, { recursive: true }));

/** Runs the command in a process group of its own, as a terminal does. */
function runDev(...args) {
  const dev = spawn(
    process.execPath,
    ['--import', 'tsx', MAIN, '--fonts-dir', 'fonts', '--port', '0', ...args],
    {
      detached: true,
      env: { PATH: process.env.PATH, HOME: process.env.HOME, INIT_CWD: typedIn },
    },
  );
  onTestFinished(() => void dev.kill());
  let output = '';
  dev.stdout.on('data', (chunk) => (output += chunk));
  // Metro shares the error stream, which therefore ends only when both processes have.
  const ended = Promise.all([text(dev.stderr), once(dev, 'exit')]).then(([errors, [code]]) => ({
    errors,
    code,
  }));
  return { pid: dev.pid, output: () => output, ended };
}

async function expectOneLineError(args, message) {
  const { errors, code } = await runDev(...args).ended;
  expect(errors.trimEnd().split('\n')).toEqual([expect.stringContaining(message)]);
  expect(code).toBe(1);
}

describe('a mistake gets one line', () => {
  beforeAll(() => {
    fs.mkdirSync(path.join(typedIn, 'empty'));
    fs.writeFileSync(path.join(typedIn, 'manifest.json'), '{ "name": "A web app" }');
  });

  test.each([
    ['--catalog missing', `${path.join(typedIn, 'missing')} does not exist`],
    ['--catalog empty', 'has no manifest.json'],
    ['--catalog .', 'not a Letterloft catalog'],
    ['--fonts-dir manifest.json', '--fonts-dir takes a folder'],
    ['--port 70000', '--port takes a number up to 65535'],
    ['--catalogue .', "Unknown option '--catalogue'"],
  ])('%s', (args, message) => expectOneLineError(args.split(' '), message));

  test('a taken port', async () => {
    const other = createServer().listen(0, '127.0.0.1');
    onTestFinished(() => void other.close());
    await once(other, 'listening');
    const { port } = other.address();
    await expectOneLineError(['--port', port], `Port ${port} is in use`);
  });
});

describe('a whole run', () => {
  beforeAll(async () => void (await ensureStarterCatalog()));

  test(
    'serves the app and the catalog with no warning, and Ctrl-C ends all of it',
    { timeout: 300_000 },
    async () => {
      const dev = runDev();
      await vi.waitFor(() => expect(dev.output()).toContain('Ctrl-C'), { timeout: 280_000 });
      const [url, ...otherAddresses] = dev.output().match(/http:\/\/\S+/g);
      expect(otherAddresses).toEqual([]);

      const page = await (await fetch(url)).text();
      expect(page).toContain('<title>Letterloft</title>');
      expect((await fetch(url + /<script src="([^"]+)"/.exec(page)[1])).status).toBe(200);
      expect(await (await fetch(`${url}/catalog/manifest.json`)).text()).toContain('Montserrat');

      process.kill(-dev.pid, 'SIGINT');
      expect(await dev.ended).toEqual({ errors: '', code: 0 });
    },
  );
});
