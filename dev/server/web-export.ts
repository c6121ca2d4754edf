import express from 'express';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { runExpo } from './expo-cli';
import type { AppHost } from './server';

/** Writes a production build of the dev entry, replacing whatever the folder holds. */
export async function exportApp(outDir: string): Promise<void> {
  const expo = runExpo('export', '--platform', 'web', '--output-dir', outDir);
  const [log, [exitCode]] = await Promise.all([text(expo.stdout), once(expo, 'exit')]);
  if (exitCode !== 0) throw new Error(`The app could not be exported.\n${log}`);
}

export function exportedApp(dir: string): AppHost {
  return { serve: express.static(dir) };
}
