import { findNextTimeTrackerId, insertTracker } from "@/db/trackers";
import { checked } from "@/domain/failures";
import { NEXT_TIME_TITLE, type NextTime, nextTimeSchema } from "@/domain/nextTime";
import { appendItems } from "./appendItems";
import type { Change } from "./change";

/** Adds a question to the person's next-time tracker, which the first question starts. */
export async function askNextTime(
  change: Change,
  personId: string,
  input: NextTime,
): Promise<void> {
  const question = checked(nextTimeSchema(change.today), input);
  if (question.text === "") return;
  const trackerId =
    (await findNextTimeTrackerId(change.tx, personId)) ?? (await startTracker(change, personId));
  await appendItems(change, trackerId, [question]);
}

async function startTracker({ tx, now, newId }: Change, personId: string): Promise<string> {
  const id = newId();
  await insertTracker(tx, {
    id,
    personId,
    title: NEXT_TIME_TITLE,
    kind: "words",
    isForNextTime: true,
    createdAt: now,
  });
  return id;
}
