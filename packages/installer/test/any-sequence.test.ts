import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import type { RouteId } from '../src';
import type { HostFault } from './fakes/font-host';
import { noFaults } from './fakes/memory-registrar';
import { sampleRelease } from './fakes/sample-releases';
import { simulateDevice, type SimulatedDevice } from './simulated-device';

const SEED = Number(process.env.PROPERTY_SEED ?? 20270301);
const RUNS_PER_PLATFORM = Number(process.env.PROPERTY_RUNS ?? 400);

const FAMILIES = ['alpha', 'bravo', 'carlo', 'delta', 'echo'];
const STYLES = {
  v1: ['Regular', 'Bold'],
  v2: ['Regular', 'Bold'],
  v3: ['Regular', 'Bold', 'Italic'],
  v4: ['Italic', 'Regular'],
};
const VERSIONS = Object.keys(STYLES);
const RELEASES = new Map(
  FAMILIES.map((id) => [id, VERSIONS.map((version) => sampleRelease(id, version, STYLES[version]))]),
);

/** The device, and what has befallen it that excuses the engine from a promise. */
interface World {
  device: SimulatedDevice;
  seenInstalled: Map<string, RouteId>;
  /** The user has removed some or all of these. */
  removed: Set<string>;
  /** These may have been installed in Settings after the app gave up on them. */
  abandoned: Set<string>;
  registrationFaults: number;
  removalRefused: boolean;
  purged: boolean;
  recordsLost: boolean;
}

const fontsOf = (device: SimulatedDevice, id: string) =>
  device.fonts().filter(({ familyId }) => familyId === id);
const install = (device: SimulatedDevice, id: string) => device.install(device.catalog.get(id));

function isLeftToSettings(device: SimulatedDevice, id: string) {
  const record = device.record(id);
  return record?.route === 'profile' && record.state !== 'installed';
}

function publishNext(device: SimulatedDevice, id: string) {
  const releases = RELEASES.get(id);
  device.publish(releases[releases.indexOf(device.catalog.get(id)) + 1] ?? releases.at(-1));
}

function carryCatalog(device: SimulatedDevice, ids: string[]) {
  device.updateApp(ids.map((id) => device.catalog.get(id)));
}

const family = fc.constantFrom(...FAMILIES);
const rarely = fc.constantFrom(false, false, true);
const hostFault = fc.constantFrom<HostFault | undefined>(
  ...[undefined, undefined, { status: 503 }, { status: 404 }],
  ...['stalls', 'wrongBytes', 'endless', 'truncated', 'ignoresRange', 'dropsAfterOneChunk', 'signInPage'],
);

const event = <T>(weight: number, value: fc.Arbitrary<T>, run: (world: World, value: T) => unknown) => ({
  weight,
  value,
  run,
});

