import { useNavigation } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { removePhoto } from "@/actions/photos/removePhoto";
import type { PhotoFile } from "@/domain/photos";
import { useAction } from "@/hooks/useAction";
import { useConfirmedDelete } from "@/hooks/useConfirmedDelete";
import { useServices } from "@/state/ServicesProvider";
import { radius } from "@/theme/metrics";
import { themedStyles } from "@/theme/themed";
import { Icon } from "@/ui/Icon";
import { Picture, type PictureProps } from "@/ui/Picture";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

interface Props extends Pick<PictureProps, "fit" | "size"> {
  photo: PhotoFile;
  style: StyleProp<ViewStyle>;
  /** Lies over the picture. */
  children?: ReactNode;
}

/** A photo, or the placeholder if its file is gone. */
export function PhotoFrame({ photo, fit, size = "full", style, children }: Props): ReactNode {
  const uri = useServices().photos.uriOf(photo.fileUri);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View style={[useStyles().frame, style]}>
      {uri === failedUri ? (
        <MissingPhoto id={photo.id} onRetry={() => setFailedUri(null)} />
      ) : (
        <>
          <Picture uri={uri} fit={fit} size={size} onError={() => setFailedUri(uri)} />
          {children}
        </>
      )}
    </View>
  );
}

function MissingPhoto({ id, onRetry }: { id: string; onRetry: () => void }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  // A restore may have brought the file back since this screen was last in front.
  useEffect(() => navigation.addListener("focus", onRetry), [navigation, onRetry]);
  const remove = useAction(removePhoto);
  const askAndRemove = useConfirmedDelete({
    verb: "Remove",
    noun: "photo",
    consequence: "Its file is missing or cannot be read. Its caption and date will go too.",
    action: () => remove(id),
  });

  return (
    <View style={styles.middle}>
      <Touchable aria-label="Remove missing photo" onPress={askAndRemove} style={styles.missing}>
        <Icon name="image-outline" size={18} color="secondary" />
        <Text variant="tab" color="secondary" maxFontSizeMultiplier={1.2}>
          Missing
        </Text>
        <Text variant="chip" maxFontSizeMultiplier={1.2}>
          Remove
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { overflow: "hidden", backgroundColor: colors.well },
  middle: { ...StyleSheet.absoluteFill, alignItems: "center", justifyContent: "center" },
  // It fills a thumbnail, and is a tile in the middle of anything larger.
  missing: {
    width: "100%",
    height: "100%",
    maxWidth: 128,
    maxHeight: 128,
    alignItems: "center",
    borderRadius: radius.tile,
    backgroundColor: colors.raised,
  },
}));
