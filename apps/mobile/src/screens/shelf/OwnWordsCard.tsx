import {
  LETTER_HEIGHT_UNITS,
  missingLetters,
  regularStyle,
  splitByCoverage,
  type FaceMetrics,
  type Family,
  type TextRun,
} from '@letterloft/catalog';
import { useRoute } from '@react-navigation/native';
import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_INSETS } from '../../components/Card';
import { FaceText, roomyLine } from '../../components/FaceText';
import { SLOTS } from '../../components/lettering-fit';
import { Text } from '../../components/Text';
import { useOwnWords } from '../../hooks/use-prefs';
import { useFamilyDetails, usePreviewFace } from '../../hooks/use-previews';
import type { ScreenProps } from '../../hooks/use-stack';
import { useWords } from '../../i18n/words';
import { useTheme } from '../../theme/theme';
import { CatalogCard, type CatalogCardProps } from '../cards/CatalogCard';

const SLOT = SLOTS.name;
const SMALLEST_LETTER_HEIGHT = 10;

/** The words are shared with Try it, where they may have several lines. */
export function onOneLine(text: string): string {
  return text.replace(/[\r\n]+/g, ' ');
}

/** Shrinks long words to the card, judging the font's width by the image of its name. */
function fittingLetterHeight(
  { name, previewBox: [nameWidth] }: Family,
  characters: number,
  maxWidth: number,
): number {
  const widthInLetterHeights = ((nameWidth / name.length) * (characters + 2)) / LETTER_HEIGHT_UNITS;
  return Math.max(SMALLEST_LETTER_HEIGHT, Math.min(SLOT.letterHeight, maxWidth / widthInLetterHeights));
}

interface WordsProps {
  runs: TextRun[];
  fontFamily: string;
  metrics: FaceMetrics;
  letterHeight: number;
}

function Words({ letterHeight, metrics, ...face }: WordsProps): ReactElement {
  const fontSize = letterHeight / metrics.letterHeight;
  const beside = -metrics.inkBeside * fontSize;
  const top = SLOT.baseline - roomyLine(metrics).baseline * fontSize;
  return (
    <FaceText
      {...face}
      metrics={metrics}
      fontSize={fontSize}
      numberOfLines={1}
      style={{ position: 'absolute', top, start: beside, end: beside }}
    />
  );
}

/** A shelf's card, with the user's words in place of the occasion's phrase. */
export function OwnWordsCard({ family, width }: CatalogCardProps): ReactElement {
  const { t } = useWords();
  const { colors } = useTheme();
  const { shelfId } = useRoute<ScreenProps<'Shelf'>['route']>().params;
  const words = useDeferredValue(onOneLine(useOwnWords()));
  const { details } = useFamilyDetails(family);
  const runs = details ? splitByCoverage(words, details.ranges) : [];
  const missing = missingLetters(runs);
  // A font that cannot write the words is not worth downloading.
  const styleId = missing.length === 0 ? regularStyle(family.styles).id : undefined;
  const { fontFamily, failed, heldBack } = usePreviewFace(family, styleId, shelfId);

  let remark: string | undefined;
  if (missing.length > 0) remark = t('sample.missing', { letters: missing.join(' ') });
  else if (heldBack) remark = t('shelf.previewWaits');
  else if (failed) remark = t('font.previewFailed');

  return (
    <CatalogCard family={family} width={width} remark={remark}>
      <View style={styles.slot}>
        {remark ? (
          <Text variant="caption" color="accent" numberOfLines={2}>
            {remark}
          </Text>
        ) : details && fontFamily ? (
          <Words
            runs={runs}
            fontFamily={fontFamily}
            metrics={details.metrics}
            letterHeight={fittingLetterHeight(family, words.length, width - CARD_INSETS)}
          />
        ) : (
          <View style={[styles.placeholder, { backgroundColor: colors.line }]} />
        )}
      </View>
    </CatalogCard>
  );
}

const styles = StyleSheet.create({
  slot: { minHeight: SLOT.height, justifyContent: 'center', pointerEvents: 'none' },
  placeholder: { width: '60%', height: 16, borderRadius: 8 },
});
