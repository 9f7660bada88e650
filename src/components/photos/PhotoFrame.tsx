import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { removePhoto } from "@/actions/photos/removePhoto";
import type { PhotoFile } from "@/domain/photos";
import { useAction } from "@/hooks/useAction";
import { useConfirmedDelete } from "@/hooks/useConfirmedDelete";
import { usePhotoFile } from "@/hooks/usePhotoFile";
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
  const { uri, isMissing, onError } = usePhotoFile(photo);
  return (
    <View style={[useStyles().frame, style]}>
      {isMissing ? (
        <MissingPhoto id={photo.id} />
      ) : (
        <>
          <Picture uri={uri} fit={fit} size={size} onError={onError} />
          {children}
        </>
      )}
    </View>
  );
}

function MissingPhoto({ id }: { id: string }): ReactNode {
  const styles = useStyles();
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
