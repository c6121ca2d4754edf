import {
  installFailed,
  installSucceeded,
  removalSucceeded,
  type ErrorCode,
  type RouteId,
} from '@letterloft/installer';
import type { UnknownAction } from '@reduxjs/toolkit';
import { prefsLoaded, searchUsed } from './prefs';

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

export function analyticsEventOf(action: UnknownAction): AnalyticsEvent | undefined {
  if (prefsLoaded.match(action)) return { name: 'appOpened' };
  if (searchUsed.match(action)) return { name: 'searchUsed' };
  if (installSucceeded.match(action)) return { name: 'installed', route: action.payload.route };
  if (removalSucceeded.match(action)) return { name: 'removed', route: action.payload.route };
  if (installFailed.match(action)) {
    return { name: 'installFailed', route: action.payload.route, errorCode: action.payload.errorCode };
  }
  return undefined;
}
