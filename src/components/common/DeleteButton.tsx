import type { ReactNode } from "react";
import type { Outcome } from "@/hooks/useAction";
import { useServices } from "@/state/ServicesProvider";
import { Button } from "@/ui/Button";

interface Props {
  verb?: "Delete" | "Remove" | "Discard";
  noun: string;
  /** What goes and what stays. */
  consequence: string;
  action: () => Promise<Outcome<unknown>>;
  onDone: () => void;
}

export function DeleteButton({
  verb = "Delete",
  noun,
  consequence,
  action,
  onDone,
}: Props): ReactNode {
  const { device } = useServices();

  async function askAndDelete(): Promise<void> {
    const agreed = await device.confirm({
      title: `${verb} this ${noun}?`,
      message: consequence,
      confirmLabel: verb,
    });
    if (agreed && (await action()).ok) onDone();
  }

  return (
    <Button
      label={`${verb} ${noun}`}
      emphasis="danger"
      icon="trash-outline"
      onPress={askAndDelete}
    />
  );
}
