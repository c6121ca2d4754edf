import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The files in one platform's bundle of an `expo export --source-maps`, as paths from the repository's root. */
export function bundledSources(exportDir: string, platform: string): string[] {
  const readJson = <T>(file: string): T => JSON.parse(readFileSync(join(exportDir, file), 'utf8'));
  const { fileMetadata } = readJson<{ fileMetadata: Record<string, { bundle: string }> }>('metadata.json');
  return readJson<{ sources: string[] }>(`${fileMetadata[platform]?.bundle}.map`).sources;
}

/** The folder of each package that the sources come from, by the package's name. */
export function packageFolders(sources: string[]): Map<string, string> {
  return new Map(
    sources.flatMap((source) => {
      const [folder, name] = /^.*\/node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source) ?? [];
      return folder && name ? [[name, folder] as const] : [];
    }),
  );
}
