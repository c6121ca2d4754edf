import type { RouteId } from '@letterloft/installer';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import type { Action } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Steps } from '../../components/Steps';
import { Text } from '../../components/Text';
import { useGuide, type OpenGuide } from '../../hooks/use-notices';
import { useWords } from '../../i18n/words';
import { verbOf } from '../../i18n/install-wording';

interface Content {
  title: string;
  paragraphs?: string[];
  steps?: string[];
  actions: Action[];
}

function whereToFind(t: TFunction, route: RouteId): string[] {
  if (route === 'system') return [t('usage.desktop')];
  if (route === 'folder') return [t('usage.androidFolder'), t('usage.androidApps')];
  return [t('usage.iosApps'), t('usage.iosOffice'), t('usage.iosLimits')];
}

function profileSteps(t: TFunction): string[] {
  return [t('profile.stepAllow'), t('profile.stepOpen'), t('profile.stepInstall'), t('profile.stepReturn')];
}

function contentOf(t: TFunction, { kind, name, route, close, proceed, stopWaiting }: OpenGuide): Content {
  const proceedOrNot = (label: string): Action[] => [
    { label, onPress: proceed },
    { label: t('common.notNow'), onPress: close },
  ];
  const gotIt = { label: t('common.gotIt'), onPress: close };
  const waitOrNot = [gotIt, { label: t('profile.stopWaiting'), onPress: stopWaiting }];

  switch (kind) {
    case 'folderSetup':
      return {
        title: t('folder.title'),
        paragraphs: [t('folder.why'), t('usage.androidApps')],
        steps: [t('folder.stepOpen'), t('folder.stepCreate'), t('folder.stepUse')],
        actions: proceedOrNot(t('folder.choose')),
      };
    case 'profileSetup':
      return {
        title: t('profile.title'),
        paragraphs: [t('profile.why', { name })],
        steps: profileSteps(t),
        actions: proceedOrNot(t('common.continue')),
      };
    case 'finishInSettings':
      return { title: t('status.inSettings'), steps: profileSteps(t), actions: waitOrNot };
    case 'removeInSettings':
      return {
        title: t('profile.removeTitle'),
        steps: [
          t('profile.removeStepOpen'),
          t('profile.removeStepDelete', { name }),
          t('profile.stepReturn'),
        ],
        actions: waitOrNot,
      };
    case 'permission':
      return {
        title: t(`${verbOf(route)}.permissionTitle`),
        paragraphs: [
          t(`${verbOf(route)}.permissionHint`),
          ...(route === 'pack' ? [t('usage.iosManaged')] : []),
        ],
        actions: proceedOrNot(t('common.retry')),
      };
    case 'usage':
      return { title: t('usage.title'), paragraphs: whereToFind(t, route), actions: [gotIt] };
  }
}

export function GuideSheet(): ReactElement | null {
  const { t } = useWords();
  const guide = useGuide();
  if (!guide) return null;
  const { title, paragraphs, steps, actions } = contentOf(t, guide);
  return (
    <Sheet title={title} actions={actions} onClose={guide.close}>
      {paragraphs?.map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
      {steps && <Steps steps={steps} />}
    </Sheet>
  );
}
