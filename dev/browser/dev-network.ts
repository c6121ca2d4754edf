import { network } from '@letterloft/mobile/src/adapters/network';
import type { Connection, Network } from '@letterloft/mobile/src/state/ports';
import { devSettings } from './dev-settings';

/** The browser's real connection, made worse where the dev panel says so. */
export const devNetwork: Network = {
  watch(listener) {
    let real: Connection | undefined;
    const report = (): void => {
      const { offline, mobileData } = devSettings.get();
      if (real) listener({ online: real.online && !offline, metered: real.metered || mobileData });
    };
    const stops = [
      devSettings.subscribe(report),
      network.watch((connection) => {
        real = connection;
        report();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  },
};
