import { scriptNameKey, scriptOfLanguage, type Family } from '@letterloft/catalog';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, CARD_INSETS } from '../../components/Card';
import { CatalogImage } from '../../components/CatalogImage';
import { ChipRow } from '../../components/ChipRow';
import { PreviewPending } from '../../components/PreviewPending';
import { Section } from '../../components/Section';
import { SectionHeading } from '../../components/SectionHeading';
import { useCatalogText } from '../../hooks/use-catalog';
import { useUserLanguages } from '../../hooks/use-environment';
import { useFamilyDetails } from '../../hooks/use-previews';
import { useWords } from '../../i18n/words';
import { MARGIN, useTheme } from '../../theme/theme';

const MAX_GRID_WIDTH = 560;

/** The family's characters, one script at a time, starting with the user's own. */
export function CharacterGrids({ family, cardWidth }: { family: Family; cardWidth: number }): ReactElement {
  const { t } = useWords();
  const { colors } = useTheme();
  const catalogText = useCatalogText();
  const { details, failed, retry } = useFamilyDetails(family);
  const usersScript = useUserLanguages()
    .map(scriptOfLanguage)
    .find((code) => code !== 'Latn' && family.scripts.includes(code));
  const [script, setScript] = useState(usersScript ?? family.scripts[0]);

  const scripts = details?.characterGrids.map((grid) => grid.script) ?? family.scripts;
  const grid =
    details?.characterGrids.find((candidate) => candidate.script === script) ?? details?.characterGrids[0];
  const width = Math.min(MAX_GRID_WIDTH, cardWidth - CARD_INSETS);
  return (
    <>
      <SectionHeading title={t('font.characters')} />
      {scripts.length > 1 && (
        <View style={styles.scripts}>
          <ChipRow
            choices={scripts.map((id) => ({ id, label: catalogText(scriptNameKey(id)) }))}
            selectedId={grid?.script ?? script}
            onSelect={setScript}
          />
        </View>
      )}
      <Section>
        <Card style={[styles.card, !grid && { minHeight: width * 0.6 }]}>
          {grid ? (
            <CatalogImage
              url={grid.image.url}
              description={grid.characters}
              tint={family.colorFont ? undefined : colors.ink}
              style={{ alignSelf: 'center', width, height: (width * grid.image.box[1]) / grid.image.box[0] }}
              fallback={<PreviewPending failed />}
            />
          ) : (
            <PreviewPending failed={failed} retry={retry} />
          )}
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ scripts: { paddingBottom: 8 }, card: { padding: MARGIN } });
