import { createHash } from 'node:crypto';

export function sha256(content: string | Uint8Array): string {
  return createHash('sha256').update(content).digest('hex');
}

/** Tells apart the versions of one file. It is short because hashes in the manifest do not compress. */
export function shortHash(content: string | Uint8Array): string {
  return sha256(content).slice(0, 10);
}
