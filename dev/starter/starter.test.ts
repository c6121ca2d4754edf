import { parseManifest, STYLE_TAGS } from '@letterloft/catalog';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';
import { STARTER_LABELS, starterSources } from '.';
import { dependencies } from '../package.json';
import { ensureStarterCatalog } from '../server/starter-catalog';

let manifest;

beforeAll(async () => {
  ({ manifest } = parseManifest(
    readFileSync(path.join(await ensureStarterCatalog(), 'manifest.json'), 'utf8'),
  ));
});

const shelf = (id) => manifest.shelves.find((each) => each.id === id);
const writersOf = (language) =>
  manifest.families.filter((family) => family.languages.includes(language) && !family.kanaOnly);

describe('the starter catalog', () => {
  it('publishes every font package, under its labelled name', () => {
    const packages = Object.keys(dependencies).filter((name) => name.startsWith('@expo-google-fonts/'));
    expect(manifest.families).toHaveLength(packages.length);
    expect(manifest.families.map(({ name }) => name).sort()).toEqual(Object.keys(STARTER_LABELS).sort());
  });

  it('takes at most 200 MB of packages', () => {
    const sizes = starterSources().flatMap((folder) =>
      readdirSync(folder, { recursive: true }).map((file) => statSync(path.join(folder, file)).size),
    );
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(200e6);
  });

  it.each([
    [8, ['handwriting', 'calligraphy', 'wedding', 'coding', 'posters', 'halloween', 'christmas']],
    [4, ['valentines', 'lunar-new-year', 'ramadan', 'easter', 'back-to-school', 'diwali', 'hanukkah']],
  ])('has at least %i families on each of %j', (least, ids) => {
    for (const id of ids) expect(shelf(id).familyIds.length, id).toBeGreaterThanOrEqual(least);
  });

  it.each([
    [3, ['ja', 'ko', 'ar', 'he', 'el', 'uk']],
    [1, ['zh-Hans', 'zh-Hant', 'th', 'hi']],
  ])('has at least %i families for each of %j', (least, languages) => {
    for (const language of languages)
      expect(writersOf(language).length, language).toBeGreaterThanOrEqual(least);
  });

  it.each(['uk', 'ja', 'ar'])('has handwriting for %s', (language) => {
    expect(writersOf(language).flatMap(({ shelves }) => shelves)).toContain('handwriting');
  });

  it('has a family of every style', () => {
    expect(new Set(manifest.families.flatMap(({ styleTags }) => styleTags))).toEqual(new Set(STYLE_TAGS));
  });

  it('sorts Coding by measured ligatures and keeps its pixel font and barcode out', () => {
    const { sections, familyIds } = shelf('coding');
    expect(sections[0]).toMatchObject({ id: 'ligatures', familyIds: ['jetbrains-mono', 'fira-code'] });
    expect(familyIds).not.toContain('press-start-2p');
    expect(familyIds).not.toContain('libre-barcode-39');
  });

  it('draws every shelf’s title, and one of its phrases for each of its families', () => {
    for (const { id, titleImages, phrases, familyIds } of manifest.shelves) {
      expect(titleImages.en, id).toBeDefined();
      const silent = manifest.families.filter(
        (family) =>
          familyIds.includes(family.id) && !Object.values(phrases).some((line) => line.id in family.lines),
      );
      expect(
        silent.map(({ name }) => name),
        id,
      ).toEqual([]);
    }
  });
});
