import { afterEach, expect, test, vi } from 'vitest';
import { createHttpSource, type HttpSourceOptions } from '../src';
import { CHUNK_BYTES, createFontHost, type HostFault } from './fakes/font-host';
import { createMemoryFiles } from './fakes/memory-files';
import { contentOf, FILE_BYTES, sampleRelease, sha256Of } from './fakes/sample-releases';

const family = sampleRelease('alpha', 'v1', ['Regular', 'Bold', 'Italic']);
const single = sampleRelease('solo', 'v1', ['Regular']);

function setUp(options: Partial<HttpSourceOptions> = {}, host = createFontHost()) {
  const files = createMemoryFiles();
  const source = createHttpSource({ ...host, files, sha256: async (bytes) => sha256Of(bytes), ...options });
  const progress: number[] = [];
  function acquire(release = single, fault?: HostFault, signal = new AbortController().signal) {
    host.faultFor = (fileUrl) => (fileUrl.includes('regular') ? fault : undefined);
    return source.acquire(release, signal, (bytes) => progress.push(bytes));
  }
  return { host, files, source, progress, acquire };
}

afterEach(() => void vi.useRealTimers());

test('fetches the styles side by side, and gives their paths in order', async () => {
  const { host, files, source } = setUp();
  const requestsAtProgress: number[] = [];
  const { paths } = await source.acquire(family, new AbortController().signal, (bytes) => {
    if (bytes > 0) requestsAtProgress.push(host.requests.length);
  });
  expect(paths.map((path) => files.contents.get(path))).toEqual(
    family.styles.map(({ fileUrl }) => contentOf(fileUrl)),
  );
  expect(requestsAtProgress[0]).toBe(3);
});

test('resumes from the same byte, unencoded, and counts what it holds as progress', async () => {
  const host = createFontHost();
  const fetch = vi.fn(host.fetch);
  const { acquire, progress } = setUp({ fetch }, host);
  expect(await acquire(single, 'dropsAfterOneChunk')).toEqual({ kind: 'unreachable' });
  expect(await acquire()).toMatchObject({ kind: 'ok' });
  expect(fetch.mock.lastCall[1].headers).toEqual({ Range: 'bytes=40-', 'Accept-Encoding': 'identity' });
  expect(host.sentBytes).toBe(FILE_BYTES);
  expect(progress).toEqual([0, 40, 40, 80, 100]);
});

test('starts over when the server ignores the range', async () => {
  const { acquire } = setUp();
  await acquire(single, 'dropsAfterOneChunk');
  expect(await acquire(single, 'ignoresRange')).toMatchObject({ kind: 'ok' });
});

test('verifies files that it holds without the network', async () => {
  const { acquire, host, files } = setUp();
  const { paths } = await acquire();
  host.online = false;
  expect(await acquire()).toEqual({ kind: 'ok', paths });
  files.contents.get(paths[0])[0]++;
  expect(await acquire()).toEqual({ kind: 'corrupt' });
});

test.each<[HostFault, string]>([
  ['wrongBytes', 'corrupt'],
  [{ status: 404 }, 'corrupt'],
  [{ status: 403 }, 'corrupt'],
  [{ status: 429 }, 'unreachable'],
  [{ status: 503 }, 'unreachable'],
])('%o on one style makes the family %s', async (fault, kind) => {
  expect(await setUp().acquire(family, fault)).toEqual({ kind });
});

test('a file that is too short on the host is corrupt at the second try', async () => {
  const { acquire } = setUp();
  expect(await acquire(single, 'truncated')).toEqual({ kind: 'unreachable' });
  expect(await acquire(single, 'truncated')).toEqual({ kind: 'corrupt' });
});

test('stops once a file passes its stated size', async () => {
  const { acquire, host } = setUp();
  expect(await acquire(single, 'endless')).toEqual({ kind: 'corrupt' });
  expect(host.sentBytes).toBeLessThanOrEqual(FILE_BYTES + CHUNK_BYTES);
});

test("a Wi-Fi network's sign-in page costs none of the bytes held", async () => {
  const { acquire, host } = setUp();
  await acquire(single, 'dropsAfterOneChunk');
  expect(await acquire(single, 'signInPage')).toEqual({ kind: 'unreachable' });
  await acquire();
  expect(host.sentBytes).toBe(FILE_BYTES);
});

test('a full disk is a storage failure', async () => {
  const { acquire, files } = setUp();
  files.capacity = 150;
  expect(await acquire(family)).toEqual({ kind: 'storage' });
});

test('gives up on a silent connection, and not on a slow one', async () => {
  vi.useFakeTimers();
  const stalled = setUp().acquire(family, 'stalls');
  const slow = setUp(
    {},
    createFontHost(() => new Promise((resolve) => setTimeout(resolve, 7000))),
  ).acquire(family);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(await stalled).toEqual({ kind: 'unreachable' });
  expect(await slow).toMatchObject({ kind: 'ok' });
  expect(vi.getTimerCount()).toBe(0);
});

test('can be aborted', async () => {
  const { acquire, host } = setUp();
  const controller = new AbortController();
  const acquired = acquire(family, 'stalls', controller.signal);
  await vi.waitUntil(() => host.requests.length === 3);
  controller.abort();
  expect(await acquired).toEqual({ kind: 'aborted' });
});

test('hashes one file at a time', async () => {
  const log: string[] = [];
  async function sha256(bytes: Uint8Array) {
    log.push('begin');
    await new Promise((resolve) => setTimeout(resolve));
    log.push('end');
    return sha256Of(bytes);
  }
  await setUp({ sha256 }).acquire(family);
  expect(log).toEqual(['begin', 'end', 'begin', 'end', 'begin', 'end']);
});

test('fetches the licence when asked, once, and gives its path last', async () => {
  const { acquire, files, host } = setUp({ withLicense: true });
  await acquire();
  const { paths } = await acquire();
  expect(files.contents.get(paths[1])).toEqual(contentOf(single.licenseUrl));
  expect(host.requests).toHaveLength(2);
});

test('discards one release, or all but some, and nothing outside its folder', async () => {
  const { acquire, files, source } = setUp();
  const newer = sampleRelease('solo', 'v2', ['Regular']);
  await files.write('previews/face.ttf', 'kept');
  for (const release of [family, single, newer]) await acquire(release);

  await source.discardAllBut([single, newer]);
  await source.discard(single);
  expect([...files.contents.keys()]).toEqual(['previews/face.ttf', 'downloads/solo.v2/solo-regular.ttf']);
});
