import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { initialsOf } from "@/domain/initials";
import { useServices } from "@/state/ServicesProvider";
import type { ColorName } from "@/theme/colors";
import { radius } from "@/theme/metrics";
import { useColors } from "@/theme/themed";
import { Icon } from "@/ui/Icon";
import { Picture } from "@/ui/Picture";
import { Text } from "@/ui/Text";

const FILLS = ["avatar1", "avatar2", "avatar3", "avatar4", "avatar5"] as const;

interface Props {
  person: { id: string; name: string; coverPath: string | null };
  size: 40 | 48 | 56 | 64;
  /** A picture to show in place of the cover. */
  previewUri?: string | undefined;
}

/** The cover photo over the initials, which show when there is none or its file is missing. */
export function Avatar({ person: { id, name, coverPath }, size, previewUri }: Props): ReactNode {
  const { photos } = useServices();
  const backgroundColor = useColors()[fillFor(id)];
  const uri = previewUri ?? (coverPath && photos.uriOf(coverPath));
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {name === "" ? (
        <Icon name="person-outline" size={26} color="onPastel" />
      ) : (
        <Text
          variant={size >= 56 ? "heading" : "rowTitle"}
          color="onPastel"
          allowFontScaling={false}
        >
          {initialsOf(name)}
        </Text>
      )}
      {uri ? <Picture uri={uri} /> : null}
    </View>
  );
}

function fillFor(id: string): ColorName {
  const sum = Array.from(id).reduce((total, character) => total + character.charCodeAt(0), 0);
  return FILLS[sum % FILLS.length] ?? FILLS[0];
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.round,
  },
});
