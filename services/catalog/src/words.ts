/** The lower-case Latin words and numbers of a name, without accents. */
export function wordsOf(name: string): string[] {
  const plain = name.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
  return plain.match(/[a-z0-9]+/g) ?? [];
}

/** `Great Vibes` is `great-vibes`. */
export function slug(name: string): string {
  return wordsOf(name).join('-');
}

/** `Semi Bold`, `SemiBold` and `semi-bold` are all `semibold`. */
export function squash(name: string): string {
  return wordsOf(name).join('');
}
