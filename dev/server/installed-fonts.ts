// Each family gets a folder of its own, with a receipt of the files written there. Only a file that still
// matches its receipt is ever listed or deleted. The calls are synchronous, so that neither a second
// request nor Ctrl-C can come between two steps.

import { fontStyleSchema } from '@letterloft/catalog';
import { storedFormat } from '@letterloft/installer';
import { hash, randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

const FOLDER_PREFIX = 'letterloft-';
const RECEIPT = '.receipt.json';

const receiptEntry = v.object({
  ...v.pick(fontStyleSchema, ['postscriptName', 'fileBytes', 'sha256']).entries,
  extension: v.picklist(['ttf', 'otf']),
});
const receiptFormat = storedFormat(1, v.object({ familyId: v.string(), fonts: v.array(receiptEntry) }));

type ReceiptEntry = v.InferOutput<typeof receiptEntry>;
type InstalledFont = ReceiptEntry & { file: string };

interface InstalledFamily {
  familyId: string;
  folder: string;
  fonts: InstalledFont[];
}

export interface FontUpload {
  postscriptName: string;
  bytes: Buffer;
}

function fileOf(folder: string, { postscriptName, extension }: ReceiptEntry): string {
  return path.join(folder, `${postscriptName}.${extension}`);
}

function installedFamilies(dir: string): InstalledFamily[] {
  if (!fs.existsSync(dir)) return [];
  return fs.readdirSync(dir).flatMap((name) => {
    const folder = path.join(dir, name);
    const receiptFile = path.join(folder, RECEIPT);
    if (!name.startsWith(FOLDER_PREFIX) || !fs.existsSync(receiptFile)) return [];
    const receipt = receiptFormat.decode(fs.readFileSync(receiptFile, 'utf8'));
    if (!receipt) return [];
    const fonts = receipt.fonts
      .map((entry) => ({ ...entry, file: fileOf(folder, entry) }))
      .filter(({ file, fileBytes }) => fs.lstatSync(file, { throwIfNoEntry: false })?.size === fileBytes);
    return [{ familyId: receipt.familyId, folder, fonts }];
  });
}

export function installedFonts(dir: string): InstalledFont[] {
  return installedFamilies(dir).flatMap(({ fonts }) => fonts);
}

function removeFrom({ folder, fonts }: InstalledFamily, leaving: InstalledFont[]): void {
  for (const { file, sha256 } of leaving) {
    if (hash('sha256', fs.readFileSync(file)) === sha256) fs.rmSync(file);
  }
  if (leaving.length < fonts.length) return;
  fs.rmSync(path.join(folder, RECEIPT));
  if (fs.readdirSync(folder).length === 0) fs.rmdirSync(folder);
}

export function removeFonts(dir: string, postscriptNames: string[]): void {
  for (const family of installedFamilies(dir)) {
    const leaving = family.fonts.filter((font) => postscriptNames.includes(font.postscriptName));
    removeFrom(family, leaving);
  }
}

function writeFont(folder: string, { postscriptName, bytes }: FontUpload): ReceiptEntry {
  const entry: ReceiptEntry = {
    postscriptName,
    extension: bytes.toString('latin1', 0, 4) === 'OTTO' ? 'otf' : 'ttf',
    fileBytes: bytes.length,
    sha256: hash('sha256', bytes),
  };
  fs.writeFileSync(fileOf(folder, entry), bytes, { flag: 'wx' });
  return entry;
}

/** Adds every font or none, in place of the family's earlier version. */
export function addFamily(dir: string, familyId: string, uploads: FontUpload[]): void {
  // Font scanners skip a folder whose name starts with a dot, so the rename shows all styles at once.
  const staging = path.join(dir, `.${FOLDER_PREFIX}staging-${familyId}`);
  const clearStaging = (): void => fs.rmSync(staging, { recursive: true, force: true });
  clearStaging();
  fs.mkdirSync(staging, { recursive: true });
  try {
    const fonts = uploads.map((upload) => writeFont(staging, upload));
    fs.writeFileSync(path.join(staging, RECEIPT), receiptFormat.encode({ familyId, fonts }));
    for (const earlier of installedFamilies(dir)) {
      if (earlier.familyId === familyId) removeFrom(earlier, earlier.fonts);
    }
    // A fresh name, because the earlier folder stays if someone has put a file of their own in it.
    fs.renameSync(staging, path.join(dir, `${FOLDER_PREFIX}${familyId}-${randomBytes(3).toString('hex')}`));
  } finally {
    clearStaging();
  }
}
