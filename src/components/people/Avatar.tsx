import type { ReactNode } from "react";
import { View } from "react-native";
import { initialsOf } from "@/domain/people";
import { useServices } from "@/state/ServicesProvider";
import { radius } from "@/theme/metrics";
import { themedStyles } from "@/theme/themed";
import { Icon } from "@/ui/Icon";
import { Picture } from "@/ui/Picture";
import { Text } from "@/ui/Text";

interface Props {
  person: { name: string; coverPath: string | null };
  size: 40 | 48 | 64;
  /** A picture to show in place of the cover. */
  previewUri?: string | undefined;
}

/** The cover photo over the initials, which show when there is none or its file is missing. */
export function Avatar({ person: { name, coverPath }, size, previewUri }: Props): ReactNode {
  const { photos } = useServices();
  const uri = previewUri ?? (coverPath && photos.uriOf(coverPath));
  return (
    <View aria-hidden style={[useStyles().circle, { width: size, height: size }]}>
      {name === "" ? (
        <Icon name="person-outline" size={26} />
      ) : (
        <Text variant={size === 64 ? "heading" : "rowTitle"} allowFontScaling={false}>
          {initialsOf(name)}
        </Text>
      )}
      {uri ? <Picture uri={uri} /> : null}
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
