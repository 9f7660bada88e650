import { useState } from "react";
import { type SavedPdf, savePdf } from "@/actions/pdf/savePdf";
import { findKeepsake } from "@/db/keepsakes";
import type { Keepsake, PartChoice } from "@/domain/keepsake";
import type { Progress } from "@/domain/progress";
import { useAction } from "./useAction";
import { type JournalQuery, useJournalQuery } from "./useJournalQuery";
import { usePickFolder } from "./usePickFolder";
import { useStayAwake } from "./useStayAwake";
import { useStayWhile } from "./useStayWhile";

export function useKeepsake(archiveId: string): JournalQuery<Keepsake> {
  return useJournalQuery(["keepsake", archiveId], (tx) => findKeepsake(tx, archiveId));
}

type PdfPhase =
  | { name: "choosing" }
  | { name: "working"; progress: Progress | null }
  | { name: "saved"; pdf: SavedPdf };

export function useSavePdf(archiveId: string): {
  phase: PdfPhase;
  start: (choice: PartChoice) => Promise<void>;
} {
  const pickFolder = usePickFolder();
  const save = useAction(savePdf);
  const [phase, setPhase] = useState<PdfPhase>({ name: "choosing" });
  useStayAwake(phase.name === "working");
  useStayWhile(phase.name === "working");

  async function start(choice: PartChoice): Promise<void> {
    const folder = await pickFolder();
    if (!folder) return;
    const onProgress = (progress: Progress | null): void => setPhase({ name: "working", progress });
    onProgress(null);
    const outcome = await save({ archiveId, choice, folder, onProgress });
    setPhase(outcome.ok ? { name: "saved", pdf: outcome.value } : { name: "choosing" });
  }

  return { phase, start };
}
