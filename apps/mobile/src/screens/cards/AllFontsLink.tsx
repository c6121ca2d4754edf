import type { ReactElement } from 'react';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useManifest } from '../../hooks/use-catalog';
import { useStack } from '../../hooks/use-stack';
import { useWords } from '../../i18n/words';

export function AllFontsLink(): ReactElement {
  const { t } = useWords();
  const stack = useStack();
  const count = useManifest().families.length;
  return (
    <Section>
      <RowGroup>
        <Row
          label={t('browse.allFonts')}
          value={t('common.fonts', { count })}
          icon="forward"
          onPress={() => stack.navigate('FamilyList', { scope: 'all' })}
        />
      </RowGroup>
    </Section>
  );
}
