import { join, resolve } from 'node:path';
import { sortBy } from 'es-toolkit';
import { buildFamilies, isLasting } from './build-families';
import { CatalogError } from './catalog-error';
import { runChecks } from './checks/run-checks';
import type { FamilyLabels } from './family-labels';
import { recallLastBuild, saveLastBuild, stampOf } from './last-build';
import { planFamilies } from './plan/plan-families';
import type { ProgressListener } from './progress-bar';
import { assembleManifest } from './publish/assemble-manifest';
import { checkOutputFolder, publishManifest } from './publish/publish-manifest';
import { SiteFiles, writeAtomically } from './publish/site-files';
import { describeLeftOut, type BuildReport, type CatalogReport, type LeftOut } from './report';
import { planShelves } from './shelves';
import { checkSourceFolders, readSources } from './sources/read-sources';
import { Workers } from './worker/workers';

const REPORT = 'report.json';

export interface BuildOptions {
  /** Clones of google/fonts, `@expo-google-fonts` packages, or any folders of fonts and licences. */
  sources: readonly string[];
  out: string;
  labels?: FamilyLabels;
  /** Counts the families that need building. It is not called when none does. */
  onProgress?: ProgressListener;
  signal?: AbortSignal;
}

function nothingToPublish([first, ...others]: readonly LeftOut[]): CatalogError {
  if (!first) return new CatalogError('Nothing to publish: the sources hold no TTF or OTF files.');
  const more = others.length > 0 ? ` (${others.length} more left out.)` : '';
  return new CatalogError(`Nothing to publish. ${describeLeftOut(first)}${more}`);
}

/** Turns folders of fonts into a static site in `out`, redoing only what changed since the last build there. */
export async function buildCatalog(options: BuildOptions): Promise<BuildReport> {
  const out = resolve(options.out);
  checkOutputFolder(out);
  const sources = options.sources.map((source) => resolve(source));
  const { labels = {} } = options;
  checkSourceFolders(sources, out);

  const stamp = await stampOf(sources, labels, out);
  const lastReport = recallLastBuild(out, stamp);
  if (lastReport) return { ...lastReport, rebuilt: 0 };

  const { passed, failed } = runChecks(planFamilies(await readSources(sources, out), labels));
  const workers = await Workers.create(out, options.signal);
  try {
    const { families, refused, rebuilt } = await buildFamilies(passed, workers, options.onProgress);
    const leftOut = sortBy([...failed, ...refused], [({ family }) => family.toLowerCase()]);
    if (families.length === 0) throw nothingToPublish(leftOut);

    const { shelves, missingPicks, warnings } = planShelves(
      families.map(({ described }) => described),
      new Date(),
    );
    const files = new SiteFiles(out);
    const manifest = await assembleManifest(families, shelves, workers, files);
    const styles = manifest.families.flatMap((family) => family.styles).length;
    const report: CatalogReport = { published: families.length, styles, leftOut, missingPicks, warnings };

    options.signal?.throwIfAborted();
    const reportFile = Buffer.from(`${JSON.stringify(report, null, 2)}\n`);
    const published = { ...workers.files, ...files.sizes, [REPORT]: reportFile.length };
    writeAtomically(join(out, REPORT), reportFile);
    publishManifest(out, manifest, Object.keys(published));
    workers.forgetUnused();
    if (refused.every(isLasting)) saveLastBuild(out, { stamp, report, files: published });
    return { ...report, rebuilt };
  } finally {
    await workers.stop();
  }
}
