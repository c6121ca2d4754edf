import { regularStyle } from '@letterloft/catalog';
import type { FontRegistrar } from '@letterloft/installer';
import { devSettings } from '../dev-settings';

/** Lets the dev panel answer in the system's place. */
export function withRegistrarFaults(registrar: FontRegistrar): FontRegistrar {
  return {
    ...registrar,
    async registerFonts(paths, release, replaced) {
      const { deny, conflict, refuse } = devSettings.get();
      if (deny) return { kind: 'denied' };
      if (conflict) return { kind: 'conflict', postscriptName: regularStyle(release.styles).postscriptName };
      if (refuse) return { kind: 'refused' };
      return registrar.registerFonts(paths, release, replaced);
    },
    unregister: async (postscriptNames) =>
      devSettings.get().refuse ? { kind: 'refused' } : registrar.unregister(postscriptNames),
  };
}
