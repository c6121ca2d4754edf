import { MAX_MANIFEST_BYTES, parseManifest, type CatalogManifest } from '@letterloft/catalog';
import type { Ports } from './ports';

const TIMEOUT_MS = 15_000;

export interface Edition {
  manifest: CatalogManifest;
  /** The request headers that ask the host whether this edition is still its newest. */
  conditions: Record<string, string>;
}

export type CatalogFault = 'unreachable' | 'newerFormat';

export type ManifestDownload =
  { kind: 'new'; edition: Edition } | { kind: 'unchanged' } | { kind: CatalogFault };

function conditionsOf({ headers }: Response): Edition['conditions'] {
  const etag = headers.get('etag');
  if (etag) return { 'If-None-Match': etag };
  const modified = headers.get('last-modified');
  return modified ? { 'If-Modified-Since': modified } : {};
}

export async function downloadManifest(
  { fetch, manifestUrl }: Pick<Ports, 'fetch' | 'manifestUrl'>,
  conditions: Edition['conditions'] | undefined,
): Promise<ManifestDownload> {
  const request = new AbortController();
  const timer = setTimeout(() => request.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(manifestUrl, { headers: conditions, signal: request.signal });
    if (conditions && response.status === 304) return { kind: 'unchanged' };
    if (!response.ok || Number(response.headers.get('content-length')) > MAX_MANIFEST_BYTES) {
      request.abort();
      return { kind: 'unreachable' };
    }
    const parsed = parseManifest(await response.text());
    if (parsed.kind === 'ok')
      return { kind: 'new', edition: { manifest: parsed.manifest, conditions: conditionsOf(response) } };
    // A Wi-Fi sign-in page answers 200 too, so an answer that is no catalog counts as none.
    return { kind: parsed.kind === 'broken' ? 'unreachable' : parsed.kind };
  } catch {
    return { kind: 'unreachable' };
  } finally {
    clearTimeout(timer);
  }
}
