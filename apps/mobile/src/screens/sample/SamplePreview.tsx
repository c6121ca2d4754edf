import { missingLetters, pangramFor, splitByCoverage, type Family } from '@letterloft/catalog';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { FaceText } from '../../components/FaceText';
import { PreviewPending } from '../../components/PreviewPending';
import { Text } from '../../components/Text';
import { useUserLanguages } from '../../hooks/use-environment';
import { usePref } from '../../hooks/use-prefs';
import { usePreviewFace } from '../../hooks/use-previews';
import { useWords } from '../../i18n/words';
import { MARGIN } from '../../theme/theme';

export function SamplePreview({
  family,
  styleId,
  text,
}: {
  family: Family;
  styleId: string;
  text: string;
}): ReactElement {
  const { t } = useWords();
  const [size] = usePref('sampleSize');
  const languages = useUserLanguages();
  const { details, fontFamily, failed, retry } = usePreviewFace(family, styleId);
  if (!details || !fontFamily) {
    return (
      <Card style={styles.card}>
        <PreviewPending failed={failed} retry={retry} />
      </Card>
    );
  }

  const shown = text.trim() ? text : pangramFor(details.pangrams, family.scripts[0], languages);
  const runs = splitByCoverage(shown, details.ranges);
  const missing = missingLetters(runs);
  // The card's margin is part of the room that swashes need.
  const marginHorizontal = Math.max(0, MARGIN - details.metrics.inkBeside * size);
  return (
    <>
      {missing.length > 0 && (
        <Text role="alert" variant="detail" color="accent">
          {t('sample.missing', { letters: missing.join(' ') })}
        </Text>
      )}
      <Card style={styles.card}>
        <FaceText
          runs={runs}
          fontFamily={fontFamily}
          fontSize={size}
          metrics={details.metrics}
          style={{ marginHorizontal }}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { minHeight: 240, paddingVertical: MARGIN } });
