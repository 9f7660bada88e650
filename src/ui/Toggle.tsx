import type { ReactNode } from "react";
import { Switch } from "react-native";
import { useColors } from "@/theme/themed";

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

export function Toggle({ label, value, onChange }: Props): ReactNode {
  const colors = useColors();
  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={(isOn) => void onChange(isOn)}
      trackColor={{ false: colors.distant, true: colors.active }}
      thumbColor={colors.onTheatre}
    />
  );
}
