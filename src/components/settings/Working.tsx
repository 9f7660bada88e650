import type { ReactNode } from "react";
import { Notice } from "@/ui/Notice";

export function Working({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Notice
      icon="hourglass-outline"
      title={title}
      message="Keep Stillnear open until this is done."
    >
      {children}
    </Notice>
  );
}
