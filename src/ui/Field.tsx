import type { ReactNode } from "react";
import { View } from "react-native";
import { radius, space } from "@/theme/metrics";
import { themedStyles } from "@/theme/themed";
import { useAnnouncement } from "./announcement";
import { useErrorFrame } from "./errorReveal";
import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface FieldProps {
  label: string;
  hint?: string | undefined;
  error?: string | undefined;
}

/** A control with its label above and its error or hint beneath. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="tiny">
      <Text variant="label" color="secondary" aria-hidden>
        {label}
      </Text>
      {children}
      {error ? <FieldError message={error} /> : hint && <Text variant="caption">{hint}</Text>}
    </Column>
  );
}

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  const frame = useErrorFrame();
  return (
    <View ref={frame} collapsable={false}>
      <Text variant="caption" color="danger" role="alert">
        {message}
      </Text>
    </View>
  );
}

interface FieldButtonProps {
  label: string;
  value: string;
  icon: IconName;
  isOpen: boolean;
  onPress: () => void;
}

/** The face of a field whose value is chosen in a picker. */
export function FieldButton({ label, value, icon, isOpen, onPress }: FieldButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      aria-expanded={isOpen}
      onPress={onPress}
      style={useFieldStyles().box}
    >
      <Row>
        <Column grow>
          <Text variant="input">{value}</Text>
        </Column>
        <Icon name={icon} size={18} color="secondary" />
      </Row>
    </Touchable>
  );
}

export const useFieldStyles = themedStyles((colors) => ({
  box: {
    minHeight: 50,
    paddingHorizontal: space.card,
    paddingVertical: space.gap,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  faulty: { borderColor: colors.danger },
}));
