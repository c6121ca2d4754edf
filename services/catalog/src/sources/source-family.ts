import { basename } from 'node:path';
import type { AxisPosition } from '../fonts/font-info';
import type { LicenseFile } from '../licenses/license-file';
import { messageOf, type Problem } from '../problem';
import type { Folder } from './folder';
import type { FontFile } from './font-file';

/** What a source says about a family. */
export interface FamilyMetadata {
  designer?: string;
  /** Lower case, as in `sans-serif`. */
  categories?: string[];
  /** Further classes from the same vocabulary, and `slab-serif` and `symbols`. */
  classifications?: string[];
  displayName?: string;
  primaryScript?: string;
  axisOverrides?: AxisPosition;
  tags?: Record<string, number>;
  popularity?: number;
}

/** A family as one source holds it. */
export interface SourceFamily {
  name: string;
  folder: string;
  fonts: FontFile[];
  license: LicenseFile | undefined;
  metadata: FamilyMetadata;
  /** Files of the family that are missing or cannot be read. */
  unreadable: Problem[];
}

export function unreadableFamily(name: string, folder: Folder, problem: Problem): SourceFamily {
  return { name, folder: folder.label, fonts: [], license: undefined, metadata: {}, unreadable: [problem] };
}

export function unreadableMetadata(folder: Folder, fileName: string, error: unknown): SourceFamily {
  return unreadableFamily(basename(folder.path), folder, {
    reason: `${fileName} cannot be read: ${messageOf(error)}.`,
    remedy: `Mend ${fileName} and save it as UTF-8.`,
  });
}
