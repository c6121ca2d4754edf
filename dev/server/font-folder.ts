import { homedir } from 'node:os';
import path from 'node:path';

export interface FontFolder {
  dir: string;
  /** The system does not take up a font that is merely put in a folder. */
  savesOnly: boolean;
  /** What fontconfig runs with when it is asked which fonts the computer has. */
  env: NodeJS.ProcessEnv;
}

function userFontDir(platform: NodeJS.Platform, env: NodeJS.ProcessEnv): string {
  if (platform === 'darwin') return path.join(homedir(), 'Library', 'Fonts');
  if (platform === 'win32') return path.join(homedir(), 'Letterloft Fonts');
  return path.join(env.XDG_DATA_HOME || path.join(homedir(), '.local', 'share'), 'fonts');
}

/** The given folder, or else the one where this platform keeps a user's own fonts. */
export function chooseFontFolder(dir?: string, platform = process.platform, env = process.env): FontFolder {
  return { dir: dir ?? userFontDir(platform, env), savesOnly: platform === 'win32', env };
}
