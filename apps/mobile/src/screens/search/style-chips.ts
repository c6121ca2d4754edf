import { MAIN_STYLE_TAGS, type StyleTag } from '@letterloft/catalog';

export const CHIP_STYLES = [
  ...MAIN_STYLE_TAGS,
  'slab',
  'rounded',
  'brush',
  'blackletter',
  'vintage',
  'playful',
] as const satisfies StyleTag[];
