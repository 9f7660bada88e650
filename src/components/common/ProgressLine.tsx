import type { ReactNode } from "react";
import type { Progress } from "@/domain/progress";
import { formatNumber } from "@/domain/wording";
import { Column } from "@/ui/Layout";
import { ProgressBar } from "@/ui/ProgressBar";
import { Text } from "@/ui/Text";

export function ProgressLine({
  verb,
  progress: { current, total },
}: {
  verb: string;
  progress: Progress;
}): ReactNode {
  return (
    <Column gap="tiny">
      <Text variant="label" color="secondary">
        {verb} {formatNumber(current)} of {formatNumber(total)}
      </Text>
      <ProgressBar label={verb} value={current} max={total} />
    </Column>
  );
}
