import { eq } from "drizzle-orm";
import type { Face } from "@/domain/reports/bond";
import { withTellingNames } from "@/domain/reports/names";
import type { Tx } from "./database";
import { people, photos } from "./schema";

/** Everyone by id, with namesakes told apart. */
export async function readFaces(tx: Tx): Promise<Map<string, Face & { reminderDays: number }>> {
  const { id, name, type, createdAt, reminderDays } = people;
  const everyone = await tx
    .select({ id, name, type, createdAt, reminderDays, coverPath: photos.fileUri })
    .from(people)
    .leftJoin(photos, eq(photos.id, people.coverPhotoId));
  return new Map(withTellingNames(everyone).map((person) => [person.id, person]));
}
