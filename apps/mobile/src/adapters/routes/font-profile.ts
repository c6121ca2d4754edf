import type { Release } from '@letterloft/installer';
import { build } from 'plist';

/** Spares the question of which device to install on. */
const IPHONE_OR_IPAD = 1;

/** A configuration profile of one family. `fonts` are in the order of `release.styles`. */
export function fontProfile(release: Release, fonts: Uint8Array[], randomUuid: () => string): string {
  // Holds no version, so that installing a newer profile replaces the older one.
  const identifier = `app.letterloft.fonts.${release.familyId}`;
  return build(
    {
      PayloadType: 'Configuration',
      PayloadVersion: 1,
      PayloadIdentifier: identifier,
      PayloadUUID: randomUuid(),
      PayloadDisplayName: release.name,
      PayloadOrganization: 'Letterloft',
      TargetDeviceType: IPHONE_OR_IPAD,
      PayloadContent: fonts.map((font, index) => ({
        PayloadType: 'com.apple.font',
        PayloadVersion: 1,
        PayloadIdentifier: `${identifier}.${index + 1}`,
        PayloadUUID: randomUuid(),
        Name: `${release.name} ${release.styles[index]?.styleName}`,
        Font: font,
      })),
    },
    { invalidCharReplacement: '?' },
  );
}
