import type { FontStyle } from './manifest';

type Style = Pick<FontStyle, 'weight' | 'italic'>;

// Any upright beats any italic, and 401 lets Medium win its tie with Light.
const distanceFromRegular = (style: Style): number =>
  (style.italic ? 1000 : 0) + Math.abs(style.weight - 401);

/** The upright style nearest Regular, which stands for its family. `styles` is not empty. */
export function regularStyle<S extends Style>(styles: readonly S[]): S {
  return styles.reduce((best, style) =>
    distanceFromRegular(style) < distanceFromRegular(best) ? style : best,
  );
}
