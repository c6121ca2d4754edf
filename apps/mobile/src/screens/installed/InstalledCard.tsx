import type { Installation } from '@letterloft/installer';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, CARD_INSETS } from '../../components/Card';
import { Facts } from '../../components/Facts';
import { FamilyName } from '../../components/FamilyName';
import { canInstall, canRemove } from '../../components/install-controls';
import { InstallControl } from '../../components/InstallControl';
import { SLOTS } from '../../components/lettering-fit';
import { RemoveButton } from '../../components/RemoveButton';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useFamily } from '../../hooks/use-catalog';
import { useInstall, type Install } from '../../hooks/use-install';
import { useInstallation } from '../../hooks/use-installations';
import { useStack } from '../../hooks/use-stack';
import { useWords } from '../../i18n/words';
import { failureSentence, statusLabel, verbOf } from '../../i18n/install-wording';
import { MARGIN, TOUCH_TARGET } from '../../theme/theme';

function Standing({ name, status, installedAt }: Install & Pick<Installation, 'installedAt'>): ReactElement {
  const { t, format } = useWords();
  if (status.kind === 'installed' || status.kind === 'updatable') {
    const date = installedAt ? [format.date(new Date(installedAt))] : [];
    return (
      <Facts color="installed" facts={[t(`${verbOf(status.route)}.done`), ...date]} style={styles.standing} />
    );
  }
  return (
    <Text variant="caption" color={status.kind === 'failed' ? 'accent' : 'ink'} style={styles.standing}>
      {status.kind === 'failed' ? failureSentence(t, name, status) : statusLabel(t, format, status)}
    </Text>
  );
}

function Actions(install: Install): ReactElement {
  const { t, format } = useWords();
  const { name, status } = install;
  if (!canInstall(status) && !canRemove(status)) return <InstallControl {...install} />;
  return (
    <View style={styles.actions}>
      {canInstall(status) && (
        <TextButton
          label={t(status.kind === 'failed' ? 'status.retryNamed' : 'status.updateNamed', { name })}
          text={statusLabel(t, format, status)}
          onPress={install.install}
        />
      )}
      {canRemove(status) ? (
        <RemoveButton name={name} route={status.route} onRemove={install.remove} />
      ) : (
        <TextButton
          label={t('status.cancelNamed', { name })}
          text={t('common.cancel')}
          color="muted"
          onPress={install.cancel}
        />
      )}
    </View>
  );
}

function InstallationCard({
  installation,
  width,
}: {
  installation: Installation;
  width: number;
}): ReactElement {
  const { t, format } = useWords();
  const stack = useStack();
  const { familyId, release, installedAt } = installation;
  const family = useFamily(familyId);
  const install = useInstall(family ?? release);
  const facts = [
    release.name,
    t('common.styles', { count: release.styles.length }),
    format.size(release.totalBytes),
  ];
  return (
    <Card testID={`installed-${familyId}`} style={[styles.card, { width }]}>
      <Tappable
        label={facts.join(', ')}
        disabled={!family}
        onPress={() => stack.push('Font', { familyId })}
        style={styles.family}
      >
        <FamilyName family={family ?? release} slot={SLOTS.name} maxWidth={width - CARD_INSETS} />
        <Facts facts={facts} />
      </Tappable>
      <View style={styles.footer}>
        <Standing {...install} installedAt={installedAt} />
        <Actions {...install} />
      </View>
    </Card>
  );
}

export const InstalledCard = memo(function InstalledCard({
  familyId,
  width,
}: {
  familyId: string;
  width: number;
}): ReactElement | null {
  const installation = useInstallation(familyId);
  return installation ? <InstallationCard installation={installation} width={width} /> : null;
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: MARGIN, paddingBottom: 4 },
  family: { flexGrow: 1, gap: 4, paddingTop: 8 },
  footer: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: MARGIN,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%', columnGap: 24 },
  standing: { flexGrow: 1, flexShrink: 1, paddingVertical: 4 },
});
