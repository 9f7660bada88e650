import type { ComponentType } from "react";

export interface DatePickerProps {
  label: string;
  mode: "date" | "time";
  value: Date;
  maximum?: Date | undefined;
  /** May be called many times, as the user turns a wheel. */
  onChange: (value: Date) => void;
  /** Called by a picker that closes itself, as Android's dialog does. */
  onClose: () => void;
}

/** Open for as long as it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;
