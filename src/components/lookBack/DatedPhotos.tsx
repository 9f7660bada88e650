import { router } from "expo-router";
import type { ReactNode } from "react";
import { dayToText } from "@/domain/days";
import type { LookBack } from "@/domain/lookBack/lookBack";
import { counted } from "@/domain/wording";
import { TextButton } from "@/ui/Button";
import { Section } from "@/ui/Section";
import { PhotoGrid } from "../photos/PhotoGrid";

export function DatedPhotos({ period, photos }: Pick<LookBack, "period" | "photos">): ReactNode {
  if (photos.length === 0) return null;

  const params = { period: period.length, date: dayToText(period.first) };
  return (
    <Section
      title="Photos"
      action={
        <TextButton
          label={`Play ${counted(photos.length, "photo")}`}
          onPress={() => router.navigate({ pathname: "/look-back/slideshow", params })}
        />
      }
    >
      <PhotoGrid photos={photos} />
    </Section>
  );
}
