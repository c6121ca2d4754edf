import { spawn, type ChildProcessByStdio } from 'node:child_process';
import { createRequire } from 'node:module';
import type { Readable } from 'node:stream';

const EXPO_BIN = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs an Expo command on the dev entry, with no network. It ends when this process does. */
export function runExpo(...args: string[]): ChildProcessByStdio<null, Readable, null> {
  const expo = spawn(process.execPath, [EXPO_BIN, ...args], {
    cwd: new URL('..', import.meta.url),
    // Headless keeps Expo from downloading a phone debugger and announcing itself on the local network.
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  process.once('exit', () => expo.kill());
  return expo;
}
