import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { deleteArchive } from "@/actions/archives/deleteArchive";
import type { ListedArchive } from "@/domain/archives";
import { dayOf } from "@/domain/days";
import { dotted, formatFullDate } from "@/domain/wording";
import { useAction } from "@/hooks/useAction";
import { useConfirmedDelete } from "@/hooks/useConfirmedDelete";
import { radius, space } from "@/theme/metrics";
import { Card, RowCard } from "@/ui/Card";
import { Column } from "@/ui/Layout";
import { LinkRow } from "@/ui/LinkRow";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { ArchiveCover } from "./ArchiveCover";
import { ContinueOrDiscard } from "./ContinueOrDiscard";

export function ArchiveCard({ archive }: { archive: ListedArchive }): ReactNode {
  const { id, title, personName, cover, finishedAt } = archive;
  if (!finishedAt) return <DraftCard archive={archive} />;

  const open = (): void => router.navigate(`/archives/${id}`);
  const finishedOn = formatFullDate(dayOf(finishedAt));
  if (archive.isCovered) {
    return (
      <RowCard>
        <LinkRow icon="eye-off-outline" title="Kept covered" detail={finishedOn} onPress={open} />
      </RowCard>
    );
  }
  return (
    <Card style={styles.card}>
      <ArchiveCover cover={cover} aspectRatio={1.9} style={styles.cover}>
        <Touchable aria-hidden tabIndex={-1} onPress={open} style={StyleSheet.absoluteFill} />
      </ArchiveCover>
      <Touchable onPress={open} style={styles.words}>
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption">{dotted(personName, finishedOn)}</Text>
      </Touchable>
    </Card>
  );
}

function DraftCard({ archive }: { archive: ListedArchive }): ReactNode {
  const { id, isCovered } = archive;
  const { title, personName } = isCovered ? { title: "Kept covered", personName: "" } : archive;
  const remove = useAction(deleteArchive);
  const discard = useConfirmedDelete({
    verb: "Discard",
    noun: "draft",
    consequence:
      "Its letter, key dates and moments go for good, with any photo that only it shows.",
    action: () => remove(id),
  });
  return (
    <Card>
      <Column gap="none">
        <Text variant="overline" numberOfLines={1}>
          {dotted("Farewell draft", personName)}
        </Text>
        <Text variant="heading" numberOfLines={2}>
          {title.trim() || "Untitled"}
        </Text>
      </Column>
      <ContinueOrDiscard archiveId={id} continueLabel="Continue writing" onDiscard={discard} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingTop: space.small,
    paddingBottom: space.tiny,
    paddingHorizontal: space.small,
    gap: 0,
  },
  cover: { borderRadius: radius.field },
  words: { padding: space.gap },
});
