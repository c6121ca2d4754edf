import { createProxyServer, proxyUpgrade } from 'httpxy';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { runExpo } from './expo-cli';
import type { AppHost } from './server';

export interface Metro extends AppHost {
  /** Resolves once the app has been bundled, so that the first page opens at once. */
  start(onExit: () => void): Promise<void>;
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Passes Metro's log on, apart from its greeting, which names an address that has no catalog. */
function untilListening(log: Readable, address: string): Promise<void> {
  let listening = false;
  return new Promise((resolve) =>
    createInterface(log).on('line', (line) => {
      if (listening) console.log(line);
      listening ||= line.includes(address);
      if (listening) resolve();
    }),
  );
}

/** Metro on a private port, which the browser reaches through the dev server. */
export async function createMetro(): Promise<Metro> {
  const port = await freePort();
  const target = `http://127.0.0.1:${port}`;
  const proxy = createProxyServer({ target });
  return {
    serve: (request, response) => proxy.web(request, response).catch(() => response.destroy()),
    upgrade: (request, socket, head) =>
      proxyUpgrade(target, request, socket, head).catch(() => socket.destroy()),
    async start(onExit) {
      const expo = runExpo('start', '--localhost', '--port', String(port)).once('exit', onExit);
      await untilListening(expo.stdout, `:${port}`);
      const page = await (await fetch(target)).text();
      const bundleUrl = /<script src="([^"]+)"/.exec(page)?.[1];
      if (bundleUrl) await (await fetch(target + bundleUrl)).body?.cancel();
    },
  };
}
