import type { ReactNode } from "react";
import type { Progress } from "@/domain/progress";
import { Notice } from "@/ui/Notice";
import { ProgressLine } from "../common/ProgressLine";

export function Working({
  title,
  progress,
}: {
  title: string;
  progress?: Progress | undefined;
}): ReactNode {
  return (
    <Notice
      icon="hourglass-outline"
      title={title}
      message="Keep Stillnear open until this is done."
    >
      {progress && <ProgressLine verb="Copying photo" progress={progress} />}
    </Notice>
  );
}
