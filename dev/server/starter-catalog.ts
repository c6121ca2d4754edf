import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { lock } from 'proper-lockfile';
import { STARTER_LABELS, starterSources } from '../starter';

export const STARTER_CATALOG_DIR = fileURLToPath(new URL('../../.cache/starter-catalog', import.meta.url));

const EACH_SECOND_FOR_TEN_MINUTES = { retries: 600, factor: 1, minTimeout: 1000 };

/** Builds whatever is stale in the starter catalog, and returns its folder. Processes take turns. */
export async function ensureStarterCatalog(): Promise<string> {
  // Slow to load, and needed neither with --catalog nor by tests that only read the result.
  const { buildCatalog, progressBar, summarize } = await import('@letterloft/catalog-service');
  await mkdir(path.dirname(STARTER_CATALOG_DIR), { recursive: true });
  const unlock = await lock(STARTER_CATALOG_DIR, { realpath: false, retries: EACH_SECOND_FOR_TEN_MINUTES });
  try {
    const report = await buildCatalog({
      sources: starterSources(),
      labels: STARTER_LABELS,
      out: STARTER_CATALOG_DIR,
      onProgress: progressBar(),
    });
    if (report.rebuilt > 0) console.log(summarize(report));
    return STARTER_CATALOG_DIR;
  } finally {
    await unlock();
  }
}
