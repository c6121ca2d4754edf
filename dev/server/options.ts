import { MAX_MANIFEST_BYTES, parseManifest } from '@letterloft/catalog';
import { typedPath } from '@letterloft/catalog-service/typed-path';
import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

export const USAGE = 'Usage: npm run dev -- [--catalog DIR] [--port N] [--fonts-dir DIR]';

export interface Options {
  help: boolean;
  port: number;
  catalogDir?: string;
  fontsDir?: string;
}

function checkedPort(value: string): number {
  const port = Number(value);
  if (/^\d+$/.test(value) && port <= 65535) return port;
  throw new Error(`--port takes a number up to 65535, not "${value}".`);
}

function checkedDir(option: string, value: string): string {
  const dir = typedPath(value);
  if (value !== '' && (!existsSync(dir) || statSync(dir).isDirectory())) return dir;
  throw new Error(`${option} takes a folder, and "${value}" is not one.`);
}

function catalogFault(dir: string): string | undefined {
  const file = path.join(dir, 'manifest.json');
  if (!existsSync(dir)) return 'does not exist';
  if (!existsSync(file)) return 'has no manifest.json';
  if (statSync(file).size > MAX_MANIFEST_BYTES) return 'has a manifest.json too large for the app';
  const { kind } = parseManifest(readFileSync(file, 'utf8'));
  if (kind === 'newerFormat') return 'is in a newer format than this app reads';
  return kind === 'broken' ? 'has a manifest.json that is not a Letterloft catalog' : undefined;
}

function checkedCatalog(value: string): string {
  const dir = checkedDir('--catalog', value);
  const fault = catalogFault(dir);
  if (fault) throw new Error(`--catalog ${dir} ${fault}. Build one with npm run catalog.`);
  return dir;
}

/** Throws an Error whose message names the mistake. */
export function parseOptions(args: string[]): Options {
  const { values } = parseArgs({
    args,
    options: {
      catalog: { type: 'string' },
      port: { type: 'string', default: '4100' },
      'fonts-dir': { type: 'string' },
      help: { type: 'boolean', short: 'h', default: false },
    },
  });
  const { help, port, catalog, 'fonts-dir': fontsDir } = values;
  return {
    help,
    port: checkedPort(port),
    catalogDir: catalog === undefined ? undefined : checkedCatalog(catalog),
    fontsDir: fontsDir === undefined ? undefined : checkedDir('--fonts-dir', fontsDir),
  };
}
