import type { ReactNode } from "react";
import { Controller } from "react-hook-form";
import { closeItem } from "@/actions/archives/closeItem";
import type { Archive } from "@/domain/archives";
import type { KeptItem } from "@/domain/archiveSnapshots";
import { CLOSING_KINDS, closingSchema, likelyClosings } from "@/domain/closings";
import { dayToText } from "@/domain/days";
import { closingLabel } from "@/domain/snapshotWording";
import { goBack } from "@/hooks/navigation";
import { useAction } from "@/hooks/useAction";
import { useEditorForm } from "@/hooks/useEditorForm";
import { useToday } from "@/state/now";
import { Button } from "@/ui/Button";
import { ChoiceList } from "@/ui/ChoiceList";
import { Quote } from "@/ui/Quote";
import { ScrollBody } from "@/ui/ScrollBody";
import { DateTextField } from "../common/DateTextField";
import { Page } from "../common/Page";

export function ClosingForm({ archive, item }: { archive: Archive; item: KeptItem }): ReactNode {
  const today = useToday();
  const close = useAction(closeItem);
  const [likeliest] = likelyClosings(item.kind, archive.letter !== "");
  const form = useEditorForm({
    schema: closingSchema(today, item.closing),
    initial: item.closing ?? { kind: likeliest, on: dayToText(today) },
    save: (closing) => close(archive.id, item.place, closing),
  });
  const options = CLOSING_KINDS.map((value) => ({
    value,
    label: closingLabel(value, archive.reason),
  }));

  async function reopen(): Promise<void> {
    if ((await close(archive.id, item.place, null)).ok) form.leave(goBack);
  }

  return (
    <Page title="How it ended">
      <ScrollBody footer={<Button label="Save" onPress={form.submit} />}>
        <Quote words={item.text} source={item.trackerTitle} color="farewell" />
        <Controller
          control={form.control}
          name="kind"
          render={({ field: { value, onChange } }) => (
            <ChoiceList label="How it ended" options={options} value={value} onChange={onChange} />
          )}
        />
        <Controller
          control={form.control}
          name="on"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <DateTextField label="Date" value={value} error={error?.message} onChange={onChange} />
          )}
        />
        {item.closing && (
          <Button
            label="Open it again"
            emphasis="quiet"
            icon="arrow-undo-outline"
            onPress={reopen}
          />
        )}
      </ScrollBody>
    </Page>
  );
}
