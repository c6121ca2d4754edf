import { expect, it } from 'vitest';
import { createPreviewCache } from '../preview-cache';
import { createFakePhone } from './fake-phone';

function setUp() {
  const phone = createFakePhone();
  phone.fetch.mockImplementation(async () => new Response(new Uint8Array(100)));
  const open = () => {
    const cache = createPreviewCache(phone, 250);
    const use = (name) =>
      cache.obtain(
        { url: name, styleId: name, isSound: ({ length }) => length === 100 },
        new AbortController().signal,
      );
    return { ...cache, use };
  };
  const held = async () =>
    (await phone.cache.list('previews')).filter((name) => name !== 'index.json').sort();
  return { phone, open, held };
}

it('drops the least recently used file, remembering the order over a restart', async () => {
  const { phone, open, held } = setUp();
  const cache = open();
  for (const name of ['a', 'b', 'a']) await cache.use(name);
  await open().use('c');
  expect(await held()).toEqual(['a', 'c']);
  expect(phone.fetch).toHaveBeenCalledTimes(3);
  expect(await open().totalBytes()).toBe(200);
});

it('stays under its cap when many files arrive at once', async () => {
  const { open, held } = setUp();
  await Promise.all([...'abcdef'].map(open().use));
  expect(await held()).toHaveLength(2);
});

it('does not keep a Wi-Fi sign-in page', async () => {
  const { phone, open, held } = setUp();
  phone.fetch.mockResolvedValueOnce(new Response('<html>'));
  await expect(open().use('a')).rejects.toThrow('did not send a');
  expect(await held()).toEqual([]);
});

it('fetches again what the system has purged', async () => {
  const { phone, open, held } = setUp();
  const cache = open();
  await phone.cache.remove(await cache.use('a'));
  await cache.use('a');
  expect([await held(), await cache.totalBytes()]).toEqual([['a'], 100]);
});

it('clears itself and an unreadable index without touching downloads', async () => {
  const { phone, open, held } = setUp();
  await phone.cache.write('downloads/lora', 'half');
  await open().use('a');
  await open().clear();
  expect(await held()).toEqual([]);

  await open().use('b');
  await phone.cache.write('previews/index.json', '{');
  expect([await open().totalBytes(), await held()]).toEqual([0, []]);
  expect(await phone.cache.readText('downloads/lora')).toBe('half');
});
