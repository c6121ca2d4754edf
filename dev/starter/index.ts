import { createRequire } from 'node:module';
import path from 'node:path';
import { STARTER_LABELS } from './labels';

export { STARTER_LABELS };

const { resolve } = createRequire(import.meta.url);

/** The installed package folder of each labelled family. */
export function starterSources(): string[] {
  return Object.keys(STARTER_LABELS).map((name) =>
    path.dirname(resolve(`@expo-google-fonts/${name.toLowerCase().replaceAll(' ', '-')}/package.json`)),
  );
}
