import type { FontStyle } from '@letterloft/catalog';
import {
  createHttpSource,
  type FontRegistrar,
  type FontSource,
  type Release,
  type Route,
  type RouteId,
} from '../../src';
import { createFontHost } from './font-host';
import { createMemoryFiles } from './memory-files';
import { createMemoryRegistrar, noFaults } from './memory-registrar';
import { createMemoryStorage } from './memory-storage';
import { sha256Of } from './sample-releases';
import { inSteps, type Step } from './step';

export const PROFILE_LIFETIME_MS = 30_000;

/** All that outlives the app's process, with routes that behave as the real four do. */
export function createFakePlatform(step: Step) {
  const host = createFontHost(step);
  const files = createMemoryFiles(step);
  const faults = noFaults();
  /** By family: the release that the build carries, the version fetched, and whether the process holds it. */
  const packs = {
    carried: new Map<string, Release>(),
    fetched: new Map<string, string>(),
    held: new Set<string>(),
  };
  let pendingProfile: { release: Release; until: number } | undefined;

  function checkFile(path: string, style: FontStyle) {
    if (sha256Of(files.contents.get(path) ?? new Uint8Array()) !== style.sha256)
      throw new Error(`Bad file: ${path}`);
  }

  function hasFamily(id: RouteId, familyId: string): boolean {
    return [...registrars[id].fonts.values()].some((font) => font.familyId === familyId);
  }

  function checkAsset(_: string, { familyId }: FontStyle) {
    if (!packs.held.has(familyId)) throw new Error(`The pack of ${familyId} is not held`);
    if (hasFamily('profile', familyId)) throw new Error(`A profile has taken the names of ${familyId}`);
  }

  const registrars = {
    pack: createMemoryRegistrar({ faults, step, macNames: true, checkFile: checkAsset }),
    // Settings works this one, whether or not the app is running.
    profile: createMemoryRegistrar({ macNames: true, inPlace: true }),
    folder: createMemoryRegistrar({ faults, step, checkFile }),
    system: createMemoryRegistrar({ faults, step, checkFile, inPlace: true }),
  };

  const packSource: FontSource = {
    async acquire({ familyId, version, styles, totalBytes }, signal, onProgress) {
      if (packs.carried.get(familyId)?.version !== version) return { kind: 'corrupt' };
      for (const fraction of packs.fetched.get(familyId) === version ? [] : [0.25, 0.5, 0.75, 1]) {
        await step();
        if (signal.aborted) return { kind: 'aborted' };
        if (!host.online) return { kind: 'unreachable' };
        onProgress(totalBytes * fraction);
      }
      packs.fetched.set(familyId, version);
      packs.held.add(familyId);
      return { kind: 'ok', paths: styles.map((style) => style.postscriptName) };
    },
    discard: ({ familyId }) => inSteps(step, () => void packs.held.delete(familyId)),
  };

  const leftToSettings = () =>
    ({ kind: 'waitingInSettings', until: Date.now() + PROFILE_LIFETIME_MS }) as const;

  const profileRegistrar: FontRegistrar = {
    registerFonts: (paths, release) =>
      inSteps(step, () => {
        release.styles.forEach((style, index) => checkFile(paths[index] ?? '', style));
        const fault = faults.register.shift();
        if (fault) return { kind: fault === 'builtIn' ? fault : 'refused' };
        pendingProfile = { release, ...leftToSettings() };
        return leftToSettings();
      }),
    unregister: () => inSteps(step, leftToSettings),
    listRegistered: () =>
      inSteps(step, () => {
        if (faults.listUnreadable) throw new Error('The fonts cannot be probed');
        return [...registrars.profile.fonts.keys()];
      }),
    hasVersion: ({ familyId, version }) =>
      inSteps(step, () =>
        [...registrars.profile.fonts.values()].some(
          (font) => font.familyId === familyId && font.version === version,
        ),
      ),
  };

  function createRoute(id: RouteId): Route {
    const sha256 = async (bytes: Uint8Array) => sha256Of(bytes);
    const source = createHttpSource({ ...host, files, sha256, withLicense: id === 'folder' });
    const route: Route = {
      id,
      source,
      registrar: registrars[id],
      updates: 'inPlace',
      offer: (latest) => latest,
    };
    const particulars: Record<RouteId, Partial<Route>> = {
      pack: {
        updates: 'withoutFallback',
        source: packSource,
        offer: ({ familyId }) => packs.carried.get(familyId),
      },
      profile: { registrar: profileRegistrar },
      folder: { updates: 'withFallback' },
      system: {},
    };
    return { ...route, ...particulars[id] };
  }

  return {
    host,
    files,
    faults,
    packs,
    storage: createMemoryStorage(step),
    createRoute,
    fonts: () =>
      Object.values(registrars).flatMap(({ fonts }) => [...fonts].map(([name, font]) => ({ name, ...font }))),
    removeFontsOutside(names: string[]) {
      for (const { fonts } of Object.values(registrars)) names.forEach((name) => fonts.delete(name));
    },
    pendingProfile: () => pendingProfile,
    async installPendingProfile({ late = false } = {}) {
      if (!pendingProfile) return;
      const { release, until } = pendingProfile;
      pendingProfile = undefined;
      const canInstall = (late || Date.now() < until) && !hasFamily('pack', release.familyId);
      if (canInstall) await registrars.profile.registerFonts([], release);
    },
    /** A new build takes longer to arrive than a profile stays pending. */
    updateApp(carried: Release[]) {
      packs.carried = new Map(carried.map((release) => [release.familyId, release]));
      pendingProfile = undefined;
    },
    purgeCaches() {
      files.contents.clear();
      packs.fetched = new Map([...packs.fetched].filter(([familyId]) => packs.held.has(familyId)));
    },
  };
}
