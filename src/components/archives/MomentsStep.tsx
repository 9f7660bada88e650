import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { chooseMoment } from "@/actions/archives/archiveMoments";
import { closestFirst, type ContactNote } from "@/domain/archiveDefaults";
import { type MomentDetails, tellStory, whenOf } from "@/domain/archiveMoments";
import { warmthLabels } from "@/domain/contacts";
import { dayToText } from "@/domain/days";
import { useAction } from "@/hooks/useAction";
import { useServices } from "@/state/ServicesProvider";
import { Button } from "@/ui/Button";
import { RowCard } from "@/ui/Card";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { Folded } from "./Folded";
import { StoryRail } from "./StoryRail";
import { TickRow } from "./TickRow";
import type { ArchiveContents } from "./WithHoldings";

const SHOWN_AT_FIRST = 30;

export function MomentsStep({ archive: { id }, holdings, defaults }: ArchiveContents): ReactNode {
  const { moments, theirNotes } = holdings;
  const copies = new Map(moments.map((moment) => [moment.sourceId, moment]));
  const offered = new Set<string | null>(theirNotes.map((note) => note.id));
  const ownMoments = moments.filter(({ sourceId }) => !offered.has(sourceId));
  const chosen = moments.length - ownMoments.length + defaults.notes.length;
  return (
    <>
      <StoryRail archiveId={id} story={tellStory([], ownMoments)} />
      <Button
        label="Write a memory"
        icon="add"
        emphasis="quiet"
        onPress={() => router.navigate(`/archives/${id}/new-moment`)}
      />
      {theirNotes.length > 0 && (
        <Section
          title="From your journal"
          action={
            <Text variant="link" color="secondary">
              {chosen} of {theirNotes.length} chosen
            </Text>
          }
        >
          <Folded all={closestFirst(theirNotes)} atFirst={SHOWN_AT_FIRST}>
            {(shown) => (
              <RowCard>
                {shown.map((note) => {
                  const copy = copies.get(note.id);
                  return (
                    <OfferedNote
                      key={note.id}
                      archiveId={id}
                      contact={note}
                      text={copy?.text ?? note.note}
                      date={copy?.date ?? dayToText(note.day)}
                      isChosen={copy !== undefined || defaults.notes.includes(note)}
                    />
                  );
                })}
              </RowCard>
            )}
          </Folded>
        </Section>
      )}
    </>
  );
}

const LOSE_EDIT = {
  title: "Remove this moment?",
  message:
    "It differs from the contact’s note, and this version will go. The contact keeps its own.",
  confirmLabel: "Remove",
};

/** The text and date are those of the archive's copy, if it has one. */
interface OfferProps extends MomentDetails {
  archiveId: string;
  contact: ContactNote;
  isChosen: boolean;
}

const OfferedNote = memo(function OfferedNote(props: OfferProps): ReactNode {
  const { archiveId, contact, text, date, isChosen } = props;
  const { device } = useServices();
  const choose = useAction(chooseMoment);

  async function change(isWanted: boolean): Promise<void> {
    const differs = text !== contact.note || date !== dayToText(contact.day);
    if (differs && !(await device.confirm(LOSE_EDIT))) return;
    await choose(archiveId, contact.id, isWanted);
  }

  return (
    <TickRow
      words={text}
      source={`${whenOf({ date, kind: contact.kind })} · ${warmthLabels[contact.warmth]}`}
      isChosen={isChosen}
      onChange={change}
    />
  );
});
