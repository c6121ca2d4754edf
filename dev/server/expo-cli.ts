import { spawn, type ChildProcessByStdio } from 'node:child_process';
import { createRequire } from 'node:module';
import type { Readable } from 'node:stream';

const EXPO_BIN = createRequire(import.meta.url).resolve('expo/bin/cli');

const EXPO_SETTINGS = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Keeps Expo from downloading a phone debugger and from announcing itself on the local network.
  EXPO_UNSTABLE_HEADLESS: '1',
  // Headless would turn this on, and then warn that it is.
  EXPO_NO_WEB_SETUP: '0',
};

/** Runs an Expo command on the dev entry, with no network. It ends when this process does. */
export function runExpo(...args: string[]): ChildProcessByStdio<null, Readable, null> {
  const expo = spawn(process.execPath, [EXPO_BIN, ...args], {
    cwd: new URL('..', import.meta.url),
    env: { ...process.env, ...EXPO_SETTINGS },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  process.once('exit', () => expo.kill());
  return expo;
}
