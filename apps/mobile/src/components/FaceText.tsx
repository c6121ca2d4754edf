import type { FaceMetrics, TextRun } from '@letterloft/catalog';
import type { ReactElement } from 'react';
import { Text, type StyleProp, type TextStyle } from 'react-native';
import { useTheme } from '../theme/theme';
import { ALIGN_START } from './Text';

/** A line tall enough for all of a font's ink, in ems. Platforms centre the font's own line box in it. */
export function roomyLine({ ascent, descent, inkAbove, inkBelow }: FaceMetrics): {
  height: number;
  baseline: number;
} {
  const extra = Math.max(0, inkAbove - ascent, inkBelow - descent);
  return { height: ascent + descent + 2 * extra, baseline: ascent + extra };
}

interface Props {
  runs: TextRun[];
  fontFamily: string;
  fontSize: number;
  metrics: FaceMetrics;
  numberOfLines?: number;
  style?: StyleProp<TextStyle>;
}

/** Live text in a catalog font. A character that it lacks becomes a box, never another font's letter. */
export function FaceText({ runs, fontFamily, fontSize, metrics, numberOfLines, style }: Props): ReactElement {
  const { colors } = useTheme();
  const face: TextStyle = {
    color: colors.ink,
    textAlign: ALIGN_START,
    fontFamily,
    fontSize,
    lineHeight: Math.ceil(roomyLine(metrics).height * fontSize),
    paddingHorizontal: metrics.inkBeside * fontSize,
  };
  return (
    <Text testID="face-text" allowFontScaling={false} numberOfLines={numberOfLines} style={[face, style]}>
      {runs.map(({ text, covered }, index) =>
        covered ? (
          text
        ) : (
          <Text key={index} style={{ color: colors.accent }}>
            □
          </Text>
        ),
      )}
    </Text>
  );
}
