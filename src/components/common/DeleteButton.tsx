import type { ReactNode } from "react";
import { type Deletion, useConfirmedDelete } from "@/hooks/useConfirmedDelete";
import { Button } from "@/ui/Button";

export function DeleteButton(deletion: Deletion): ReactNode {
  const { verb = "Delete", noun } = deletion;
  return (
    <Button
      label={`${verb} ${noun}`}
      emphasis="danger"
      icon="trash-outline"
      onPress={useConfirmedDelete(deletion)}
    />
  );
}