const EVENTS = {
  tapInstall: event(8, family, ({ device }, id) => install(device, id)),
  tapAll: event(4, fc.constant(FAMILIES), ({ device }, ids) => ids.forEach((id) => install(device, id))),
  tapUpdate: event(5, family, ({ device }, id) => {
    publishNext(device, id);
    install(device, id);
  }),
  cancel: event(4, family, ({ device, abandoned }, id) => {
    if (isLeftToSettings(device, id)) abandoned.add(id);
    device.cancel(id);
  }),
  tapRemove: event(3, family, ({ device, removed, abandoned }, id) => {
    if (isLeftToSettings(device, id)) abandoned.add(id);
    removed.add(id);
    device.remove(id);
  }),
  removeOutside: event(2, fc.tuple(family, fc.constantFrom(1, 9)), ({ device, removed }, [id, count]) => {
    removed.add(id);
    device.removeFontsOutside(
      fontsOf(device, id)
        .map(({ name }) => name)
        .slice(0, count),
    );
  }),
  installProfile: event(4, fc.boolean(), ({ device, abandoned }, late) => {
    const pending = device.pendingProfile();
    if (late && pending && Date.now() >= pending.until) abandoned.add(pending.release.familyId);
    return device.installPendingProfile({ late });
  }),
  offline: event(3, rarely, ({ device }, offline) => device.setOnline(!offline)),
  background: event(3, rarely, ({ device }, background) => device.setForeground(!background)),
  kill: event(5, rarely, ({ device }, background) => device.relaunch({ foreground: !background })),
  killInSystemCall: event(
    6,
    fc.record({ steps: fc.nat(20), storageFull: rarely, filesLost: rarely, thenCancel: rarely }),
    async (world, { steps, storageFull, filesLost, thenCancel }) => {
      const { device } = world;
      const isCalling = () =>
        device.records().some(({ state }) => state === 'registering' || state === 'removing');
      EVENTS.storageFull.run(world, storageFull);
      for (let idle = false; !idle && !isCalling();) idle = await device.settle(1);
      await device.settle(steps);
      device.relaunch();
      device.storage.full = false;
      if (filesLost) {
        EVENTS.purgeCaches.run(world, null);
        device.setOnline(false);
      }
      await device.runUntil(device.isLoaded);
      if (thenCancel) FAMILIES.forEach((id) => EVENTS.cancel.run(world, id));
    },
  ),
  updateApp: event(2, fc.subarray(FAMILIES, { minLength: 3 }), ({ device }, ids) => {
    carryCatalog(device, ids);
    device.relaunch();
  }),
  hostFails: event(2, hostFault, ({ device }, fault) => (device.host.faultFor = () => fault)),
  registrationFails: event(
    3,
    fc.constantFrom('denied', 'builtIn', 'conflict', 'refused', 'corrupt', 'storage', 'throws'),
    (world, fault) => {
      world.registrationFaults++;
      world.device.faults.register.push(fault);
    },
  ),
  removalFails: event(1, fc.constantFrom('refused', 'partly', 'silent'), (world, fault) => {
    world.removalRefused = true;
    world.device.faults.unregister.push(fault);
  }),
  listUnreadable: event(2, rarely, ({ device }, unreadable) => (device.faults.listUnreadable = unreadable)),
  diskFills: event(
    1,
    fc.constantFrom(Infinity, 300, 700),
    ({ device }, bytes) => (device.files.capacity = bytes),
  ),
  storageFull: event(1, rarely, (world, full) => {
    world.recordsLost ||= full;
    world.device.storage.full = full;
  }),
  purgeCaches: event(1, fc.constant(null), (world) => {
    world.purged = true;
    world.device.purgeCaches();
  }),
};

const sequences = fc.array(
  fc.oneof(
    ...Object.entries(EVENTS).map(([name, { weight, value }]) => ({
      weight,
      arbitrary: fc.record({
        name: fc.constant(name),
        value,
        thenSteps: fc.oneof(fc.nat(3), fc.nat(40), fc.constant(400)),
        // Checking only at the end would let later taps mend what went wrong earlier.
        thenCheck: fc.nat(name.startsWith('kill') ? 1 : 9).map((draw) => draw === 1),
      }),
    })),
  ),
  { minLength: 1, maxLength: 24, size: 'max' },
);

async function healAndSettle(device: SimulatedDevice) {
  Object.assign(device.faults, noFaults());
  device.host.faultFor = () => undefined;
  device.files.capacity = Infinity;
  device.storage.full = false;
  device.setOnline(true);
  device.setForeground(true);
  await device.settle();
  await device.runUntil(() =>
    device.records().every(({ state }) => ['installed', 'failed', 'builtIn'].includes(state)),
  );
  await device.settle();
}

function expectWholeOrAbsent(world: World, id: string) {
  const { device } = world;
  const fonts = fontsOf(device, id);
  if (fonts.length === 0) return;
  const { version } = fonts[0];
  expect(
    fonts.map((font) => font.version),
    `${id} is of one version`,
  ).toEqual(fonts.map(() => version));
  if (!world.removed.has(id) && !world.removalRefused)
    expect(fonts, `${id} is whole`).toHaveLength(STYLES[version].length);

  const record = device.record(id);
  const versionIsKnown = !world.abandoned.has(id) && !world.recordsLost && !world.removalRefused;
  if (record.state === 'installed') {
    expect(fonts.length, `${id} has every style`).toBeGreaterThanOrEqual(record.release.styles.length);
    if (versionIsKnown) expect(record.version, `${id}'s version`).toBe(version);
  }
}

