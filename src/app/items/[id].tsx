import type { ReactNode } from "react";
import { Controller } from "react-hook-form";
import { editItem } from "@/actions/trackers/editItem";
import { moveItem } from "@/actions/trackers/moveItem";
import { DayField } from "@/components/common/DayField";
import { LoadedPage } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { doneLabels, itemSchema, type Tracker, type TrackerItem } from "@/domain/trackers";
import { goBack, useRouteId } from "@/hooks/navigation";
import { useDeleteItem, useItem } from "@/hooks/trackerItems";
import { useAction } from "@/hooks/useAction";
import { useEditorForm } from "@/hooks/useEditorForm";
import { useToday } from "@/state/now";
import { Button } from "@/ui/Button";
import { FormText } from "@/ui/FormText";
import { Row } from "@/ui/Layout";
import { ScrollBody } from "@/ui/ScrollBody";
import { Section } from "@/ui/Section";

export default function EditItem(): ReactNode {
  return (
    <LoadedPage query={useItem(useRouteId())} noun="item">
      {(found) => <EditItemForm {...found} />}
    </LoadedPage>
  );
}

function EditItemForm({ item, tracker }: { item: TrackerItem; tracker: Tracker }): ReactNode {
  const { id, position } = item;
  const saveChanges = useAction(editItem);
  const move = useAction(moveItem);
  const deleteItem = useDeleteItem();
  const form = useEditorForm({
    schema: itemSchema(useToday(), item.doneOn),
    initial: item,
    save: (details) => saveChanges(id, details),
  });

  async function deleteAndLeave(): Promise<void> {
    if (await deleteItem(id)) form.leave(goBack);
  }

  return (
    <Page overline={tracker.title} title="Edit item">
      <ScrollBody footer={<Button label="Save" onPress={form.submit} />}>
        <FormText control={form.control} name="text" label="Item" multiline />
        {item.doneOn !== null && (
          <>
            <Controller
              control={form.control}
              name="doneOn"
              render={({ field, fieldState }) => (
                <DayField
                  label={`${doneLabels[tracker.kind]} on`}
                  value={field.value}
                  error={fieldState.error?.message}
                  onChange={field.onChange}
                />
              )}
            />
            <FormText
              control={form.control}
              name="outcome"
              label="How it went"
              placeholder="A line to remember it by"
            />
          </>
        )}
        <Section title={`Place ${position + 1} of ${tracker.total}`}>
          <Row gap="small" wrap>
            <Button
              label="Move up"
              icon="arrow-up"
              emphasis="quiet"
              grow
              repeats
              disabled={position === 0}
              onPress={() => move(id, position - 1)}
            />
            <Button
              label="Move down"
              icon="arrow-down"
              emphasis="quiet"
              grow
              repeats
              disabled={position === tracker.total - 1}
              onPress={() => move(id, position + 1)}
            />
          </Row>
        </Section>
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
