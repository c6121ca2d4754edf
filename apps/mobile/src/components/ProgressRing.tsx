import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../theme/theme';

export const RING_SIZE = 32;
const STROKE = 3;
const CENTER = RING_SIZE / 2;
const RADIUS = CENTER - STROKE / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const circle = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE, fill: 'none' };

export function ProgressRing({ label, progress }: { label: string; progress: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(progress * 100)}
    >
      <Svg width={RING_SIZE} height={RING_SIZE}>
        <Circle {...circle} stroke={colors.accentTint} />
        <Circle
          {...circle}
          stroke={colors.accent}
          strokeDasharray={[progress * CIRCUMFERENCE, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
    </View>
  );
}
