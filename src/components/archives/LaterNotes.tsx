import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { formatDateText } from "@/domain/wording";
import { useArchiveNotes } from "@/hooks/archives";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Column } from "@/ui/Layout";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { Loaded } from "../common/Loaded";

export const LaterNotes = memo(function LaterNotes({
  archiveId,
}: {
  archiveId: string;
}): ReactNode {
  return (
    <>
      <Loaded query={useArchiveNotes(archiveId)}>
        {(notes) =>
          notes.length > 0 && (
            <Section title="Since then">
              {notes.map(({ id, date, text }) => (
                <Touchable
                  key={id}
                  accessibilityHint="Edits the note"
                  onPress={() => router.navigate(`/notes/${id}`)}
                >
                  <Card>
                    <Column gap="tiny">
                      <Text variant="overline">{formatDateText(date)}</Text>
                      <Text variant="letter">{text}</Text>
                    </Column>
                  </Card>
                </Touchable>
              ))}
            </Section>
          )
        }
      </Loaded>
      <Button
        label="Add a note"
        icon="add"
        emphasis="quiet"
        onPress={() => router.navigate(`/archives/${archiveId}/new-note`)}
      />
    </>
  );
});
