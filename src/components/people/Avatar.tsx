import type { ReactNode } from "react";
import { View } from "react-native";
import { initialsOf } from "@/domain/people";
import { radius } from "@/theme/metrics";
import { themedStyles } from "@/theme/themed";
import { Text } from "@/ui/Text";
import { PhotoImage } from "../photos/PhotoImage";

interface Props {
  person: { name: string; coverPath: string | null };
  size: 40 | 48 | 64;
}

/** The cover photo over the initials, which show when there is none or its file is missing. */
export function Avatar({ person, size }: Props): ReactNode {
  return (
    <View aria-hidden style={[useStyles().circle, { width: size, height: size }]}>
      <Text variant={size === 64 ? "heading" : "rowTitle"} allowFontScaling={false}>
        {initialsOf(person.name)}
      </Text>
      {person.coverPath !== null && <PhotoImage path={person.coverPath} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.round,
    backgroundColor: colors.washLilac,
  },
}));
