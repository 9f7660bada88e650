import { counted } from "@/domain/wording";
import type { DevJournal } from "../devJournal";

interface Command {
  label: string;
  change: () => Promise<void>;
}

export function commandsFor({ knobs, turn, ...journal }: DevJournal): Command[] {
  const notifies = knobs.notifications === "granted";
  return [
    { label: "Reset to first run", change: journal.resetToFirstRun },
    { label: "Load the sample", change: journal.resetToSample },
    { label: "Load 150 people", change: () => journal.resetToSeeded("usual") },
    { label: "Load 1,500 people", change: () => journal.resetToSeeded("large") },
    { label: "Damage the journal", change: journal.damage },
    ...[1, 7, 30].map((days) => ({
      label: `Clock +${counted(days, "day")}`,
      change: () => turn({ daysAhead: knobs.daysAhead + days }),
    })),
    {
      label: notifies ? "Deny notifications" : "Grant notifications",
      change: () => turn({ notifications: notifies ? "denied" : "granted" }),
    },
    {
      label: knobs.allowsPhotos ? "Deny photos" : "Grant photos",
      change: () => turn({ allowsPhotos: !knobs.allowsPhotos }),
    },
  ];
}
