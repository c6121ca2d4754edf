import { installFailed, installSucceeded, type FamilyEvent } from '../events';
import type { ErrorCode, Placement } from '../installation';
import { steps } from '../reducer';
import type { Acquired } from '../route';
import type { Context } from './context';

export function about({ route, release: { familyId, name } }: Placement): FamilyEvent {
  return { familyId, name, route };
}

export function reportFonts(context: Context, { route, release }: Placement, names: string[]): void {
  context.dispatch(steps.fontsSighted({ route, release, names, at: context.now().toISOString() }));
}

export function reportSuccess(context: Context, placement: Placement, names: string[]): void {
  reportFonts(context, placement, names);
  context.dispatch(installSucceeded(about(placement)));
}

export function reportFailure(context: Context, placement: Placement, errorCode: ErrorCode): void {
  context.dispatch(installFailed({ ...about(placement), errorCode }));
}

export function reportUnacquired(context: Context, placement: Placement, { kind }: Acquired): void {
  reportFailure(context, placement, kind === 'corrupt' || kind === 'storage' ? kind : 'network');
}
