import { execFile } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const REPO = path.resolve(import.meta.dirname, '../..');
export const APP = path.join(REPO, 'apps/mobile');
export const CATALOG_URL = 'https://fonts.example.com/';

/** Runs one of Expo's tools offline, with none of the developer's own build settings. */
export function runExpoTool(cwd: string, [tool, ...args]: string[], settings: Record<string, string> = {}) {
  const env = {
    PATH: process.env.PATH,
    HOME: process.env.HOME,
    TMPDIR: tmpdir(),
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
  };
  return promisify(execFile)(path.join(REPO, 'node_modules/.bin', tool), args, {
    cwd,
    env: { ...env, ...settings },
  });
}

const NOT_COPIED = ['node_modules', 'ios', 'android', '.expo'].map((name) => path.join(APP, name));

/** Prebuild writes into the project and edits its package.json, so it gets a copy. */
export function copyApp() {
  const root = fs.realpathSync(fs.mkdtempSync(path.join(tmpdir(), 'letterloft-app-')));
  const dir = path.join(root, 'mobile');
  fs.cpSync(APP, dir, { recursive: true, filter: (source) => !NOT_COPIED.includes(source) });
  fs.symlinkSync(path.join(REPO, 'node_modules'), path.join(root, 'node_modules'));
  return {
    root,
    dir,
    read: (file: string) => fs.readFileSync(path.join(dir, file), 'utf8'),
    prebuild: (platform: string, settings: Record<string, string>) =>
      runExpoTool(dir, ['expo', 'prebuild', '--no-install', '--platform', platform], settings),
    dispose: () => fs.rmSync(root, { recursive: true, force: true }),
  };
}
