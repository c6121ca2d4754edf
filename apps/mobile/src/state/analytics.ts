import type { ErrorCode, RouteId } from '@letterloft/installer';

/** Every field is one of a fixed set of words, so no event can hold sample text, a query or an identifier. */
export type AnalyticsEvent =
  | { name: 'appOpened' }
  | { name: 'searchUsed' }
  | { name: 'installed'; route: RouteId }
  | { name: 'installFailed'; route: RouteId; errorCode: ErrorCode }
  | { name: 'removed'; route: RouteId };

export interface Analytics {
  track(event: AnalyticsEvent): void;
}
