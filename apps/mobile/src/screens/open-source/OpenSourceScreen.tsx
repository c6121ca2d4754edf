import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LegalText } from '../../components/LegalText';
import { List } from '../../components/List';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useWords } from '../../i18n/words';
import { MARGIN, READING_WIDTH } from '../../theme/theme';
import { Screen } from '../frame/Screen';
import packages from './packages.json';

export function OpenSourceScreen(): ReactElement {
  const { t } = useWords();
  const [opened, setOpened] = useState<(typeof packages)[number]>();
  return (
    <Screen title={t('settings.openSource')}>
      <List
        data={packages}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <Row label={item.name} value={item.license} icon="forward" onPress={() => setOpened(item)} />
          </View>
        )}
      />
      {opened && (
        <Sheet title={opened.name} onClose={() => setOpened(undefined)}>
          <LegalText text={opened.text} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center', paddingHorizontal: MARGIN },
});
