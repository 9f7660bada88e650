import { findKeepsake } from "@/db/keepsakes";
import { existing, isStorageFull, Refusal } from "@/domain/failures";
import { type PartChoice, pdfFileName, withChosenParts } from "@/domain/keepsake";
import { paperFor } from "@/domain/paper";
import type { OnProgress } from "@/domain/progress";
import { keepsakePage } from "@/print/keepsakePage";
import type { PickedFolder } from "@/services/backupFolders";
import type { Services } from "@/services/services";
import { embedPhotos } from "./embedPhotos";

export interface PdfRequest {
  archiveId: string;
  choice: PartChoice;
  folder: PickedFolder;
  onProgress?: OnProgress;
}

export interface SavedPdf {
  fileName: string;
  /** How many photos were left out because their files could not be read. */
  unreadable: number;
}

export async function savePdf(
  services: Services,
  { archiveId, choice, folder, onProgress }: PdfRequest,
): Promise<SavedPdf> {
  const { db, printer, clock } = services;
  const whole = existing(await db.read((tx) => findKeepsake(tx, archiveId)), "archive");
  const keepsake = withChosenParts(whole, choice);
  const cover = await embedPhotos(services, keepsake.cover);
  const photos = await embedPhotos(services, keepsake.photos, onProgress);
  const paper = paperFor(printer.region());
  const html = keepsakePage({ ...keepsake, cover, photos }, paper, await printer.embedFonts());
  const pdf = await printer.print(html, paper);

  const fileName = pdfFileName(keepsake, clock.now());
  try {
    await folder.write(fileName, pdf);
  } catch (cause) {
    const problem = isStorageFull(cause) ? "has no room for it" : "could not be written to";
    throw new Refusal(`No PDF was saved: that folder ${problem}. Try another place.`, { cause });
  }
  return { fileName, unreadable: keepsake.photos.length - photos.length };
}
