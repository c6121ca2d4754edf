import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dependencies } from '../package.json';
import { bundledSources, packageFolders } from './bundled-sources';

const APP = join(__dirname, '..');
const ROOT = join(APP, '../..');

/** Expo's own dependencies are mostly build tools, so the bundles say what really ships. */
function bundledPackages(): Map<string, string> {
  const output = mkdtempSync(join(tmpdir(), 'letterloft-licenses-'));
  try {
    const options = ['-p', 'ios', '-p', 'android', '--no-bytecode', '--source-maps', '--output-dir', output];
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
      cwd: APP,
      stdio: 'inherit',
      // A build needs an address, but nothing is fetched from it.
      env: { ...process.env, EXPO_OFFLINE: '1', CATALOG_URL: 'https://catalog.invalid/manifest.json' },
    });
    return packageFolders(['ios', 'android'].flatMap((platform) => bundledSources(output, platform)));
  } finally {
    rmSync(output, { recursive: true });
  }
}

function describe(name: string, folder: string): { name: string; license: string; text: string } {
  const { license } = JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8')) as { license: string };
  const texts = readdirSync(folder)
    .filter((file) => /^(licen[cs]e|notice)/i.test(file))
    .map((file) => readFileSync(join(folder, file), 'utf8').trim());
  return { name, license, text: texts.join('\n\n') || `${name} is published under the ${license} license.` };
}

// A direct dependency can be all native code, and so in no bundle.
const direct = Object.keys(dependencies)
  .filter((name) => !name.startsWith('@letterloft/'))
  .flatMap((name) => [`/node_modules/${name}`, `/apps/mobile/node_modules/${name}`])
  .filter((folder) => existsSync(join(ROOT, folder)));

const packages = [...new Map([...packageFolders(direct), ...bundledPackages()])]
  .sort(([a], [b]) => a.replace('@', '').localeCompare(b.replace('@', ''), 'en'))
  .map(([name, folder]) => describe(name, join(ROOT, folder)));

writeFileSync(join(APP, 'src/screens/open-source/packages.json'), `${JSON.stringify(packages, null, 2)}\n`);
console.log(`Listed ${packages.length} packages.`);
