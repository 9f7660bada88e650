import { logContact } from "@/actions/contacts/logContact";
import type { ContactDetails } from "@/domain/contacts";
import { dayOf } from "@/domain/days";
import type { Story } from "./story";

// All are older than the 16 weeks that circle patterns compare, and nobody's last contact.
const OCCASIONS: (Omit<ContactDetails, "day"> & { names: string[]; daysAgo: number })[] = [
  {
    names: ["Dad", "Daniel", "Aunt Noor"],
    daysAgo: 268,
    kind: "call",
    warmth: 4,
    note: "Three squares on a screen, and Dad’s was mostly ceiling. We settled on Whitby for the summer.",
  },
  {
    names: ["Lena Fischer"],
    daysAgo: 226,
    kind: "visit",
    warmth: 4,
    note: "The café in Neukölln with the crème brûlée. She has signed for the studio and is terrified.",
  },
  {
    names: ["Maya", "Amara Okafor", "Lena Fischer"],
    daysAgo: 203,
    kind: "visit",
    warmth: 5,
    note: "Picnic by the river until it got dark. Maya said “Lisbon” out loud for the first time.",
  },
  {
    names: ["Sam"],
    daysAgo: 181,
    kind: "letter",
    warmth: 5,
    note: "A postcard from the conference in Kyoto. All it says is 京都の桜を一緒に見たい.",
  },
  {
    names: ["Dad", "Daniel", "Aunt Noor", "Sam"],
    daysAgo: 147,
    kind: "visit",
    warmth: 5,
    note: "All five of us round one table. Nobody looked at a phone.",
  },
  {
    names: ["Amara Okafor"],
    daysAgo: 124,
    kind: "call",
    warmth: 4,
    note: "Mostly about the twins and the school run. Right at the end she said that her mother needs hip surgery this winter, and that she hasn’t told her brothers how worried she is.",
  },
  {
    names: ["Maya", "Sam"],
    daysAgo: 118,
    kind: "visit",
    warmth: 4,
    note: "Pub quiz. Last but one, and only because Sam knew the rivers of Portugal.",
  },
];

/** Gatherings, and a few longer notes that are worth searching for. */
export async function addSampleGatherings({ back, personIds }: Story): Promise<void> {
  for (const { names, daysAgo, ...details } of OCCASIONS) {
    const then = back(daysAgo);
    const whom = names.flatMap((name) => personIds.get(name) ?? []);
    await logContact(then, whom, { ...details, day: dayOf(then.clock.now()) });
  }
}
