import { INTERFACE_LANGUAGES } from '@letterloft/catalog';
import type { ReactElement } from 'react';
import { ReadingPage } from '../../components/ReadingPage';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useLanguageChoice } from '../../hooks/use-prefs';
import { useWords } from '../../i18n/words';
import { OWN_NAMES } from '../../i18n/languages';
import { Screen } from '../frame/Screen';

export function LanguageScreen(): ReactElement {
  const { t } = useWords();
  const [chosen, choose] = useLanguageChoice();
  return (
    <Screen title={t('settings.language')}>
      <ReadingPage>
        <Section>
          <RowGroup role="radiogroup">
            <Row
              label={t('settings.followSystem')}
              checked={chosen === 'system'}
              onPress={() => choose('system')}
            />
            {INTERFACE_LANGUAGES.map((language) => (
              <Row
                key={language}
                label={OWN_NAMES[language]}
                checked={chosen === language}
                onPress={() => choose(language)}
              />
            ))}
          </RowGroup>
        </Section>
      </ReadingPage>
    </Screen>
  );
}
