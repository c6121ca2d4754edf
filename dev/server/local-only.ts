import type { IncomingHttpHeaders } from 'node:http';

const LOOPBACK_HOST = /^(?:localhost|127\.0\.0\.1)(?::\d+)?$/i;

/**
 * Whether a request comes from the app's own page or from a program on this computer. Listening on loopback
 * is not enough: any site open in the browser can send requests there, or point a name of its own at it.
 */
export function isLocalRequest(headers: IncomingHttpHeaders): boolean {
  const { host = '', origin, 'sec-fetch-site': site, 'sec-fetch-mode': mode } = headers;
  if (!LOOPBACK_HOST.test(host)) return false;
  if (origin !== undefined) return origin === `http://${host}`;
  // Scripts and images are fetched with no Origin. Another site may link to the app, and no more.
  return site === undefined || site === 'same-origin' || site === 'none' || mode === 'navigate';
}
