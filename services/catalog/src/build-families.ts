import pMap from 'p-map';
import type { DescribedFamily } from './described-family';
import type { PlannedFamily } from './plan/plan-families';
import type { ProgressListener } from './progress-bar';
import { leftOut, type LeftOut } from './report';
import { describeFamily } from './tags/describe-family';
import type { BuiltFamily, FamilyJob } from './worker/build-family';
import type { Workers } from './worker/workers';

/** A family whose fonts are published. */
export interface CatalogFamily {
  planned: PlannedFamily;
  built: BuiltFamily;
  described: DescribedFamily;
}

const jobOf = ({ id, name, styles, metadata }: PlannedFamily): FamilyJob => ({
  id,
  name,
  styles,
  primaryScript: metadata.primaryScript,
});

/** Builds the families that changed since the last build, and recalls the others. */
export async function buildFamilies(
  plans: readonly PlannedFamily[],
  workers: Workers,
  onProgress: ProgressListener = () => {},
): Promise<{ families: CatalogFamily[]; refused: LeftOut[]; rebuilt: number }> {
  const results = new Map(plans.map((plan) => [plan, workers.recall('buildFamily', jobOf(plan))?.result]));
  const stale = plans.filter((plan) => !results.get(plan));

  let done = 0;
  if (stale.length > 0) onProgress(0, stale.length);
  try {
    await pMap(
      stale,
      async (plan) => {
        results.set(plan, await workers.run('buildFamily', jobOf(plan), (result) => !('reason' in result)));
        onProgress(++done, stale.length);
      },
      { concurrency: 8 },
    );
  } catch (error) {
    onProgress(stale.length, stale.length);
    throw error;
  }

  const families: CatalogFamily[] = [];
  const refused: LeftOut[] = [];
  for (const [planned, built] of results) {
    if (!built) continue;
    if ('reason' in built) refused.push(leftOut(planned, built.check, built));
    else families.push({ planned, built, described: describeFamily(planned, built.measurements) });
  }
  return { families, refused, rebuilt: stale.length - refused.length };
}
