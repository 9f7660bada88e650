import type { ReactNode } from "react";
import { isStorageFull, Refusal } from "@/domain/failures";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { CenteredScreen } from "@/ui/Screen";

interface Props {
  error: unknown;
  onRetry: () => unknown;
}

export function OpeningFailed({ error, onRetry }: Props): ReactNode {
  return (
    <CenteredScreen>
      <Notice
        icon="book-outline"
        title="Your journal could not be opened"
        message={`${causeOf(error)} Nothing has been deleted.`}
      >
        <Button label="Try again" onPress={onRetry} />
      </Notice>
    </CenteredScreen>
  );
}

function causeOf(error: unknown): string {
  if (isStorageFull(error)) return "Your phone’s storage is full. Free some space and try again.";
  return error instanceof Refusal ? error.message : "Something went wrong while reading it.";
}
