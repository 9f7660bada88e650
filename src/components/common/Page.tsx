import type { ReactNode } from "react";
import { useCloseScreen } from "@/hooks/navigation";
import { IconButton } from "@/ui/IconButton";
import { Screen, type ScreenProps } from "@/ui/Screen";

interface Props extends Omit<ScreenProps, "leading"> {
  onBack?: () => unknown;
}

/** A pushed screen, with its way back. */
export function Page({ onBack, ...props }: Props): ReactNode {
  const close = useCloseScreen();
  return (
    <Screen
      {...props}
      leading={<IconButton icon="chevron-back" label="Back" onPress={onBack ?? close} />}
    />
  );
}
