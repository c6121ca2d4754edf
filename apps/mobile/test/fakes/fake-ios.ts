import type { KeyValueStorage } from '@letterloft/installer';
import { parse } from 'plist';
import type { Fault, FontRegistrarModule, LoadedFont } from '../../modules/font-registrar';
import { faceOf, type Face } from './face-of';
import { createFakePacks, type FakePacksOptions } from './fake-packs';
import { keptState } from './kept-state';

export interface FakeIosOptions extends FakePacksOptions {
  storage: KeyValueStorage;
  /** The system's sheet, which comes back until it has been allowed once. */
  askConsent: () => Promise<boolean>;
  /** Safari has downloaded the profile with this name. */
  onProfileOpened?: (name: string) => void;
}

interface Profile {
  identifier: string;
  name: string;
  faces: Face[];
}

interface System {
  consented: boolean;
  registered: Face[];
  profiles: Profile[];
  /** Only one can wait, and the next one pushes it out. */
  pending: Profile | null;
}

const ALREADY_REGISTERED = 105;
const IN_USE = 202;
const CANCELLED_BY_USER = 304;
const DUPLICATED_NAME = 305;
const INVALID_FILE_PATH = 306;

export function fontManagerError(code: number, ...assetNames: string[]): Fault {
  return { domain: 'com.apple.CoreText.CTFontManagerErrorDomain', code, assetNames };
}

function readProfile(text: string): Profile {
  const profile = parse(text) as {
    PayloadIdentifier: string;
    PayloadDisplayName: string;
    PayloadContent: { Font: Uint8Array }[];
  };
  const faces = profile.PayloadContent.map((payload) => faceOf(payload.Font));
  return { identifier: profile.PayloadIdentifier, name: profile.PayloadDisplayName, faces };
}

/** The Swift module and the system behind it, as Apple documents them and other font apps report. */
export function createFakeIos(options: FakeIosOptions) {
  const faults = {
    /** Whether removing is refused. */
    refuse: false,
    outOfSpace: false,
    /** Whether another app has installed a font under this PostScript name. */
    takenName: (_name: string) => false,
    builtIn: (_name: string) => false,
  };
  const { asset, ...packs } = createFakePacks(options, faults);
  const system = keptState<System>(options.storage, 'fake-ios', {
    consented: false,
    registered: [],
    profiles: [],
    pending: null,
  });

  function locate({ registered, profiles }: System, name: string): LoadedFont[] {
    if (faults.builtIn(name)) return [{ name, checksum: 0, path: `/System/Library/Fonts/Core/${name}.ttf` }];
    const faces = [...registered, ...profiles.flatMap((profile) => profile.faces)];
    const face = faces.find((candidate) => candidate.name === name);
    if (!face && !faults.takenName(name)) return [];
    return [{ name, checksum: face?.checksum ?? 0, path: `/private/var/mobile/Library/Fonts/${name}.ttf` }];
  }

  async function registerAsset(assetName: string): Promise<number | undefined> {
    const bytes = asset(assetName);
    if (!bytes) return INVALID_FILE_PATH;
    const face = faceOf(bytes);
    const state = await system.read();
    if (state.registered.some(({ name }) => name === face.name)) return ALREADY_REGISTERED;
    if (locate(state, face.name).length > 0) return DUPLICATED_NAME;
    await system.update(({ registered }) => ({ registered: [...registered, face] }));
  }

  const removeFonts = (names: string[]) =>
    system.update(({ registered }) => ({
      registered: registered.filter(({ name }) => !names.includes(name)),
    }));

  const native: FontRegistrarModule = {
    ...packs,

    async registerAssets(assetNames) {
      if (!(await system.read()).consented && !(await options.askConsent())) {
        return [fontManagerError(CANCELLED_BY_USER, ...assetNames)];
      }
      await system.update(() => ({ consented: true }));
      // Files succeed or fail singly.
      const errors: Fault[] = [];
      for (const name of assetNames) {
        const code = await registerAsset(name);
        if (code) errors.push(fontManagerError(code, name));
      }
      return errors;
    },

    async unregisterFonts(names) {
      if (faults.refuse) return [fontManagerError(IN_USE)];
      await removeFonts(names);
      return [];
    },

    registeredFonts: async () => (await system.read()).registered.map((face) => face.name),

    async locateFonts(names) {
      const state = await system.read();
      return names.flatMap((name) => locate(state, name));
    },

    async openProfile(text) {
      const pending = readProfile(text);
      await system.update(() => ({ pending }));
      options.onProfileOpened?.(pending.name);
      return true;
    },
  };

  /** What a user can do in the Settings app. */
  const settings = {
    removeFonts,
    pendingProfile: async () => (await system.read()).pending?.name,
    profiles: async () => (await system.read()).profiles.map((profile) => profile.name),
    installProfile: () =>
      system.update(({ profiles, pending }) => ({
        profiles: pending
          ? [...profiles.filter(({ identifier }) => identifier !== pending.identifier), pending]
          : profiles,
        pending: null,
      })),
    removeProfile: (name: string) =>
      system.update(({ profiles }) => ({ profiles: profiles.filter((profile) => profile.name !== name) })),
  };

  return { ...native, settings, faults };
}
