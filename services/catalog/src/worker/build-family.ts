import type { Family, FamilyDetails, FontStyle } from '@letterloft/catalog';
import { omit, pick, sumBy, zip } from 'es-toolkit';
import type { Measurements } from '../described-family';
import { drawFamily, type DrawnFamily } from '../draw';
import { previewCopy } from '../fonts/preview-copy';
import { extensionOf } from '../fonts/sfnt';
import { sha256 } from '../hash';
import { measureFamily, type MeasuredFamily } from '../measure';
import type { PlannedFamily } from '../plan/plan-families';
import { messageOf, type Problem } from '../problem';
import type { SiteFiles } from '../publish/site-files';
import { makeStaticStyles, type MadeStyle } from './static-styles';

export interface FamilyJob extends Pick<PlannedFamily, 'id' | 'name' | 'styles'> {
  primaryScript: string | undefined;
}

/** All that follows from a family's fonts alone. */
export interface BuiltFamily extends Pick<Family, 'styles' | 'totalBytes' | 'version'> {
  measurements: Measurements;
  drawn: Pick<DrawnFamily, 'imageFormat' | 'name' | 'lines'>;
  details: Omit<FamilyDetails, 'copyright'>;
}

export interface Refusal extends Problem {
  check: 'draws-cleanly' | 'has-usable-fonts';
}

/** A sum of hashes: for a family of one style it repeats that hash, and so costs the manifest nothing. */
function versionOf(styles: readonly FontStyle[]): string {
  return sumBy(styles, (style) => parseInt(style.sha256.slice(0, 8), 16))
    .toString(16)
    .padStart(8, '0');
}

function publishFamily(
  familyId: string,
  made: MadeStyle[],
  measured: MeasuredFamily,
  drawn: DrawnFamily,
  files: SiteFiles,
): BuiltFamily {
  // The keys are in the order that compresses best.
  const styles = made.map(({ bytes, ...style }): FontStyle => ({
    familyId,
    ...pick(style, ['id', 'postscriptName', 'macPostscriptName', 'styleName', 'weight', 'italic']),
    fileBytes: bytes.length,
    sha256: sha256(bytes),
    fileUrl: files.add('fonts', extensionOf(bytes), bytes),
  }));
  const previews = zip(made, drawn.styleRows).map(([{ bytes }, { styleId, image }]) => {
    const copy = previewCopy(bytes);
    return {
      styleId,
      image: files.addImage(image),
      previewFontUrl: files.add('previews', extensionOf(copy), copy),
      previewFontBytes: copy.length,
    };
  });

  return {
    styles,
    totalBytes: sumBy(styles, (style) => style.fileBytes),
    version: versionOf(styles),
    measurements: omit(measured, ['ranges']),
    drawn: pick(drawn, ['imageFormat', 'name', 'lines']),
    details: {
      ranges: measured.ranges,
      ...pick(drawn, ['pangrams', 'metrics']),
      styles: previews,
      characterGrids: drawn.characterGrids.map((grid) => ({
        ...grid,
        image: files.addImage(grid.image),
      })),
    },
  };
}

/** Makes, measures, draws and writes a family's styles. A fault in its fonts is returned, never thrown. */
export async function buildFamily(job: FamilyJob, files: SiteFiles): Promise<BuiltFamily | Refusal> {
  const remedy = 'Get sound static files from the publisher.';
  try {
    const made = makeStaticStyles(job.id, job.name, job.styles);
    const measured = measureFamily(made, job.primaryScript);
    const drawn = await drawFamily(job.name, made, measured);
    const faults = drawn.faults.map(({ kind, subject }) => `${subject} is ${kind}`);
    if (faults.length > 0)
      return { check: 'draws-cleanly', reason: `When drawn, ${faults.join(', ')}.`, remedy };
    return publishFamily(job.id, made, measured, drawn, files);
  } catch (error) {
    // A full or read-only disk is not the family's fault.
    if (error instanceof Error && 'syscall' in error) throw error;
    return { check: 'has-usable-fonts', reason: `${messageOf(error)}.`, remedy };
  }
}
