import { resolveUrl } from '@letterloft/catalog';
import { createHttpSource, postscriptNamesOf, releaseOf, type Release } from '@letterloft/installer';
import { createPackRoute } from '@letterloft/mobile/src/adapters/routes/pack-route';
import { createProfileRoute } from '@letterloft/mobile/src/adapters/routes/profile-route';
import { sha256 } from '@letterloft/mobile/src/adapters/sha256';
import { createFakeIos } from '@letterloft/mobile/test/fakes/fake-ios';
import { showAlert } from '../alert/alerts';
import { servedFamilies } from '../served-catalog';
import type { RoutePorts, SetUpRoute } from './route-setup';

function playIos(
  { manifestUrl, fetch, storage }: RoutePorts,
  carried: Release[],
): ReturnType<typeof createFakeIos> {
  return createFakeIos({
    storage,
    carried,
    sha256,
    async download(fileUrl, signal) {
      const response = await fetch(resolveUrl(manifestUrl, fileUrl), { signal });
      return new Uint8Array(await response.arrayBuffer());
    },
    askConsent: () =>
      showAlert({
        title: '“Letterloft” Would Like to Install Fonts',
        message: 'This iPhone is a stand-in, so nothing is added to your computer.',
        accept: 'Allow',
        decline: "Don't Allow",
      }),
    onProfileOpened: (name) =>
      showAlert({
        title: 'Profile Downloaded',
        message: `Review the ${name} profile in Settings to install it. The dev panel stands in for Settings.`,
        accept: 'Close',
      }),
  });
}

/** A build that carries the whole catalog. */
export const setUpPack: SetUpRoute = async (ports) => {
  const carried = (await servedFamilies()).map(releaseOf);
  const ios = playIos(ports, carried);
  return {
    route: createPackRoute(ios),
    async outsideActions() {
      const registered = new Set(await ios.registeredFonts());
      return carried
        .filter((release) => postscriptNamesOf(release).some((name) => registered.has(name)))
        .map((release) => ({
          label: `Remove ${release.name} in Settings`,
          run: () => ios.settings.removeFonts(postscriptNamesOf(release)),
        }));
    },
  };
};

/** A build that carries none of it. */
export const setUpProfile: SetUpRoute = async (ports) => {
  const { manifestUrl, fetch, cache: files, storage, device } = ports;
  const ios = playIos(ports, []);
  const source = createHttpSource({ manifestUrl, fetch, files, sha256 });
  const { pendingProfile, installProfile, profiles, removeProfile } = ios.settings;
  return {
    route: createProfileRoute({
      native: ios,
      source,
      files,
      storage,
      now: device.now,
      randomUuid: () => crypto.randomUUID(),
    }),
    async outsideActions() {
      const pending = await pendingProfile();
      const removals = (await profiles()).map((name) => ({
        label: `Remove the ${name} profile`,
        run: () => removeProfile(name),
      }));
      return pending
        ? [{ label: `Install the ${pending} profile`, run: installProfile }, ...removals]
        : removals;
    },
  };
};
