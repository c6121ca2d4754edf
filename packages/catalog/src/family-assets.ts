import type { Family } from './manifest';

type Assets = Pick<Family, 'assetsUrl'>;

export function detailsUrl(family: Assets): string {
  return `${family.assetsUrl}details.json`;
}

/** The family's own licence file: its copyright notice and the full text. */
export function licenseFileUrl(family: Assets): string {
  return `${family.assetsUrl}license.txt`;
}

export function lineImageUrl(family: Assets & Pick<Family, 'imageFormat'>, lineId: string): string {
  return `${family.assetsUrl}${lineId}.${family.imageFormat}`;
}

/** Joins as text: checked URLs hold only plain segments, and this runs for every image on screen. */
export function resolveUrl(manifestUrl: string, relativeUrl: string): string {
  return manifestUrl.slice(0, manifestUrl.lastIndexOf('/') + 1) + relativeUrl;
}
