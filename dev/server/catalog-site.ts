import express, { Router } from 'express';
import path from 'node:path';

/** Serves a built catalog as its static host should: with Range, ETag and long caching. */
export function catalogSite(catalogDir: string): Router {
  const manifestFile = path.resolve(catalogDir, 'manifest.json');
  return Router().use(
    (request, _response, next) => {
      // A browser adds "no-cache" to a page's own conditional requests, which would rule out a 304.
      delete request.headers['cache-control'];
      next();
    },
    express.static(catalogDir, {
      fallthrough: false,
      index: false,
      redirect: false,
      setHeaders: (response, file) =>
        response.setHeader(
          'Cache-Control',
          file === manifestFile ? 'no-cache' : 'public, max-age=31536000, immutable',
        ),
    }),
  );
}
