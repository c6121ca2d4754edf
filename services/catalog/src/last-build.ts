import { readFileSync, statSync } from 'node:fs';
import { join, resolve, sep } from 'node:path';
import { globSync } from 'tinyglobby';
import { codeFingerprint } from './code-fingerprint';
import type { FamilyLabels } from './family-labels';
import { sha256 } from './hash';
import { manifestTextIn, undated } from './publish/publish-manifest';
import { arePublished, CACHE_FOLDER, writeAtomically, type FileSizes } from './publish/site-files';
import type { CatalogReport } from './report';

interface LastBuild {
  stamp: string;
  report: CatalogReport;
  files: FileSizes;
}

const pathIn = (out: string): string => join(out, CACHE_FOLDER, 'last-build.json');

/** Changes when anything that a build depends on is touched. No font is read, so it is quick. */
export async function stampOf(
  sources: readonly string[],
  labels: FamilyLabels,
  out: string,
): Promise<string> {
  const files = sources.flatMap((cwd) =>
    [cwd, ...globSync('**', { cwd, absolute: true }).sort()]
      .filter((path) => !resolve(path).startsWith(out + sep))
      .map((path) => {
        const stats = statSync(path, { throwIfNoEntry: false });
        return stats?.isFile() ? [path, stats.size, stats.mtimeMs, stats.ctimeMs] : [path, Boolean(stats)];
      }),
  );
  const code = await codeFingerprint(new URL('index.ts', import.meta.url));
  // The warning that a feast is running out of dates depends on the day.
  return sha256(JSON.stringify([files, labels, code, new Date().toDateString()]));
}

/** The last build's report, if that build had this stamp and its output is as it left it. */
export function recallLastBuild(out: string, stamp: string): CatalogReport | undefined {
  try {
    const last: LastBuild & { manifest: string } = JSON.parse(readFileSync(pathIn(out), 'utf8'));
    const isCurrent = last.stamp === stamp && last.manifest === sha256(undated(manifestTextIn(out)));
    return isCurrent && arePublished(out, last.files) ? last.report : undefined;
  } catch {
    return undefined;
  }
}

export function saveLastBuild(out: string, { stamp, report, files }: LastBuild): void {
  const inOrder = Object.fromEntries(Object.entries(files).sort());
  const manifest = sha256(undated(manifestTextIn(out)));
  writeAtomically(pathIn(out), JSON.stringify({ stamp, manifest, report, files: inOrder }));
}
