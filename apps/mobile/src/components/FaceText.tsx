import { textDirection, type FaceMetrics, type TextRun } from '@letterloft/catalog';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, type TextLayoutEvent, type TextStyle, type ViewStyle } from 'react-native';
import { DIRECTION_MARKS } from '../i18n/bidi';
import { useTheme } from '../theme/theme';
import { Directed } from './Directed';
import { ALIGN_START } from './Text';

const MISSING = '□';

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
  style: ViewStyle;
}

/** Live text in a catalog font. A character that it lacks becomes a box, never another font's letter. */
export function FaceText({ runs, fontFamily, fontSize, metrics, numberOfLines, style }: Props): ReactElement {
  const { colors } = useTheme();
  const direction = textDirection(runs.map((run) => run.text).join(''));
  const beside = metrics.inkBeside * fontSize;
  const face: TextStyle = {
    color: colors.ink,
    fontFamily,
    fontSize,
    lineHeight: Math.ceil(roomyLine(metrics).height * fontSize),
  };
  const withColoredBoxes = (text: string): ReactNode[] =>
    text.split(MISSING).flatMap((part, index) => [
      index > 0 && (
        <Text key={index} style={{ color: colors.accent }}>
          {MISSING}
        </Text>
      ),
      part,
    ]);

  // Android cuts off ink in a text's padding, and iOS leaves a very tall text blank. So where the platform
  // reports its line breaks, the whole text only measures, and each line is centred in a box with room to spare.
  const [lines, setLines] = useState<{ text: string; ems: number }[]>();
  const keepLines = ({ nativeEvent }: TextLayoutEvent): void =>
    setLines(
      nativeEvent.lines
        .slice(0, numberOfLines)
        .map(({ text, width }) => ({ text: text.trimEnd(), ems: width / fontSize })),
    );

  return (
    <Directed direction={direction} style={style}>
      <Text
        testID="face-text"
        aria-hidden={lines !== undefined}
        allowFontScaling={false}
        numberOfLines={numberOfLines}
        onTextLayout={keepLines}
        style={[face, { textAlign: ALIGN_START, paddingHorizontal: beside }, lines && styles.measuring]}
      >
        {withColoredBoxes(runs.map(({ text, covered }) => (covered ? text : MISSING)).join(''))}
      </Text>
      {lines?.map(({ text, ems }, index) => (
        <Text
          key={index}
          allowFontScaling={false}
          numberOfLines={1}
          style={[face, styles.line, { width: Math.ceil(ems * fontSize + 2 * beside) + 2 }]}
        >
          {withColoredBoxes(DIRECTION_MARKS[direction] + text)}
        </Text>
      ))}
    </Directed>
  );
}

const styles = StyleSheet.create({
  measuring: { position: 'absolute', start: 0, end: 0, opacity: 0 },
  line: { textAlign: 'center' },
});
