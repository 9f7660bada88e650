import type { ReactNode } from "react";
import type { WordFaults } from "@/domain/archives";
import { reasonLabels } from "@/domain/farewellWording";
import type { ArchiveWriter } from "@/hooks/useArchiveWriter";
import { ChoiceList } from "@/ui/ChoiceList";
import { Field } from "@/ui/Field";
import { optionsOf } from "@/ui/options";
import { TextField } from "@/ui/TextField";

export function TitleStep({
  writer: { words, write },
  faults,
}: {
  writer: ArchiveWriter;
  faults: WordFaults;
}): ReactNode {
  return (
    <>
      <TextField
        label="Title"
        placeholder="The garden years"
        value={words.title}
        error={faults.title}
        onChangeText={(title) => write({ title })}
      />
      <TextField
        label="Who is it for?"
        placeholder="Optional"
        autoCapitalize="words"
        value={words.personName}
        error={faults.personName}
        onChangeText={(personName) => write({ personName })}
      />
      <Field label="What brings you here?" hint="This only sets the wording of the archive.">
        <ChoiceList
          label="What brings you here?"
          options={optionsOf(reasonLabels)}
          value={words.reason}
          onChange={(reason) => write({ reason })}
        />
      </Field>
    </>
  );
}
