import type { FamilyDetails } from '@letterloft/catalog';
import type { Measurements, StaticStyle } from '../described-family';
import { freeIdleFaces } from '../measure/open-faces';
import { USAGES, type Drawing, type ImageFormat } from './drawing';
import { imageFault, layoutFault, type DrawingFault } from './faults';
import { drawWithinBudget, type PageImages } from './page-budget';
import { render } from './render';
import { specimenOf, type Specimen } from './specimen';

export interface DrawnFamily extends PageImages, Pick<FamilyDetails, 'pangrams' | 'metrics'> {
  imageFormat: ImageFormat;
  name: Drawing;
  /** By line id. */
  lines: Record<string, Drawing>;
  faults: DrawingFault[];
}

async function drawSpecimen(specimen: Specimen): Promise<DrawnFamily> {
  const images = await drawWithinBudget(specimen);
  const imageFormat = images.name.format;

  const lines: DrawnFamily['lines'] = {};
  for (const [id, layout] of specimen.lines) lines[id] = await render(layout, USAGES.line, imageFormat);

  const faults = [
    { subject: 'the name', kind: layoutFault(specimen.name) ?? (await imageFault(images.name)) },
    ...specimen.styleRows.map(({ style, layout }) => ({
      subject: `the style ${style.styleName}`,
      kind: layoutFault(layout),
    })),
  ].flatMap(({ subject, kind }) => (kind ? { kind, subject } : []));

  return { ...images, imageFormat, lines, pangrams: specimen.pangrams, metrics: specimen.metrics, faults };
}

/** Every image that shows a family, with what live text needs to know of it. */
export function drawFamily(
  name: string,
  styles: readonly StaticStyle[],
  measured: Measurements,
): Promise<DrawnFamily> {
  return drawSpecimen(specimenOf(name, styles, measured)).finally(freeIdleFaces);
}
