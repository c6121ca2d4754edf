import * as v from 'valibot';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
}

export interface StoredFormat<T> {
  encode(data: T): string;
  /** Undefined for a missing or unreadable entry, which then resets only itself. */
  decode(text: string | null): T | undefined;
}

/** How everything that the app stores is written: JSON with its format version beside it. */
export function storedFormat<T>(format: number, schema: v.GenericSchema<unknown, T>): StoredFormat<T> {
  const entry = v.pipe(
    v.string(),
    v.parseJson(),
    v.object({ format: v.literal(format), data: v.unknown() }),
    v.transform(({ data }) => data),
    schema,
  );
  return {
    encode: (data) => JSON.stringify({ format, data }),
    decode: (text) => {
      const result = v.safeParse(entry, text);
      return result.success ? result.output : undefined;
    },
  };
}
