import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { bundledSources, packageFolders } from '../../apps/mobile/scripts/bundled-sources';
import shownPackages from '../../apps/mobile/src/screens/open-source/packages.json';
import { APP, CATALOG_URL, runExpoTool } from './app-copy';

const output = fs.mkdtempSync(path.join(tmpdir(), 'letterloft-bundles-'));

beforeAll(async () => {
  // Hermes's compiler has no build for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  await runExpoTool(
    APP,
    ['expo', 'export', ...platforms, ...bytecode, '--source-maps', '--output-dir', output],
    { CATALOG_URL },
  );
});
afterAll(() => fs.rmSync(output, { recursive: true, force: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  test('holds the app and no stand-in', () => {
    const ours = bundledSources(output, platform).filter((source) => !source.includes('/node_modules/'));
    expect(ours).toEqual(
      expect.arrayContaining([
        '/apps/mobile/index.ts',
        '/apps/mobile/src/App.tsx',
        '/packages/installer/src/index.ts',
      ]),
    );
    expect(ours.filter((source) => /\/(dev|test|bench|services)\/|\.test\./.test(source))).toEqual([]);
  });

  test('holds no package whose licence the app does not show', () => {
    const bundled = [...packageFolders(bundledSources(output, platform)).keys()];
    const unnamed = bundled.filter((name) => !shownPackages.some((shown) => shown.name === name));
    expect(bundled).toContain('react-native');
    expect(unnamed, 'Run `npm run licenses`').toEqual([]);
  });
});
