import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { deleteArchive } from "@/actions/archives/deleteArchive";
import { type Archive, faultsIn, latestWords, stepWithFault } from "@/domain/archives";
import { useCloseScreen } from "@/hooks/navigation";
import { useAction } from "@/hooks/useAction";
import { useArchiveWriter } from "@/hooks/useArchiveWriter";
import { useConfirmedDelete } from "@/hooks/useConfirmedDelete";
import { Button } from "@/ui/Button";
import { IconButton } from "@/ui/IconButton";
import { optionsOf } from "@/ui/options";
import { Segments } from "@/ui/Segments";
import { Page } from "../common/Page";
import { WriterBody } from "./WriterBody";

const PARTS = optionsOf({ title: "Title", letter: "Letter", dates: "Dates", photos: "Photos" });

export function ArchiveEditor({ archive }: { archive: Archive }): ReactNode {
  const [firstStep] = useState(() => stepWithFault(faultsIn(latestWords(archive))) ?? "letter");
  const writer = useArchiveWriter(archive, firstStep);
  const close = useCloseScreen();
  const remove = useAction(deleteArchive);
  const askAndDelete = useConfirmedDelete({
    noun: "archive",
    consequence:
      "Its letter, notes, key dates and snapshots go for good, with any photo that only it shows. The person, their stage and their own photos stay.",
    action: () => remove(archive.id),
    onDone: () => writer.leave(() => router.dismiss(2)),
  });
  const faults = faultsIn(writer.words);
  const faultyStep = stepWithFault(faults);

  return (
    <Page
      title="Edit archive"
      trailing={<IconButton icon="trash-outline" label="Delete archive" onPress={askAndDelete} />}
    >
      <WriterBody
        archive={archive}
        writer={writer}
        faults={faults}
        header={
          <Segments label="Part" options={PARTS} value={writer.step} onChange={writer.goTo} />
        }
        footer={
          <Button label="Done" onPress={() => (faultyStep ? writer.goTo(faultyStep) : close())} />
        }
      />
    </Page>
  );
}
