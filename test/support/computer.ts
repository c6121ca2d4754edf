import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chooseFontFolder } from '../../dev/server/font-folder';

export type Computer = ReturnType<typeof createComputer>;

/** An empty, temporary font folder, and a fontconfig that knows no other. */
export function createComputer(platform: NodeJS.Platform = 'linux') {
  const home = fs.mkdtempSync(path.join(tmpdir(), 'letterloft-computer-'));
  const dir = path.join(home, 'fonts');
  const config = path.join(home, 'fonts.conf');
  const env = { ...process.env, FONTCONFIG_FILE: config, XDG_CACHE_HOME: home };
  fs.mkdirSync(dir);
  // Relative to the file. The xdg prefix would also bring in the system's own font folders.
  fs.writeFileSync(
    config,
    '<fontconfig><dir prefix="relative">fonts</dir><cachedir prefix="xdg">cache</cachedir></fontconfig>',
  );
  const files = () => fs.readdirSync(dir, { recursive: true, encoding: 'utf8' }).sort();

  return {
    fontFolder: chooseFontFolder(dir, platform, env),

    /** What another app's font picker lists, by `fc-list`, in order of PostScript name. */
    fonts() {
      const format = '%{postscriptname}\t%{family[0]}\t%{style[0]}\n';
      const lines = execFileSync('fc-list', ['-f', format], { env, encoding: 'utf8' }).split('\n');
      return lines
        .filter(Boolean)
        .sort()
        .map((line) => {
          const [postscriptName = '', family = '', style = ''] = line.split('\t');
          return { postscriptName, family, style };
        });
    },

    /** Every file and folder in the font folder, hidden ones too. */
    files,

    /** Installs a font as another program would. */
    addFont: (file: string) => fs.copyFileSync(file, path.join(dir, path.basename(file))),

    /** Deletes a font file from the font folder, as a user might. */
    deleteFont(fileName: string) {
      const file = files().find((candidate) => path.basename(candidate) === fileName);
      if (!file) throw new Error(`The font folder has no ${fileName}.`);
      fs.rmSync(path.join(dir, file));
    },

    dispose: () => fs.rmSync(home, { recursive: true, force: true }),
  };
}
