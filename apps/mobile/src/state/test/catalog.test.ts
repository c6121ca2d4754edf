import { MAX_MANIFEST_BYTES } from '@letterloft/catalog';
import { beforeEach, expect, it, vi } from 'vitest';
import { refreshCatalog, selectManifest } from '../catalog';
import { createFakePhone, fakeClock, manifestAnswer, settle } from './fake-phone';

beforeEach(fakeClock);

const versionIn = (store) => selectManifest(store.getState())?.version;
const faultIn = (store) => store.getState().catalog.fault;
const neverAnswer = (_, { signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

async function phoneWithCache(headers = {}) {
  const phone = createFakePhone();
  phone.fetch.mockResolvedValueOnce(manifestAnswer({}, headers));
  await phone.launch();
  return phone;
}

it('opens the cached catalog at once, and gives up on the host after 15 seconds', async () => {
  const phone = await phoneWithCache();
  phone.fetch.mockImplementation(neverAnswer);
  const store = await phone.launch();
  await vi.advanceTimersByTimeAsync(14_999);
  expect([versionIn(store), faultIn(store)]).toEqual(['first', undefined]);
  await vi.advanceTimersByTimeAsync(1);
  expect([versionIn(store), faultIn(store)]).toEqual(['first', 'unreachable']);
});

it.each([
  [{ etag: '"a"' }, { 'If-None-Match': '"a"' }],
  [
    { 'last-modified': 'Fri, 01 Jan 2027 00:00:00 GMT' },
    { 'If-Modified-Since': 'Fri, 01 Jan 2027 00:00:00 GMT' },
  ],
])('after %j asks with %j', async (given, asked) => {
  const phone = await phoneWithCache(given);
  phone.fetch.mockResolvedValueOnce(new Response(null, { status: 304 }));
  const store = await phone.launch();
  expect(phone.fetch.mock.lastCall[1].headers).toEqual(asked);
  expect([versionIn(store), faultIn(store)]).toEqual(['first', undefined]);
});

it.each([
  ['a Wi-Fi sign-in page', () => new Response('<html>'), 'unreachable'],
  ['a server error', () => new Response('', { status: 503 }), 'unreachable'],
  [
    'an oversized manifest',
    () => manifestAnswer({ version: 'huge' }, { 'content-length': MAX_MANIFEST_BYTES + 1 }),
    'unreachable',
  ],
  ['a newer format', () => manifestAnswer({ version: 'next', formatVersion: 2 }), 'newerFormat'],
])('keeps the cached catalog in the face of %s', async (_, answer, fault) => {
  const phone = await phoneWithCache();
  phone.fetch.mockImplementation(async () => answer());
  await phone.launch();
  const store = await phone.launch();
  expect([versionIn(store), faultIn(store)]).toEqual(['first', fault]);
});

it('replaces the catalog on a refresh, even when the disk is too full to keep it', async () => {
  const phone = createFakePhone();
  const store = await phone.launch();
  phone.documents.capacity = 0;
  phone.fetch.mockResolvedValueOnce(manifestAnswer({ version: 'second' }));
  await store.dispatch(refreshCatalog());
  expect([versionIn(store), faultIn(store)]).toEqual(['second', undefined]);
});

it('tries an unreachable host again by itself', async () => {
  const phone = createFakePhone();
  phone.fetch.mockRejectedValueOnce(new Error('No route'));
  const store = await phone.launch();
  expect(versionIn(store)).toBeUndefined();
  await vi.advanceTimersByTimeAsync(30_000);
  await settle();
  expect(versionIn(store)).toBe('first');
});
