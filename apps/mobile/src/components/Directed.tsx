import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import type { Direction } from '../theme/theme';

/** Lays out its children in one direction, with no restart. Phones follow the style and browsers `dir`. */
export function Directed({
  direction,
  style,
  ...props
}: ViewProps & { direction: Direction; lang?: string }): ReactElement {
  return <View {...props} {...{ dir: direction }} style={[style, { direction }]} />;
}
