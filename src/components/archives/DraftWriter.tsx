import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { finishArchive } from "@/actions/archives/finishArchive";
import { type Archive, DRAFT_STEPS, type DraftStep, stepWithFault } from "@/domain/archives";
import { useAndroidBack, useCloseScreen } from "@/hooks/navigation";
import { useAction } from "@/hooks/useAction";
import { useArchiveWriter } from "@/hooks/useArchiveWriter";
import { Button } from "@/ui/Button";
import { revealFirstError } from "@/ui/errorReveal";
import { IconButton } from "@/ui/IconButton";
import { Row } from "@/ui/Layout";
import { StepMarks } from "@/ui/StepMarks";
import { Text } from "@/ui/Text";
import { Page } from "../common/Page";
import { WriterBody } from "./WriterBody";

const WORDING: Record<DraftStep, { title: string; guidance: string }> = {
  title: {
    title: "A farewell",
    guidance: "Take your time. Only the title is needed, and everything is saved as you go.",
  },
  letter: {
    title: "Your letter",
    guidance:
      "Write as much or as little as you like. You can leave and come back whenever you are ready.",
  },
  dates: {
    title: "Key dates",
    guidance: "The days that you want to remember. A year alone is enough.",
  },
  moments: {
    title: "Moments",
    guidance: "The small things that you want to keep, from your journal or from long before it.",
  },
  photos: {
    title: "Photos",
    guidance: "Choose the pictures that belong here. They stay on this phone.",
  },
  review: {
    title: "Before you save",
    guidance: "There is no hurry. The draft will wait if you are not ready.",
  },
};

export function DraftWriter({ archive }: { archive: Archive }): ReactNode {
  const writer = useArchiveWriter(archive, archive.draftStep);
  const complete = useAction(finishArchive);
  const close = useCloseScreen();
  const [hasTriedToFinish, setHasTriedToFinish] = useState(false);

  const index = DRAFT_STEPS.indexOf(writer.step);
  const [previous, next] = [DRAFT_STEPS[index - 1], DRAFT_STEPS[index + 1]];

  const stepBack = (): void => (previous ? writer.goTo(previous) : close());
  useAndroidBack(stepBack);

  function goTo(step: DraftStep): void {
    if (step !== "review") return writer.goTo(step);
    setHasTriedToFinish(true);
    writer.goTo(stepWithFault(writer.words.getState()) ?? step);
    revealFirstError();
  }

  async function finish(): Promise<void> {
    const outcome = await writer.afterSaving((words) => complete(archive.id, words));
    if (outcome.ok) writer.leave(() => router.replace(`/archives/${archive.id}`));
  }

  return (
    <Page
      overline={`Step ${index + 1} of ${DRAFT_STEPS.length}`}
      title={WORDING[writer.step].title}
      onBack={stepBack}
      trailing={<IconButton icon="close" label="Leave for now" onPress={close} />}
    >
      <WriterBody
        archive={archive}
        writer={writer}
        mayLackTitle={!hasTriedToFinish}
        header={
          <>
            <StepMarks reached={index + 1} total={DRAFT_STEPS.length} />
            <Text color="secondary">{WORDING[writer.step].guidance}</Text>
          </>
        }
        footer={
          next ? (
            <Row gap="small" wrap>
              <Button label="Finish now" emphasis="quiet" onPress={() => goTo("review")} />
              <Button label="Continue" grow onPress={() => goTo(next)} />
            </Row>
          ) : (
            <Button label="Save archive" onPress={finish} />
          )
        }
      />
    </Page>
  );
}
