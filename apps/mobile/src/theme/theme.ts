import { createContext, use } from 'react';

const LIGHT = {
  paper: '#faf7f2',
  card: '#ffffff',
  ink: '#1c1917',
  muted: '#6b635b',
  line: '#e9e2d8',
  accent: '#b93c12',
  accentTint: '#fbe9e0',
  onAccent: '#ffffff',
  installed: '#2f6b45',
  switchThumb: '#f5f0e8',
  scrim: '#1c191773',
};

export type Colors = typeof LIGHT;
export type ColorRole = keyof Colors;

const DARK: Colors = {
  paper: '#151311',
  card: '#211e1b',
  ink: '#f5f0e8',
  muted: '#a89f94',
  line: '#332e29',
  accent: '#ff9466',
  accentTint: '#3a241a',
  onAccent: '#151311',
  installed: '#7fcb9b',
  switchThumb: '#f5f0e8',
  scrim: '#000000a6',
};

export const PALETTES = { light: LIGHT, dark: DARK };

export const MARGIN = 16;
export const GAP = 12;
export const CARD_RADIUS = 16;
export const CONTROL_RADIUS = 12;
export const TOUCH_TARGET = 44;
/** The widest that a page of text or settings grows on a tablet. */
export const READING_WIDTH = 720;

export const HEADING_FONT = 'YoungSerif';

export type Direction = 'ltr' | 'rtl';

export interface Theme {
  scheme: keyof typeof PALETTES;
  colors: Colors;
  direction: Direction;
  /** Undefined in languages that the heading font cannot write. */
  headingFont: string | undefined;
  reduceMotion: boolean;
}

export const ThemeContext = createContext<Theme>({
  scheme: 'light',
  colors: LIGHT,
  direction: 'ltr',
  headingFont: undefined,
  reduceMotion: false,
});

export function useTheme(): Theme {
  return use(ThemeContext);
}
