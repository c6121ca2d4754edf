import { familySchema, licenseFileUrl, relativeUrl, type Family, type FontStyle } from '@letterloft/catalog';
import * as v from 'valibot';

export const releaseSchema = v.object({
  ...v.pick(familySchema, ['name', 'version', 'styles', 'totalBytes']).entries,
  familyId: familySchema.entries.id,
  licenseUrl: relativeUrl,
});

/** One version of a family: all that an install needs, so a catalog refresh cannot change it midway. */
export type Release = v.InferOutput<typeof releaseSchema>;

export function releaseOf(family: Family): Release {
  const { id: familyId, name, version, styles, totalBytes } = family;
  return { familyId, name, version, styles, totalBytes, licenseUrl: licenseFileUrl(family) };
}

function namesOfStyle({ postscriptName, macPostscriptName }: FontStyle): string[] {
  return macPostscriptName ? [postscriptName, macPostscriptName] : [postscriptName];
}

/** Every name that a system may report for the release's styles. */
export function postscriptNamesOf(release: Release): string[] {
  return release.styles.flatMap(namesOfStyle);
}

export function styleNamed(release: Release, postscriptName: string): FontStyle | undefined {
  return release.styles.find((style) => namesOfStyle(style).includes(postscriptName));
}

export function isWhole(release: Release, postscriptNames: readonly string[]): boolean {
  return release.styles.every((style) => namesOfStyle(style).some((name) => postscriptNames.includes(name)));
}
