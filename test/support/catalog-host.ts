import type { CatalogManifest, FontStyle } from '@letterloft/catalog';
import type { RequestHandler, Response } from 'express';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const CATALOG_PATH = '/catalog/';

interface SeenRequest {
  /** Relative to the manifest, like the URLs in it. */
  url: string;
  range: string | undefined;
  /** Undefined until the whole answer has been sent. */
  status?: number;
}

export type CatalogHost = ReturnType<typeof createCatalogHost>;

/** What one test's server holds and has been asked for, and ways to make it answer otherwise. */
export function createCatalogHost(dir: string) {
  const fileOf = (url: string) => path.join(dir, url);
  const bytesOf = (style: FontStyle) => readFileSync(fileOf(style.fileUrl));
  const manifest: CatalogManifest = JSON.parse(readFileSync(fileOf('manifest.json'), 'utf8'));
  const requests: SeenRequest[] = [];
  const answers = new Map<string, RequestHandler>();

  const intercept: RequestHandler = (request, response, next) => {
    if (!request.path.startsWith(CATALOG_PATH)) return next();
    const seen: SeenRequest = { url: request.path.slice(CATALOG_PATH.length), range: request.headers.range };
    requests.push(seen);
    response.on('finish', () => (seen.status = response.statusCode));
    const answer = answers.get(seen.url);
    return answer ? answer(request, response, next) : next();
  };

  /** Answers one URL with an Express handler, until the returned function is called. */
  function answer(url: string, handler: RequestHandler) {
    answers.set(url, handler);
    return () => void answers.delete(url);
  }

  return {
    dir,
    manifest,
    requests,
    intercept,
    answer,
    fileOf,
    bytesOf,
    requestsFor: (url: string) => requests.filter((request) => request.url === url),

    family(name: string) {
      const family = manifest.families.find((candidate) => candidate.name === name);
      if (!family) throw new Error(`The catalog has no family named ${name}.`);
      return family;
    },

    /** Serves `manifest`, with whatever the test has changed in it, as a new edition. */
    publish() {
      manifest.version += '-next';
      const edition = structuredClone(manifest);
      answer('manifest.json', (_request, response) => response.json(edition));
    },

    /** Sends only the first share of a font, and leaves every request for it hanging. */
    stall(style: FontStyle, share: number) {
      const bytes = bytesOf(style);
      const sentBytes = Math.ceil(bytes.length * share);
      const hanging: { finish: () => void; response: Response }[] = [];
      const restore = answer(style.fileUrl, ({ headers }, response, next) => {
        if (headers.range) return void hanging.push({ response, finish: next });
        response.writeHead(200, { 'Content-Length': bytes.length }).write(bytes.subarray(0, sentBytes));
        hanging.push({ response, finish: () => response.end(bytes.subarray(sentBytes)) });
      });
      return {
        sentBytes,
        finish() {
          restore();
          hanging.forEach(({ finish }) => finish());
        },
        drop() {
          restore();
          hanging.forEach(({ response }) => response.destroy());
        },
      };
    },
  };
}
