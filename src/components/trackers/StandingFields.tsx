import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { itemState } from "@/domain/itemState";
import { letGoLabel } from "@/domain/itemWording";
import { doneLabels, type ItemDetails, type Tracker, type TrackerItem } from "@/domain/trackers";
import { useToday } from "@/state/now";
import { Field } from "@/ui/Field";
import { FormText } from "@/ui/FormText";
import { DayField } from "../common/DayField";
import { NotificationsOff } from "./NotificationsOff";
import { PlannedDayChoices } from "./PlannedDayChoices";

interface Props {
  control: Control<ItemDetails, unknown, ItemDetails>;
  item: TrackerItem;
  tracker: Tracker;
  startsAtOutcome: boolean;
}

/** The fields that an item has only while it is open, done or let go. */
export function StandingFields(props: Props): ReactNode {
  const Fields = { open: OpenFields, done: DoneFields, letGo: LetGoFields }[itemState(props.item)];
  return <Fields {...props} />;
}

function OpenFields({ control, tracker }: Props): ReactNode {
  const { field, fieldState } = useController({ control, name: "plannedOn" });
  const hint = tracker.isAtRest
    ? "No notification is sent while this tracker is at rest."
    : "With a day, it shows under Coming up, and a notification can bring it back that morning.";
  return (
    <>
      <Field label="Day" hint={hint} error={fieldState.error?.message}>
        <PlannedDayChoices label="Day" value={field.value} onChange={field.onChange} />
      </Field>
      {field.value !== null && !tracker.isAtRest && <NotificationsOff />}
    </>
  );
}

function DoneFields({ control, item, tracker, startsAtOutcome }: Props): ReactNode {
  const { field, fieldState } = useController({ control, name: "doneOn" });
  return (
    <>
      <DayField
        label={`${doneLabels[tracker.kind]} on`}
        value={field.value ?? item.doneOn}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      <FormText
        control={control}
        name="outcome"
        label="How it went"
        placeholder="A line to remember it by"
        wraps
        autoFocus={startsAtOutcome}
      />
    </>
  );
}

function LetGoFields({ control, item }: Props): ReactNode {
  const today = useToday();
  return (
    <FormText
      control={control}
      name="letGoReason"
      label="Why you let it go"
      placeholder="Only if you want to say"
      wraps
      hint={letGoLabel(item.letGoOn ?? today, today)}
    />
  );
}
