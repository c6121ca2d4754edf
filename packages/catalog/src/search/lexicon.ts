import leven from 'leven';

/** One letter added, dropped or mistyped, or two neighbours swapped. */
function oneSlipApart(typed: string, key: string): boolean {
  if (Math.abs(typed.length - key.length) > 1) return false;
  const edits = leven(typed, key, { maxDistance: 3 });
  if (edits !== 2) return edits === 1;
  const at = typed.split('').findIndex((letter, i) => letter !== key[i]);
  return key === typed.slice(0, at) + typed.charAt(at + 1) + typed.charAt(at) + typed.slice(at + 2);
}

/** Values under folded keys, which can be found from a part or a misspelling. Earlier keys come first. */
export class Lexicon<T> {
  private readonly values = new Map<string, T[]>();
  /** The keys, one a line: without a JIT, one native scan is ten times faster than a loop over them. */
  private lines = '\n';

  add(key: string, value: T): void {
    if (!key) return;
    const values = this.values.get(key);
    if (values) {
      values.push(value);
    } else {
      this.values.set(key, [value]);
      this.lines += key + '\n';
    }
  }

  get(key: string): readonly T[] {
    return this.values.get(key) ?? [];
  }

  getAll(keys: readonly string[]): T[] {
    return keys.flatMap((key) => this.get(key));
  }

  /** A line break at either end of `part` ties it to that end of the key. */
  containing(part: string): string[] {
    const { lines } = this;
    const keys: string[] = [];
    let at = part.trim() ? lines.indexOf(part) : -1;
    while (at >= 0) {
      const end = lines.indexOf('\n', at + 1);
      keys.push(lines.slice(lines.lastIndexOf('\n', at) + 1, end));
      at = lines.indexOf(part, end);
    }
    return keys;
  }

  startingWith(start: string): string[] {
    return this.containing(`\n${start}`);
  }

  oneSlipFrom(typed: string): string[] {
    return this.sharingHalfOf(typed, '\n').filter((key) => oneSlipApart(typed, key));
  }

  /** The first letter must be right, or nearly any word would find something. */
  startingOneSlipFrom(typed: string): string[] {
    return this.sharingHalfOf(typed, '').filter(
      (key) =>
        key[0] === typed[0] &&
        [-1, 0, 1].some((extra) => oneSlipApart(typed, key.slice(0, typed.length + extra))),
    );
  }

  /** Spelt by ear, so the first letter is taken to be right. */
  twoEditsFrom(typed: string): string[] {
    return this.startingWith(typed.charAt(0)).filter((key) => leven(typed, key, { maxDistance: 3 }) <= 2);
  }

  /** One slip leaves whole either what is before the middle letter or what is after it. */
  private sharingHalfOf(typed: string, ending: string): string[] {
    const middle = Math.floor(typed.length / 2);
    const before = this.startingWith(typed.slice(0, middle));
    return Array.from(new Set(before.concat(this.containing(typed.slice(middle + 1) + ending))));
  }
}
