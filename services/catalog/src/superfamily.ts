/** Related families share the first word of their names: Noto, Rubik, Playwrite, Edu. */
export function superfamilyOf(familyName: string): string {
  return familyName.toLowerCase().replace(/ .*/, '');
}
