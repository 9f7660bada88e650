import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useRef, useState } from "react";
import { editItem } from "@/actions/trackers/editItem";
import { LoadedPage } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { ItemPlace } from "@/components/trackers/ItemPlace";
import { type NoteEditor, PrivateNoteField } from "@/components/trackers/PrivateNoteField";
import { StandingButtons } from "@/components/trackers/StandingButtons";
import { StandingFields } from "@/components/trackers/StandingFields";
import { TrackerButton } from "@/components/trackers/TrackerButton";
import { itemFormSchema } from "@/domain/itemForm";
import { itemTitle } from "@/domain/itemWording";
import { countItems, type Tracker, type TrackerItem } from "@/domain/trackers";
import { dotted } from "@/domain/wording";
import { goBack, useRouteId } from "@/hooks/navigation";
import { useDeleteItem, useItem } from "@/hooks/trackerItems";
import { useAction } from "@/hooks/useAction";
import { useEditorForm } from "@/hooks/useEditorForm";
import { useToday } from "@/state/now";
import { Button } from "@/ui/Button";
import { revealFirstError } from "@/ui/errorReveal";
import { FormText } from "@/ui/FormText";
import { ScrollBody } from "@/ui/ScrollBody";

export default function ItemPage(): ReactNode {
  return (
    <LoadedPage query={useItem(useRouteId())} noun="item">
      {(found) => <ItemForm {...found} />}
    </LoadedPage>
  );
}

function ItemForm({ item, tracker }: { item: TrackerItem; tracker: Tracker }): ReactNode {
  const { id, text, plannedOn, outcome, letGoReason } = item;
  const { focus } = useLocalSearchParams<{ focus?: string }>();
  const saveChanges = useAction(editItem);
  const deleteItem = useDeleteItem();
  const note = useRef<NoteEditor>(null);
  const [isNoteUnsaved, setIsNoteUnsaved] = useState(false);
  const form = useEditorForm({
    schema: itemFormSchema(useToday(), item),
    initial: { text, plannedOn, doneOn: null, outcome, letGoReason },
    save: (changes) => saveChanges(id, changes),
    hasOtherChanges: isNoteUnsaved,
  });

  async function save(): Promise<void> {
    if (await note.current?.settle()) await form.submit();
    else revealFirstError();
  }

  async function deleteAndLeave(): Promise<void> {
    // So that Undo brings back all of the note.
    await note.current?.settle();
    if (await deleteItem(id)) form.leave(goBack);
  }

  return (
    <Page
      overline={dotted(tracker.personName, tracker.title)}
      title={itemTitle(tracker.kind, item)}
      trailing={<TrackerButton trackerId={tracker.id} />}
    >
      <ScrollBody footer={<Button label="Save" onPress={save} />}>
        <FormText control={form.control} name="text" label="Item" wraps />
        <StandingButtons item={item} kind={tracker.kind} />
        <StandingFields
          control={form.control}
          item={item}
          tracker={tracker}
          startsAtOutcome={focus === "outcome"}
        />
        <PrivateNoteField ref={note} item={item} kind={tracker.kind} onUnsaved={setIsNoteUnsaved} />
        <ItemPlace item={item} count={countItems(tracker)} />
        <Button
          label="Delete item"
          icon="trash-outline"
          emphasis="danger"
          onPress={deleteAndLeave}
        />
      </ScrollBody>
    </Page>
  );
}
