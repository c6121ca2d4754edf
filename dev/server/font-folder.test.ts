import { homedir } from 'node:os';
import path from 'node:path';
import { expect, test } from 'vitest';
import { chooseFontFolder } from './font-folder';

test.each([
  ['linux', {}, '.local/share/fonts', false],
  ['linux', { XDG_DATA_HOME: '' }, '.local/share/fonts', false],
  ['linux', { XDG_DATA_HOME: path.join(homedir(), 'data') }, 'data/fonts', false],
  ['darwin', {}, 'Library/Fonts', false],
  ['win32', {}, 'Letterloft Fonts', true],
])('on %s with %o, fonts go to ~/%s', (platform, env, dir, savesOnly) => {
  expect(chooseFontFolder(undefined, platform, env)).toMatchObject({
    dir: path.join(homedir(), dir),
    savesOnly,
  });
});
