import { squash } from '../words';

const WEIGHTS = [
  { weight: 100, name: 'Thin', short: 'Th', spelling: /(extra|ultra)?thin|hairline/ },
  { weight: 200, name: 'ExtraLight', short: 'ExtLt', spelling: /(extra|ultra)light/ },
  { weight: 300, name: 'Light', short: 'Lt', spelling: /(?<!extra|ultra)light/ },
  { weight: 400, name: 'Regular', short: 'Rg', spelling: /regular|normal|roman|book|^$/ },
  { weight: 500, name: 'Medium', short: 'Med', spelling: /medium/ },
  { weight: 600, name: 'SemiBold', short: 'SemBd', spelling: /(semi|demi)bold|demi$/ },
  { weight: 700, name: 'Bold', short: 'Bd', spelling: /(?<!extra|ultra)bold/ },
  { weight: 800, name: 'ExtraBold', short: 'ExtBd', spelling: /(extra|ultra)bold/ },
  { weight: 900, name: 'Black', short: 'Blk', spelling: /black|heavy/ },
] as const;

export type StandardWeight = Omit<(typeof WEIGHTS)[number], 'spelling'>;

export const STANDARD_WEIGHTS: StandardWeight[] = WEIGHTS.map(({ weight, name, short }) => ({
  weight,
  name,
  short,
}));

export interface ParsedStyleName {
  weight: number | undefined;
  italic: boolean;
  /** The name says nothing but a weight and a slant: not `Condensed Bold` or `Outline`. */
  plain: boolean;
}

export function parseStyleName(styleName: string): ParsedStyleName {
  const letters = squash(styleName);
  const upright = letters.replace(/italic|oblique/, '');
  const match = WEIGHTS.find(({ spelling }) => spelling.test(upright));
  return {
    weight: match?.weight,
    italic: upright !== letters,
    plain: match !== undefined && upright.replace(match.spelling, '') === '',
  };
}

/** `Bold Italic`, but `Italic` alone for the regular weight. */
export function styleNameOf(weightName: string, italic: boolean): string {
  if (!italic) return weightName;
  return weightName === 'Regular' ? 'Italic' : `${weightName} Italic`;
}
