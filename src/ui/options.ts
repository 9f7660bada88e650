export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string | undefined;
}

/** The options of a label map, in its order. */
export function optionsOf<Value extends string>(
  labels: Record<Value, string>,
  details?: Record<Value, string>,
): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({
    value,
    label: labels[value],
    detail: details?.[value],
  }));
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
}
