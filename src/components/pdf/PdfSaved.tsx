import type { ReactNode } from "react";
import type { SavedPdf } from "@/actions/pdf/savePdf";
import { counted } from "@/domain/wording";
import { useCloseScreen } from "@/hooks/navigation";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";

export function PdfSaved({ fileName, unreadable }: SavedPdf): ReactNode {
  const leftOut =
    unreadable > 0 ? ` It leaves out ${counted(unreadable, "photo")} that could not be read.` : "";
  return (
    <Notice
      icon="checkmark-outline"
      title="PDF saved"
      message={`“${fileName}” is in the folder that you chose.${leftOut}`}
    >
      <Button label="Done" onPress={useCloseScreen()} />
    </Notice>
  );
}
