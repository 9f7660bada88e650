import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { tellStory } from "@/domain/archiveMoments";
import type { KeyDate } from "@/domain/keyDates";
import { useArchiveMoments } from "@/hooks/archives";
import { Button, TextButton } from "@/ui/Button";
import { Section } from "@/ui/Section";
import { Loaded } from "../common/Loaded";
import { StoryRail } from "./StoryRail";

interface Props {
  archiveId: string;
  keyDates: KeyDate[];
}

export const Story = memo(function Story({ archiveId, keyDates }: Props): ReactNode {
  const add = (): void => router.navigate(`/archives/${archiveId}/story`);
  return (
    <Loaded query={useArchiveMoments(archiveId)}>
      {(moments) =>
        keyDates.length + moments.length === 0 ? (
          <Button label="Add dates and moments" icon="add" emphasis="quiet" onPress={add} />
        ) : (
          <Section
            title="Key dates and moments"
            action={<TextButton label="Add" spokenLabel="Add dates and moments" onPress={add} />}
          >
            <StoryRail archiveId={archiveId} story={tellStory(keyDates, moments)} />
          </Section>
        )
      }
    </Loaded>
  );
});
