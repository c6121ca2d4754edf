import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { buildCatalog, CatalogError, progressBar, summarize } from './index';
import { messageOf } from './problem';

const USAGE = 'Usage: npm run catalog -- --source DIR [--source DIR ...] --out DIR';

/** npm runs a script in the project's root, wherever the user typed the command. */
const fromUsersFolder = (path: string): string => resolve(process.env.INIT_CWD ?? '.', path);

async function main(): Promise<string> {
  const { source, out, help } = parseArgs({
    options: {
      source: { type: 'string', multiple: true },
      out: { type: 'string' },
      help: { type: 'boolean', short: 'h' },
    },
  }).values;
  if (help) return USAGE;
  if (!source?.every(Boolean)) throw new CatalogError(`--source is missing. ${USAGE}`);
  if (!out) throw new CatalogError(`--out is missing. ${USAGE}`);

  const folder = fromUsersFolder(out);
  const report = await buildCatalog({
    sources: source.map(fromUsersFolder),
    out: folder,
    onProgress: progressBar(),
  });
  return `${summarize(report)}\nThe catalog and its report.json are in ${folder}`;
}

try {
  console.log(await main());
} catch (error) {
  console.error(messageOf(error).replace(/\s*\n\s*/g, ' '));
  process.exitCode = 1;
}
