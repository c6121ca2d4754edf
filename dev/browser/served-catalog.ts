import { parseManifest, type Family } from '@letterloft/catalog';

export const MANIFEST_URL = `${location.origin}/catalog/manifest.json`;

let families: Promise<Family[]> | undefined;

async function fetchFamilies(): Promise<Family[]> {
  const parsed = parseManifest(await (await fetch(MANIFEST_URL)).text());
  return parsed.kind === 'ok' ? parsed.manifest.families : [];
}

/** What the dev server holds, read apart from the app and from the network conditions set for it. */
export function servedFamilies(): Promise<Family[]> {
  return (families ??= fetchFamilies().catch(() => {
    families = undefined;
    return [];
  }));
}
