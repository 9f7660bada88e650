import { addMoment } from "@/actions/archives/archiveMoments";
import { addArchiveNote } from "@/actions/archives/archiveNotes";
import { changeKeyDates } from "@/actions/archives/changeKeyDates";
import { closeItem } from "@/actions/archives/closeItem";
import { finishArchive } from "@/actions/archives/finishArchive";
import { startArchive } from "@/actions/archives/startArchive";
import { addItems } from "@/actions/trackers/addItems";
import { createTracker } from "@/actions/trackers/createTracker";
import { findArchive } from "@/db/archives";
import type { MomentDetails } from "@/domain/archiveMoments";
import type { ArchiveWords } from "@/domain/archives";
import { keptItems } from "@/domain/archiveSnapshots";
import { dayOf, dayToText } from "@/domain/days";
import type { KeyDate } from "@/domain/keyDates";
import type { Services } from "@/services/services";
import type { Story } from "./story";

interface SampleArchive extends ArchiveWords {
  daysAgo: number;
  keyDates: KeyDate[];
  memories: MomentDetails[];
  /** Experiences that were still open at the farewell. */
  hopes?: string[];
  /** A note, and the hope that was fulfilled on its day. */
  later?: { daysAgo: number; note: string; done: string };
}

const SOUP = "Make her soup for the whole family";

const ARCHIVES: SampleArchive[] = [
  {
    personName: "Grandma Rose",
    title: "The garden years",
    reason: "died",
    daysAgo: 50,
    letter: [
      "Dear Grandma,",
      "The tomatoes came in late this year, and I kept reaching for the phone to tell you. You taught me that most things only need water and time.",
      "I have your tin of seeds now, each packet labeled in your terrible handwriting. I can read about half of them. The rest I will plant anyway and find out.",
      "I wish I had asked you more, and listened less politely and more closely. Thank you for every summer.",
    ].join("\n\n"),
    keyDates: [
      { label: "Born in Cork", date: "1938" },
      { label: "Married", date: "1961-06-10" },
      { label: "Our first garden", date: "1999-04-18", isRemembered: true },
    ],
    memories: [
      {
        date: "2003",
        text: "She let me plant a whole row of peas too deep, and waited with me for them to come up anyway.",
      },
    ],
    hopes: [SOUP, "See Cork together"],
    later: {
      daysAgo: 12,
      note: "We made your soup. It needed more pepper, as you always said.",
      done: SOUP,
    },
  },
  {
    personName: "Theo Lindqvist",
    title: "Two desks by the window",
    reason: "moved",
    daysAgo: 308,
    letter:
      "Theo,\n\nSix years of bad coffee and good arguments. I am better at my work because you never let a lazy idea pass. I hope Tromsø deserves you.",
    keyDates: [{ label: "His first day at the studio", date: "2019" }],
    memories: [
      {
        date: "2021",
        text: "The night we rebuilt the whole model, and he sang through all of it.",
      },
    ],
  },
  {
    personName: "R.",
    title: "The flat on Canal Street",
    reason: "had-to-leave",
    daysAgo: 190,
    letter:
      "To me, on a day of doubt,\n\nIt was as bad as you remember. You sleep through the night now, and nobody reads your messages. Call Sam before you call anyone else.",
    keyDates: [{ label: "The day I left", date: "2018-10-02" }],
    memories: [{ date: "2019", text: "My own key, and a kitchen that I painted yellow." }],
  },
];

export async function addSampleArchives({ back, personIds }: Story): Promise<void> {
  for (const { daysAgo, keyDates, memories, hopes, later, ...words } of ARCHIVES) {
    const then = back(daysAgo);
    const personId = personIds.get(words.personName) ?? null;
    if (personId && hopes) await addHopes(back(daysAgo + 100), personId, hopes);
    const { id } = await startArchive(then, personId);
    for (const add of keyDates) await changeKeyDates(then, id, { add });
    for (const memory of memories) await addMoment(then, id, memory);
    await finishArchive(then, id, words);
    if (later) await comeBack(back(later.daysAgo), id, later);
  }
}

async function addHopes(services: Services, personId: string, hopes: string[]): Promise<void> {
  const { id } = await createTracker(services, { title: "One day", kind: "experiences", personId });
  await addItems(services, id, hopes.join("\n"));
}

async function comeBack(
  services: Services,
  archiveId: string,
  { note, done }: { note: string; done: string },
): Promise<void> {
  const date = dayToText(dayOf(services.clock.now()));
  await addArchiveNote(services, archiveId, { date, text: note });
  const archive = await services.db.read((tx) => findArchive(tx, archiveId));
  const hope = keptItems(archive?.trackerSnapshot ?? []).find(({ text }) => text === done);
  if (hope) await closeItem(services, archiveId, hope.place, { kind: "done", on: date });
}
