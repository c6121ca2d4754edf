import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { dependencies } from '../package.json';
import { sha256 } from './hash';

const LOCKFILE = new URL('../../../package-lock.json', import.meta.url);

/** Changes with any code, data or library that `entry` uses, and nothing else. The bundle is only hashed. */
export async function codeFingerprint(entry: URL): Promise<string> {
  const libraries = Object.keys(dependencies).filter((name) => !name.startsWith('@letterloft/'));
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(entry)],
    external: libraries,
    bundle: true,
    platform: 'node',
    format: 'esm',
    minify: true,
    write: false,
  });
  const code = outputFiles.map((file) => file.text).join();
  const { packages } = JSON.parse(await readFile(LOCKFILE, 'utf8'));
  const versions = libraries
    .filter((name) => code.includes(name))
    .map((name) => packages[`node_modules/${name}`]?.version);
  return sha256([process.version, ...versions, code].join());
}
