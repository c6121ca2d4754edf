import { resolve } from 'node:path';

/** npm runs a script in the project's root, and says in INIT_CWD where the command was typed. */
export function typedPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}
