import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { dependencies } from '../../package.json';

/**
 * The font packages among this service's dependencies. They hold the publisher's static files of the most
 * viewed variable families with a Reserved Font Name, which styles of our own making may not carry.
 */
export function publisherStaticFolders(): string[] {
  const { resolve } = createRequire(import.meta.url);
  return Object.keys(dependencies)
    .filter((name) => name.startsWith('@expo-google-fonts/'))
    .map((name) => dirname(resolve(`${name}/package.json`)));
}
