import { fontStyleSchema } from '@letterloft/catalog';
import type { RegistrarOutcome } from '@letterloft/installer';
import express, { Router, type Request } from 'express';
import * as v from 'valibot';
import type { FontFolder } from './font-folder';
import { addFamily, installedFonts, removeFonts, type FontUpload } from './installed-fonts';
import { findNameClash } from './name-clash';

/** The largest CJK families are about 160 MB. */
const MAX_FAMILY_SIZE = '512mb';

// Neither of these can hold a slash or start with a dot, so the browser has no way to name a path.
const { familyId: familyIdSchema, postscriptName: nameSchema } = fontStyleSchema.entries;
const partsSchema = v.pipe(
  v.array(v.tuple([nameSchema, v.blob()])),
  v.nonEmpty('Send one form part a font.'),
);

async function uploadedFonts(request: Request): Promise<FontUpload[]> {
  const body = new Response(request.body, { headers: { 'Content-Type': request.get('Content-Type') ?? '' } });
  const form = (await body.formData().catch(() => [])) as Iterable<unknown>;
  const parts = v.parse(partsSchema, [...form]);
  return Promise.all(
    parts.map(async ([postscriptName, blob]) => ({
      postscriptName,
      bytes: Buffer.from(await blob.arrayBuffer()),
    })),
  );
}

function outcomeOf(change: () => void): RegistrarOutcome {
  try {
    change();
    return { kind: 'ok' };
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    console.error(`The font folder could not be changed: ${message}`);
    return { kind: code === 'ENOSPC' ? 'storage' : 'refused' };
  }
}

/** What the desktop registrar calls in place of a phone's font registration. */
export function fontApi(folder: FontFolder): Router {
  const { dir, savesOnly } = folder;
  const formBody = express.raw({ type: 'multipart/form-data', limit: MAX_FAMILY_SIZE });
  return Router()
    .get('/font-folder', (_request, response) => {
      response.json({ dir, savesOnly });
    })
    .get('/fonts', (_request, response) => {
      response.json(installedFonts(dir).map((font) => font.postscriptName));
    })
    .put('/fonts/:familyId', formBody, async (request, response) => {
      const familyId = v.parse(familyIdSchema, request.params.familyId);
      const fonts = await uploadedFonts(request);
      const names = fonts.map((font) => font.postscriptName);
      response.json((await findNameClash(folder, names)) ?? outcomeOf(() => addFamily(dir, familyId, fonts)));
    })
    .delete('/fonts', express.json(), (request, response) => {
      const names = v.parse(v.array(nameSchema), request.body);
      response.json(outcomeOf(() => removeFonts(dir, names)));
    });
}
