import type { ArchiveWords, FarewellReason } from "./archives";

export const reasonLabels: Record<FarewellReason, string> = {
  died: "They died",
  "grew-apart": "We grew apart",
  moved: "A move",
  "had-to-leave": "I had to leave",
  other: "Something else",
};

export function reasonEffect(reason: FarewellReason): string {
  return reason === "had-to-leave"
    ? "No photo or moment goes into the archive unless you choose it."
    : "This sets the wording of the archive, and the dates that it suggests.";
}

const dedications: Record<FarewellReason, { toSomeone: string; alone: string }> = {
  died: { toSomeone: "In memory of", alone: "In memory" },
  "grew-apart": { toSomeone: "My time with", alone: "A time together" },
  moved: { toSomeone: "Across the miles, for", alone: "Across the miles" },
  "had-to-leave": { toSomeone: "On leaving", alone: "On leaving" },
  other: { toSomeone: "For", alone: "A farewell" },
};

/** "In memory of Rose" */
export function dedicationOf({ reason, personName }: ArchiveWords): string {
  const { toSomeone, alone } = dedications[reason];
  return personName.trim() === "" ? alone : `${toSomeone} ${personName}`;
}

type Placeholders = Record<"title" | "letter" | "note", string>;

/** Someone who had to leave owes the other no "Dear", and no news. */
export function placeholdersFor(reason: FarewellReason): Placeholders {
  return reason === "had-to-leave"
    ? { title: "The year I left", letter: "To them, or to yourself…", note: "How you are today" }
    : { title: "The garden years", letter: "Dear…", note: "What you would tell them today" };
}

export const letterPrompts: Record<FarewellReason, string[]> = {
  died: [
    "What did they teach you without ever saying it?",
    "What is one ordinary day with them that you want to keep?",
    "What has happened since that you wish you could tell them?",
    "Where do you notice them in yourself?",
    "What would you thank them for first?",
  ],
  "grew-apart": [
    "What were you like together, at your best?",
    "What do you understand now that you didn’t then?",
    "Is there something to forgive, or to be forgiven for?",
    "What do you hope their life is like today?",
    "What would you say if they called tomorrow?",
  ],
  moved: [
    "Which place will always belong to the two of you?",
    "What small habit of theirs will you miss?",
    "What did having them nearby make possible?",
    "What do you wish for them in the new place?",
  ],
  "had-to-leave": [
    "What do you know now that you don’t want to be talked out of?",
    "What could you never say out loud?",
    "What did it cost you to stay?",
    "Who or what helped you to go?",
    "What is yours again now?",
    "What would you tell yourself on a day of doubt?",
  ],
  other: [
    "How did it begin?",
    "What is different in you because of it?",
    "What do you want to remember ten years from now?",
    "What are you ready to set down?",
  ],
};
