import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useWords } from '../i18n/words';
import { statusLabel, verbOf } from '../i18n/install-wording';
import { useTheme } from '../theme/theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { squareTarget } from './IconButton';
import { progressOf, type InstallControls } from './install-controls';
import { ProgressRing, RING_SIZE } from './ProgressRing';
import { Tappable } from './Tappable';

function RoundButton({
  label,
  onPress,
  icon,
  dimmed = false,
}: Action & { icon: IconName; dimmed?: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <Tappable label={label} onPress={onPress} style={squareTarget}>
      <View style={[styles.circle, { backgroundColor: dimmed ? colors.line : colors.accentTint }]}>
        <Icon name={icon} size={16} color={dimmed ? colors.muted : colors.accent} />
      </View>
    </Tappable>
  );
}

/** The one-tap control in a card's corner. */
export function InstallControl({
  name,
  status,
  online,
  install,
  cancel,
  showSettingsSteps,
}: InstallControls): ReactElement {
  const { t, format } = useWords();
  const { colors } = useTheme();
  const describe = (): string => `${name}, ${statusLabel(t, format, status)}`;
  const download = { onPress: install, dimmed: !online };

  switch (status.kind) {
    case 'available':
      return (
        <RoundButton
          {...download}
          icon="arrow-down"
          label={t(`${verbOf(status.route)}.actionNamed`, { name, size: format.size(status.bytes) })}
        />
      );
    case 'updatable':
      return <RoundButton {...download} icon="refresh-cw" label={t('status.updateNamed', { name })} />;
    case 'failed':
      return <RoundButton {...download} icon="rotate-ccw" label={t('status.retryNamed', { name })} />;
    case 'waitingInSettings':
      return <RoundButton icon="clock" label={describe()} onPress={showSettingsSteps} />;
    case 'removing':
      return (
        <ActivityIndicator
          accessible
          accessibilityLabel={describe()}
          color={colors.accent}
          style={squareTarget}
        />
      );
    case 'installed':
    case 'builtIn':
      return (
        <View accessible role="img" aria-label={describe()} style={squareTarget}>
          <Icon name="check" color={colors.installed} />
        </View>
      );
    case 'queued':
    case 'downloading':
    case 'registering':
      return (
        <View style={squareTarget}>
          <ProgressRing label={describe()} progress={progressOf(status) ?? 0} />
          <Tappable
            label={t('status.cancelNamed', { name })}
            onPress={cancel}
            style={[StyleSheet.absoluteFill, squareTarget]}
          >
            <Icon name="x" size={14} color={colors.accent} />
          </Tappable>
        </View>
      );
  }
}

const styles = StyleSheet.create({
  circle: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RING_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
