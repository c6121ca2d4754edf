import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export type Computer = ReturnType<typeof createComputer>;

/** An empty, temporary font folder, and a fontconfig that knows no other. */
export function createComputer() {
  const home = fs.mkdtempSync(path.join(tmpdir(), 'letterloft-computer-'));
  const dir = path.join(home, 'fonts');
  const config = path.join(home, 'fonts.conf');
  const env = { ...process.env, FONTCONFIG_FILE: config, XDG_DATA_HOME: home, XDG_CACHE_HOME: home };
  fs.mkdirSync(dir);
  fs.writeFileSync(
    config,
    '<fontconfig><dir prefix="xdg">fonts</dir><cachedir prefix="xdg">cache</cachedir></fontconfig>',
  );

  return {
    fontFolder: { dir, savesOnly: false, env },

    /** What another app's font picker lists, by `fc-list`, in order of PostScript name. */
    fonts() {
      const format = '%{postscriptname}\t%{family[0]}\t%{style[0]}\t%{file}\n';
      const lines = execFileSync('fc-list', ['-f', format], { env, encoding: 'utf8' }).split('\n');
      return lines
        .filter(Boolean)
        .sort()
        .map((line) => {
          const [postscriptName = '', family = '', style = '', file = ''] = line.split('\t');
          return { postscriptName, family, style, file };
        });
    },

    /** Every file and folder in the font folder, hidden ones too. */
    files: () => fs.readdirSync(dir, { recursive: true, encoding: 'utf8' }).sort(),

    /** Installs a font as another program would, and returns where it is. */
    addFont(file: string) {
      const copy = path.join(dir, path.basename(file));
      fs.copyFileSync(file, copy);
      return copy;
    },

    dispose: () => fs.rmSync(home, { recursive: true, force: true }),
  };
}
