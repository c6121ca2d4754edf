import { randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { Artwork } from '@letterloft/catalog';
import type { Drawing } from '../draw';
import { shortHash } from '../hash';

/** The size of each published file, by its URL. */
export type FileSizes = Record<string, number>;

export const CACHE_FOLDER = '.cache';

/** Only such files are the build's own to delete. */
export const PUBLISHED_URL = /^(fonts|previews|families)\/[0-9a-f]{12}[./]/;

/** A reader, or a build that is killed, never sees half a file. */
export function writeAtomically(path: string, content: string | Uint8Array): void {
  const unfinished = `${path}.${randomUUID()}.tmp`;
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(unfinished, content);
  renameSync(unfinished, path);
}

function isPublished(out: string, url: string, size: number): boolean {
  return statSync(join(out, url), { throwIfNoEntry: false })?.size === size;
}

export function arePublished(out: string, files: FileSizes): boolean {
  return Object.entries(files).every(([url, size]) => isPublished(out, url, size));
}

/** Writes files at URLs that hold a hash of their content, so that a URL's content never changes. */
export class SiteFiles {
  readonly sizes: FileSizes = {};

  constructor(private readonly out: string) {}

  read(url: string): Buffer {
    return readFileSync(join(this.out, url));
  }

  /** Returns the file's URL. */
  add(folder: 'fonts' | 'previews', extension: string, bytes: Uint8Array): string {
    return this.write(`${folder}/${shortHash(bytes)}.${extension}`, bytes);
  }

  addImage({ bytes, box, format }: Drawing): Artwork {
    return { url: this.add('previews', format, bytes), box };
  }

  /** For files that the app finds by name. Returns the URL of their folder, ending in a slash. */
  addFamilyFolder(files: Record<string, Uint8Array>): string {
    const listing = Object.entries(files).map(([name, bytes]) => `${name} ${shortHash(bytes)}`);
    const folder = `families/${shortHash(listing.sort().join())}/`;
    for (const [name, bytes] of Object.entries(files)) this.write(folder + name, bytes);
    return folder;
  }

  private write(url: string, bytes: Uint8Array): string {
    if (!isPublished(this.out, url, bytes.length)) writeAtomically(join(this.out, url), bytes);
    this.sizes[url] = bytes.length;
    return url;
  }
}
