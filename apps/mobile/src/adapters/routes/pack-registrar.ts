import { postscriptNamesOf, type FontRegistrar, type RegistrarOutcome } from '@letterloft/installer';
import type { Fault, FontRegistrarModule } from '../../../modules/font-registrar';
import { isBuiltIn } from './built-in-font';

/** CTFontManagerError's cases that mean more than "refused". */
const FONT_MANAGER_ERRORS = {
  unrecognizedFormat: 103,
  invalidFontData: 104,
  alreadyRegistered: 105,
  notRegistered: 201,
  cancelledByUser: 304,
  duplicatedName: 305,
};

// POSIX errors arrive too, so a code alone says nothing.
const is =
  (error: keyof typeof FONT_MANAGER_ERRORS) =>
  ({ domain, code }: Fault): boolean =>
    domain === 'com.apple.CoreText.CTFontManagerErrorDomain' && code === FONT_MANAGER_ERRORS[error];

function outcomeOfRegistering(faults: Fault[]): RegistrarOutcome {
  if (faults.length === 0) return { kind: 'ok' };
  if (faults.some(is('cancelledByUser'))) return { kind: 'denied' };
  const postscriptName = faults.find(is('duplicatedName'))?.assetNames[0];
  if (postscriptName) return { kind: 'conflict', postscriptName };
  if (faults.some(is('unrecognizedFormat')) || faults.some(is('invalidFontData'))) return { kind: 'corrupt' };
  return { kind: 'refused' };
}

/** Core Text's font manager. Its `paths` are the names of assets in a held pack. */
export function createPackRegistrar(native: FontRegistrarModule): FontRegistrar {
  return {
    async registerFonts(assetNames, release) {
      const names = postscriptNamesOf(release);
      if ((await native.locateFonts(names)).some(isBuiltIn)) return { kind: 'builtIn' };

      const faults = await native.registerAssets(assetNames);
      if (!faults.some(is('alreadyRegistered'))) return outcomeOfRegistering(faults);
      // A font that is listed but no longer loads is mended by registering it afresh.
      await native.unregisterFonts(names);
      return outcomeOfRegistering(await native.registerAssets(assetNames));
    },

    async unregister(postscriptNames) {
      const faults = await native.unregisterFonts(postscriptNames);
      return { kind: faults.every(is('notRegistered')) ? 'ok' : 'refused' };
    },

    async listRegistered() {
      // After a restart, iOS can list a font that does not load.
      const loaded = await native.locateFonts(await native.registeredFonts());
      return loaded.map((font) => font.name);
    },
  };
}
