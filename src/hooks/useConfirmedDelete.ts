import { useServices } from "@/state/ServicesProvider";
import type { Outcome } from "./useAction";

export interface Deletion {
  verb?: "Delete" | "Remove" | "Discard";
  noun: string;
  /** What goes and what stays. */
  consequence: string;
  action: () => Promise<Outcome<unknown>>;
  onDone?: () => void;
}

export function useConfirmedDelete({
  verb = "Delete",
  noun,
  consequence,
  action,
  onDone,
}: Deletion): () => Promise<void> {
  const { device } = useServices();
  return async () => {
    const agreed = await device.confirm({
      title: `${verb} this ${noun}?`,
      message: consequence,
      confirmLabel: verb,
    });
    if (agreed && (await action()).ok) onDone?.();
  };
}
