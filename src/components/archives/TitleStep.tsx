import type { ReactNode } from "react";
import { isCoveredFor } from "@/domain/archiveDefaults";
import type { Archive, WordFaults } from "@/domain/archives";
import { reasonEffect, reasonLabels } from "@/domain/farewellWording";
import type { ArchiveWriter } from "@/hooks/useArchiveWriter";
import { ChoiceList } from "@/ui/ChoiceList";
import { Field } from "@/ui/Field";
import { optionsOf } from "@/ui/options";
import { TextField } from "@/ui/TextField";
import { CoverSwitch } from "./CoverSwitch";

interface Props {
  archive: Archive;
  writer: ArchiveWriter;
  faults: WordFaults;
}

export function TitleStep({ archive, writer: { words, write }, faults }: Props): ReactNode {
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
      <Field label="What brings you here?" hint={reasonEffect(words.reason)}>
        <ChoiceList
          label="What brings you here?"
          options={optionsOf(reasonLabels)}
          value={words.reason}
          onChange={(reason) => write({ reason })}
        />
      </Field>
      <CoverSwitch archiveId={archive.id} isCovered={isCoveredFor(archive, words.reason)} />
    </>
  );
}
