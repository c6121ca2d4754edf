import type { Analytics, AnalyticsEvent } from '@letterloft/mobile/src/state/analytics';
import { watched } from './watched';

export const analyticsLog = watched<AnalyticsEvent[]>([]);

export const loggedAnalytics: Analytics = {
  track: (event) => analyticsLog.set([...analyticsLog.get(), event]),
};
