import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { dayToText } from "@/domain/days";
import type { Period } from "@/domain/lookBack/periods";
import type { PhotoFile } from "@/domain/photos";
import { counted } from "@/domain/wording";
import { useServices } from "@/state/ServicesProvider";
import { radius } from "@/theme/metrics";
import { themedStyles } from "@/theme/themed";
import { TextButton } from "@/ui/Button";
import { Row } from "@/ui/Layout";
import { Picture } from "@/ui/Picture";
import { Section } from "@/ui/Section";
import { Touchable } from "@/ui/Touchable";

const THUMBNAILS = 4;

export function DatedPhotos({
  period,
  photos,
}: {
  period: Period;
  photos: PhotoFile[];
}): ReactNode {
  const styles = useStyles();
  const store = useServices().photos;
  if (photos.length === 0) return null;

  const params = { period: period.length, date: dayToText(period.first) };
  const play = (): void => router.navigate({ pathname: "/look-back/slideshow", params });
  return (
    <Section
      title="Photos"
      count={photos.length}
      action={<TextButton label="Play slideshow" onPress={play} />}
    >
      <Touchable aria-label={`Play ${counted(photos.length, "photo")} from then`} onPress={play}>
        <Row gap="small">
          {photos.slice(0, THUMBNAILS).map(({ id, fileUri }) => (
            <View key={id} style={styles.thumbnail}>
              <Picture uri={store.uriOf(fileUri)} />
            </View>
          ))}
        </Row>
      </Touchable>
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  thumbnail: {
    flexBasis: "25%",
    flexShrink: 1,
    aspectRatio: 1,
    overflow: "hidden",
    borderRadius: radius.field,
    backgroundColor: colors.well,
  },
}));
