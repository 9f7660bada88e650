import { addItems } from "@/actions/trackers/addItems";
import { createTracker } from "@/actions/trackers/createTracker";
import { editItem } from "@/actions/trackers/editItem";
import { dayOf } from "@/domain/days";
import type { TrackerKind } from "@/domain/trackers";
import type { Story } from "./story";

interface SampleTracker {
  title: string;
  kind: TrackerKind;
  person?: string;
  daysAgo: number;
  items: [text: string, doneDaysAgo?: number, outcome?: string][];
}

const TRACKERS: SampleTracker[] = [
  {
    title: "Before she moves",
    kind: "words",
    person: "Maya",
    daysAgo: 50,
    items: [
      ["I’m proud of you for applying", 36, "She laughed, then cried"],
      ["I never thanked you for that winter"],
      ["I was wrong about the apartment"],
      ["You can always call, any hour", 43],
      ["Ask what she’s most afraid of"],
    ],
  },
  {
    title: "While we both can",
    kind: "experiences",
    person: "Dad",
    daysAgo: 80,
    items: [
      ["Fix the old radio", 68],
      ["Record him telling the ferry story", 24, "Forty minutes, and a new ending"],
      ["Drive the coast road again"],
      ["Learn his bread"],
    ],
  },
  {
    title: "Things I keep not saying",
    kind: "words",
    person: "Sam",
    daysAgo: 95,
    items: [["Thank you for the year I was ill"], ["I’d like us to talk about moving"]],
  },
  {
    title: "This year",
    kind: "experiences",
    daysAgo: 110,
    items: [["Host one long dinner"], ["Write three real letters"]],
  },
  {
    title: "To ask Grandma",
    kind: "words",
    person: "Grandma Rose",
    daysAgo: 200,
    items: [
      ["How did you and Grandad meet?", 150, "At a dance that she had sworn not to go to"],
      ["Thank you for all the summers", 82],
      ["What was your mother like?"],
    ],
  },
  {
    title: "Autumn with Amara",
    kind: "experiences",
    person: "Amara Okafor",
    daysAgo: 160,
    items: [
      ["Take the twins to the lighthouse", 114],
      ["The night market", 66, "We ate far too much"],
    ],
  },
];

export async function addSampleTrackers({ back, personIds }: Story): Promise<void> {
  for (const { title, kind, person = "", daysAgo, items } of TRACKERS) {
    const tracker = await createTracker(back(daysAgo), {
      title,
      kind,
      personId: personIds.get(person) ?? null,
    });
    for (const [text, doneDaysAgo, outcome = ""] of items) {
      const [id] = await addItems(back(daysAgo), tracker.id, text);
      if (id === undefined || doneDaysAgo === undefined) continue;
      const then = back(doneDaysAgo);
      await editItem(then, id, { text, outcome, doneOn: dayOf(then.clock.now()) });
    }
  }
}
