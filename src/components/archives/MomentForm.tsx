import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { removeMoment } from "@/actions/archives/archiveMoments";
import { type ArchiveMoment, type MomentDetails, momentSchema } from "@/domain/archiveMoments";
import { goBack } from "@/hooks/navigation";
import { type Outcome, useAction } from "@/hooks/useAction";
import { useEditorForm } from "@/hooks/useEditorForm";
import { useToday } from "@/state/now";
import { Button } from "@/ui/Button";
import { FormText } from "@/ui/FormText";
import { ScrollBody } from "@/ui/ScrollBody";
import { DeleteButton } from "../common/DeleteButton";
import { Page } from "../common/Page";
import { DayOrYearField } from "./DayOrYearField";

interface Props {
  saved?: ArchiveMoment;
  save: (details: MomentDetails) => Promise<Outcome<void>>;
}

export function MomentForm({ saved, save }: Props): ReactNode {
  const remove = useAction(removeMoment);
  const { control, submit, leave } = useEditorForm({
    schema: momentSchema(useToday(), saved?.date),
    initial: { date: saved?.date ?? "", text: saved?.text ?? "" },
    save,
  });
  const date = useController({ control, name: "date" });
  const { value, onChange } = date.field;
  const error = date.formState.isSubmitted ? date.fieldState.error?.message : undefined;

  return (
    <Page title={saved ? "Edit moment" : "A memory"}>
      <ScrollBody footer={<Button label="Save" onPress={submit} />}>
        <FormText
          control={control}
          name="text"
          label="What you remember"
          placeholder="One small thing is enough"
          multiline
        />
        <DayOrYearField ways={["year", "date"]} value={value} error={error} onChange={onChange} />
        {saved && (
          <DeleteButton
            verb="Remove"
            noun="moment"
            consequence="Its words leave this archive for good. The other moments stay."
            action={() => remove(saved.id)}
            onDone={() => leave(goBack)}
          />
        )}
      </ScrollBody>
    </Page>
  );
}
