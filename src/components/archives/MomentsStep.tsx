import { router } from "expo-router";
import type { ReactNode } from "react";
import { chooseMoment } from "@/actions/archives/archiveMoments";
import type { ContactNote } from "@/domain/archiveDefaults";
import { type ArchiveMoment, tellStory, whenOf } from "@/domain/archiveMoments";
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
          <Folded all={theirNotes} atFirst={SHOWN_AT_FIRST}>
            {(shown) => (
              <RowCard>
                {shown.map((note) => (
                  <OfferedNote
                    key={note.id}
                    archiveId={id}
                    contact={note}
                    copy={copies.get(note.id)}
                    isDefault={defaults.notes.includes(note)}
                  />
                ))}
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
  message: "What you changed in it here will go too. The contact keeps its own note.",
  confirmLabel: "Remove",
};

interface OfferProps {
  archiveId: string;
  contact: ContactNote;
  copy: ArchiveMoment | undefined;
  isDefault: boolean;
}

function OfferedNote({ archiveId, contact, copy, isDefault }: OfferProps): ReactNode {
  const { device } = useServices();
  const choose = useAction(chooseMoment);
  const moment = copy ?? { date: dayToText(contact.day), kind: contact.kind, text: contact.note };

  async function change(isChosen: boolean): Promise<void> {
    if (moment.text !== contact.note && !(await device.confirm(LOSE_EDIT))) return;
    await choose(archiveId, contact.id, isChosen);
  }

  return (
    <TickRow
      words={moment.text}
      source={`${whenOf(moment)} · ${warmthLabels[contact.warmth]}`}
      isChosen={copy !== undefined || isDefault}
      onChange={change}
    />
  );
}
