import { scriptNameKey, type Family } from '@letterloft/catalog';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FamilyName } from '../../components/FamilyName';
import { SLOTS } from '../../components/lettering-fit';
import { Tappable } from '../../components/Tappable';
import { Facts } from '../../components/Facts';
import { Text } from '../../components/Text';
import { useCatalogText, useLicense } from '../../hooks/use-catalog';
import { useInstall } from '../../hooks/use-install';
import { useStack } from '../../hooks/use-stack';
import { useWords } from '../../i18n/words';
import { useLayout } from '../../theme/layout';
import { MARGIN } from '../../theme/theme';
import { InstallActions } from './InstallActions';

// The size is that of the version on offer, which only the install status knows.
function FamilyFacts({ family }: { family: Family }): ReactElement {
  const { t, format } = useWords();
  const catalogText = useCatalogText();
  const facts = [
    t('common.styles', { count: family.styles.length }),
    format.size(useInstall(family).status.bytes),
    ...family.scripts.map((script) => catalogText(scriptNameKey(script))),
    ...(family.kanaOnly ? [t('shelf.kanaOnly')] : []),
  ];
  return <Facts variant="detail" facts={facts} />;
}

export function FontHeader({ family }: { family: Family }): ReactElement {
  const { t } = useWords();
  const stack = useStack();
  const license = useLicense(family);
  return (
    <View style={styles.header}>
      <FamilyName family={family} slot={SLOTS.header} maxWidth={useLayout().contentWidth} />
      {family.designer !== '' && <Text variant="detail">{family.designer}</Text>}
      <FamilyFacts family={family} />
      {family.colorFont && (
        <Text variant="detail" color="muted">
          {t('font.colorNote')}
        </Text>
      )}
      {license && (
        <Tappable
          label={`${t('font.license')}, ${license.name}`}
          onPress={() => stack.navigate('License', { familyId: family.id })}
          style={styles.license}
        >
          <Text variant="detail" color="muted" style={styles.link}>
            {license.name}
          </Text>
        </Tappable>
      )}
      <InstallActions family={family} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: MARGIN },
  license: {
    paddingVertical: 12,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    marginTop: -12,
    marginBottom: 4,
  },
  link: { textDecorationLine: 'underline' },
});
