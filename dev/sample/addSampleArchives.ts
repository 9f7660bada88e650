import { addArchiveNote } from "@/actions/archives/archiveNotes";
import { changeKeyDates } from "@/actions/archives/changeKeyDates";
import { finishArchive } from "@/actions/archives/finishArchive";
import { includePhotos } from "@/actions/archives/includePhotos";
import { startArchive } from "@/actions/archives/startArchive";
import { listPhotos } from "@/db/photos";
import type { ArchiveWords } from "@/domain/archives";
import { dayOf, dayToText } from "@/domain/days";
import type { KeyDate } from "@/domain/keyDates";
import type { Story } from "./story";

interface SampleArchive extends ArchiveWords {
  daysAgo: number;
  keyDates: KeyDate[];
  laterNote?: { daysAgo: number; text: string };
}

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
      { label: "Our first garden", date: "1999-04-18" },
    ],
    laterNote: {
      daysAgo: 12,
      text: "We made your soup. It needed more pepper, as you always said.",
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
  },
];

export async function addSampleArchives({ back, personIds }: Story): Promise<void> {
  for (const { daysAgo, keyDates, laterNote, ...words } of ARCHIVES) {
    const then = back(daysAgo);
    const personId = personIds.get(words.personName) ?? "";
    const { id } = await startArchive(then, personId);
    for (const add of keyDates) await changeKeyDates(then, id, { add });
    const photos = await then.db.read((tx) => listPhotos(tx, personId));
    await includePhotos(
      then,
      id,
      personId,
      photos.map((photo) => photo.id),
    );
    await finishArchive(then, id, words);

    if (!laterNote) continue;
    const later = back(laterNote.daysAgo);
    await addArchiveNote(later, id, {
      date: dayToText(dayOf(later.clock.now())),
      text: laterNote.text,
    });
  }
}
