import { startServer, type ServerOptions } from '../../dev/server/server';
import { exportedApp } from '../../dev/server/web-export';
import { createComputer } from './computer';
import { ensureWebBuild } from './web-build';

interface Options extends Pick<ServerOptions, 'catalogDir' | 'intercept'> {
  platform?: NodeJS.Platform;
}

export type ServedApp = Awaited<ReturnType<typeof serveApp>>;

/** Serves the production export and a catalog on a free port, installing into a temporary font folder. */
export async function serveApp({ platform, ...options }: Options) {
  const app = exportedApp(await ensureWebBuild());
  const computer = createComputer(platform);
  const server = await startServer({ ...options, app, fontFolder: computer.fontFolder });
  return { url: server.url, computer, close: () => server.close().finally(computer.dispose) };
}
