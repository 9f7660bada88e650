import type { ReactNode } from "react";
import { HIDDEN_FOR_DAYS } from "@/domain/reports/hiding";
import type { Outcome } from "@/hooks/useAction";
import { showToast } from "@/state/toast";
import { TextButton } from "@/ui/Button";

interface Props {
  /** Of the note or pattern. */
  title: string;
  hide: () => Promise<Outcome<void>>;
  undo: () => unknown;
}

export function HideButton({ title, hide, undo }: Props): ReactNode {
  async function press(): Promise<void> {
    if ((await hide()).ok)
      showToast(`Hidden for ${HIDDEN_FOR_DAYS} days`, { label: "Undo", onPress: undo });
  }

  return <TextButton label="Hide" spokenLabel={`Hide: ${title}`} color="caption" onPress={press} />;
}
