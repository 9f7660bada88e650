import type { ReactNode } from "react";
import { type Control, Controller } from "react-hook-form";
import type { ArchiveNoteDetails } from "@/domain/archives";
import { FormText } from "@/ui/FormText";
import { DateTextField } from "../common/DateTextField";

interface Props {
  control: Control<ArchiveNoteDetails, unknown, ArchiveNoteDetails>;
  placeholder?: string;
}

export function NoteFields({ control, placeholder }: Props): ReactNode {
  return (
    <>
      <Controller
        control={control}
        name="date"
        render={({ field }) => (
          <DateTextField label="Date" value={field.value} onChange={field.onChange} />
        )}
      />
      <FormText control={control} name="text" label="Note" placeholder={placeholder} multiline />
    </>
  );
}
