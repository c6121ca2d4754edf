import { subtle } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { Semaphore } from 'es-toolkit';
import { readFontInfo, type FontInfo } from '../fonts/font-info';
import { messageOf, type Problem } from '../problem';

export interface FontFile extends FontInfo {
  path: string;
  size: number;
  sha256: string;
}

export interface UnreadableFont extends Problem {
  path: string;
}

/** A CJK font takes tens of megabytes, so few are held at once. */
const reading = new Semaphore(6);

async function readFontFile(path: string): Promise<FontFile | UnreadableFont> {
  await reading.acquire();
  try {
    const bytes = await readFile(path);
    const info = readFontInfo(bytes);
    // Unlike createHash, this runs off the main thread, and hashing is most of an unchanged rebuild.
    const sha256 = Buffer.from(await subtle.digest('SHA-256', bytes)).toString('hex');
    return { ...info, path, size: bytes.length, sha256 };
  } catch (error) {
    const cause = error instanceof RangeError ? 'one of its tables is damaged' : messageOf(error);
    return {
      path,
      reason: `${basename(path)} cannot be read: ${cause}.`,
      remedy: 'Replace it with a sound TTF or OTF file, or remove it.',
    };
  } finally {
    reading.release();
  }
}

export async function readFontFiles(
  paths: readonly string[],
): Promise<{ fonts: FontFile[]; unreadable: UnreadableFont[] }> {
  const results = await Promise.all(paths.map(readFontFile));
  return {
    fonts: results.filter((result) => 'sha256' in result),
    unreadable: results.filter((result) => 'reason' in result),
  };
}
