import { createHttpSource, type FontRegistrar } from '@letterloft/installer';
import { sha256 } from '@letterloft/mobile/src/adapters/sha256';
import { showAlert } from '../alert/alerts';
import { callFontApi, createDesktopRegistrar } from './desktop-registrar';
import type { SetUpRoute } from './route-setup';

/** Holds the folder that was agreed to, so that consent for a scratch folder never covers the real one. */
const CONSENT_KEY = 'dev-consent';

const fontFolder = (): Promise<{ dir: string; savesOnly: boolean }> =>
  callFontApi(location.origin, 'font-folder');

async function explainIfOnlySaved(name: string): Promise<void> {
  const { dir, savesOnly } = await fontFolder();
  if (!savesOnly) return;
  await showAlert({
    title: `${name} Was Saved, Not Installed`,
    message: `To use it in other apps, select its files, right-click and choose Install. They are in ${dir}`,
    accept: 'OK',
  });
}

export const setUpDesktop: SetUpRoute = async ({ manifestUrl, fetch, cache: files, storage }) => {
  async function hasConsent(): Promise<boolean> {
    const { dir, savesOnly } = await fontFolder();
    if ((await storage.getItem(CONSENT_KEY)) === dir) return true;
    const allowed = await showAlert({
      title: `“Letterloft” Would Like to ${savesOnly ? 'Save' : 'Install'} Fonts`,
      message: savesOnly
        ? `On Windows, fonts are not installed. Their files will be saved to the folder ${dir}`
        : `Fonts will really be added to this computer, in the folder ${dir}`,
      accept: 'Allow',
      decline: "Don't Allow",
    });
    if (allowed) await storage.setItem(CONSENT_KEY, dir);
    return allowed;
  }

  const desktop = createDesktopRegistrar({ serverUrl: location.origin, files, hasConsent });
  const registrar: FontRegistrar = {
    ...desktop,
    async registerFonts(paths, release) {
      const outcome = await desktop.registerFonts(paths, release);
      if (outcome.kind === 'ok') await explainIfOnlySaved(release.name);
      return outcome;
    },
  };
  const source = createHttpSource({ manifestUrl, fetch, files, sha256 });

  return {
    route: { id: 'system', updates: 'inPlace', offer: (latest) => latest, source, registrar },
    outsideActions: async () =>
      (await storage.getItem(CONSENT_KEY))
        ? [{ label: 'Forget the permission', run: () => storage.removeItem(CONSENT_KEY) }]
        : [],
  };
};
