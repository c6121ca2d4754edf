import type { LoadedFont } from '../../../modules/font-registrar';

/** iOS ships some open families itself, and lets nobody install over them. */
export function isBuiltIn(font: LoadedFont): boolean {
  return font.path.includes('/System/Library/Fonts/');
}
