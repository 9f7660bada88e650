import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { isBirthday } from "@/domain/birthdays";
import type { KeyDate } from "@/domain/keyDates";
import { useAllowNotifications, useNotificationPermission } from "@/hooks/reminders";
import { RowCard } from "@/ui/Card";
import { FormText } from "@/ui/FormText";
import { SwitchRow } from "@/ui/SwitchRow";
import { DayOrYearField } from "./DayOrYearField";

interface Props {
  control: Control<KeyDate, unknown, KeyDate>;
}

export function KeyDateFields({ control }: Props): ReactNode {
  const { field, fieldState, formState } = useController({ control, name: "date" });
  const { value, onChange } = field;
  // A year is not wrong while it is still being typed.
  const error = formState.isSubmitted ? fieldState.error?.message : undefined;
  return (
    <>
      <FormText
        control={control}
        name="label"
        label="What happened"
        placeholder="The day we met"
        wraps
      />
      <DayOrYearField
        ways={["date", "year", "yearless"]}
        allowsFuture
        value={value}
        error={error}
        onChange={onChange}
      />
      {isBirthday(value) && <RememberSwitch control={control} />}
    </>
  );
}

function RememberSwitch({ control }: Props): ReactNode {
  const { value = false, onChange } = useController({ control, name: "isRemembered" }).field;
  const permission = useNotificationPermission();
  const allow = useAllowNotifications();

  async function remember(isRemembered: boolean): Promise<void> {
    onChange(isRemembered);
    if (isRemembered && permission === "askable") await allow();
  }

  return (
    <RowCard>
      <SwitchRow
        icon="notifications-outline"
        title="Remember this day each year"
        detail={
          permission === "denied"
            ? "Notifications are off, so only the archive itself will mark the day."
            : "One quiet notification in the morning, which opens this archive."
        }
        value={value}
        onChange={remember}
      />
    </RowCard>
  );
}
