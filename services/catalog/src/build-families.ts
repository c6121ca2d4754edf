import { partition, sumBy } from 'es-toolkit';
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

/** A family of this size, nearly always a CJK one, needs so much memory that only two are built at once. */
const LARGE_BYTES = 48 * 1024 * 1024;

/** An error may have come from the machine and not the font, so the next build tries again. */
export const isLasting = (result: BuiltFamily | Pick<LeftOut, 'check'>): boolean =>
  !('check' in result && result.check === 'has-usable-fonts');

/** Builds the families that changed since the last build, and recalls the others. */
export async function buildFamilies(
  plans: readonly PlannedFamily[],
  workers: Workers,
  onProgress: ProgressListener = () => {},
): Promise<{ families: CatalogFamily[]; refused: LeftOut[]; rebuilt: number }> {
  const results = new Map(plans.map((plan) => [plan, workers.recall('buildFamily', jobOf(plan))?.result]));
  const stale = plans.filter((plan) => !results.get(plan));

  let done = 0;
  const build = async (plan: PlannedFamily): Promise<void> => {
    results.set(plan, await workers.run('buildFamily', jobOf(plan), isLasting));
    onProgress(++done, stale.length);
  };
  const [large, small] = partition(
    stale,
    (plan) => sumBy(plan.styles, ({ font }) => font.size) > LARGE_BYTES,
  );
  if (stale.length > 0) onProgress(0, stale.length);
  try {
    await pMap(large, build, { concurrency: 2 });
    // WebAssembly gives memory back only when its thread ends.
    await workers.stop();
    await pMap(small, build, { concurrency: 8 });
  } catch (error) {
    onProgress(done, done);
    throw error;
  }

  const families: CatalogFamily[] = [];
  const refused: LeftOut[] = [];
  for (const [planned, built] of results) {
    if (!built) continue;
    if ('reason' in built) refused.push(leftOut(planned, built.check, built));
    else families.push({ planned, built, described: describeFamily(planned, built.measurements) });
  }
  return { families, refused, rebuilt: families.filter(({ planned }) => stale.includes(planned)).length };
}
