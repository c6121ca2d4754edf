import type { Release, Route } from '@letterloft/installer';
import fs from 'node:fs';
import { join } from 'node:path';
import {
  createAndroidPhone,
  createDevice,
  createIphone,
  type Gate,
} from '../../apps/mobile/test/fake-phones';
import { faceOf, type Face } from '../../apps/mobile/test/fakes/face-of';
import { jost, spaceMono } from '../../apps/mobile/test/real-families';
import { createDesktopRegistrar } from '../../dev/browser/routes/desktop-registrar';
import { startServer } from '../../dev/server/server';
import { createComputer } from '../support/computer';

/** A device with one route, and what can be seen and done on it outside the app. */
export interface System extends ReturnType<typeof createDevice> {
  route(gate: Gate): Route;
  /** What another app finds. */
  faces(): Promise<Face[]>;
  installFromElsewhere(fontPath: string): unknown;
  removeOutside(release: Release): unknown;
  finishInSettings?(to: 'install' | 'remove', release: Release): Promise<void>;
  updateApp?(carried: Release[]): void;
  dispose?(): Promise<void>;
}

const isFont = (path: string) => path.endsWith('.ttf');
const namesOf = (release: Release) => release.styles.map((style) => style.postscriptName);

function iphone() {
  const phone = createIphone();
  return {
    ...phone,
    faces: () => phone.native.locateFonts([...jost.names, ...spaceMono.names]),
    installFromElsewhere(fontPath: string) {
      const face = faceOf(fs.readFileSync(fontPath));
      phone.native.faults.takenName = (name) => name === face.name;
    },
  };
}

function pack(): System {
  const phone = iphone();
  return {
    ...phone,
    route: phone.packRoute,
    removeOutside: (release) => phone.native.settings.removeFonts(namesOf(release)),
  };
}

function profile(): System {
  const phone = iphone();
  const { installProfile, removeProfile } = phone.native.settings;
  return {
    ...phone,
    route: phone.profileRoute,
    removeOutside: ({ name }) => removeProfile(name),
    finishInSettings: (to, { name }) => (to === 'install' ? installProfile() : removeProfile(name)),
  };
}

function folder(): System {
  const phone = createAndroidPhone();
  const { contents } = phone.shared;
  return {
    ...phone,
    route: phone.folderRoute,
    faces: async () => [...contents].filter(([path]) => isFont(path)).map(([, font]) => faceOf(font)),
    installFromElsewhere(fontPath) {
      const font = fs.readFileSync(fontPath);
      contents.set(`Fonts/${faceOf(font).name.toLowerCase()}.ttf`, font);
    },
    removeOutside: (release) => namesOf(release).forEach((name) => contents.delete(`Fonts/${name}.ttf`)),
  };
}

async function desktop(): Promise<System> {
  const device = createDevice();
  const computer = createComputer();
  const server = await startServer({ fontFolder: computer.fontFolder });
  let consented = false;
  const hasConsent = async () => (consented ||= await device.ask());
  return {
    ...device,
    route: (gate) => ({
      id: 'system',
      updates: 'inPlace',
      offer: (latest) => latest,
      source: device.httpSource(gate),
      registrar: gate(createDesktopRegistrar({ serverUrl: server.url, files: device.cache, hasConsent })),
    }),
    faces: async () =>
      computer
        .files()
        .filter(isFont)
        .map((file) => faceOf(fs.readFileSync(join(computer.fontFolder.dir, file)))),
    installFromElsewhere: computer.addFont,
    removeOutside: (release) => namesOf(release).forEach((name) => computer.deleteFont(`${name}.ttf`)),
    async dispose() {
      await server.close();
      computer.dispose();
    },
  };
}

export const PHONES = { pack, profile, folder };
export const SYSTEMS = { ...PHONES, desktop };
