import { createHash } from 'node:crypto';

export function sha256(content: string | Uint8Array): string {
  return createHash('sha256').update(content).digest('hex');
}

/** Long enough to name every file of a catalog, and no longer: hashes in the manifest do not compress. */
export function shortHash(content: string | Uint8Array): string {
  return sha256(content).slice(0, 12);
}
