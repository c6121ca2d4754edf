import { sumBy } from 'es-toolkit';
import { USAGES, wireBytes, type Drawing, type Usage } from './drawing';
import type { Layout } from './layout';
import { render } from './render';
import type { Specimen } from './specimen';

export interface PageImages {
  /** In the order of the family's styles. */
  styleRows: { styleId: string; image: Drawing }[];
  characterGrids: { script: string; characters: string; image: Drawing }[];
}

/** A page may cost 300 kB on the wire: 13 names, its own rows and grids, and 34 kB left for details.json. */
const NAME_BUDGET = 12_000;
const PAGE_BUDGET = 110_000;

/** Shares of full resolution, tried in turn until the pixels fit their budget. */
const RESOLUTIONS = [1, 0.85, 0.7, 0.55, 0.4, 0.25];

type Render = (layout: Layout, usage: Usage) => Promise<Drawing>;

interface Budgeted<T> {
  draw(render: Render): Promise<T>;
  fits(drawn: T): boolean;
}

// Most images fit even before compression, which is the slow part to measure.
const costAtMost = (budget: number, images: Drawing[]): boolean =>
  sumBy(images, ({ bytes }) => bytes.length) <= budget || sumBy(images, wireBytes) <= budget;

const nameOf = (specimen: Specimen): Budgeted<Drawing> => ({
  draw: (render) => render(specimen.name, USAGES.name),
  fits: (name) => costAtMost(NAME_BUDGET, [name]),
});

const pageOf = (specimen: Specimen): Budgeted<PageImages> => ({
  draw: async (render) => ({
    styleRows: await Promise.all(
      specimen.styleRows.map(async ({ style, layout }) => ({
        styleId: style.id,
        image: await render(layout, USAGES.styleRow),
      })),
    ),
    characterGrids: await Promise.all(
      specimen.grids.map(async ({ script, layout }) => ({
        script,
        characters: layout.runs.map((run) => run.text).join(''),
        image: await render(layout, USAGES.grid),
      })),
    ),
  }),
  fits: (page) =>
    costAtMost(
      PAGE_BUDGET,
      [...page.styleRows, ...page.characterGrids].map(({ image }) => image),
    ),
});

async function asSvg<T>({ draw, fits }: Budgeted<T>): Promise<T | undefined> {
  const drawn = await draw((layout, usage) => render(layout, usage, 'svg'));
  return fits(drawn) ? drawn : undefined;
}

async function asWebp<T>(part: Budgeted<T>, [share = 1, ...lower] = RESOLUTIONS): Promise<T> {
  const drawn = await part.draw((layout, usage) =>
    render(layout, { ...usage, points: usage.points * share }, 'webp'),
  );
  return part.fits(drawn) || lower.length === 0 ? drawn : asWebp(part, lower);
}

/** Outlines are lighter than pixels and sharp at any size, unless the letters are coloured or textured. */
export async function drawWithinBudget(specimen: Specimen): Promise<PageImages & { name: Drawing }> {
  const name = specimen.name.face.isColor ? undefined : await asSvg(nameOf(specimen));
  const page = name && (await asSvg(pageOf(specimen)));
  if (name && page) return { name, ...page };
  return { name: await asWebp(nameOf(specimen)), ...(await asWebp(pageOf(specimen))) };
}
