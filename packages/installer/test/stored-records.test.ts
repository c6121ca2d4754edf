import { expect, test } from 'vitest';
import { sampleRelease } from './fakes/sample-releases';
import { deviceWith } from './simulated-device';

const solo = sampleRelease('solo', 'v1', ['Regular']);

/** As released apps have stored it. A change that this no longer survives needs a new format and a migration. */
const FORMAT_1 = {
  format: 1,
  data: {
    familyId: 'solo',
    version: 'v1',
    bytes: 100,
    state: 'installed',
    turn: 1,
    progress: 1,
    paused: false,
    waiting: null,
    errorCode: null,
    conflictingStyle: null,
    previous: null,
    registeredPostscriptNames: ['Solo-Regular'],
    installedAt: '2027-01-08T12:00:00.000Z',
    route: 'pack',
    release: {
      familyId: 'solo',
      name: 'Solo',
      version: 'v1',
      totalBytes: 100,
      licenseUrl: 'families/solo/license.txt',
      styles: [
        {
          id: 'solo-regular',
          familyId: 'solo',
          styleName: 'Regular',
          weight: 400,
          italic: false,
          fileUrl: 'fonts/v1/solo-regular.ttf',
          fileBytes: 100,
          sha256: solo.styles[0].sha256,
          postscriptName: 'Solo',
          macPostscriptName: 'Solo-Regular',
        },
      ],
    },
  },
};

async function launchWith(entries: Record<string, string>, route = 'pack') {
  const device = await deviceWith(route);
  for (const [key, text] of Object.entries(entries)) device.storage.entries.set(key, text);
  device.faults.listUnreadable = true;
  device.relaunch();
  await device.settle();
  return device;
}

test('a record is written in format 1, one entry a family', async () => {
  const device = await deviceWith('pack', solo);
  const data = { ...FORMAT_1.data, installedAt: expect.stringMatching(/^2027-03-01T[\d:.]+Z$/) };
  expect([...device.storage.entries].map(([key, text]) => [key, JSON.parse(text)])).toEqual([
    ['installation/solo', { format: 1, data }],
  ]);
});

test('format 1 is read, and an unreadable entry costs only itself', async () => {
  const device = await launchWith({
    'installation/cut-short': '{"format":1,"da',
    'installation/newer': JSON.stringify({ format: 2, data: {} }),
    'installation/solo': JSON.stringify(FORMAT_1),
  });
  expect(device.records()).toEqual([FORMAT_1.data]);
});

test('a record of a route that the build lacks is left alone', async () => {
  const device = await launchWith({ 'installation/solo': JSON.stringify(FORMAT_1) }, 'system');
  expect(device.records()).toEqual([]);
  expect(device.storage.entries.size).toBe(1);
});
