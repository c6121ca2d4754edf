import { join, resolve } from 'node:path';
import { sortBy } from 'es-toolkit';
import { buildFamilies } from './build-families';
import { CatalogError } from './catalog-error';
import { runChecks } from './checks/run-checks';
import type { FamilyLabels } from './family-labels';
import { planFamilies } from './plan/plan-families';
import type { ProgressListener } from './progress-bar';
import { assembleManifest } from './publish/assemble-manifest';
import { checkOutputFolder, publishManifest } from './publish/publish-manifest';
import { SiteFiles, writeAtomically } from './publish/site-files';
import { describeLeftOut, type BuildReport, type CatalogReport, type LeftOut } from './report';
import { planShelves } from './shelves';
import { readSources } from './sources/read-sources';
import { codeFingerprint } from './worker/code-fingerprint';
import { Workers } from './worker/workers';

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
  const [sources, fingerprint] = await Promise.all([
    readSources(
      options.sources.map((source) => resolve(source)),
      out,
    ),
    codeFingerprint(),
  ]);
  const { passed, failed } = runChecks(planFamilies(sources, options.labels ?? {}));

  const workers = new Workers(out, fingerprint, options.signal);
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
    writeAtomically(join(out, 'report.json'), `${JSON.stringify(report, null, 2)}\n`);
    publishManifest(out, manifest, [...workers.urls, ...Object.keys(files.sizes)]);
    workers.forgetUnused();
    return { ...report, rebuilt };
  } finally {
    await workers.stop();
  }
}
