import { router } from "expo-router";
import type { ReactNode } from "react";
import { useAddPhotos, useAlbum } from "@/hooks/photos";
import { radius } from "@/theme/metrics";
import { themedStyles } from "@/theme/themed";
import { TextButton } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { Section } from "@/ui/Section";
import { Touchable } from "@/ui/Touchable";
import { Loaded } from "../common/Loaded";
import { ProgressLine } from "../common/ProgressLine";
import { PhotoGrid } from "./PhotoGrid";

export function PersonPhotos({ personId }: { personId: string }): ReactNode {
  const styles = useStyles();
  const album = useAlbum(personId);
  const { add, progress, justAdded } = useAddPhotos({ ownerType: "person", ownerId: personId });
  const play = (
    <TextButton
      label="Play slideshow"
      disabled={!album.data?.canPlay}
      onPress={() => router.navigate(`/slideshow/${personId}`)}
    />
  );
  return (
    <Section title="Photos" action={play}>
      <Loaded query={album}>
        {({ photos }) => (
          <PhotoGrid photos={photos} justAdded={justAdded}>
            <Touchable
              aria-label="Add photos"
              disabled={progress !== null}
              onPress={add}
              style={styles.add}
            >
              <Icon name="add" size={24} />
            </Touchable>
          </PhotoGrid>
        )}
      </Loaded>
      {progress && <ProgressLine verb="Adding" progress={progress} />}
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  add: {
    flex: 1,
    alignItems: "center",
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.cardEdge,
    backgroundColor: colors.card,
  },
}));
