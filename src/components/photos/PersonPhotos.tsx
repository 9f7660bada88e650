import { router } from "expo-router";
import type { ReactNode } from "react";
import { useCanPlay } from "@/hooks/photos";
import { TextButton } from "@/ui/Button";
import { Section } from "@/ui/Section";
import { OwnedPhotos } from "./OwnedPhotos";

export function PersonPhotos({ personId }: { personId: string }): ReactNode {
  const canPlay = useCanPlay(personId);
  const play = (): void => router.navigate(`/slideshow/${personId}`);
  return (
    <Section
      title="Photos"
      action={<TextButton label="Play slideshow" disabled={!canPlay} onPress={play} />}
    >
      <OwnedPhotos ownerType="person" ownerId={personId} />
    </Section>
  );
}
