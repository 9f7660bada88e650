import { readFileSync } from "node:fs";
import { logContact } from "@/actions/contacts/logContact";
import { addPerson } from "@/actions/people/addPerson";
import { findProfile } from "@/db/people";
import { readPersonReport } from "@/db/reports";
import { CONTACT_KINDS, WARMTHS } from "@/domain/contacts";
import { dayOf } from "@/domain/days";
import { existing } from "@/domain/failures";
import { TREND_WEEKS } from "@/domain/reports/trend";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { z } from "zod";
import { createNodeServices, type NodeServices } from "../standIns/nodeServices";

const localTime = z
  .string()
  .trim()
  .transform((text) => parseISO(text))
  .pipe(z.date("Expected a time such as 2027-01-07T15:00"));

const personLog = z.object({
  name: z.string(),
  reminderDays: z.number(),
  addedAt: localTime,
  birthday: z.string().nullable().default(null),
  contacts: z.array(
    z.object({ at: localTime, kind: z.enum(CONTACT_KINDS), warmth: z.literal(WARMTHS) }),
  ),
});

const journalLog = z.object({ now: localTime, people: z.array(personLog) });

async function replayPerson(
  services: NodeServices,
  person: z.output<typeof personLog>,
  now: Date,
): Promise<object> {
  services.clock.set(person.addedAt);
  const { id } = await addPerson(services, {
    ...person,
    type: "friend",
    stage: "active",
    notes: "",
  });
  services.clock.set(now);
  for (const contact of person.contacts)
    await logContact(services, id, { ...contact, day: dayOf(contact.at), note: "" });

  const profile = existing(await services.db.read((tx) => findProfile(tx, id)), "person");
  const report = existing(await services.db.read((tx) => readPersonReport(tx, id, now)), "person");
  return {
    name: profile.name,
    score: profile.score,
    weeklyScores: report.weeks.slice(-TREND_WEEKS).map((week) => week.score),
    suggestedStage: report.suggestion?.stage ?? null,
    notes: report.notes.map((note) => note.kind).sort(),
    reminderDueAt: format(profile.reminder.dueAt, "yyyy-MM-dd'T'HH:mm"),
  };
}

async function replay(file: string | undefined): Promise<void> {
  if (!file) throw new Error("Usage: npm run -s replay -- FILE");
  const { now, people } = journalLog.parse(
    JSON.parse(new TextDecoder().decode(readFileSync(file))),
  );
  const services = await createNodeServices(now);
  const results = [];
  for (const person of people) {
    results.push(
      await replayPerson(services, person, now).catch((error: Error) => {
        throw new Error(`${person.name}: ${error.message}`);
      }),
    );
  }
  console.log(JSON.stringify(results, null, 2));
}

replay(process.argv[2]).catch((error: Error) => {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : error.message);
  process.exitCode = 1;
});
