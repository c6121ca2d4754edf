import { range, sumBy } from 'es-toolkit';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { drawFamily, drawLine, drawTitle, type Drawing } from '../src/draw';
import { SAMPLES } from '../curation/samples';
import { packageFont } from './derived-fonts';
import { measureFamily } from '../src/measure';
import { styleOf, withBlanks, withoutInk } from './damaged-glyphs';
import { wireBytes } from '../src/draw/drawing';
import { imageFault } from '../src/draw/faults';
import { textRuns } from '../src/draw/text-runs';
import { opacityOf } from '../src/draw/webp';

const LATIN = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';

const draw = (name: string, styles = [styleOf(name.toLowerCase().replaceAll(' ', '-'))]) =>
  drawFamily(name, styles, measureFamily(styles));

const line = (font: string, text: string, language = 'en') =>
  drawLine(packageFont(font), text, { language, format: 'svg' });

const sourceOf = (drawing: Drawing) => new TextDecoder().decode(drawing.bytes);

const sampleKeysOf = async (name: string) => {
  const { lines } = await draw(name);
  return Object.keys(SAMPLES).filter((key) => SAMPLES[key].id in lines);
};

describe('a name', () => {
  it.each(['Send Flowers', 'Pacifico', 'Nosifer', 'Libre Barcode 39', 'Bungee Spice'])(
    'has ink and none of it is cut off in %s',
    async (name) => {
      expect((await draw(name)).faults).toEqual([]);
    },
  );

  it('sets Nosifer, which is all capitals, midway between Tangerine’s small letters and its capitals', async () => {
    const heightOf = async (font: string, text: string) => (await line(font, text)).box[2];
    const midway = Math.sqrt((await heightOf('tangerine', 'nun')) * (await heightOf('tangerine', 'NUN')));
    expect(Math.abs((await heightOf('nosifer', 'nun')) / midway - 1)).toBeLessThan(0.2);
  });

  it('stands on the baseline of its box', async () => {
    const drawing = await line('jost', 'HELL');
    const { pixels, width } = await opacityOf(drawing);
    expect(Math.ceil(pixels.findLastIndex((opacity) => opacity > 127) / width)).toBe(drawing.box[2]);
  });

  it('is drawn in the upright style nearest Regular', async () => {
    const italic = styleOf(packageFont('ibm-plex-mono', '400Regular_Italic'), 'Italic');
    const styles = [styleOf('ibm-plex-mono', 'Thin', 100), italic, styleOf('ibm-plex-mono')];
    const family = await draw('IBM Plex Mono', styles);
    expect(family.name).toEqual((await draw('IBM Plex Mono')).name);
    expect(family.styleRows.map((row) => row.styleId)).toEqual(['Thin', 'Italic', 'Regular']);
  });

  it('shows what the font does draw when it lacks the letters of its name', async () => {
    const styles = [styleOf(withBlanks('suez-one', LATIN))];
    const [one, other] = [await draw('One Name', styles), await draw('Another', styles)];
    expect(one.faults).toEqual([]);
    expect(one.name).toEqual(other.name);
  });

  it('keeps a colour font’s colours, at 3x for the largest size', async () => {
    const { name, imageFormat } = await draw('Bungee Spice');
    const image = sharp(await sharp(name.bytes).flatten().toBuffer());
    const [red, , blue] = (await image.stats()).channels;
    expect(imageFormat).toBe('webp');
    expect(red.mean).toBeGreaterThan(4 * blue.mean);
    expect((await image.metadata()).width / name.box[0]).toBeCloseTo((30 * 3) / 100, 1);
  });

  it('thickens dots that would vanish, and leaves other fonts alone', async () => {
    expect(sourceOf((await draw('Codystar')).name)).toContain('stroke-width');
    expect(sourceOf((await draw('Monoton')).name)).not.toContain('stroke');
  });

  it('uses only plain paths, which both phones can draw and tint', async () => {
    const { name } = await draw('Great Vibes');
    expect(sourceOf(name)).toMatch(/^<svg [^>]+>(<path d="M[mlqcz\d -]+"\/>)+<\/svg>$/);
    expect(wireBytes(name)).toBeLessThan(2700);
  });
});

