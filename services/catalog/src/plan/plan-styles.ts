import type { FontStyle } from '@letterloft/catalog';
import { sortBy, uniqBy } from 'es-toolkit';
import type { AxisPosition } from '../fonts/font-info';
import { postscriptNameOf } from '../fonts/name-instance';
import { planInstances, type Instance } from '../fonts/plan-instances';
import { parseStyleName, styleNameOf } from '../fonts/style-name';
import type { FontFile } from '../sources/font-file';
import { slug, squash } from '../words';

export interface PlannedStyle extends Pick<
  FontStyle,
  'styleName' | 'weight' | 'italic' | 'postscriptName' | 'macPostscriptName'
> {
  font: FontFile;
  /** Where to cut the style from a variable font. A static font is published as it is. */
  instance?: Instance;
}

function staticStyle(font: FontFile): PlannedStyle {
  const { styleName, weight, italic, postscriptName, macPostscriptName } = font;
  return { styleName, weight, italic, postscriptName, macPostscriptName, font };
}

function instanceStyles(font: FontFile, family: string, axisOverrides: AxisPosition): PlannedStyle[] {
  if (!font.designSpace) return [];
  return planInstances(font.designSpace, font, axisOverrides).map((instance) => ({
    styleName: styleNameOf(instance.weight.name, instance.italic),
    weight: instance.weight.weight,
    italic: instance.italic,
    postscriptName: postscriptNameOf(family, instance),
    font,
    instance,
  }));
}

/** Each style once, lightest first: the publisher's static file where there is one, else an instance. */
export function planStyles(
  family: string,
  fonts: readonly FontFile[],
  axisOverrides: AxisPosition = {},
): PlannedStyle[] {
  // Of two copies the newer wins, then TrueType, which Word can embed in a PDF.
  const preferred = sortBy(fonts, [(font) => -font.revision, (font) => font.outlines !== 'glyf']);
  const instances = preferred.flatMap((font) => instanceStyles(font, family, axisOverrides));
  const statics = preferred
    .filter((font) => !font.designSpace && (instances.length === 0 || parseStyleName(font.styleName).plain))
    .map(staticStyle);
  const lacking = instances.filter(
    ({ weight, italic }) => !statics.some((style) => style.weight === weight && style.italic === italic),
  );
  const styles = uniqBy([...statics, ...lacking], (style) => squash(style.styleName));
  return sortBy(styles, [(style) => !parseStyleName(style.styleName).plain, 'weight', 'italic', 'styleName']);
}

export function styleIdOf(familyId: string, style: Pick<PlannedStyle, 'styleName'>): string {
  return `${familyId}-${slug(style.styleName)}`;
}

export function postscriptNamesOf({ postscriptName, macPostscriptName }: PlannedStyle): string[] {
  return uniqBy([postscriptName, macPostscriptName ?? postscriptName], (name) => name.toLowerCase());
}
