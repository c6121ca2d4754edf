import { beforeAll, describe, expect, it } from 'vitest';
import { measureFamily } from '../src/measure';
import { relateFamilies } from '../src/related';
import { styleOf } from './damaged-glyphs';

const BY_STYLE = {
  sans: ['open-sans', 'source-sans-3', 'mulish', 'montserrat', 'barlow', 'ibm-plex-sans', 'tajawal'],
  serif: ['lora', 'bitter', 'roboto-slab', 'libre-baskerville', 'amiri'],
  script: ['great-vibes', 'pinyon-script', 'tangerine', 'pacifico'],
  display: ['bebas-neue', 'abril-fatface', 'creepster', 'marhey'],
  code: ['roboto-mono', 'ibm-plex-mono'],
  symbols: ['libre-barcode-39'],
};

let families;
let relations;

beforeAll(() => {
  families = Object.entries(BY_STYLE).flatMap(([tag, ids]) =>
    ids.map((id) => {
      const styles = [styleOf(id)];
      const labels = { name: id.replaceAll('-', ' '), categories: [tag], styleTags: [tag], tagScores: {} };
      return { id, styles, popularity: 50, ...labels, ...measureFamily(styles) };
    }),
  );
  relations = relateFamilies(families);
});

describe('look-alikes', () => {
  it('are the nearest in shape', () => {
    expect(relations.get('roboto-mono').similarTo[0]).toBe('ibm-plex-mono');
    expect(relations.get('bitter').similarTo[0]).toBe('roboto-slab');
    expect(relations.get('great-vibes').similarTo.slice(0, 2).sort()).toEqual(['pinyon-script', 'tangerine']);
  });

  it('are left out where nothing is near', () => {
    expect(relations.get('great-vibes').similarTo).not.toContain('open-sans');
    expect(relations.get('libre-barcode-39')).toEqual({ pairsWith: [], similarTo: [] });
  });

  it('take one family from a superfamily', () => {
    const copies = ['a', 'b', 'c'].map((id) => ({ ...families[0], id: `copy-${id}`, name: `Copy ${id}` }));
    const { similarTo } = relateFamilies([...families, ...copies]).get('open-sans');
    expect(similarTo.filter((id) => id.startsWith('copy'))).toEqual(['copy-a']);
    expect(similarTo).toHaveLength(4);
  });
});

describe('pairs', () => {
  it.each(['great-vibes', 'creepster', 'abril-fatface'])('give %s text faces only', (id) => {
    const { pairsWith } = relations.get(id);
    expect(pairsWith).toHaveLength(4);
    expect([...BY_STYLE.sans, ...BY_STYLE.serif]).toEqual(expect.arrayContaining(pairsWith));
  });

  it('give a serif a sans first, and never another serif', () => {
    const { pairsWith } = relations.get('lora');
    expect(BY_STYLE.sans).toContain(pairsWith[0]);
    expect(pairsWith.filter((id) => BY_STYLE.serif.includes(id))).toEqual([]);
  });

  it('write the script that the family was made for', () => {
    expect(relations.get('marhey').pairsWith.toSorted()).toEqual(['amiri', 'tajawal']);
  });
});

it('gives the same result in any order', () => {
  expect(relateFamilies(families.toReversed())).toEqual(relations);
});
