import * as v from 'valibot';
import {
  familySchema,
  MANIFEST_FORMAT,
  manifestSchema,
  shelfSchema,
  type CatalogManifest,
  type Family,
} from './manifest';

export const MAX_MANIFEST_BYTES = 64 * 1024 * 1024;

export type ParsedManifest =
  { kind: 'ok'; manifest: CatalogManifest } | { kind: 'broken' } | { kind: 'newerFormat' };

const newerFormat = v.object({ formatVersion: v.pipe(v.number(), v.gtValue(MANIFEST_FORMAT)) });

const envelopeSchema = v.object({
  ...manifestSchema.entries,
  families: v.array(v.unknown()),
  shelves: v.array(v.unknown()),
});

/** The space check trusts totalBytes, and a style's id names its file on the device. */
function isConsistent({ styles, totalBytes }: Family): boolean {
  return (
    styles.reduce((sum, style) => sum + style.fileBytes, 0) === totalBytes &&
    new Set(styles.map((style) => style.id.toLowerCase())).size === styles.length
  );
}

function soundEntries<T extends { id: string }>(
  schema: v.GenericSchema<unknown, T>,
  entries: unknown[],
): T[] {
  const byId = new Map<string, T>();
  for (const entry of entries) {
    const result = v.safeParse(schema, entry, { abortEarly: true });
    if (result.success && !byId.has(result.output.id)) byId.set(result.output.id, result.output);
  }
  return [...byId.values()];
}

/** Checks a downloaded manifest. A bad family or shelf is skipped; anything else that is wrong refuses it whole. */
export function parseManifest(text: string): ParsedManifest {
  if (new TextEncoder().encode(text).length > MAX_MANIFEST_BYTES) return { kind: 'broken' };
  const json = v.safeParse(v.pipe(v.string(), v.parseJson()), text);
  if (!json.success) return { kind: 'broken' };
  if (v.is(newerFormat, json.output)) return { kind: 'newerFormat' };

  const envelope = v.safeParse(envelopeSchema, json.output, { abortEarly: true });
  if (!envelope.success) return { kind: 'broken' };

  const families = soundEntries(familySchema, envelope.output.families).filter(isConsistent);
  if (families.length === 0) return { kind: 'broken' };
  const shelves = soundEntries(shelfSchema, envelope.output.shelves);
  return { kind: 'ok', manifest: { ...envelope.output, families, shelves } };
}
