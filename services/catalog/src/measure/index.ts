import { regularStyle, type FamilyDetails } from '@letterloft/catalog';
import type { Measurements, StaticStyle } from '../described-family';
import { coverageOf, rangesOf } from './coverage';
import { hasKanji, languagesOf } from './languages';
import { openFace } from './open-faces';
import { scriptsOf, SYMBOLS } from './scripts';
import { shapeOf } from './shape';

export { MEASURED_LANGUAGES } from './languages';

export interface MeasuredFamily extends Measurements {
  ranges: FamilyDetails['ranges'];
}

/** `primaryScript` is the source's word for what the family was made for. It counts if the glyphs bear it out. */
export function measureFamily(styles: readonly StaticStyle[], primaryScript?: string): MeasuredFamily {
  const regular = openFace(regularStyle(styles).bytes);
  const coverage = coverageOf(styles.map((style) => openFace(style.bytes)));
  const languages = languagesOf(coverage);
  const kanaOnly = languages.includes('ja') && !hasKanji(coverage);
  const scripts = scriptsOf(coverage, { languages, kanaOnly }, primaryScript);
  return {
    scripts,
    languages,
    kanaOnly,
    colorFont: regular.isColor,
    // Latin is what nearly all families share, so it is where their shapes can be compared.
    shape: shapeOf(regular, scripts.includes('Latn') ? 'Latn' : (scripts[0] ?? SYMBOLS)),
    ranges: rangesOf(coverage),
  };
}
