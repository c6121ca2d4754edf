import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { parse as parseCsv } from 'csv-parse/sync';
import { round } from 'es-toolkit';
import * as v from 'valibot';
import { CatalogError } from '../catalog-error';
import { messageOf } from '../problem';
import { readText } from '../read-text';
import type { FamilyMetadata } from './source-family';

/** Metadata that is kept apart from the family's folder. */
export interface Label {
  family: string;
  metadata: FamilyMetadata;
}

/** How far a position such as `wdth,wght@75,700` is from Regular. None at all means the whole family. */
function distanceFromRegular(position: string): number {
  if (!position) return -1;
  const [axes = [], values = []] = position.split('@').map((list) => list.split(','));
  const offset = (axis: string, normal: number): number =>
    Math.abs(Number(values[axes.indexOf(axis)] ?? normal) / normal - 1);
  return offset('wght', 400) + offset('wdth', 100);
}

// A spreadsheet may have saved the file.
const CSV_OPTIONS = {
  delimiter: [',', ';', '\t'],
  skip_records_with_empty_values: true,
  skip_empty_lines: true,
  trim: true,
};

function parseTags(text: string): Label[] {
  const rows = parseCsv(text, CSV_OPTIONS)
    .map(([family = '', position = '', tag = '', score = '']) => {
      if (!tag.startsWith('/') || !score || !Number.isFinite(Number(score))) {
        throw new Error(`the row that starts "${family}" is not family, axis position, tag, score`);
      }
      return { family, tag, score: Number(score), distance: distanceFromRegular(position) };
    })
    .sort((a, b) => a.distance - b.distance);

  const byFamily = new Map<string, Record<string, number>>();
  for (const { family, tag, score } of rows) {
    const tags = byFamily.get(family) ?? {};
    tags[tag] ??= score;
    byFamily.set(family, tags);
  }
  return [...byFamily].map(([family, tags]) => ({ family, metadata: { tags } }));
}

const statsSchema = v.array(
  v.object({
    family: v.string(),
    totalViews: v.optional(v.number(), 0),
    viewsByDateRange: v.optional(v.object({ '90day': v.optional(v.object({ views: v.number() })) })),
  }),
);

/** Popularity is the percentage of families that had no more views than this one in the last 90 days. */
function parseStats(text: string): Label[] {
  const views = v
    .parse(statsSchema, JSON.parse(text.replace(/^\)\]\}'/, '')))
    .map((entry) => ({
      family: entry.family,
      count: entry.viewsByDateRange?.['90day']?.views ?? entry.totalViews,
    }))
    .sort((a, b) => a.count - b.count);
  return views.map(({ family }, rank) => ({
    family,
    metadata: { popularity: round((100 * (rank + 1)) / views.length, 2) },
  }));
}

async function readLabels(path: string, parse: (text: string) => Label[]): Promise<Label[]> {
  if (!existsSync(path)) return [];
  try {
    return parse(await readText(path));
  } catch (error) {
    throw new CatalogError(`${path} cannot be read: ${messageOf(error)}. Mend it or remove it.`);
  }
}

/** The tags and view counts at the root of a google/fonts clone. Both files are optional. */
export async function readGoogleLabels(root: string): Promise<Label[]> {
  return [
    ...(await readLabels(join(root, 'tags', 'all', 'families.csv'), parseTags)),
    ...(await readLabels(join(root, 'stats.json'), parseStats)),
  ];
}
