import type { RouteId } from '@letterloft/installer';
import { DEFAULT_SETTINGS, type DevSettings } from '../dev-settings';

export const ROUTE_LABELS: Record<RouteId, string> = {
  system: 'Desktop',
  pack: 'iOS, one tap',
  profile: 'iOS, profile',
  folder: 'Android',
};

export const SWITCHES = [
  { key: 'offline', label: 'Offline' },
  { key: 'slowNetwork', label: 'Slow network' },
  { key: 'mobileData', label: 'Mobile data' },
  { key: 'lowSpace', label: 'Low space' },
  { key: 'deny', label: 'Deny' },
  { key: 'conflict', label: 'Conflict' },
  { key: 'refuse', label: 'Refuse' },
] as const;

/** All that differs from the defaults, so that a forgotten switch is not taken for a fault in the app. */
export function describeSettings(settings: DevSettings): string {
  return [
    settings.route !== DEFAULT_SETTINGS.route && ROUTE_LABELS[settings.route],
    settings.date,
    settings.languages.join(', '),
    ...SWITCHES.map(({ key, label }) => settings[key] && label.toLowerCase()),
    settings.wrongHashFamily && 'wrong hash',
  ]
    .filter(Boolean)
    .join(' · ');
}
