import type { ReactNode } from "react";
import type { ListedPerson } from "@/domain/peopleList";
import { DRIFTING_BELOW } from "@/domain/reports/suggestions";
import { type RingTone, ScoreRing } from "@/ui/ScoreRing";

type Scored = Pick<ListedPerson, "score" | "rest" | "lastContactDay">;

export function PersonScore({ person, size }: { person: Scored; size: 44 | 56 }): ReactNode {
  return <ScoreRing score={person.score} tone={toneFor(person)} size={size} />;
}

function toneFor({ score, rest, lastContactDay }: Scored): RingTone {
  if (rest !== null || lastContactDay === null) return "muted";
  return score < DRIFTING_BELOW ? "low" : "plain";
}
