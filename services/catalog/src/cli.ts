import { parseArgs } from 'node:util';
import { buildCatalog, CatalogError, progressBar, summarize } from './index';
import { messageOf } from './problem';
import { typedPath } from './typed-path';

const USAGE = 'Usage: npm run catalog -- --source DIR [--source DIR ...] --out DIR';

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

  const folder = typedPath(out);
  const report = await buildCatalog({
    sources: source.map(typedPath),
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
