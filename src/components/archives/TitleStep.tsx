import type { ReactNode } from "react";
import { useStore } from "zustand";
import { isCoveredFor } from "@/domain/archiveDefaults";
import { type Archive, faultIn } from "@/domain/archives";
import { placeholdersFor, reasonEffect, reasonLabels } from "@/domain/farewellWording";
import type { ArchiveWriter } from "@/hooks/useArchiveWriter";
import { ChoiceList } from "@/ui/ChoiceList";
import { Field } from "@/ui/Field";
import { optionsOf } from "@/ui/options";
import { TextField, type TextFieldProps } from "@/ui/TextField";
import { CoverSwitch } from "./CoverSwitch";

interface Props {
  archive: Archive;
  writer: ArchiveWriter;
  /** True until the user tries to finish: a draft's title can wait. */
  mayLackTitle: boolean;
}

export function TitleStep({ archive, writer, mayLackTitle }: Props): ReactNode {
  const reason = useStore(writer.words, (words) => words.reason);
  return (
    <>
      <Line
        writer={writer}
        name="title"
        mayBeEmpty={mayLackTitle}
        label="Title"
        placeholder={placeholdersFor(reason).title}
      />
      <Line
        writer={writer}
        name="personName"
        mayBeEmpty
        label="Who is it for?"
        placeholder="Optional"
        autoCapitalize="words"
      />
      <Field label="What brings you here?" hint={reasonEffect(reason)}>
        <ChoiceList
          label="What brings you here?"
          options={optionsOf(reasonLabels)}
          value={reason}
          onChange={(chosen) => writer.write({ reason: chosen })}
        />
      </Field>
      <CoverSwitch archiveId={archive.id} isCovered={isCoveredFor(archive, reason)} />
    </>
  );
}

interface LineProps extends TextFieldProps {
  writer: ArchiveWriter;
  name: "title" | "personName";
  mayBeEmpty: boolean;
}

function Line({ writer, name, mayBeEmpty, ...field }: LineProps): ReactNode {
  const text = useStore(writer.words, (words) => words[name]);
  const isLeftEmpty = mayBeEmpty && text.trim() === "";
  return (
    <TextField
      {...field}
      wraps
      value={text}
      error={isLeftEmpty ? undefined : faultIn(name, text)}
      onChangeText={(typed) => writer.write({ [name]: typed })}
    />
  );
}
