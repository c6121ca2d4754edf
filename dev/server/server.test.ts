import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createComputer, type Computer } from '../../test/support/computer';
import { startServer, type RunningServer } from './server';

const SVG = `<svg>${'<path d="M0 0h10v10z"/>'.repeat(200)}</svg>`;
const MANIFEST = JSON.stringify({ families: Array(200).fill('family') });

let computer: Computer;
let server: RunningServer;
let listeningOn: unknown;
const upgrade = vi.fn((_request, socket) => socket.end('HTTP/1.1 204 No Content\r\n\r\n'));

beforeEach(async () => {
  upgrade.mockClear();
  computer = createComputer();
  const catalogDir = path.join(computer.fontFolder.dir, '../catalog');
  fs.mkdirSync(path.join(catalogDir, '.cache'), { recursive: true });
  fs.writeFileSync(path.join(catalogDir, 'manifest.json'), MANIFEST);
  fs.writeFileSync(path.join(catalogDir, 'name.svg'), SVG);
  fs.writeFileSync(path.join(catalogDir, '.cache/family.json'), '{}');
  server = await startServer({
    fontFolder: computer.fontFolder,
    catalogDir,
    app: {
      serve(request, response) {
        listeningOn = request.socket.server.address().address;
        response.send('the app');
      },
      upgrade,
    },
  });
});

afterEach(() => server.close().finally(computer.dispose));

/** Unlike fetch, this sends any header and path as given, and leaves the body compressed. */
async function get(url, headers = {}) {
  const [response] = await once(http.get(server.url, { path: url, headers, agent: false }), 'response');
  return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
}

describe('who is answered', () => {
  test('it listens on loopback alone', async () => {
    await get('/');
    expect(listeningOn).toBe('127.0.0.1');
  });

  test.each([
    { host: 'fonts.example' },
    { host: 'localhost.fonts.example' },
    { host: 'localhost:80@fonts.example' },
    { origin: 'https://fonts.example' },
    { origin: 'http://localhost:1' },
    { origin: 'null' },
    { 'sec-fetch-site': 'cross-site', 'sec-fetch-mode': 'no-cors' },
    { 'sec-fetch-site': 'same-site', 'sec-fetch-mode': 'no-cors' },
  ])('a request with %o is refused everywhere', async (headers) => {
    for (const url of ['/', '/api/fonts', '/catalog/manifest.json']) {
      expect((await get(url, headers)).status).toBe(403);
    }
  });

  test('its own page, and a link from another site, are answered', async () => {
    expect((await get('/api/fonts', { origin: server.url, 'sec-fetch-site': 'same-origin' })).status).toBe(
      200,
    );
    expect((await get('/', { 'sec-fetch-site': 'cross-site', 'sec-fetch-mode': 'navigate' })).status).toBe(
      200,
    );
  });

  test('only its own page may open the live-reload socket', async () => {
    const socket = { connection: 'Upgrade', upgrade: 'websocket' };
    await expect(get('/hot', { ...socket, origin: 'https://fonts.example' })).rejects.toThrow();
    expect(upgrade).not.toHaveBeenCalled();
    await get('/hot', { ...socket, origin: server.url });
    expect(upgrade).toHaveBeenCalledOnce();
  });
});

describe('the catalog', () => {
  test.each([
    ['manifest.json', MANIFEST, 'no-cache'],
    ['name.svg', SVG, 'public, max-age=31536000, immutable'],
  ])('%s is compressed, and cached only if it never changes', async (name, content, caching) => {
    const { headers, body } = await get(`/catalog/${name}`, { 'accept-encoding': 'gzip' });
    expect(gunzipSync(body).toString()).toBe(content);
    expect(headers['cache-control']).toBe(caching);
  });

  test("a range is of the file's own bytes, even for a client that takes gzip", async () => {
    const { status, body } = await get('/catalog/name.svg', {
      range: 'bytes=100-',
      'accept-encoding': 'gzip',
    });
    expect([status, body.toString()]).toEqual([206, SVG.slice(100)]);
  });

  test("an unchanged manifest answers a browser's conditional request with 304", async () => {
    const { etag } = (await get('/catalog/manifest.json')).headers;
    const again = await get('/catalog/manifest.json', { 'if-none-match': etag, 'cache-control': 'no-cache' });
    expect(again.status).toBe(304);
  });

  test.each([
    ['missing.ttf', 404],
    ['.cache/family.json', 404],
    ['../fonts.conf', 403],
    ['%2e%2e/fonts.conf', 403],
  ])('%s gets %i', async (url, status) => {
    expect((await get(`/catalog/${url}`)).status).toBe(status);
  });
});
