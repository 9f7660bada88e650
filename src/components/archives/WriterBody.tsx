import type { ReactNode } from "react";
import type { Archive } from "@/domain/archives";
import type { ArchiveWriter } from "@/hooks/useArchiveWriter";
import { Button } from "@/ui/Button";
import { FieldError } from "@/ui/Field";
import { ScrollBody } from "@/ui/ScrollBody";
import { KeyDatesStep } from "./KeyDatesStep";
import { LetterStep } from "./LetterStep";
import { MomentsStep } from "./MomentsStep";
import { PhotosStep } from "./PhotosStep";
import { ReviewStep } from "./ReviewStep";
import { TitleStep } from "./TitleStep";
import { WithHoldings } from "./WithHoldings";

interface Props {
  archive: Archive;
  writer: ArchiveWriter;
  mayLackTitle?: boolean;
  header: ReactNode;
  footer: ReactNode;
}

/** The step that the writer is on, for a draft and for a finished archive alike. */
export function WriterBody({
  archive,
  writer,
  mayLackTitle = false,
  header,
  footer,
}: Props): ReactNode {
  const { step, failure } = writer;
  // For the steps on which nothing is typed, so that a copy cannot fall behind.
  const asTyped = { ...archive, ...writer.words.getState() };
  const notSaved = failure && (
    <>
      <FieldError message={failure} />
      <Button label="Try saving again" emphasis="quiet" onPress={writer.retry} />
    </>
  );
  return (
    // Keyed, so that each step starts at its top.
    <ScrollBody
      key={step}
      footer={
        <>
          {notSaved}
          {footer}
        </>
      }
    >
      {header}
      {step === "title" && (
        <TitleStep archive={archive} writer={writer} mayLackTitle={mayLackTitle} />
      )}
      {step === "letter" && <LetterStep archive={archive} writer={writer} />}
      {step === "dates" && <KeyDatesStep archive={asTyped} />}
      {step === "moments" && (
        <WithHoldings archive={asTyped}>{(held) => <MomentsStep {...held} />}</WithHoldings>
      )}
      {step === "photos" && (
        <WithHoldings archive={asTyped}>{(held) => <PhotosStep {...held} />}</WithHoldings>
      )}
      {step === "review" && (
        <WithHoldings archive={asTyped}>
          {(held) => <ReviewStep {...held} goTo={writer.goTo} />}
        </WithHoldings>
      )}
    </ScrollBody>
  );
}
