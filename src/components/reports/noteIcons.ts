import type { NoteKind } from "@/domain/reports/patternNotes";
import type { IconName } from "@/ui/Icon";

export const noteIcons: Record<NoteKind, IconName> = {
  "birthday-soon": "gift-outline",
  "longest-quiet": "hourglass-outline",
  "long-silence": "hourglass-outline",
  "missed-birthday": "gift-outline",
  drifting: "boat-outline",
  cooling: "thermometer-outline",
  "often-but-cool": "cloudy-outline",
  "frequency-fell": "trending-down-outline",
  "only-messages": "chatbubbles-outline",
  "unsaid-words": "chatbubble-ellipses-outline",
  "interval-too-short": "timer-outline",
  "back-in-touch": "sunny-outline",
  warming: "flame-outline",
};