function expectNothingLost(world: World) {
  for (const [familyId, route] of world.seenInstalled) {
    const mayBeLost = {
      pack: world.registrationFaults > 0 || world.purged || world.removalRefused,
      folder: world.registrationFaults > 1 || world.purged || world.removalRefused,
    }[route];
    if (mayBeLost || world.removed.has(familyId)) continue;
    expect(fontsOf(world.device, familyId), `${familyId} is still installed`).not.toEqual([]);
  }
}

function expectRecordsToMatchSystem({ device, abandoned }: World) {
  for (const id of FAMILIES) {
    const recorded = device.record(id)?.registeredPostscriptNames ?? [];
    const listed = fontsOf(device, id).map(({ name }) => name);
    // An abandoned profile is of no known version, so its record can only name the styles that it expects.
    if (abandoned.has(id) && recorded.length > 0) expect(listed).toEqual(expect.arrayContaining(recorded));
    else expect(new Set(recorded)).toEqual(new Set(listed));
  }
  const stored = [...device.storage.entries.values()].map((text) => JSON.parse(text).data);
  expect(new Set(stored)).toEqual(new Set(device.records()));
}

async function expectToSettleWell(world: World) {
  await healAndSettle(world.device);
  expectRecordsToMatchSystem(world);
  FAMILIES.forEach((id) => expectWholeOrAbsent(world, id));
  expectNothingLost(world);
}

/** Dismisses each failure first, since some keep their files for Retry. */
async function expectNoStrayFiles({ device }: World) {
  FAMILIES.forEach(device.cancel);
  await device.settle();
  const fallbacks = device
    .records()
    .filter(({ route }) => route === 'folder')
    .map(({ familyId, version }) => `${familyId}.${version}`);
  expect(device.stagedReleases().filter((release) => !fallbacks.includes(release))).toEqual([]);
  expect([...device.packs.held]).toEqual([]);
}

test.each<[string, RouteId[]]>([
  ['iOS', ['pack', 'profile']],
  ['Android', ['folder']],
  ['a desktop', ['system']],
])(
  'on %s, any sequence of events leaves whole families, true records and no stray file',
  async (_, routeIds) => {
    const latencies = fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 1, maxLength: 7 });
    const property = fc.asyncProperty(sequences, latencies, async (sequence, stepTimes) => {
      let steps = 0;
      const device = simulateDevice(routeIds, () => stepTimes[steps++ % stepTimes.length]);
      const world: World = {
        device,
        seenInstalled: new Map(),
        removed: new Set(),
        abandoned: new Set(),
        registrationFaults: 0,
        removalRefused: false,
        purged: false,
        recordsLost: false,
      };
      FAMILIES.forEach((id) => publishNext(device, id));
      carryCatalog(device, FAMILIES.slice(0, 3));
      await vi.advanceTimersByTimeAsync(0);

      for (const { name, value, thenSteps, thenCheck } of sequence) {
        await EVENTS[name].run(world, value);
        await device.settle(thenSteps);
        for (const { familyId, state, route } of device.records()) {
          if (state === 'installed' && fontsOf(device, familyId).length > 0)
            world.seenInstalled.set(familyId, route);
        }
        if (thenCheck) await expectToSettleWell(world);
      }

      await expectToSettleWell(world);
      await expectNoStrayFiles(world);
      expect(device.mostAtOnce.downloading).toBeLessThanOrEqual(3);
      // The family being registered may be verifying its files beside the three downloads.
      expect(device.mostAtOnce.acquiring).toBeLessThanOrEqual(4);
      expect(device.mostAtOnce.callingSystem).toBe(1);
    });
    await fc.assert(property, { seed: SEED, numRuns: RUNS_PER_PLATFORM });
  },
);
