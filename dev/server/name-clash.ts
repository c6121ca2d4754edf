import type { RegistrarOutcome } from '@letterloft/installer';
import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import type { FontFolder } from './font-folder';
import { installedFonts } from './installed-fonts';

/** The end of a path, which stays the same when fontconfig reaches the font folder through a link. */
const folderAndName = (file: string): string =>
  path.join(path.basename(path.dirname(file)), path.basename(file));

async function computerFonts(env: NodeJS.ProcessEnv): Promise<{ postscriptName: string; file: string }[]> {
  try {
    const format = '%{postscriptname}\t%{file}\n';
    const { stdout } = await promisify(execFile)('fc-list', ['-f', format], { env, maxBuffer: Infinity });
    return stdout.split('\n').map((line) => {
      const [postscriptName = '', file = ''] = line.split('\t');
      return { postscriptName, file };
    });
  } catch (error) {
    // macOS and Windows have no fontconfig, and settle duplicates themselves.
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return [];
    throw error;
  }
}

/** Fontconfig accepts two fonts of one name in silence, so the check that a phone makes is made here. */
export async function findNameClash(
  { dir, env }: FontFolder,
  postscriptNames: string[],
): Promise<RegistrarOutcome | undefined> {
  const ours = new Set(installedFonts(dir).map(({ file }) => folderAndName(file)));
  const others = (await computerFonts(env)).filter(({ file }) => !ours.has(folderAndName(file)));
  const taken = postscriptNames.find((name) => others.some((font) => font.postscriptName === name));
  return taken === undefined ? undefined : { kind: 'conflict', postscriptName: taken };
}
