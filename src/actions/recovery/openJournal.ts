import { Damage } from "@/domain/failures";
import type { Services } from "@/services/services";

export async function openJournal({ db, photos }: Services): Promise<void> {
  // Opening would make a new database, in which every one of the photos is a stray.
  if ((await db.isBlank()) && (await photos.list()).length > 0)
    throw new Damage("The database is missing or empty, though there are photos.");
  await db.open();
}

/** Tries again after a failure: with a new connection, and trusting nothing until it is checked. */
export async function reopenJournal(services: Services): Promise<void> {
  await services.db.close();
  await openJournal(services);
  await services.db.check();
}
