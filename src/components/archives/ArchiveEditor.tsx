import type { ReactNode } from "react";
import { useStore } from "zustand";
import { applyArchiveEdit, discardArchiveEdit } from "@/actions/archives/archiveEdits";
import { deleteArchive } from "@/actions/archives/deleteArchive";
import { type Archive, areSameWords, stepOfEdit, stepWithFault } from "@/domain/archives";
import { goBack, useCloseScreensOf } from "@/hooks/navigation";
import { useAction } from "@/hooks/useAction";
import { useArchiveWriter } from "@/hooks/useArchiveWriter";
import { useConfirmedDelete } from "@/hooks/useConfirmedDelete";
import { Button } from "@/ui/Button";
import { revealFirstError } from "@/ui/errorReveal";
import { IconButton } from "@/ui/IconButton";
import { Row } from "@/ui/Layout";
import { optionsOf } from "@/ui/options";
import { Segments } from "@/ui/Segments";
import { Page } from "../common/Page";
import { DISCARD_EDIT } from "./WaitingEdit";
import { WriterBody } from "./WriterBody";

const PARTS = optionsOf({ title: "Title", letter: "Letter", photos: "Photos" });

export function ArchiveEditor({ archive }: { archive: Archive }): ReactNode {
  const writer = useArchiveWriter(archive, stepOfEdit(archive));
  const apply = useAction(applyArchiveEdit);
  const discard = useAction(discardArchiveEdit);
  const remove = useAction(deleteArchive);
  const closeArchive = useCloseScreensOf(archive.id);
  const isEdited = useStore(writer.words, (words) => !areSameWords(words, archive));

  const askAndDelete = useConfirmedDelete({
    noun: "archive",
    consequence:
      "Its letter, notes, key dates, moments and copies of trackers go for good, with any photo that only it shows. The person, their stage and their own photos stay.",
    action: () => writer.afterSaving(() => remove(archive.id)),
    onDone: () => writer.leave(closeArchive),
  });
  const askAndDiscard = useConfirmedDelete({
    ...DISCARD_EDIT,
    action: () => writer.afterSaving(() => discard(archive.id)),
    onDone: () => writer.leave(goBack),
  });

  async function finish(): Promise<void> {
    const faultyStep = stepWithFault(writer.words.getState());
    if (faultyStep) {
      writer.goTo(faultyStep);
      return revealFirstError();
    }
    const outcome = await writer.afterSaving((words) => apply(archive.id, words));
    if (outcome.ok) writer.leave(goBack);
  }

  return (
    <Page
      title="Edit archive"
      trailing={<IconButton icon="trash-outline" label="Delete archive" onPress={askAndDelete} />}
    >
      <WriterBody
        archive={archive}
        writer={writer}
        header={
          <Segments label="Part" options={PARTS} value={writer.step} onChange={writer.goTo} />
        }
        footer={
          <Row gap="small" wrap>
            {isEdited && <Button label="Discard edit" emphasis="quiet" onPress={askAndDiscard} />}
            <Button label="Done" grow onPress={finish} />
          </Row>
        }
      />
    </Page>
  );
}