describe('faults', () => {
  it('reports a font without ink', async () => {
    const { faults } = await draw('Blank', [styleOf(withoutInk('jost'))]);
    expect(faults).toContainEqual({ kind: 'blank', subject: 'the name' });
  });

  it('reports a style that draws only boxes', async () => {
    const styles = [styleOf('suez-one'), styleOf(withBlanks('jost', LATIN), 'Bold', 700)];
    const { faults } = await drawFamily('Suez One', styles, measureFamily(styles.slice(0, 1)));
    expect(faults).toEqual([{ kind: 'boxed', subject: 'the style Bold' }]);
  });

  it('reports ink that runs off the image', async () => {
    const { name } = await draw('Pacifico');
    const bytes = Buffer.from(sourceOf(name).replace('viewBox="0 0', 'viewBox="0 60'));
    expect(await imageFault({ ...name, bytes })).toBe('clipped');
  });
});

describe('lines', () => {
  it.each([
    ['Amiri', ['Arab', 'ar', 'fa', 'ur']],
    ['Tajawal', ['Arab', 'ar']],
    ['Yusei Magic', ['ja', 'Jpan']],
    ['Cherry Bomb One', ['Jpan']],
    ['Barlow', []],
  ])('%s gets the samples %j', async (name, keys) => {
    expect(await sampleKeysOf(name)).toEqual(keys);
  });

  it('refuses text that the font cannot write', async () => {
    expect(await line('quicksand', 'Привіт', 'uk')).toBeUndefined();
    expect(await drawTitle(withBlanks('barlow', 'ę'), 'Święta', 'pl')).toBeUndefined();
  });

  it('kerns and joins', async () => {
    expect((await line('lora', 'AVAV')).box[0]).toBeLessThan((await line('lora', 'AAVV')).box[0]);
    const [joined, apart] = [await line('amiri', 'سسس', 'ar'), await line('amiri', 'س\u200cس\u200cس', 'ar')];
    expect(joined.box[0]).toBeLessThan(0.8 * apart.box[0]);
  });

  it('uses a language’s own letter forms', async () => {
    expect(await line('montserrat', 'дюля', 'bg')).not.toEqual(await line('montserrat', 'дюля', 'ru'));
  });

  it('keeps figures left to right inside right-to-left text', () => {
    expect(textRuns('שנת 5787!')).toEqual([
      { text: '!', rightToLeft: true },
      { text: '5787', rightToLeft: false },
      { text: 'שנת ', rightToLeft: true },
    ]);
  });

  it('draws a colour font’s title in black, for tinting', async () => {
    const title = await drawTitle(packageFont('bungee-spice'), 'Cartazes', 'pt-BR');
    const { channels } = await sharp(title.bytes).stats();
    expect(channels.map((channel) => channel.max)).toEqual([0, 0, 0, 255]);
  });
});

describe('a family’s page', () => {
  it('has a grid for each script, with letters at least 11 points high on a narrow phone', async () => {
    const { characterGrids } = await draw('Open Sans');
    expect(characterGrids.map((grid) => grid.script)).toEqual(['Latn', 'Cyrl', 'Grek', 'Hebr']);
    expect(characterGrids[0].characters).toContain(LATIN);
    for (const { image } of characterGrids) expect((288 * 100) / image.box[0]).toBeGreaterThan(11);
  });

  it('offers only pangrams that the family writes, its own script’s by default', async () => {
    const { pangrams } = await draw('Jost');
    expect(pangrams).toMatchObject({ default: pangrams.en, ru: expect.stringContaining('Съешь') });
    expect(pangrams).not.toHaveProperty('uk');
    expect((await draw('Cherry Bomb One')).pangrams.default).toMatch(/^[\p{sc=Hiragana} ]+$/u);
  });

  it('tells live text how far swashes reach', async () => {
    const [swashed, plain] = [(await draw('Send Flowers')).metrics, (await draw('Roboto Mono')).metrics];
    expect(swashed.inkAbove + swashed.inkBelow).toBeGreaterThan(swashed.ascent + swashed.descent);
    expect(swashed.inkBeside).toBeGreaterThan(2 * plain.inkBeside);
  });

  it('falls back to pixels when distressed outlines would outweigh the page', async () => {
    const bytes = packageFont('mountains-of-christmas');
    const styles = range(18).map((index) => styleOf(bytes, `ExtraBold Semicondensed ${index}`));
    const { imageFormat, styleRows, characterGrids, faults } = await draw('Mountains', styles);
    expect({ imageFormat, faults }).toEqual({ imageFormat: 'webp', faults: [] });
    expect(sumBy([...styleRows, ...characterGrids], ({ image }) => wireBytes(image))).toBeLessThan(110_000);
  });
});
