import { parseArgs } from 'node:util';
import { typedPath } from '../typed-path';
import { writeSheets } from './write-sheets';

const USAGE = 'Usage: npm run sheets -- --catalog DIR --out DIR [--shelf ID] [--language TAG] [--dark]';

try {
  const { catalog, out, shelf, language, dark } = parseArgs({
    options: {
      catalog: { type: 'string' },
      out: { type: 'string' },
      shelf: { type: 'string' },
      language: { type: 'string', default: 'en' },
      dark: { type: 'boolean' },
    },
  }).values;
  if (!catalog || !out) throw new Error(USAGE);
  const theme = dark ? 'dark' : 'light';
  const files = await writeSheets({
    catalog: typedPath(catalog),
    out: typedPath(out),
    shelf,
    language,
    theme,
  });
  console.log(files.join('\n'));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
