import compression from 'compression';
import express, { type ErrorRequestHandler, type RequestHandler } from 'express';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';
import { isValiError } from 'valibot';
import { catalogSite } from './catalog-site';
import { fontApi } from './font-api';
import type { FontFolder } from './font-folder';
import { isLocalRequest } from './local-only';

/** Where the page and its scripts come from: Metro, or a finished export. */
export interface AppHost {
  serve: RequestHandler;
  upgrade?: (request: IncomingMessage, socket: Duplex, head: Buffer) => void;
}

export interface ServerOptions {
  fontFolder: FontFolder;
  catalogDir?: string;
  app?: AppHost;
  /** Any free one when absent. */
  port?: number;
  /** Sees each accepted request first, to record, delay or answer it. */
  intercept?: RequestHandler;
}

export interface RunningServer {
  url: string;
  close(): Promise<void>;
}

const refuseStrangers: RequestHandler = (request, response, next) => {
  if (isLocalRequest(request.headers)) next();
  else response.status(403).type('text').send('This server answers only its own page, at localhost.');
};

// A range counts the file's own bytes, so a ranged answer is never compressed.
const compressText = compression({
  filter: (request, response) => !request.headers.range && compression.filter(request, response),
});

const answerBadRequest: ErrorRequestHandler = (error, _request, response, next) => {
  if (isValiError(error)) response.status(400).type('text').send(error.message);
  else if (error.status < 500) response.set('Cache-Control', 'no-store').sendStatus(error.status);
  else next(error);
};

/** Serves the app, the catalog (below /catalog) and the font API (below /api) at one loopback address. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { fontFolder, catalogDir, app, port = 0, intercept } = options;
  const site = express().use(refuseStrangers, compressText);
  if (intercept) site.use(intercept);
  site.use('/api', fontApi(fontFolder));
  if (catalogDir) site.use('/catalog', catalogSite(catalogDir));
  if (app) site.use(app.serve);
  site.use(answerBadRequest);

  const server = createServer(site).on('upgrade', (request, socket, head) => {
    if (app?.upgrade && isLocalRequest(request.headers)) app.upgrade(request, socket, head);
    else socket.destroy();
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
