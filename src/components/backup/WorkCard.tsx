import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import type { Step } from "@/domain/backup/steps";
import type { LongWork } from "@/hooks/backup/useLongWork";
import { useColors } from "@/theme/themed";
import { Button } from "@/ui/Button";
import { Column } from "@/ui/Layout";
import { ProgressBar } from "@/ui/ProgressBar";
import { Text } from "@/ui/Text";
import { ProgressLine } from "../common/ProgressLine";
import { Working } from "../settings/Working";

const labels = {
  key: "Making the key from your passphrase",
  writing: "Writing the journal",
  reading: "Checking the journal",
  saving: "Saving photo",
  copying: "Copying photo",
  checking: "Checking photo",
  restoring: "Restoring photo",
  exporting: "Copying file",
};

/** Shows how far the work has come, if there is any, and offers to cancel it. */
export function WorkCard({ title, work }: { title: string; work: LongWork }): ReactNode {
  const { step, cancel } = work;
  if (!step) return null;
  return (
    <Working title={title}>
      <StepLine key={step.name} step={step} />
      {step.name !== "finishing" && <Button label="Cancel" emphasis="quiet" onPress={cancel} />}
    </Working>
  );
}

function StepLine({ step }: { step: Step }): ReactNode {
  const colors = useColors();
  if ("progress" in step) return <ProgressLine verb={labels[step.name]} progress={step.progress} />;
  if (!("percent" in step))
    return <ActivityIndicator aria-label="Working" color={colors.caption} />;
  return (
    <Column gap="tiny">
      <Text variant="label" color="secondary">
        {labels[step.name]}
      </Text>
      <ProgressBar label={labels[step.name]} value={step.percent} max={100} />
    </Column>
  );
}
