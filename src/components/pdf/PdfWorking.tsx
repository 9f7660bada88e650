import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import type { Progress } from "@/domain/progress";
import { useColors } from "@/theme/themed";
import { Notice } from "@/ui/Notice";
import { ProgressLine } from "../common/ProgressLine";

export function PdfWorking({ progress }: { progress: Progress | null }): ReactNode {
  const colors = useColors();
  return (
    <Notice
      icon="document-outline"
      title="Making your PDF"
      message="Keep Stillnear open until this is done."
    >
      {progress ? (
        <ProgressLine verb="Preparing photo" progress={progress} />
      ) : (
        <ActivityIndicator aria-label="Setting the pages" color={colors.caption} />
      )}
    </Notice>
  );
}
