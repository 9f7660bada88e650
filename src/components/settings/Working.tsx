import type { ReactNode } from "react";
import type { Progress } from "@/domain/progress";
import { Notice } from "@/ui/Notice";
import { ProgressLine } from "../common/ProgressLine";

interface Props {
  title: string;
  progress?: Progress | undefined;
  children?: ReactNode;
}

export function Working({ title, progress, children }: Props): ReactNode {
  return (
    <Notice
      icon="hourglass-outline"
      title={title}
      message="Keep Stillnear open until this is done."
    >
      {progress && <ProgressLine verb="Copying photo" progress={progress} />}
      {children}
    </Notice>
  );
}
