import { regularStyle, type Family } from '@letterloft/catalog';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceChip } from '../../components/ChoiceChip';
import { ReadingPage } from '../../components/ReadingPage';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useFamily } from '../../hooks/use-catalog';
import { usePref } from '../../hooks/use-prefs';
import type { ScreenProps } from '../../hooks/use-stack';
import { useWords } from '../../i18n/words';
import { GAP } from '../../theme/theme';
import { GoneScreen } from '../frame/GoneScreen';
import { Screen } from '../frame/Screen';
import { SamplePreview } from './SamplePreview';
import { SizeControl } from './SizeControl';

function Sample({
  family,
  initialStyleId,
}: {
  family: Family;
  initialStyleId: string | undefined;
}): ReactElement {
  const { t, format } = useWords();
  const [text, setText] = usePref('sampleText');
  const [styleId, setStyleId] = useState(initialStyleId);
  const style = family.styles.find(({ id }) => id === styleId) ?? regularStyle(family.styles);
  return (
    <Screen title={t('sample.title')}>
      <ReadingPage>
        <Section>
          <View style={styles.titleRow}>
            <Text variant="action" style={styles.name}>
              {family.name}
            </Text>
            {family.styles.length > 1 && (
              <ChoiceChip
                label={style.styleName}
                title={t('font.styles')}
                choices={family.styles.map(({ id, styleName, weight }) => ({
                  id,
                  label: styleName,
                  value: format.number(weight),
                }))}
                selectedId={style.id}
                onSelect={setStyleId}
              />
            )}
          </View>
          <TextField
            multiline
            label={t('sample.text')}
            placeholder={t('shelf.ownWords')}
            icon="edit-2"
            value={text}
            onChangeText={setText}
          />
          <SizeControl />
          <SamplePreview family={family} styleId={style.id} text={text} />
        </Section>
      </ReadingPage>
    </Screen>
  );
}

export function SampleScreen({ route: { params } }: ScreenProps<'Sample'>): ReactElement {
  const family = useFamily(params.familyId);
  return family ? <Sample family={family} initialStyleId={params.styleId} /> : <GoneScreen />;
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
  },
  name: { flexShrink: 1 },
});
