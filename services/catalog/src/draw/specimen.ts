import { regularStyle, scriptOfLanguage, type FamilyDetails } from '@letterloft/catalog';
import { SAMPLES } from '../../curation/samples';
import type { Measurements, StaticStyle } from '../described-family';
import { isRightToLeft } from '../measure/alphabets';
import type { Face } from '../measure/face';
import { heightsOf } from '../measure/letter-height';
import { openFace } from '../measure/open-faces';
import { SYMBOLS } from '../measure/scripts';
import { layoutFault } from './faults';
import { layOutGrid, layOutLine, type Layout } from './layout';
import { layOutText } from './lines';
import { metricsOf } from './metrics';
import { gridCharacters, pangramsOf, standInText } from './specimen-texts';

/** Everything that shows a family, set and ready to be drawn in any format. */
export interface Specimen extends Pick<FamilyDetails, 'pangrams' | 'metrics'> {
  name: Layout;
  lines: Map<string, Layout>;
  styleRows: { style: StaticStyle; layout: Layout }[];
  grids: { script: string; layout: Layout }[];
}

/** The accented letters that reach furthest above, below and beside. */
const FAR_REACHING = 'ÅÉÎÖÑŐŠẤẲỄÇĄȘỴçďįïĩľýΆΐЙЂђ';

function sampleLines(face: Face, { scripts, languages }: Measurements): Map<string, Layout> {
  const wanted = [
    ...scripts.map((script) => ({ sample: SAMPLES[script], script, language: undefined })),
    ...languages.map((language) => ({
      sample: SAMPLES[language],
      script: scriptOfLanguage(language),
      language,
    })),
  ];
  const lines = new Map<string, Layout>();
  for (const { sample, script, language } of wanted) {
    const layout = sample && layOutText(face, sample.text, script, language);
    if (layout) lines.set(sample.id, layout);
  }
  return lines;
}

export function specimenOf(name: string, styles: readonly StaticStyle[], measured: Measurements): Specimen {
  const regular = openFace(regularStyle(styles).bytes);
  const faces = [...new Set([regular, ...styles.map((style) => openFace(style.bytes))])];
  const [primary = SYMBOLS] = measured.scripts;
  const { letterHeight } = measured.shape;
  const heightIn = (script: string): number => heightsOf(regular, script).letterHeight;
  const standIn = standInText(regular, primary);

  // Every style is set at Regular's size, so that the rows show their true differences.
  const label = (face: Face, text: string): Layout =>
    [text, text.toUpperCase(), text.toLowerCase()]
      .filter((spelling) => face.writes(spelling))
      .map((spelling) => layOutLine({ face, letterHeight }, spelling))
      .find((layout) => !layoutFault(layout)) ??
    layOutLine({ face, letterHeight: heightIn(primary) }, standIn);

  const grids = measured.scripts
    .map((script) => {
      const setting = { face: regular, letterHeight: heightIn(script) };
      return { script, layout: layOutGrid(setting, gridCharacters(regular, script), isRightToLeft(script)) };
    })
    .filter(({ layout }) => !layoutFault(layout));

  const pangrams = pangramsOf(faces, measured, standIn);
  const letters = [...FAR_REACHING, ...grids.flatMap(({ layout }) => layout.runs.map((run) => run.text))];
  const typed = [...letters.filter((letter) => regular.writes(letter)), ...Object.values(pangrams)];
  return {
    name: label(regular, name),
    lines: sampleLines(regular, measured),
    styleRows: styles.map((style) => ({ style, layout: label(openFace(style.bytes), style.styleName) })),
    grids,
    pangrams,
    metrics: metricsOf(faces, typed, primary === 'Latn' ? letterHeight : heightIn(primary)),
  };
}
