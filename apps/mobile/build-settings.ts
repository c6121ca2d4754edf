import { resolve } from 'node:path';

const VARIANTS = ['development', 'preview', 'production'] as const;

type Variant = (typeof VARIANTS)[number];

export interface BuildSettings {
  variant: Variant;
  manifestUrl: string;
  catalogDir: string | undefined;
}

/** Takes the address of the catalog's folder or of its manifest. */
function manifestUrlOf(address: string, variant: Variant): string {
  const refuse = (fault: string): Error =>
    new Error(`CATALOG_URL ${fault}. Set it to the published catalog, such as https://fonts.example.com/.`);

  if (!address) throw refuse('is not set');
  const url = URL.parse(address);
  if (!url || !['https:', 'http:'].includes(url.protocol)) throw refuse('is not a web address');
  if (url.protocol === 'http:' && variant !== 'development') {
    throw refuse('may use http only with APP_VARIANT=development');
  }
  // Every other address is made from this one's folder, and all of it ships inside the app.
  if (url.href !== url.origin + url.pathname) throw refuse('cannot hold a password, query or fragment');
  return url.href.endsWith('.json') ? url.href : `${url.href.replace(/\/$/, '')}/manifest.json`;
}

export function readBuildSettings(
  env: Record<string, string | undefined>,
  projectRoot: string,
): BuildSettings {
  const variant = VARIANTS.find((name) => name === (env.APP_VARIANT || 'production'));
  if (!variant) throw new Error(`APP_VARIANT must be one of ${VARIANTS.join(', ')}.`);
  return {
    variant,
    manifestUrl: manifestUrlOf(env.CATALOG_URL ?? '', variant),
    catalogDir: env.CATALOG_DIR && resolve(projectRoot, env.CATALOG_DIR),
  };
}
