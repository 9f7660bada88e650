import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { LoadedPage } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { LogContactForm } from "@/components/contacts/LogContactForm";
import { CONTACT_KINDS } from "@/domain/contacts";
import { useCompany } from "@/hooks/contacts";
import { useOpenItems } from "@/hooks/trackerItems";
import { togetherWith } from "@/hooks/useJournalQuery";

export default function LogContact(): ReactNode {
  const { id, kind } = useLocalSearchParams<{ id: string; kind?: string }>();
  const initialKind = CONTACT_KINDS.find((known) => known === kind) ?? "call";
  const query = togetherWith(useCompany(id), [useOpenItems(id)]);
  return (
    <LoadedPage query={query} noun="person">
      {({ person, company }) => (
        <Page overline={person.label} title="Log contact">
          <LogContactForm personId={id} company={company} initialKind={initialKind} />
        </Page>
      )}
    </LoadedPage>
  );
}
