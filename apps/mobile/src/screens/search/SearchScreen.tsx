import { MAX_QUERY_LENGTH } from '@letterloft/catalog';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenTitle } from '../../components/ScreenTitle';
import { Spinner } from '../../components/Spinner';
import { TextField } from '../../components/TextField';
import { useSearch } from '../../hooks/use-search';
import { useWords } from '../../i18n/words';
import { MARGIN } from '../../theme/theme';
import { CatalogGate } from '../frame/CatalogGate';
import { Screen } from '../frame/Screen';
import { SearchResults } from './SearchResults';
import { SearchStart } from './SearchStart';

function Search(): ReactElement {
  const { t } = useWords();
  const { text, type, submit, answer } = useSearch();
  return (
    <>
      <ScreenTitle title={t('tabs.search')} />
      <View style={styles.field}>
        <TextField
          label={t('search.field')}
          icon="search"
          role="searchbox"
          enterKeyHint="search"
          autoCapitalize="none"
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          onChangeText={type}
          onSubmitEditing={() => submit(text)}
        />
      </View>
      {answer ? <SearchResults answer={answer} /> : <SearchStart onSearch={submit} />}
    </>
  );
}

export function SearchScreen(): ReactElement {
  const { t } = useWords();
  return (
    <Screen>
      <CatalogGate title={t('tabs.search')} placeholder={<Spinner />}>
        <Search />
      </CatalogGate>
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: MARGIN, paddingBottom: 8 } });
