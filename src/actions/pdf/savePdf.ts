import { findKeepsake } from "@/db/keepsakes";
import { existing, isStorageFull, Refusal } from "@/domain/failures";
import { type Keepsake, type PartChoice, pdfFileName, withChosenParts } from "@/domain/keepsake";
import { paperFor } from "@/domain/paper";
import type { Progress } from "@/domain/progress";
import { keepsakePage } from "@/print/keepsakePage";
import type { PickedFolder } from "@/services/backupFolders";
import type { Services } from "@/services/services";
import { embedPhotos } from "./embedPhotos";

export interface PdfRequest {
  archiveId: string;
  choice: PartChoice;
  folder: PickedFolder;
  /** Follows the photos, and then gets null while the pages are set. */
  onProgress?: (progress: Progress | null) => void;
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
  onProgress?.(null);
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
  return { fileName, unreadable: countPhotos(keepsake) - countPhotos({ cover, photos }) };
}

// The cover is often among the photos too.
function countPhotos({ cover, photos }: Pick<Keepsake, "cover" | "photos">): number {
  return new Set([...cover, ...photos].map(({ id }) => id)).size;
}
