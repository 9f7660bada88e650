import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { removePhoto } from "@/actions/photos/removePhoto";
import type { PhotoFile } from "@/domain/photos";
import { useAction } from "@/hooks/useAction";
import { useConfirmedDelete } from "@/hooks/useConfirmedDelete";
import { useServices } from "@/state/ServicesProvider";
import { space } from "@/theme/metrics";
import { themedStyles } from "@/theme/themed";
import { Icon } from "@/ui/Icon";
import { Picture } from "@/ui/Picture";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

interface Props {
  photo: PhotoFile;
  fit?: "contain";
  style: StyleProp<ViewStyle>;
  /** Lies over the picture. */
  children?: ReactNode;
}

/** A photo, or the placeholder if its file is gone. */
export function PhotoFrame({ photo, fit, style, children }: Props): ReactNode {
  const { photos } = useServices();
  return (
    <View style={[useStyles().frame, style]}>
      {photos.exists(photo.fileUri) ? (
        <>
          <Picture uri={photos.uriOf(photo.fileUri)} fit={fit} />
          {children}
        </>
      ) : (
        <MissingPhoto id={photo.id} />
      )}
    </View>
  );
}

function MissingPhoto({ id }: { id: string }): ReactNode {
  const remove = useAction(removePhoto);
  const askAndRemove = useConfirmedDelete({
    verb: "Remove",
    noun: "photo",
    consequence: "Its file is no longer on this phone. Its caption and date will go too.",
    action: () => remove(id),
  });

  return (
    <Touchable aria-label="Remove missing photo" onPress={askAndRemove} style={useStyles().missing}>
      <Icon name="image-outline" size={18} color="secondary" />
      <Text variant="tab" color="secondary" maxFontSizeMultiplier={1.2}>
        Missing
      </Text>
      <Text variant="chip" maxFontSizeMultiplier={1.2}>
        Remove
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { overflow: "hidden", backgroundColor: colors.well },
  missing: { ...StyleSheet.absoluteFill, alignItems: "center", padding: space.tiny },
}));
