import type { ReactNode } from "react";
import { Refusal } from "@/domain/failures";
import { Notice } from "@/ui/Notice";
import { CenteredScreen } from "@/ui/Screen";

const ADVICE = "Check that your phone has free storage, then close Stillnear and open it again.";

export function OpeningFailed({ error }: { error: unknown }): ReactNode {
  const cause = error instanceof Refusal ? error.message : ADVICE;
  return (
    <CenteredScreen>
      <Notice
        icon="book-outline"
        title="Your journal could not be opened"
        message={`${cause} Nothing in it has been changed.`}
      />
    </CenteredScreen>
  );
}
