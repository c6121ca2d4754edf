import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { memoize } from 'es-toolkit';
import { createInstancer } from '../fonts/instancer';
import { sha256 } from '../hash';
import { styleIdOf, type PlannedStyle } from '../plan/plan-styles';
import { messageOf } from '../problem';
import type { FontFile } from '../sources/font-file';

export type MadeStyle = PlannedStyle & { id: string; bytes: Buffer };

function readUnchanged(font: FontFile): Buffer {
  const bytes = readFileSync(font.path);
  if (sha256(bytes) !== font.sha256) throw new Error('it changed during the build');
  return bytes;
}

/** Reads each static style, and cuts each of the others from its variable font. */
export function makeStaticStyles(id: string, name: string, styles: readonly PlannedStyle[]): MadeStyle[] {
  const instancerOf = memoize((font: FontFile) => createInstancer(readUnchanged(font), name));
  return styles.map((style) => {
    try {
      const bytes = style.instance ? instancerOf(style.font)(style.instance) : readUnchanged(style.font);
      return { ...style, id: styleIdOf(id, style), bytes };
    } catch (cause) {
      const file = basename(style.font.path);
      throw new Error(`${style.styleName} cannot be made from ${file}: ${messageOf(cause)}`, { cause });
    }
  });
}
