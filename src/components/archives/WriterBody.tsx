import type { ReactNode } from "react";
import type { Archive, WordFaults } from "@/domain/archives";
import type { ArchiveWriter } from "@/hooks/useArchiveWriter";
import { Button } from "@/ui/Button";
import { FieldError } from "@/ui/Field";
import { ScrollBody } from "@/ui/ScrollBody";
import { KeyDatesStep } from "./KeyDatesStep";
import { LetterStep } from "./LetterStep";
import { PhotosStep } from "./PhotosStep";
import { ReviewStep } from "./ReviewStep";
import { TitleStep } from "./TitleStep";

interface Props {
  archive: Archive;
  writer: ArchiveWriter;
  faults: WordFaults;
  header: ReactNode;
  footer: ReactNode;
}

/** The step that the writer is on, for a draft and for a finished archive alike. */
export function WriterBody({ archive, writer, faults, header, footer }: Props): ReactNode {
  const { step, failure } = writer;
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
      {step === "title" && <TitleStep writer={writer} faults={faults} />}
      {step === "letter" && <LetterStep archive={archive} writer={writer} fault={faults.letter} />}
      {step === "dates" && <KeyDatesStep archive={archive} />}
      {step === "photos" && <PhotosStep archive={archive} />}
      {step === "review" && <ReviewStep archive={archive} writer={writer} />}
    </ScrollBody>
  );
}
