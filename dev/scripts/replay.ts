import { readFileSync } from "node:fs";
import { parseArgs } from "node:util";
import { logContact } from "@/actions/contacts/logContact";
import { addPerson } from "@/actions/people/addPerson";
import { findProfile } from "@/db/people";
import { readPersonReport, readSummary } from "@/db/reports";
import { CONTACT_KINDS, WARMTHS } from "@/domain/contacts";
import { dayOf } from "@/domain/days";
import { existing } from "@/domain/failures";
import { RELATIONSHIPS } from "@/domain/people";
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
  type: z.enum(RELATIONSHIPS).default("friend"),
  reminderDays: z.number(),
  addedAt: localTime,
  birthday: z.string().nullable().default(null),
  contacts: z.array(
    z.object({ at: localTime, kind: z.enum(CONTACT_KINDS), warmth: z.literal(WARMTHS) }),
  ),
});

const journalLog = z.object({ now: localTime, people: z.array(personLog) });

/** Returns their id. */
async function replayPerson(
  services: NodeServices,
  person: z.output<typeof personLog>,
  now: Date,
): Promise<string> {
  services.clock.set(person.addedAt);
  const { id } = await addPerson(services, {
    ...person,
    stage: "active",
    notes: "",
  });
  services.clock.set(now);
  for (const contact of person.contacts)
    await logContact(services, id, { ...contact, day: dayOf(contact.at), note: "" });
  return id;
}

async function personShown(services: NodeServices, id: string, now: Date): Promise<object> {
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

async function summaryShown(services: NodeServices, now: Date): Promise<object> {
  const summary = await services.db.read((tx) => readSummary(tx, now));
  return {
    average: summary.average,
    change: summary.averageChange,
    needsAttention: summary.needAttention.map(({ person }) => person.name),
    noContactYet: summary.noContactYet.map(({ name }) => name),
    circlePatterns: summary.patterns.map(({ kind }) => kind).sort(),
  };
}

async function replay(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { summary: { type: "boolean" } },
    allowPositionals: true,
  });
  const [file] = positionals;
  if (!file) throw new Error("Usage: npm run -s replay -- FILE [--summary]");
  const { now, people } = journalLog.parse(
    JSON.parse(new TextDecoder().decode(readFileSync(file))),
  );
  const services = await createNodeServices(now);
  const ids = [];
  for (const person of people) {
    ids.push(
      await replayPerson(services, person, now).catch((error: Error) => {
        throw new Error(`${person.name}: ${error.message}`);
      }),
    );
  }
  const shown = values.summary
    ? await summaryShown(services, now)
    : await Promise.all(ids.map((id) => personShown(services, id, now)));
  console.log(JSON.stringify(shown, null, 2));
}

replay().catch((error: Error) => {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : error.message);
  process.exitCode = 1;
});
