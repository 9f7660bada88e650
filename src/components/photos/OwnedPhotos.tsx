import type { ReactNode } from "react";
import type { PhotoOwner } from "@/domain/photos";
import { useAddPhotos, usePhotos } from "@/hooks/photos";
import { radius } from "@/theme/metrics";
import { themedStyles } from "@/theme/themed";
import { Chip } from "@/ui/Chip";
import { Icon } from "@/ui/Icon";
import { Touchable } from "@/ui/Touchable";
import { Loaded } from "../common/Loaded";
import { ProgressLine } from "../common/ProgressLine";
import { PhotoGrid } from "./PhotoGrid";

interface Props extends PhotoOwner {
  /** The photo to mark as the cover. */
  coverId?: string | undefined;
}

/** A person's or an archive's photos, with the tile that adds more. */
export function OwnedPhotos({ coverId, ...owner }: Props): ReactNode {
  const styles = useStyles();
  const { add, progress, justAdded } = useAddPhotos(owner);
  return (
    <>
      <Loaded query={usePhotos(owner.ownerId)}>
        {(photos) => (
          <PhotoGrid
            photos={photos}
            justAdded={justAdded}
            tileProps={({ id }) => ({ children: id === coverId && <Chip label="Cover" strong /> })}
          >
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
    </>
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
