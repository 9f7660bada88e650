import { router } from "expo-router";
import type { ComingEvent } from "@/domain/reports/comingUp";
import type { Standing } from "@/domain/reports/standing";
import type { Summary } from "@/domain/reports/summary";
import { counted } from "@/domain/wording";
import type { IconName } from "@/ui/Icon";
import { LinkRow } from "@/ui/LinkRow";
import type { ListSection } from "@/ui/SectionedList";
import { NoteGroups } from "./NoteGroups";
import { PatternActions, PatternCard } from "./PatternCard";
import { StandingRow } from "./PersonRows";
import { SuggestionCard } from "./SuggestionCard";

const ATTENTION_IN_VIEW = 5;
const SUGGESTIONS_IN_VIEW = 2;
const EVENTS_IN_VIEW = 6;

const eventIcons: Record<ComingEvent["kind"], IconName> = {
  birthday: "gift-outline",
  words: "chatbubble-ellipses-outline",
  experiences: "compass-outline",
};

export function summarySections(summary: Summary): ListSection[] {
  return [needsAttention, suggestedMoves, missed, comingUp, lookBack, everyoneElse].map((section) =>
    section(summary),
  );
}

function needsAttention({ needAttention, noContactYet }: Summary): ListSection {
  const [first, second] = noContactYet;
  return {
    title: "Needs attention",
    count: needAttention.length + noContactYet.length,
    joined: true,
    foldAfter: ATTENTION_IN_VIEW,
    rows: rowsFor(needAttention),
    lastRow: first && (
      <LinkRow
        key="no contact"
        icon="people-outline"
        title={
          second
            ? `${counted(noContactYet.length, "person", "people")} with no contact yet`
            : `No contact with ${first.name} yet`
        }
        detail="Say when you were last in touch"
        onPress={() => router.navigate("/catch-up")}
      />
    ),
  };
}

function suggestedMoves({ suggestions }: Summary): ListSection {
  return {
    title: "Suggested moves",
    foldAfter: SUGGESTIONS_IN_VIEW,
    rows: suggestions.map((one) => <SuggestionCard key={one.person.id} {...one} />),
  };
}

function missed({ patterns, noteGroups }: Summary): ListSection {
  const rows = patterns.map((pattern) => (
    <PatternCard key={pattern.kind} pattern={pattern}>
      <PatternActions pattern={pattern} />
    </PatternCard>
  ));
  if (noteGroups.length > 0) rows.push(<NoteGroups key="notes" groups={noteGroups} />);
  return { title: "You may have missed", count: null, rows };
}

function comingUp(summary: Summary): ListSection {
  return {
    title: "Coming up",
    joined: true,
    foldAfter: EVENTS_IN_VIEW,
    rows: summary.comingUp.map(({ kind, id, title, detail }) => (
      <LinkRow
        key={id}
        icon={eventIcons[kind]}
        title={title}
        detail={detail}
        onPress={() => router.navigate(kind === "birthday" ? `/people/${id}` : `/items/${id}`)}
      />
    )),
  };
}

function lookBack(): ListSection {
  return {
    title: "Look back",
    count: null,
    joined: true,
    rows: [
      <LinkRow
        key="month"
        icon="calendar-outline"
        title="Month by month"
        detail="Who you were with each day, and how it felt"
        onPress={() => router.navigate("/look-back")}
      />,
      <LinkRow
        key="year"
        icon="grid-outline"
        title="A year at a glance"
        detail="Its people, moments and photos"
        onPress={() => router.navigate("/look-back?period=year")}
      />,
    ],
  };
}

function everyoneElse(summary: Summary): ListSection {
  const isEveryone = summary.needAttention.length + summary.noContactYet.length === 0;
  return {
    title: isEveryone ? "Everyone" : "Everyone else",
    joined: true,
    rows: rowsFor(summary.everyoneElse),
  };
}

function rowsFor(standings: Standing[]): ListSection["rows"] {
  return standings.map((one) => <StandingRow key={one.person.id} standing={one} />);
}
