import type { Route } from '@letterloft/installer';
import type { Ports } from '@letterloft/mobile/src/state/ports';

/** Something that a user does outside the app, which the dev panel offers as a button. */
export interface OutsideAction {
  label: string;
  run(): Promise<void>;
}

export interface RouteSetup {
  route: Route;
  /** Those that are possible just now. */
  outsideActions(): Promise<OutsideAction[]>;
}

export type RoutePorts = Omit<Ports, 'routes'>;

export type SetUpRoute = (ports: RoutePorts) => Promise<RouteSetup>;
