import type { AxisPosition, DesignSpace, FontInfo } from './font-info';
import { parseStyleName, STANDARD_WEIGHTS, type StandardWeight } from './style-name';

/** One static style to be cut from a variable font. */
export interface Instance {
  weight: StandardWeight;
  italic: boolean;
  position: AxisPosition;
}

type NamedInstances = DesignSpace['namedInstances'];

/** The position that the designer calls Regular or Italic, else that of any plainly named weight. */
function usualPosition(instances: NamedInstances): AxisPosition | undefined {
  const plain = instances.filter(({ name }) => parseStyleName(name).plain);
  return (plain.find(({ name }) => parseStyleName(name).weight === 400) ?? plain[0])?.position;
}

/** The position on the weight axis of each standard weight that the font reaches. */
function weightPositions(
  { axes, namedInstances }: DesignSpace,
  ownWeight: number,
): Map<number, AxisPosition> {
  const axis = axes.find(({ tag }) => tag === 'wght');
  const named = new Map<number, AxisPosition>();
  for (const { name, position } of namedInstances) {
    const { weight, plain } = parseStyleName(name);
    if (weight && plain && position.wght !== undefined) named.set(weight, { wght: position.wght });
  }
  const inRange = STANDARD_WEIGHTS.filter(({ weight }) => axis && weight >= axis.min && weight <= axis.max);
  const standard = new Map<number, AxisPosition>(inRange.map(({ weight }) => [weight, { wght: weight }]));
  // Early variable fonts count weight in stem units, so only their instances' names can be trusted.
  if (named.has(400) && !standard.has(400)) return named;
  return standard.size > 0 ? standard : new Map([[ownWeight, {}]]);
}

/** One instance for each standard weight and each slant that the font names, other axes at their normal position. */
export function planInstances(
  space: DesignSpace,
  font: Pick<FontInfo, 'weight' | 'italic'>,
  axisOverrides: AxisPosition,
): Instance[] {
  const slanted = font.italic ? [] : space.namedInstances.filter(({ name }) => parseStyleName(name).italic);
  const usual = usualPosition(space.namedInstances.filter((instance) => !slanted.includes(instance)));
  const usualItalic = usualPosition(slanted) ?? slanted[0]?.position;

  const normal: AxisPosition = {};
  const italic: AxisPosition = {};
  for (const { tag, min, max, default: byDefault } of space.axes) {
    const named = usual?.[tag] ?? byDefault;
    const wanted = axisOverrides[tag] ?? (tag === 'wdth' ? 100 : named);
    normal[tag] = Math.min(max, Math.max(min, wanted));
    italic[tag] = ['ital', 'slnt', 'CRSV'].includes(tag) ? (usualItalic?.[tag] ?? named) : normal[tag];
  }

  const weights = weightPositions(space, font.weight);
  return STANDARD_WEIGHTS.flatMap((weight) => {
    const onWeightAxis = weights.get(weight.weight);
    if (!onWeightAxis) return [];
    const own = { weight, italic: font.italic, position: { ...normal, ...onWeightAxis } };
    return usualItalic ? [own, { weight, italic: true, position: { ...italic, ...onWeightAxis } }] : [own];
  });
}
