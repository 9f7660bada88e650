import { commit } from "@/actions/commit";
import { askNextTime } from "@/actions/steps/askNextTime";
import { addItems } from "@/actions/trackers/addItems";
import { createTracker } from "@/actions/trackers/createTracker";
import { editItem } from "@/actions/trackers/editItem";
import { letItemGo } from "@/actions/trackers/letItemGo";
import { savePrivateNote } from "@/actions/trackers/privateNote";
import { type Day, dayOf } from "@/domain/days";
import type { TrackerKind } from "@/domain/trackers";
import type { Story } from "./story";

interface SampleItem {
  text: string;
  note?: string;
  inDays?: number;
  done?: [daysAgo: number, outcome?: string];
  letGo?: [daysAgo: number, reason: string];
}

interface SampleTracker {
  title: string;
  kind: TrackerKind;
  person?: string;
  daysAgo: number;
  items: SampleItem[];
}

const TRACKERS: SampleTracker[] = [
  {
    title: "Before she moves",
    kind: "words",
    person: "Maya",
    daysAgo: 50,
    items: [
      { text: "I’m proud of you for applying", done: [36, "She laughed, then cried"] },
      {
        text: "I never thanked you for that winter",
        note: "Start with the soup. Then the night she drove over through the snow.\nDon’t make a joke of it.",
      },
      { text: "Ask what she’s most afraid of", inDays: 9 },
      { text: "You can always call, any hour", done: [43] },
      { text: "I was wrong about the apartment", letGo: [6, "It stopped mattering"] },
    ],
  },
  {
    title: "While we both can",
    kind: "experiences",
    person: "Dad",
    daysAgo: 80,
    items: [
      { text: "Fix the old radio", done: [68] },
      { text: "Record him telling the ferry story", done: [24, "Forty minutes, and a new ending"] },
      { text: "Learn his bread", inDays: -5 },
      {
        text: "Drive the coast road again",
        inDays: 23,
        note: "Leave by eight. Lunch in Staithes.",
      },
    ],
  },
  {
    title: "Things I keep not saying",
    kind: "words",
    person: "Sam",
    daysAgo: 95,
    items: [
      { text: "Thank you for the year I was ill" },
      { text: "I’d like us to talk about moving" },
    ],
  },
  {
    title: "This year",
    kind: "experiences",
    daysAgo: 110,
    items: [{ text: "Host one long dinner" }, { text: "Write three real letters" }],
  },
  {
    title: "To ask Grandma",
    kind: "words",
    person: "Grandma Rose",
    daysAgo: 200,
    items: [
      {
        text: "How did you and Grandad meet?",
        done: [150, "At a dance that she had sworn not to go to"],
      },
      { text: "Thank you for all the summers", done: [82] },
      { text: "What was your mother like?", note: "Bring the photograph from the hall." },
      { text: "Why did you and Aunt May stop speaking?", letGo: [90, "It was hers to keep"] },
    ],
  },
  {
    title: "Autumn with Amara",
    kind: "experiences",
    person: "Amara Okafor",
    daysAgo: 160,
    items: [
      { text: "Take the twins to the lighthouse", done: [114] },
      { text: "The night market", done: [66, "We ate far too much"] },
    ],
  },
];

const QUESTIONS = [
  { person: "Maya", text: "Ask how the flat hunting went", daysAgo: 24, inDays: 4 },
  { person: "Dad", text: "Ask how the scan went", daysAgo: 1, inDays: 12 },
];

export async function addSampleTrackers(story: Story): Promise<void> {
  const { back, personIds } = story;
  for (const { title, kind, person = "", daysAgo, items } of TRACKERS) {
    const personId = personIds.get(person) ?? null;
    const tracker = await createTracker(back(daysAgo), { title, kind, personId });
    for (const item of items) await addItem(story, tracker.id, daysAgo, item);
  }
  for (const { person, text, daysAgo, inDays } of QUESTIONS) {
    const personId = personIds.get(person);
    const question = { text, plannedOn: dayIn(story, inDays) };
    if (personId) await commit(back(daysAgo), (change) => askNextTime(change, personId, question));
  }
}

function dayIn({ back }: Story, days: number): Day {
  return dayOf(back(0).clock.now()) + days;
}

async function addItem(
  story: Story,
  trackerId: string,
  writtenDaysAgo: number,
  { text, note, inDays, done, letGo }: SampleItem,
): Promise<void> {
  const then = story.back(writtenDaysAgo);
  const [id] = await addItems(then, trackerId, text);
  if (id === undefined) return;
  if (note) await savePrivateNote(then, id, note);
  if (inDays) await editItem(then, id, { plannedOn: dayIn(story, inDays) });
  if (done) {
    const [daysAgo, outcome = ""] = done;
    await editItem(story.back(daysAgo), id, { outcome, doneOn: dayIn(story, -daysAgo) });
  }
  if (letGo) {
    const [daysAgo, letGoReason] = letGo;
    await letItemGo(story.back(daysAgo), id);
    await editItem(story.back(daysAgo), id, { letGoReason });
  }
}
