import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { exportApp } from '../../dev/server/web-export';

/**
 * The folder of a production export of the dev entry. It is made once, reaches child processes through
 * WEB_BUILD_DIR, and goes when this process ends. Setting that variable beforehand reuses an export.
 */
export async function ensureWebBuild(): Promise<string> {
  if (process.env.WEB_BUILD_DIR) return process.env.WEB_BUILD_DIR;
  const dir = mkdtempSync(path.join(tmpdir(), 'letterloft-web-'));
  process.once('exit', () => rmSync(dir, { recursive: true, force: true }));
  await exportApp(dir);
  return (process.env.WEB_BUILD_DIR = dir);
}
