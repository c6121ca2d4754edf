import type { Artwork, Family, Line } from '@letterloft/catalog';
import { drawLine, drawTitle, type Drawing } from '../draw';
import type { SiteFiles } from '../publish/site-files';

export interface PhrasesJob {
  fontUrl: string;
  format: Family['imageFormat'];
  phrases: (Line & { language: string })[];
}

/** The phrases that the font can write, by line id. */
export async function drawPhrases(job: PhrasesJob, files: SiteFiles): Promise<Record<string, Drawing>> {
  const font = files.read(job.fontUrl);
  const drawings: Record<string, Drawing> = {};
  for (const { id, text, language } of job.phrases) {
    const drawing = await drawLine(font, text, { language, format: job.format });
    if (drawing) drawings[id] = drawing;
  }
  return drawings;
}

export interface TitleJob {
  language: string;
  text: string;
  fontUrls: string[];
}

/** The title in the first of the fonts that can write it. */
export async function drawShelfTitle(job: TitleJob, files: SiteFiles): Promise<Artwork | undefined> {
  for (const fontUrl of job.fontUrls) {
    const drawing = await drawTitle(files.read(fontUrl), job.text, job.language);
    if (drawing) return files.addImage(drawing);
  }
  return undefined;
}
