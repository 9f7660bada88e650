import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { contactKindLabels } from "@/domain/contacts";
import { nameContactDay } from "@/domain/contactWording";
import type { Hit, SourceName } from "@/domain/search/results";
import { useToday } from "@/state/now";
import { space } from "@/theme/metrics";
import { themedStyles } from "@/theme/themed";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

export function HitRow({ source, hit }: { source: SourceName; hit: Hit }): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const { whose, holder, kind, day, excerpt } = hit;
  const [title, ...details] = [
    whose,
    holder,
    kind && contactKindLabels[kind],
    day !== null && nameContactDay(day, today),
  ].filter(Boolean);
  return (
    <Touchable onPress={() => router.navigate(placeOf(source, hit))} style={styles.row}>
      {title ? (
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
      ) : null}
      <Text color="secondary">
        {excerpt.map(({ text, isMatch }, index) =>
          isMatch ? (
            <Text key={index} color="onPastel" style={styles.match}>
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
      {details.length > 0 && (
        <Text variant="caption" numberOfLines={1}>
          {details.join(" · ")}
        </Text>
      )}
    </Touchable>
  );
}

function placeOf(source: SourceName, { placeId, isDraft }: Hit): Href {
  switch (source) {
    case "personNotes":
      return `/people/${placeId}`;
    case "contacts":
      return `/contacts/${placeId}`;
    case "trackers":
      return `/trackers/${placeId}`;
    case "items":
      return `/items/${placeId}`;
    case "photos":
    case "archivePhotos":
      return `/photos/${placeId}`;
    case "archiveMoments":
      return `/moments/${placeId}`;
    case "archiveNotes":
      return `/notes/${placeId}`;
    case "archives":
    case "keyDates":
    case "snapshots":
      return isDraft ? `/archives/${placeId}/write` : `/archives/${placeId}`;
  }
}

const useStyles = themedStyles((colors) => ({
  row: { paddingVertical: space.gap, gap: 2 },
  match: { backgroundColor: colors.avatar1 },
}));
