/** Any field may repeat, so each holds a list. Numbers and enum values are kept as text. */
export interface TextProto {
  [field: string]: (string | TextProto)[];
}

const TOKEN = /#.*|"(?:[^"\\\n]|\\.)*"|'(?:[^'\\\n]|\\.)*'|[\w.+-]+|\S/g;
const ESCAPES: Record<string, string> = { n: '\n', r: '\r', t: '\t' };

const isString = (token = ''): boolean => /^["'].+/.test(token);
const isWord = (token = ''): boolean => /^[\w.+-]/.test(token);

function unquote(token: string): string {
  const escape = /((?:\\[0-7]{1,3}|\\x[\da-fA-F]{1,2})+)|\\u([\da-fA-F]{4})|\\(.)/g;
  return token.slice(1, -1).replace(escape, (_, bytes?: string, unit?: string, letter = '') => {
    if (unit) return String.fromCharCode(parseInt(unit, 16));
    if (!bytes) return ESCAPES[letter] ?? letter;
    const codes = bytes.split('\\').slice(1);
    return Buffer.from(
      codes.map((code) => Number(code.startsWith('x') ? `0${code}` : `0o${code}`)),
    ).toString();
  });
}

/** Reads protobuf's text format without a schema, so that a new field in METADATA.pb breaks nothing. */
export function parseTextProto(text: string): TextProto {
  const tokens = [...text.matchAll(TOKEN)].filter(([token]) => !token.startsWith('#'));
  let at = 0;
  const peek = (): string | undefined => tokens[at]?.[0];
  const next = (): string => tokens[at++]?.[0] ?? '';
  const skip = (token: string): boolean => peek() === token && Boolean(next());

  function fail(): never {
    const line = text.slice(0, tokens[at]?.index).split('\n').length;
    throw new Error(`unexpected ${peek() ?? 'end'} on line ${line}`);
  }

  function value(): string | TextProto {
    if (skip('{')) {
      const nested = message();
      return skip('}') ? nested : fail();
    }
    if (!isString(peek())) return isWord(peek()) ? next() : fail();
    let joined = '';
    while (isString(peek())) joined += unquote(next());
    return joined;
  }

  function list(): (string | TextProto)[] {
    const values = [];
    for (; !skip(']'); skip(',')) values.push(value());
    return values;
  }

  function message(): TextProto {
    const fields: TextProto = Object.create(null);
    while (isWord(peek())) {
      const values = (fields[next()] ??= []);
      if (!skip(':') && peek() !== '{') fail();
      values.push(...(skip('[') ? list() : [value()]));
      if (!skip(',')) skip(';');
    }
    return fields;
  }

  const root = message();
  return at < tokens.length ? fail() : root;
}
