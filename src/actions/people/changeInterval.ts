import { findPerson } from "@/db/people";
import { existing } from "@/domain/failures";
import type { Services } from "@/services/services";
import { editPerson } from "./editPerson";

export async function changeInterval(
  services: Services,
  personId: string,
  reminderDays: number,
): Promise<void> {
  const person = existing(await services.db.read((tx) => findPerson(tx, personId)), "person");
  await editPerson(services, personId, { ...person, reminderDays });
}
