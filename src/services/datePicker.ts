import type { ComponentType } from "react";

export interface DatePickerProps {
  label: string;
  mode: "date" | "time";
  value: Date;
  maximum?: Date | undefined;
  /** Not called until the user picks something, and then for each turn of a wheel. */
  onChange: (value: Date) => void;
  /** Called when the user is done with the picker, or dismisses it. */
  onClose: () => void;
}

/** Open for as long as it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;
