import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, test } from 'vitest';
import { folderOf } from '../test/built-catalog';
import { codeFingerprint } from './code-fingerprint';

const code = { 'main.ts': "export { SIZE } from './size';", 'size.ts': 'export const SIZE = 1;' };
const fingerprint = (changes = {}) =>
  codeFingerprint(pathToFileURL(join(folderOf({ ...code, ...changes }), 'main.ts')));

test('changes with imported code, and not with comments or other files', async () => {
  const original = await fingerprint();
  expect(await fingerprint({ 'size.ts': 'export const SIZE = 2;' })).not.toBe(original);
  expect(await fingerprint({ 'size.ts': `// In ems.\n${code['size.ts']}`, 'shelf.ts': 'run();' })).toBe(
    original,
  );
});
