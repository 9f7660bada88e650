import type { ReactNode } from "react";
import { LoadedPage } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { FullTimeline } from "@/components/contacts/FullTimeline";
import { useRouteId } from "@/hooks/navigation";
import { usePerson } from "@/hooks/people";

export default function TimelinePage(): ReactNode {
  return (
    <LoadedPage query={usePerson(useRouteId())} noun="person">
      {(person) => (
        <Page overline={person.name} title="Timeline">
          <FullTimeline personId={person.id} />
        </Page>
      )}
    </LoadedPage>
  );
}
