import type { DatePickerProps } from "@/services/datePicker";
import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";
import type { ReactNode } from "react";

const PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" };

/** The browser's own date and time inputs. */
export function InputDatePicker({ label, mode, value, onChange }: DatePickerProps): ReactNode {
  return (
    <input
      type={mode}
      aria-label={`Pick ${label}`}
      defaultValue={format(value, PATTERNS[mode])}
      onChange={({ target }) => {
        const picked = parse(target.value, PATTERNS[mode], value);
        if (isValid(picked) && picked.getFullYear() >= 1900) onChange(picked);
      }}
      style={{ padding: 12, fontSize: 16, border: 0, borderRadius: 18, colorScheme: "light dark" }}
    />
  );
}
